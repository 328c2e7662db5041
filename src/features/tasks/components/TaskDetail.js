import Check from 'lucide-react-native/icons/check';

import { PendingSyncBadge, SyncNotice } from '@/features/sync';
import { AppText, Button, Column, ErrorNotice, FormScreen, NavBar, Row } from '@/shared/components';
import { useNow } from '@/shared/hooks/useNow';
import { useTranslation } from '@/shared/i18n';
import { colors } from '@/shared/theme';
import { joinDetails } from '@/shared/utils/text';

import { useCompletionForm } from '../hooks/useCompletionForm';
import { isUndoAllowed } from '../utils/deadlines';
import { CompletionFields } from './CompletionFields';
import { ExerciseStats } from './ExerciseStats';
import { StepList } from './StepList';
import { TaskStateBadge } from './TaskStateBadge';
import { TaskStatusNotice } from './TaskStatusNotice';
import { TaskVideo } from './TaskVideo';
import { UndoButton } from './UndoButton';

function TaskHeading({ assignment: { title, coachName, teamName, isPending } }) {
  const { t } = useTranslation();
  const sender = coachName ? t('tasks.detail.from', { name: coachName }) : t('common.formerCoach');
  return (
    <Column gap="xs">
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <Row wrap>
        <AppText variant="secondary">{joinDetails(sender, teamName)}</AppText>
        {isPending && <PendingSyncBadge />}
      </Row>
    </Column>
  );
}

export function TaskDetail({ assignment, query }) {
  const { t } = useTranslation();
  const now = useNow();
  const { form, submit, isSubmitting, error } = useCompletionForm(assignment);
  const { state, videoUrl, description, steps } = assignment;
  const isDone = state === 'done';

  const completionFooter = (
    <>
      <ErrorNotice error={error} />
      <Button
        variant={state === 'excused' ? 'secondary' : 'primary'}
        icon={Check}
        label={t('tasks.completion.action')}
        isLoading={isSubmitting}
        onPress={submit}
      />
    </>
  );
  const undoFooter = isUndoAllowed(assignment, now) && (
    <UndoButton assignment={assignment} now={now} />
  );

  return (
    <FormScreen
      navBar={
        <NavBar>
          <TaskStateBadge assignment={assignment} now={now} isVerbose />
        </NavBar>
      }
      footer={isDone ? undoFooter : completionFooter}
    >
      <SyncNotice query={query} />
      {videoUrl && <TaskVideo key={videoUrl} url={videoUrl} />}
      <TaskHeading assignment={assignment} />
      <TaskStatusNotice assignment={assignment} now={now} />
      {Boolean(description) && <AppText color={colors.foregroundSecondary}>{description}</AppText>}
      <ExerciseStats exercise={assignment} />
      <StepList steps={steps} />
      {!isDone && <CompletionFields form={form} />}
    </FormScreen>
  );
}
