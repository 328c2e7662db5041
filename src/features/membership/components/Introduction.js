import { StyleSheet } from 'react-native';

import { AppText, Column } from '@/shared/components';
import { colors, spacing } from '@/shared/theme';

/** The heading and lead sentence of a screen on the way into a club. */
export function Introduction({ title, message }) {
  return (
    <Column gap="sm" style={styles.introduction}>
      <AppText variant="title" role="heading" maxFontSizeMultiplier={1.2}>
        {title}
      </AppText>
      <AppText color={colors.foregroundSecondary}>{message}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  introduction: { marginBottom: spacing.sm },
});
