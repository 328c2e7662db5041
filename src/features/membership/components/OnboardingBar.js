import { useNavigation } from '@react-navigation/native';
import User from 'lucide-react-native/icons/user';
import { StyleSheet } from 'react-native';

import { AppText, Button, Logo, Row } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { spacing } from '@/shared/theme';

/** The wordmark and the way to Profile, for a user who has no tab bar yet. */
export function OnboardingBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.bar}>
      <Logo size={28} />
      <AppText variant="subheading" style={styles.wordmark}>
        {t('common.appName')}
      </AppText>
      <Button
        isCompact
        variant="secondary"
        icon={User}
        label={t('common.tabs.Profile')}
        onPress={() => navigation.navigate('Profile')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
  wordmark: { flex: 1 },
});
