import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import { useEffect } from 'react';

import { useVerifyMagicLink } from '@/api/auth';
import { isTransientError } from '@/api/httpClient';
import { useSession } from '@/api/session/SessionContext';
import { Button } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { HeroScreen } from './HeroScreen';
import { IconIllustration } from './IconIllustration';
import { LoadingScreen } from './LoadingScreen';

function ExpiredLink({ onClose }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const navigation = useNavigation();

  function openLinkRequest() {
    navigation.navigate('RequestLink', { purpose: 'signIn' }, { pop: true });
    onClose();
  }

  return (
    <HeroScreen
      illustration={<IconIllustration icon={Link2Off} tone="amber" />}
      title={t('auth.magicLink.expiredTitle')}
      message={t('auth.magicLink.expiredMessage')}
    >
      {!userId && <Button label={t('auth.magicLink.requestNew')} onPress={openLinkRequest} />}
      <Button variant="secondary" label={t('common.close')} onPress={onClose} />
    </HeroScreen>
  );
}

/** Sends `token` on mount. `onClose` follows a sign-in, or the user giving up. */
export function MagicLinkVerification({ token, onClose }) {
  const { t, describeError } = useTranslation();
  const { mutate: verifyToken, error } = useVerifyMagicLink({ onSignedIn: onClose });

  useEffect(() => {
    verifyToken(token);
  }, [verifyToken, token]);

  if (!error) {
    return <LoadingScreen />;
  }
  if (!isTransientError(error)) {
    return <ExpiredLink onClose={onClose} />;
  }
  return (
    <HeroScreen
      illustration={<IconIllustration icon={CloudAlert} tone="red" />}
      title={t('auth.magicLink.failedTitle')}
      message={describeError(error)}
    >
      <Button label={t('common.retry')} onPress={() => verifyToken(token)} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </HeroScreen>
  );
}
