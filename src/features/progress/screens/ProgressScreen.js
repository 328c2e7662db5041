import ChartLine from 'lucide-react-native/icons/chart-line';

import { useProfile } from '@/api/profile';
import { useRefreshAthleteData, useTrendsQuery } from '@/api/trends';
import { MetricCharts } from '@/features/metrics';
import { SyncNotice } from '@/features/sync';
import { selectPeriod } from '@/shared/charts';
import { ListScreen, Notice, PageTitle, QueryFallback, SectionHeader } from '@/shared/components';
import { useNow } from '@/shared/hooks/useNow';
import { useTranslation } from '@/shared/i18n';
import { getDeviceTimeZone, toLocalDate } from '@/shared/utils/time';

import { CheckInHistoryRow } from '../components/CheckInHistoryRow';
import { TrendsSkeleton } from '../components/TrendsSkeleton';
import { WellnessTrends } from '../components/WellnessTrends';
import { useTrendDayCount } from '../hooks/useTrendDayCount';

export function ProgressScreen({ navigation }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const query = useTrendsQuery(profile.id, getDeviceTimeZone());
  const refreshAthleteData = useRefreshAthleteData();
  const currentDate = toLocalDate(useNow());

  const trends = query.data;
  const [dayCount, setDayCount] = useTrendDayCount(trends);
  const history = trends
    ? selectPeriod(trends.checkIns, trends.localDate, dayCount).items.reverse()
    : [];

  const header = (
    <>
      <PageTitle overline={t('progress.overline')} title={t('common.tabs.Progress')} />
      <SyncNotice query={query} />
      {trends?.checkIns.length === 0 && (
        <Notice
          tone="accent"
          icon={ChartLine}
          title={t('progress.empty.title')}
          message={t('progress.empty.message')}
          onPress={() => navigation.navigate('CheckIn')}
        />
      )}
      {trends ? (
        <>
          <WellnessTrends trends={trends} dayCount={dayCount} onDayCountChange={setDayCount} />
          <MetricCharts athleteId={profile.id} dayCount={dayCount} />
        </>
      ) : (
        <QueryFallback query={query} skeleton={<TrendsSkeleton />} />
      )}
      {history.length > 0 && <SectionHeader title={t('progress.history')} />}
    </>
  );

  return (
    <ListScreen
      isGrouped
      header={header}
      onRefresh={refreshAthleteData}
      data={history}
      keyExtractor={({ localDate }) => localDate}
      renderItem={({ item, index }) => (
        <CheckInHistoryRow
          checkIn={item}
          currentDate={currentDate}
          isFirst={index === 0}
          isLast={index === history.length - 1}
        />
      )}
    />
  );
}
