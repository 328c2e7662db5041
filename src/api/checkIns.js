import { skipToken, useQuery } from '@tanstack/react-query';

import { getDeviceTimeZone, toLocalDate } from '@/shared/utils/time';

import { useOperationQueue, useOperations } from './offlineQueue/useOperations';
import { queryKeys } from './queryKeys';

/** @typedef {import('./schema').components['schemas']['CheckIn']} CheckIn */

// Apart from Today's response, so that a sent check-in shows even when Today has never loaded.
const LATEST_CHECK_IN_KEY = ['latestCheckIn'];

/** @param {CheckIn} checkIn */
export function storeLatestCheckIn(queryClient, checkIn) {
  queryClient.setQueryData(LATEST_CHECK_IN_KEY, checkIn);
}

export const checkInOperationTypes = {
  submitCheckIn: {
    createRequest: (payload) => ({ path: '/check-ins', body: payload }),
    storeResponse(queryClient, checkIn) {
      const cachedCheckIn = queryClient.getQueryData(LATEST_CHECK_IN_KEY);
      if (!cachedCheckIn || cachedCheckIn.localDate <= checkIn.localDate) {
        storeLatestCheckIn(queryClient, checkIn);
      }
    },
    affectedKeys: [queryKeys.today, queryKeys.trends],
  },
};

/** Returns a function that queues `{ ...answers, note }` as the check-in of the current date. */
export function useSubmitCheckIn() {
  const queue = useOperationQueue();
  return (values) =>
    queue.enqueueOperation('submitCheckIn', { ...values, tz: getDeviceTimeZone() });
}

/**
 * The check-ins known without a request: the latest CheckIn from the server, then the unsent ones,
 * oldest first. Those have `isPending`, their answers and their date, but no score or status.
 */
export function useCachedCheckIns() {
  const { data: sentCheckIn } = useQuery({ queryKey: LATEST_CHECK_IN_KEY, queryFn: skipToken });
  const pendingCheckIns = useOperations()
    .pendingOperations.filter(({ type }) => type === 'submitCheckIn')
    .map(({ payload, occurredAt }) => ({
      ...payload,
      localDate: toLocalDate(occurredAt),
      isPending: true,
    }));
  return sentCheckIn ? [sentCheckIn, ...pendingCheckIns] : pendingCheckIns;
}

/** The latest local date with a sent or pending check-in, or null. Makes no request. */
export function useCachedCheckInDate() {
  const localDates = useCachedCheckIns().map((checkIn) => checkIn.localDate);
  return localDates.sort().at(-1) ?? null;
}
