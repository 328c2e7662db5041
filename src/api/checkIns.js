import { skipToken, useQuery } from '@tanstack/react-query';

import { getDeviceTimeZone, toLocalDate } from '@/shared/utils/time';

import { useOperationQueue, useOperations } from './offlineQueue/useOperations';
import { queryKeys } from './queryKeys';

/** @typedef {import('./schema').components['schemas']['CheckIn']} CheckIn */

/** @param {CheckIn} checkIn */
export function storeLatestCheckIn(queryClient, checkIn) {
  queryClient.setQueryData(queryKeys.latestCheckIn, checkIn);
}

export const checkInOperationTypes = {
  submitCheckIn: {
    createRequest: (payload) => ({ path: '/check-ins', body: payload }),
    storeResponse(queryClient, checkIn) {
      const cachedCheckIn = queryClient.getQueryData(queryKeys.latestCheckIn);
      if (!cachedCheckIn || cachedCheckIn.localDate <= checkIn.localDate) {
        storeLatestCheckIn(queryClient, checkIn);
      }
    },
    affectedKeys: [queryKeys.today, queryKeys.trends],
  },
};

function listUnsentCheckIns(operations) {
  return operations
    .filter(({ type }) => type === 'submitCheckIn')
    .map(({ operationId, payload, occurredAt }) => ({
      ...payload,
      operationId,
      localDate: toLocalDate(occurredAt),
    }));
}

/** The check-ins in the "Not sent" list, oldest first, with their answers and their date. */
export function useRefusedCheckIns() {
  return listUnsentCheckIns(useOperations().refusedOperations);
}

/**
 * Returns a function that queues `{ ...answers, note }` as the check-in of the current date. It
 * replaces the refused check-ins of that date, which the server would now ignore as older.
 */
export function useSubmitCheckIn() {
  const queue = useOperationQueue();
  const refusedCheckIns = useRefusedCheckIns();
  return (values) => {
    const replacedIds = refusedCheckIns
      .filter(({ localDate }) => localDate === toLocalDate(new Date()))
      .map(({ operationId }) => operationId);
    const payload = { ...values, tz: getDeviceTimeZone() };
    return queue.enqueueOperation('submitCheckIn', payload, replacedIds);
  };
}

/**
 * The check-ins known without a request: the latest CheckIn from the server, then the unsent ones,
 * oldest first. Those have `isPending`, their answers and their date, but no score or status.
 */
export function useCachedCheckIns() {
  const { data: sentCheckIn } = useQuery({ queryKey: queryKeys.latestCheckIn, queryFn: skipToken });
  const { pendingOperations } = useOperations();
  const pendingCheckIns = listUnsentCheckIns(pendingOperations).map((checkIn) => ({
    ...checkIn,
    isPending: true,
  }));
  return sentCheckIn ? [sentCheckIn, ...pendingCheckIns] : pendingCheckIns;
}

/** The latest local date with a sent or pending check-in, or null. Makes no request. */
export function useCachedCheckInDate() {
  const localDates = useCachedCheckIns().map((checkIn) => checkIn.localDate);
  return localDates.sort().at(-1) ?? null;
}
