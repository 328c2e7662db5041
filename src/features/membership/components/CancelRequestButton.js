import { useState } from 'react';

import { useLeaveClub } from '@/api/memberships';
import { Button, ConfirmSheet, useToast } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

export function CancelRequestButton({ clubName }) {
  const { t } = useTranslation();
  const toast = useToast();
  const leaveClub = useLeaveClub();
  const [isConfirming, setIsConfirming] = useState(false);

  async function cancelRequest() {
    await leaveClub.mutateAsync();
    toast.showSuccess(t('membership.cancel.success'));
  }

  return (
    <>
      <Button
        variant="secondary"
        label={t('membership.cancel.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('membership.cancel.title')}
          message={t('membership.cancel.message', { club: clubName })}
          confirmLabel={t('membership.cancel.confirm')}
          cancelLabel={t('membership.cancel.keep')}
          onConfirm={cancelRequest}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
