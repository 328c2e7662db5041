import Check from 'lucide-react-native/icons/check';

import { PendingSyncBadge, SyncNotice } from '@/features/sync';
import {
  AppText,
  Button,
  Column,
  ErrorNotice,
  FormScreen,
  NavBar,
  Row,
  ScrollScreen,
} from '@/shared/components';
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

function TaskNavBar({ assignment, now }) {
  return (
    <NavBar>
      <TaskStateBadge assignment={assignment} now={now} isVerbose />
    </NavBar>
  );
}

function TaskContent({ assignment, query, now }) {
  const { videoUrl, description, steps } = assignment;
  return (
    <>
      <SyncNotice query={query} />
      {videoUrl && <TaskVideo key={videoUrl} url={videoUrl} />}
      <TaskHeading assignment={assignment} />
      <TaskStatusNotice assignment={assignment} now={now} />
      {Boolean(description) && <AppText color={colors.foregroundSecondary}>{description}</AppText>}
      <ExerciseStats exercise={assignment} />
      <StepList steps={steps} />
    </>
  );
}

function DoneTask({ assignment, query, now }) {
  return (
    <ScrollScreen
      navBar={<TaskNavBar assignment={assignment} now={now} />}
      footer={isUndoAllowed(assignment, now) && <UndoButton assignment={assignment} now={now} />}
    >
      <TaskContent assignment={assignment} query={query} now={now} />
    </ScrollScreen>
  );
}

function CompletableTask({ assignment, query, now }) {
  const { t } = useTranslation();
  const { form, submit, isSubmitting, error } = useCompletionForm(assignment);
  return (
    <FormScreen
      navBar={<TaskNavBar assignment={assignment} now={now} />}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            variant={assignment.state === 'excused' ? 'secondary' : 'primary'}
            icon={Check}
            label={t('tasks.completion.action')}
            isLoading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <TaskContent assignment={assignment} query={query} now={now} />
      <CompletionFields form={form} />
    </FormScreen>
  );
}

/** A completion swaps the screen, which stops the video and scrolls back to the task's status. */
export function TaskDetail({ assignment, query }) {
  const now = useNow();
  const Task = assignment.state === 'done' ? DoneTask : CompletableTask;
  return <Task assignment={assignment} query={query} now={now} />;
}
