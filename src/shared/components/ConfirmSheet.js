import { useState } from 'react';

import { useTranslation } from '@/shared/i18n';
import { colors } from '@/shared/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Sheet } from './Sheet';

/**
 * Asks before a destructive action. The button spins while `onConfirm` is pending; the sheet then
 * calls `onClose`, or stays open and shows the error.
 */
export function ConfirmSheet({ title, message, confirmLabel, cancelLabel, onConfirm, onClose }) {
  const { t } = useTranslation();
  const [attempt, setAttempt] = useState({ isPending: false, error: null });

  async function runAction() {
    setAttempt({ isPending: true, error: null });
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setAttempt({ isPending: false, error });
    }
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={attempt.error} />
          <Button
            variant="danger"
            label={confirmLabel}
            isLoading={attempt.isPending}
            onPress={runAction}
          />
          <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <AppText color={colors.foregroundSecondary}>{message}</AppText>
    </Sheet>
  );
}
