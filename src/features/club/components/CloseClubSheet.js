import { useCloseClub } from '@/api/clubs';
import { AppText, Button, ConfirmSheet, Sheet, useToast } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors } from '@/shared/theme';

/** Asks before closing `club`, or says which members must be deactivated first. */
export function CloseClubSheet({ club, onOpenMembers, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const closeClub = useCloseClub();
  const memberCount = club.counts.coaches + club.counts.athletes;

  async function confirmClosure() {
    await closeClub.mutateAsync();
    toast.showSuccess(t('club.settings.close.success'));
  }

  if (memberCount > 0) {
    return (
      <Sheet
        title={t('club.settings.close.blockedTitle')}
        footer={<Button label={t('club.members.open')} onPress={onOpenMembers} />}
        onClose={onClose}
      >
        <AppText color={colors.foregroundSecondary}>
          {t('club.settings.close.blockedMessage', { count: memberCount })}
        </AppText>
      </Sheet>
    );
  }
  return (
    <ConfirmSheet
      title={t('club.settings.close.confirmTitle', { club: club.name })}
      message={t('club.settings.close.confirmMessage')}
      confirmLabel={t('club.settings.close.confirm')}
      onConfirm={confirmClosure}
      onClose={onClose}
    />
  );
}
