import { QueryObserver } from '@tanstack/react-query';

import { HOUR_MS } from '@/shared/utils/time';

import { createQueryClient } from './queryClient';

/** Observes a query whose cached data dates from `updatedAt`, and returns its `queryFn`. */
function observeCachedQuery(updatedAt) {
  const queryClient = createQueryClient();
  const queryKey = ['squad'];
  const queryFn = jest.fn(async () => 'fetched');
  queryClient.setQueryData(queryKey, 'cached', { updatedAt });
  new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(() => {});
  return queryFn;
}

test('data that has just arrived is not fetched again', () => {
  expect(observeCachedQuery(Date.now())).not.toHaveBeenCalled();
});

test('data that was cached before the clock was set back is fetched again', () => {
  expect(observeCachedQuery(Date.now() + HOUR_MS)).toHaveBeenCalledTimes(1);
});
