import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { useAthleteRatesQuery, useRefreshCompliance, useTeamTasksQuery } from '@/api/compliance';
import { SyncNotice } from '@/features/sync';
import { TeamPicker, useSelectedTeam } from '@/features/teamSelection';
import {
  Button,
  ListScreen,
  PageTitle,
  SectionHeader,
  SegmentedControl,
} from '@/shared/components';
import { useNow } from '@/shared/hooks/useNow';
import { useTranslation } from '@/shared/i18n';

import { AthleteRateRow } from '../components/AthleteRateRow';
import { ComplianceFallback } from '../components/ComplianceFallback';
import { ExportButton } from '../components/ExportButton';
import { TaskCard } from '../components/TaskCard';
import { TeamSummaryCard } from '../components/TeamSummaryCard';
import { getCurrentSummary } from '../utils/taskProgress';

const VIEWS = ['tasks', 'athletes'];

/** Both responses carry the team's summary. The newer one serves both views, so that they agree. */
function getLatestSummary({ tasksQuery, ratesQuery, now }) {
  return tasksQuery.data && tasksQuery.dataUpdatedAt >= ratesQuery.dataUpdatedAt
    ? getCurrentSummary(tasksQuery.data, { fetchedAt: tasksQuery.dataUpdatedAt, now })
    : ratesQuery.data?.summary;
}

export function ComplianceScreen({ navigation }) {
  const { t } = useTranslation();
  const { team } = useSelectedTeam();
  const now = useNow();
  const [view, setView] = useState('tasks');
  const isTaskView = view === 'tasks';
  const tasksQuery = useTeamTasksQuery(team.id, { enabled: isTaskView });
  const ratesQuery = useAthleteRatesQuery(team.id, { enabled: !isTaskView });
  const refreshCompliance = useRefreshCompliance(team.id);
  const query = isTaskView ? tasksQuery : ratesQuery;
  const items = query.data?.items ?? [];
  const summary = getLatestSummary({ tasksQuery, ratesQuery, now });

  const taskListProps = {
    pagedQuery: tasksQuery,
    renderItem: ({ item }) => <TaskCard batch={item} now={now} />,
    footer: (
      <Button
        icon={Plus}
        label={t('compliance.assignTask')}
        onPress={() => navigation.navigate('AssignTask', { teamId: team.id })}
      />
    ),
  };
  const athleteListProps = {
    isGrouped: true,
    keyExtractor: (item) => item.athleteId,
    renderItem: ({ item, index }) => (
      <AthleteRateRow athlete={item} isFirst={index === 0} isLast={index === items.length - 1} />
    ),
  };

  return (
    <ListScreen
      header={
        <>
          <PageTitle overline={t('compliance.overline')} title={t('common.tabs.Tasks')}>
            <TeamPicker />
          </PageTitle>
          <SyncNotice query={query} />
          <TeamSummaryCard summary={summary} isLoading={!summary && !query.error} />
          <SegmentedControl
            options={VIEWS.map((value) => ({ value, label: t(`compliance.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
          {!isTaskView && items.length > 0 && (
            <SectionHeader title={t('compliance.rates.period')}>
              <ExportButton team={team} />
            </SectionHeader>
          )}
        </>
      }
      data={items}
      empty={<ComplianceFallback view={view} query={query} />}
      onRefresh={refreshCompliance}
      {...(isTaskView ? taskListProps : athleteListProps)}
    />
  );
}
