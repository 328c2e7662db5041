import MailOpen from 'lucide-react-native/icons/mail-open';

import { useRequestMagicLink } from '@/api/auth';
import { Button, ErrorNotice, NavBar, TextButton, useToast } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { HeroScreen } from '../components/HeroScreen';
import { IconIllustration } from '../components/IconIllustration';

export function CheckInboxScreen({ navigation, route }) {
  const { email } = route.params;
  const { t, language } = useTranslation();
  const toast = useToast();
  const linkRequest = useRequestMagicLink();

  function resendLink() {
    linkRequest.mutate(
      { email, locale: language },
      { onSuccess: () => toast.showSuccess(t('auth.inbox.resent')) },
    );
  }

  return (
    <HeroScreen
      navBar={<NavBar />}
      illustration={<IconIllustration icon={MailOpen} />}
      title={t('auth.inbox.title')}
      message={t('auth.inbox.message', { email })}
    >
      <ErrorNotice error={linkRequest.error} />
      <Button
        variant="secondary"
        label={t('auth.inbox.resend')}
        isLoading={linkRequest.isPending}
        onPress={resendLink}
      />
      <TextButton label={t('auth.inbox.changeAddress')} onPress={() => navigation.goBack()} />
    </HeroScreen>
  );
}
