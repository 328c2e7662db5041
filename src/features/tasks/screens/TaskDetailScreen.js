import CircleOff from 'lucide-react-native/icons/circle-off';

import { useAssignmentDetail } from '@/api/taskAssignments';
import { SyncNotice } from '@/features/sync';
import {
  Button,
  EmptyState,
  NavBar,
  QueryFallback,
  ScrollScreen,
  SkeletonBlock,
  SkeletonCard,
  SkeletonRows,
} from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { TaskDetail } from '../components/TaskDetail';

function TaskSkeleton() {
  return (
    <>
      <SkeletonBlock width="70%" height={28} />
      <SkeletonBlock width="45%" />
      <SkeletonCard height={84} />
      <SkeletonRows count={3} />
    </>
  );
}

export function TaskDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { query, assignment, unavailableCode } = useAssignmentDetail(route.params.assignmentId);

  if (assignment) {
    return <TaskDetail key={assignment.id} assignment={assignment} query={query} />;
  }
  return (
    <ScrollScreen navBar={<NavBar />}>
      <SyncNotice query={query} />
      {unavailableCode ? (
        <EmptyState
          icon={CircleOff}
          tone="neutral"
          title={t(`tasks.unavailable.${unavailableCode}`)}
          message={t('tasks.unavailable.message')}
        >
          <Button
            isCompact
            label={t('tasks.allTasks')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Tasks' })}
          />
        </EmptyState>
      ) : (
        <QueryFallback query={query} skeleton={<TaskSkeleton />} />
      )}
    </ScrollScreen>
  );
}
