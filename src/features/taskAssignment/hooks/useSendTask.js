import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useSendTaskBatch } from '@/api/taskSending';
import { useSaveTemplate } from '@/api/templates';
import { toExercise } from '@/features/exerciseForm';
import { useSelectedTeam } from '@/features/teamSelection';
import { useToast } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { generateId } from '@/shared/utils/ids';

/** Returns the assign form's submit handler. `recipients` is the result of `useRecipients`. */
export function useSendTask({ team, isWholeTeam, recipientIds }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useToast();
  const { selectTeam } = useSelectedTeam();
  const saveTemplate = useSaveTemplate();
  const sendBatch = useSendTaskBatch();
  const [newTemplateId] = useState(generateId);

  return async function sendTask(values) {
    const exercise = toExercise(values);
    // A separate request, because the server ignores the body of a repeated batch: a retry must
    // also bring the template up to date with the form.
    if (values.isSavedAsTemplate) {
      await saveTemplate.mutateAsync({ id: newTemplateId, ...exercise });
    }
    const { batch, isReplacement } = await sendBatch.mutateAsync({
      exercise,
      teamId: team.id,
      athleteIds: isWholeTeam ? undefined : recipientIds,
      deadline: values.deadline,
      templateId: values.isSavedAsTemplate ? newTemplateId : (values.templateId ?? undefined),
    });

    const messageKey = isReplacement ? 'taskAssignment.replaced' : 'taskAssignment.sent';
    showSuccess(t(messageKey, { count: batch.counts.total }));
    // The coach can close the form while the request is pending.
    if (navigation.isFocused()) {
      await selectTeam(team.id);
      navigation.popTo('Tabs', { screen: 'Tasks' });
    }
  };
}
