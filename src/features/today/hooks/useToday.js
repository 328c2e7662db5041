import { useEffect, useRef } from 'react';

import { useCachedCheckIns } from '@/api/checkIns';
import { useTodayQuery } from '@/api/today';
import { toLocalDate } from '@/shared/utils/time';

import { getDayOverview } from '../utils/dayOverview';

/** Returns `query` and the fields of `getDayOverview`, and refetches when the date of `now` changes. */
export function useToday(now) {
  const query = useTodayQuery();
  const checkIns = useCachedCheckIns();
  const deviceDate = toLocalDate(now);
  const requestedDateRef = useRef(deviceDate);
  const { refetch } = query;

  useEffect(() => {
    if (requestedDateRef.current !== deviceDate) {
      requestedDateRef.current = deviceDate;
      // Returning to the foreground may have started the same request.
      refetch({ cancelRefetch: false });
    }
  }, [deviceDate, refetch]);

  return { query, ...getDayOverview({ today: query.data, checkIns, deviceDate }) };
}
