import { useLeaveClub } from '@/api/memberships';
import { ConfirmSheet, useToast } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

export function LeaveClubSheet({ membership: { role, club }, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const leaveClub = useLeaveClub();

  async function confirmLeaving() {
    await leaveClub.mutateAsync();
    toast.showSuccess(t('settings.leave.done', { club: club.name }));
  }

  return (
    <ConfirmSheet
      title={t('settings.leave.title', { club: club.name })}
      message={t(`settings.leave.message.${role}`)}
      confirmLabel={t('settings.leave.confirm')}
      onConfirm={confirmLeaving}
      onClose={onClose}
    />
  );
}
