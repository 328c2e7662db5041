import { useNow } from '@/shared/hooks/useNow';
import { getClubDate } from '@/shared/utils/clubDate';

import { useProfile } from './profile';

/**
 * `clubDate` is today in the club's time zone, and `isOutdated` says that the cached response of
 * `query` describes an earlier `localDate`.
 */
export function useClubDate({ data, dataUpdatedAt }) {
  const { membership } = useProfile();
  const now = useNow();
  if (!data) {
    return { clubDate: undefined, isOutdated: false };
  }
  const clubDate = getClubDate({
    responseDate: data.localDate,
    receivedAt: dataUpdatedAt,
    now,
    timeZone: membership.club.timezone,
  });
  return { clubDate, isOutdated: clubDate !== data.localDate };
}
