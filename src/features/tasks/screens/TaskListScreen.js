import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOperationQueue } from '@/api/offlineQueue/useOperations';
import { useProfile } from '@/api/profile';
import { useAssignmentLists } from '@/api/taskAssignments';
import { SyncNotice } from '@/features/sync';
import {
  ListScreen,
  PageTitle,
  QueryFallback,
  SectionHeader,
  SegmentedControl,
  SkeletonRows,
} from '@/shared/components';
import { useNow } from '@/shared/hooks/useNow';
import { useTranslation } from '@/shared/i18n';
import { spacing } from '@/shared/theme';
import { joinDetails } from '@/shared/utils/text';

import { EmptyTaskList } from '../components/EmptyTaskList';
import { TaskRow } from '../components/TaskRow';
import { useOpenTask } from '../hooks/useOpenTask';
import { groupByDeadline } from '../utils/deadlines';

function getHistorySections(closedAssignments) {
  return closedAssignments.length > 0 ? [{ key: 'history', data: closedAssignments }] : [];
}

export function TaskListScreen() {
  const { t } = useTranslation();
  const { teams, membership } = useProfile();
  const queue = useOperationQueue();
  const openTask = useOpenTask();
  const now = useNow();
  const [tab, setTab] = useState('open');
  const { openQuery, closedQuery, openAssignments, closedAssignments } = useAssignmentLists();
  const isOpenTab = tab === 'open';
  const query = isOpenTab ? openQuery : closedQuery;

  function selectTab(nextTab) {
    setTab(nextTab);
    // Only the open list polls.
    if (nextTab === 'done' && closedQuery.isStale) {
      closedQuery.refetch();
    }
  }

  function refreshTasks() {
    queue.sendPending();
    return query.refetch();
  }

  return (
    <ListScreen
      onRefresh={refreshTasks}
      pagedQuery={isOpenTab ? undefined : closedQuery}
      sections={
        isOpenTab ? groupByDeadline(openAssignments, now) : getHistorySections(closedAssignments)
      }
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionHeader title={t(`tasks.list.sections.${section.key}`)} />
        </View>
      )}
      renderSectionFooter={() => <View style={styles.sectionFooter} />}
      renderItem={({ item }) => <TaskRow assignment={item} now={now} onPress={openTask} />}
      header={
        <>
          <PageTitle
            overline={teams.length === 1 ? teams[0].name : membership.club.name}
            title={t('common.tabs.Tasks')}
          />
          <SyncNotice query={query} />
          <SegmentedControl
            value={tab}
            onChange={selectTab}
            options={[
              { value: 'open', label: joinDetails(t('tasks.list.open'), openAssignments.length) },
              { value: 'done', label: t('tasks.list.done') },
            ]}
          />
        </>
      }
      empty={
        query.data ? (
          <EmptyTaskList tab={tab} onSelectTab={selectTab} />
        ) : (
          <QueryFallback query={query} skeleton={<SkeletonRows count={4} />} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingBottom: 10 },
  sectionFooter: { height: spacing.sm },
});
