import { StyleSheet } from 'react-native';

import { TextButton } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { spacing } from '@/shared/theme';

export function EditCheckInButton({ onPress }) {
  const { t } = useTranslation();
  return <TextButton label={t('today.edit')} onPress={onPress} style={styles.button} />;
}

const styles = StyleSheet.create({
  // The touch target overlaps its neighbours, so that the label is spaced like a line of text.
  button: { alignSelf: 'flex-start', marginVertical: -spacing.md },
});
