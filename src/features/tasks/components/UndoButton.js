import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';

import { useTaskOperations } from '@/api/taskAssignments';
import { AppText, Button, ConfirmSheet, useToast } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

/** It asks first: it sits where "Mark done" was, so a double tap would undo the completion. */
export function UndoButton({ assignment, now }) {
  const { t, formatDayAndTime } = useTranslation();
  const { showSuccess } = useToast();
  const { undoTask } = useTaskOperations();
  const [isConfirming, setIsConfirming] = useState(false);

  async function undoCompletion() {
    await undoTask(assignment);
    showSuccess(t('tasks.undo.saved'));
  }

  return (
    <>
      <AppText variant="secondary" align="center">
        {t('tasks.undo.until', { time: formatDayAndTime(assignment.undoExpiresAt, now) })}
      </AppText>
      <Button
        variant="secondary"
        icon={Undo2}
        label={t('tasks.undo.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('tasks.undo.title')}
          message={t('tasks.undo.message')}
          confirmLabel={t('tasks.undo.confirm')}
          onConfirm={undoCompletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
