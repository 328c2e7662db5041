import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useState } from 'react';

import { Button } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { HeroScreen } from '../components/HeroScreen';
import { IconIllustration } from '../components/IconIllustration';
import { LoadingScreen } from '../components/LoadingScreen';
import { SignOutSheet } from '../components/SignOutSheet';

/** Shown to a signed-in user while `profileQuery` has no data. */
export function StartupScreen({ profileQuery }) {
  const { t, describeError } = useTranslation();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <>
      {profileQuery.error ? (
        <HeroScreen
          illustration={<IconIllustration icon={CloudAlert} tone="red" />}
          title={t('auth.startup.failedTitle')}
          message={describeError(profileQuery.error)}
        >
          <Button label={t('common.retry')} onPress={() => profileQuery.refetch()} />
          <Button
            variant="secondary"
            label={t('auth.signOut.action')}
            onPress={() => setIsSignOutOpen(true)}
          />
        </HeroScreen>
      ) : (
        <LoadingScreen />
      )}
      {isSignOutOpen && <SignOutSheet onClose={() => setIsSignOutOpen(false)} />}
    </>
  );
}
