import LogOut from 'lucide-react-native/icons/log-out';

import { useSession } from '@/api/session/SessionContext';
import { Button } from '@/shared/components';
import { useIncomingLink } from '@/shared/hooks/useIncomingLink';
import { useTranslation } from '@/shared/i18n';

import { HeroScreen } from '../components/HeroScreen';
import { IconIllustration } from '../components/IconIllustration';
import { IntroIllustration } from '../components/IntroIllustration';

export function IntroScreen({ navigation }) {
  const { t } = useTranslation();
  const { hasSessionExpired } = useSession();
  const { joinCode } = useIncomingLink();
  const signInProps = {
    label: t('auth.signIn.action'),
    onPress: () => navigation.navigate('SignIn'),
  };
  const signUpProps = {
    label: t('auth.signUp.action'),
    onPress: () => navigation.navigate('SignUp'),
  };

  if (hasSessionExpired) {
    return (
      <HeroScreen
        illustration={<IconIllustration icon={LogOut} />}
        title={t('auth.sessionExpired.title')}
        message={t('auth.sessionExpired.message')}
      >
        <Button {...signInProps} />
        <Button variant="secondary" {...signUpProps} />
      </HeroScreen>
    );
  }
  return (
    <HeroScreen
      illustration={<IntroIllustration />}
      title={t('auth.intro.title')}
      message={t(joinCode ? 'auth.intro.invitation' : 'auth.intro.message')}
    >
      <Button {...signUpProps} />
      <Button variant="secondary" {...signInProps} />
    </HeroScreen>
  );
}
