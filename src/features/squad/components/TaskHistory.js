import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { memo } from 'react';

import { TaskRow } from '@/features/tasks';
import {
  AppText,
  ErrorNotice,
  Notice,
  QueryFallback,
  SectionHeader,
  SkeletonRows,
  TextButton,
} from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { capitalizeText, joinDetails } from '@/shared/utils/text';

function describeAssignment(
  { t, formatDayAndTime },
  { completedAt, effort, comment, deadline },
  now,
) {
  if (completedAt) {
    return joinDetails(
      capitalizeText(formatDayAndTime(completedAt, now)),
      effort && t('squad.tasks.effort', { effort }),
      comment && t('progress.quote', { note: comment }),
    );
  }
  return deadline
    ? t('squad.tasks.due', { time: formatDayAndTime(deadline, now) })
    : t('squad.tasks.noDeadline');
}

export function TaskHistoryHeader({ rate }) {
  const { t, formatPercent } = useTranslation();
  return (
    <SectionHeader title={t('common.tabs.Tasks')}>
      {rate && (
        <AppText variant="action">
          {t('squad.tasks.rate', { percent: formatPercent(rate.completionRate) })}
        </AppText>
      )}
    </SectionHeader>
  );
}

export const TaskHistoryRow = memo(function TaskHistoryRow({ assignment, now }) {
  const translator = useTranslation();
  const navigation = useNavigation();
  return (
    <TaskRow
      assignment={assignment}
      now={now}
      subtitle={describeAssignment(translator, assignment, now)}
      onPress={() => navigation.navigate('TaskBatch', { batchId: assignment.batchId })}
    />
  );
});

export function EmptyTaskHistory({ query }) {
  const { t } = useTranslation();
  if (!query.data) {
    return <QueryFallback query={query} skeleton={<SkeletonRows count={2} />} />;
  }
  return (
    <Notice
      icon={ListChecks}
      title={t('squad.tasks.emptyTitle')}
      message={t('squad.tasks.emptyMessage')}
    />
  );
}

/** Pages load on request, because more sections follow the list. */
export function OlderTasksButton({ query }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <>
      {query.isFetchNextPageError && <ErrorNotice error={query.error} />}
      <TextButton
        label={t('squad.tasks.showOlder')}
        isLoading={query.isFetchingNextPage}
        onPress={() => query.fetchNextPage()}
      />
    </>
  );
}
