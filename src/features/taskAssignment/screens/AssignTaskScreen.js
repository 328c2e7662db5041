import { useForm } from 'react-hook-form';

import { useTemplatesQuery } from '@/api/templates';
import { SubmitFooter, toExerciseValues } from '@/features/exerciseForm';
import { useSelectedTeam } from '@/features/teamSelection';
import { DiscardGuard, FormScreen, NavBar } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { DeadlineSection } from '../components/DeadlineSection';
import { ExerciseSection } from '../components/ExerciseSection';
import { RecipientSection } from '../components/RecipientSection';
import { useRecipients } from '../hooks/useRecipients';
import { useSendTask } from '../hooks/useSendTask';

function formatSendLabel({ recipientIds }, t) {
  if (!recipientIds) {
    return t('taskAssignment.sendToTeam');
  }
  return recipientIds.length === 0
    ? t('taskAssignment.send')
    : t('taskAssignment.sendToCount', { count: recipientIds.length });
}

/** Every route parameter is optional and prefills the form. `templateId` names a cached template. */
export function AssignTaskScreen({ route }) {
  const { teamId, athleteIds, templateId, exercise } = route.params ?? {};
  const { t, formatDuration } = useTranslation();
  const { team: selectedTeam } = useSelectedTeam();
  const templatesQuery = useTemplatesQuery();
  const template = templatesQuery.data?.items.find(({ id }) => id === templateId);
  const initialExercise = exercise ?? template;

  const form = useForm({
    defaultValues: {
      ...toExerciseValues(initialExercise, formatDuration),
      templateId: template?.id ?? null,
      isSavedAsTemplate: false,
      teamId: teamId ?? selectedTeam.id,
      isWholeTeam: !athleteIds,
      athleteIds: athleteIds ?? [],
      deadline: null,
    },
  });
  const recipients = useRecipients(form);
  const sendTask = useSendTask(recipients);

  return (
    <FormScreen
      navBar={<NavBar isModal title={t('taskAssignment.title')} />}
      footer={
        <SubmitFooter form={form} label={formatSendLabel(recipients, t)} onSubmit={sendTask} />
      }
    >
      <ExerciseSection
        form={form}
        templatesQuery={templatesQuery}
        initialExercise={initialExercise}
      />
      <RecipientSection form={form} recipients={recipients} />
      <DeadlineSection form={form} />
      <DiscardGuard form={form} />
    </FormScreen>
  );
}
