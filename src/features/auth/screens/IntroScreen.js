import LogOut from 'lucide-react-native/icons/log-out';
import Ticket from 'lucide-react-native/icons/ticket';

import { useSession } from '@/api/session/SessionContext';
import { Button, Notice } from '@/shared/components';
import { useIncomingLink } from '@/shared/hooks/useIncomingLink';
import { useTranslation } from '@/shared/i18n';

import { HeroScreen } from '../components/HeroScreen';
import { IntroIllustration } from '../components/IntroIllustration';

export function IntroScreen({ navigation }) {
  const { t } = useTranslation();
  const { hasSessionExpired } = useSession();
  const { joinCode } = useIncomingLink();

  return (
    <HeroScreen
      illustration={<IntroIllustration />}
      title={t('auth.intro.title')}
      message={t('auth.intro.message')}
    >
      {hasSessionExpired && (
        <Notice role="alert" tone="amber" icon={LogOut} title={t('errors.codes.UNAUTHENTICATED')} />
      )}
      {joinCode && <Notice tone="accent" icon={Ticket} title={t('auth.intro.invitation')} />}
      <Button
        variant={hasSessionExpired ? 'secondary' : 'primary'}
        label={t('auth.signUp.action')}
        onPress={() => navigation.navigate('SignUp')}
      />
      <Button
        variant={hasSessionExpired ? 'primary' : 'secondary'}
        label={t('auth.signIn.action')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </HeroScreen>
  );
}
