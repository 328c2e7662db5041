import History from 'lucide-react-native/icons/history';

import { useIsOnline } from '@/api/connectivity';
import { SyncNotice } from '@/features/sync';
import { TeamPicker } from '@/features/teamSelection';
import { Notice, PageTitle } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { joinDetails } from '@/shared/utils/text';
import { parseLocalDate } from '@/shared/utils/time';

import { useFormatClubDay } from '../hooks/useFormatClubDay';
import { StatusSummary } from './StatusSummary';

export function SquadHeader({ query, clubDate, isOutdated }) {
  const { t, formatDayAndMonth } = useTranslation();
  const formatClubDay = useFormatClubDay(clubDate);
  const isLive = useIsOnline() && !query.isError && !isOutdated;
  const { localDate, items: entries = [] } = query.data ?? {};
  const hasEntries = entries.length > 0;

  function getOverline() {
    if (!hasEntries) {
      return t('squad.overline');
    }
    return joinDetails(
      isLive ? t('squad.live') : formatDayAndMonth(parseLocalDate(localDate)),
      t('squad.checkedIn', {
        checkedInCount: entries.filter(({ status }) => status).length,
        athleteCount: entries.length,
      }),
    );
  }

  return (
    <>
      <PageTitle overline={getOverline()} title={t('common.tabs.Squad')}>
        <TeamPicker />
      </PageTitle>
      <SyncNotice query={query} />
      {hasEntries && isOutdated && (
        <Notice
          tone="amber"
          icon={History}
          title={t('squad.outdated.title')}
          message={t('squad.outdated.message', { day: formatClubDay(localDate) })}
        />
      )}
      {hasEntries && <StatusSummary entries={entries} />}
    </>
  );
}
