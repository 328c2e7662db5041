import { useDeleteAccount } from '@/api/account';
import { ConfirmSheet, useToast } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

export function DeleteAccountSheet({ isCoach, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const deleteAccount = useDeleteAccount();

  async function confirmDeletion() {
    await deleteAccount.mutateAsync();
    toast.showSuccess(t('settings.deletion.done'));
  }

  return (
    <ConfirmSheet
      title={t('settings.deletion.title')}
      message={t(isCoach ? 'settings.deletion.coachMessage' : 'settings.deletion.message')}
      confirmLabel={t('settings.deletion.confirm')}
      cancelLabel={t('settings.deletion.cancel')}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
