import { useTransferManagerRole } from '@/api/clubs';
import { ConfirmSheet, useToast } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

export function TransferConfirmSheet({ member, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const transferManagerRole = useTransferManagerRole();
  const name = member.displayName;

  async function transferRole() {
    await transferManagerRole.mutateAsync(member.id);
    toast.showSuccess(t('club.actions.transfer.success', { name }));
  }

  return (
    <ConfirmSheet
      title={t('club.actions.transfer.title', { name })}
      message={t('club.actions.transfer.message')}
      confirmLabel={t('club.actions.transfer.label')}
      onConfirm={transferRole}
      onClose={onClose}
    />
  );
}
