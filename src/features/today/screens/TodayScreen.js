import Shirt from 'lucide-react-native/icons/shirt';

import { useOperationQueue } from '@/api/offlineQueue/useOperations';
import { useProfile } from '@/api/profile';
import { StreakBadge } from '@/features/checkIns';
import { LatestMetricTiles, useHealthSync } from '@/features/metrics';
import { ReminderOffer } from '@/features/reminders';
import { SyncNotice } from '@/features/sync';
import { NudgeBanners, TodayTasks } from '@/features/tasks';
import { Notice, PageTitle, QueryFallback, ScrollScreen } from '@/shared/components';
import { useNow } from '@/shared/hooks/useNow';
import { useTranslation } from '@/shared/i18n';
import { parseLocalDate } from '@/shared/utils/time';

import { CheckInCard } from '../components/CheckInCard';
import { TodaySkeleton } from '../components/TodaySkeleton';
import { useToday } from '../hooks/useToday';
import { getDayPeriod, getFirstName } from '../utils/greeting';

function NoTeamNotice() {
  const { t } = useTranslation();
  return (
    <Notice
      tone="amber"
      icon={Shirt}
      title={t('today.noTeam.title')}
      message={t('today.noTeam.message')}
    />
  );
}

export function TodayScreen() {
  const { t, formatLongDate } = useTranslation();
  const { displayName, teams } = useProfile();
  const queue = useOperationQueue();
  const healthSync = useHealthSync();
  const now = useNow();
  const { query, localDate, checkIn, recentDays, streakCount } = useToday(now);
  // A check-in needs no server, so its card also shows when the request has failed.
  const isCardVisible = !query.isPending || checkIn !== undefined;

  function refreshToday() {
    queue.sendPending();
    healthSync.syncNow();
    return query.refetch();
  }

  return (
    <ScrollScreen onRefresh={refreshToday}>
      <PageTitle
        overline={formatLongDate(parseLocalDate(localDate))}
        title={t(`today.greeting.${getDayPeriod(now)}`, { name: getFirstName(displayName) })}
      >
        {streakCount !== null && <StreakBadge count={streakCount} />}
      </PageTitle>
      <SyncNotice query={query} />
      {isCardVisible && (
        <CheckInCard localDate={localDate} checkIn={checkIn} recentDays={recentDays} />
      )}
      {query.data ? (
        <>
          <NudgeBanners />
          {teams.length > 0 ? <TodayTasks /> : <NoTeamNotice />}
          {checkIn && !checkIn.isPending && <ReminderOffer />}
          <LatestMetricTiles metrics={query.data.latestMetrics} />
        </>
      ) : (
        <QueryFallback query={query} skeleton={<TodaySkeleton hasCheckInCard={!isCardVisible} />} />
      )}
    </ScrollScreen>
  );
}
