import * as SplashScreen from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';

import { Button, EmptyState, ScrollScreen } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

/** The fallback of the root error boundary. */
export function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();

  // An error during start-up would otherwise stay hidden behind the splash screen.
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <ScrollScreen footer={<Button label={t('common.retry')} onPress={resetErrorBoundary} />}>
      <EmptyState
        icon={TriangleAlert}
        tone="red"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      />
    </ScrollScreen>
  );
}
