import { StyleSheet } from 'react-native';

import { useRefreshAthleteData, useTaskHistoryQuery, useTrendsQuery } from '@/api/trends';
import { MetricCharts } from '@/features/metrics';
import { TrendsSkeleton, useTrendDayCount, WellnessTrends } from '@/features/progress';
import { SyncNotice } from '@/features/sync';
import { Column, ListScreen, NavBar, QueryFallback, ScrollScreen } from '@/shared/components';
import { useNow } from '@/shared/hooks/useNow';
import { spacing } from '@/shared/theme';

import { AssignTaskButton } from '../components/AssignTaskButton';
import { AthleteHeader } from '../components/AthleteHeader';
import { RecentNotes } from '../components/RecentNotes';
import {
  EmptyTaskHistory,
  OlderTasksButton,
  TaskHistoryHeader,
  TaskHistoryRow,
} from '../components/TaskHistory';

export function AthleteDetailScreen({ route }) {
  const { athleteId, displayName } = route.params;
  const trendsQuery = useTrendsQuery(athleteId);
  const taskQuery = useTaskHistoryQuery(athleteId);
  const refreshAthleteData = useRefreshAthleteData();
  const now = useNow();

  const trends = trendsQuery.data;
  const [dayCount, setDayCount] = useTrendDayCount(trends);
  const athleteHeader = <AthleteHeader query={trendsQuery} displayName={displayName} />;

  if (!trends) {
    return (
      <ScrollScreen navBar={<NavBar />}>
        {athleteHeader}
        <QueryFallback
          query={{ error: trendsQuery.error, refetch: refreshAthleteData }}
          skeleton={<TrendsSkeleton />}
        />
      </ScrollScreen>
    );
  }

  return (
    <ListScreen
      navBar={
        <NavBar>
          <AssignTaskButton athleteId={athleteId} teamIds={trends.teamIds} />
        </NavBar>
      }
      onRefresh={refreshAthleteData}
      header={
        <>
          {athleteHeader}
          <SyncNotice query={taskQuery.isRefetchError ? taskQuery : trendsQuery} />
          <WellnessTrends trends={trends} dayCount={dayCount} onDayCountChange={setDayCount} />
          <TaskHistoryHeader rate={taskQuery.data?.rate} />
        </>
      }
      data={taskQuery.data?.items}
      renderItem={({ item }) => <TaskHistoryRow assignment={item} now={now} />}
      empty={<EmptyTaskHistory query={taskQuery} />}
      ListFooterComponent={
        <Column gap="md" style={styles.footer}>
          <OlderTasksButton query={taskQuery} />
          <RecentNotes checkIns={trends.checkIns} now={now} />
          <MetricCharts athleteId={athleteId} dayCount={dayCount} />
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: spacing.md },
});
