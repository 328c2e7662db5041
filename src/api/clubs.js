import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useProfile, useRefreshProfile } from './profile';
import { invalidateQueries, queryKeys } from './queryKeys';
import { LIVE_POLL_INTERVAL_MS, useScreenQuery } from './screenQueries';
import { useHttp } from './session/SessionContext';

/** @typedef {import('./schema').components['schemas']['Club']} Club */

/** A manager who coaches also sees the club's members and teams on the coach's screens. */
const MANAGED_QUERY_KEYS = [
  queryKeys.profile,
  queryKeys.club,
  queryKeys.memberships,
  queryKeys.teams,
  queryKeys.squad,
  queryKeys.compliance,
  queryKeys.taskBatches,
];

/**
 * A write that resolves once `refreshQueries()` has. A failed write also refreshes, without delaying
 * its error: the cached data may be out of date, or only the response may have been lost.
 */
function useRefreshingMutation(mutationFn, refreshQueries) {
  return useMutation({
    mutationFn,
    onSuccess: refreshQueries,
    onError() {
      refreshQueries();
    },
  });
}

/** A manager's write. It resolves once the visible screen shows its result. */
export function useManagerMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useRefreshingMutation(mutationFn, () =>
    invalidateQueries(queryClient, MANAGED_QUERY_KEYS),
  );
}

/** A write that changes the caller's own membership, and with it the screens that they get. */
export function useOwnMembershipMutation(mutationFn) {
  return useRefreshingMutation(mutationFn, useRefreshProfile());
}

function useClubPath() {
  return `/clubs/${useProfile().membership.club.id}`;
}

/** `data` is the {@link Club} that the caller manages. */
export function useClubQuery() {
  return useScreenQuery({
    queryKey: queryKeys.club,
    path: useClubPath(),
    refetchInterval: LIVE_POLL_INTERVAL_MS,
  });
}

export function useCreateClub() {
  const http = useHttp();
  return useOwnMembershipMutation((club) => http.post('/clubs', club));
}

export function useJoinClub() {
  const http = useHttp();
  return useOwnMembershipMutation(({ code, role }) => http.post('/clubs/join', { code, role }));
}

export function useUpdateClub() {
  const http = useHttp();
  const path = useClubPath();
  return useManagerMutation((changes) => http.patch(path, changes));
}

export function useRegenerateJoinCode() {
  const http = useHttp();
  const path = useClubPath();
  return useManagerMutation(() => http.post(`${path}/join-code`));
}

export function useTransferManagerRole() {
  const http = useHttp();
  const path = useClubPath();
  return useOwnMembershipMutation((membershipId) =>
    http.post(`${path}/transfer`, { membershipId }),
  );
}

export function useCloseClub() {
  const http = useHttp();
  const path = useClubPath();
  return useOwnMembershipMutation(() => http.delete(path));
}
