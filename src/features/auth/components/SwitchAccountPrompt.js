import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';

import { useProfile } from '@/api/profile';
import { Button, Notice } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { useUnsentWarning } from '../hooks/useUnsentWarning';
import { HeroScreen } from './HeroScreen';
import { IconIllustration } from './IconIllustration';

/** Anyone can send a magic link for their own account, so it never replaces a session unasked. */
export function SwitchAccountPrompt({ onConfirm, onCancel }) {
  const { t } = useTranslation();
  const email = useProfile()?.email;
  const unsentWarning = useUnsentWarning();
  return (
    <HeroScreen
      illustration={<IconIllustration icon={ArrowLeftRight} />}
      title={t('auth.switchAccount.title')}
      message={
        email
          ? t('auth.switchAccount.message', { email })
          : t('auth.switchAccount.messageWithoutEmail')
      }
    >
      {unsentWarning && <Notice tone="amber" icon={CloudOff} title={unsentWarning} />}
      <Button label={t('auth.switchAccount.confirm')} onPress={onConfirm} />
      <Button variant="secondary" label={t('auth.switchAccount.cancel')} onPress={onCancel} />
    </HeroScreen>
  );
}
