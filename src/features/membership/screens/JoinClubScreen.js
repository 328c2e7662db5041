import Lock from 'lucide-react-native/icons/lock';

import { Button, ErrorNotice, FormScreen, NavBar, Notice } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { Introduction } from '../components/Introduction';
import { JoinCodeField } from '../components/JoinCodeField';
import { RoleField } from '../components/RoleField';
import { useJoinForm } from '../hooks/useJoinForm';
import { formatCountdown } from '../utils/countdown';

/** The countdown is outside the alert, which a screen reader would otherwise repeat every second. */
function LockoutFooter({ remainingSec }) {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        role="alert"
        tone="red"
        icon={Lock}
        title={t('membership.join.locked')}
        message={t('membership.join.lockedHint')}
      />
      <Button
        disabled
        label={t('membership.join.retryIn', { time: formatCountdown(remainingSec) })}
      />
    </>
  );
}

export function JoinClubScreen({ route }) {
  const { t } = useTranslation();
  const { form, lockout, submit, isSubmitting, error } = useJoinForm(route.params?.code);

  const footer = lockout.isLocked ? (
    <LockoutFooter remainingSec={lockout.remainingSec} />
  ) : (
    <>
      <ErrorNotice error={error} />
      <Button label={t('membership.join.submit')} isLoading={isSubmitting} onPress={submit} />
    </>
  );

  return (
    <FormScreen navBar={<NavBar />} footer={footer}>
      <Introduction title={t('membership.join.title')} message={t('membership.join.message')} />
      <JoinCodeField form={form} />
      <RoleField form={form} />
    </FormScreen>
  );
}
