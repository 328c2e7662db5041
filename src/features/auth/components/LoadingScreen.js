import { ActivityIndicator, StyleSheet } from 'react-native';

import { Logo } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors } from '@/shared/theme';

import { HeroScreen } from './HeroScreen';
import { RingBackdrop } from './RingBackdrop';

/** One screen for the verification of a link and for the profile request that follows a sign-in. */
export function LoadingScreen() {
  const { t } = useTranslation();
  return (
    <HeroScreen
      illustration={
        <RingBackdrop>
          <Logo size={116} />
        </RingBackdrop>
      }
      title={t('auth.loading.title')}
      message={t('auth.loading.message')}
    >
      <ActivityIndicator
        role="progressbar"
        aria-label={t('common.loading')}
        size="large"
        color={colors.accent}
        style={styles.spinner}
      />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
