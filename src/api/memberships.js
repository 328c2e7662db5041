import { useManagerMutation, useOwnMembershipMutation } from './clubs';
import { queryKeys } from './queryKeys';
import { LIVE_POLL_INTERVAL_MS, usePagedScreenQuery } from './screenQueries';
import { useHttp } from './session/SessionContext';

/** @typedef {import('./schema').components['schemas']['Membership']} Membership */

const PAGE_SIZE = 50;

/**
 * `data.items` are the {@link Membership}s of `group` (pending, coaches or athletes). While a new
 * `search` loads, the group's previous result stays on screen.
 */
export function useMembershipsQuery(group, search = '') {
  return usePagedScreenQuery({
    queryKey: [...queryKeys.memberships, group, search],
    path: '/memberships',
    params: { group, search, limit: PAGE_SIZE },
    refetchInterval: group === 'pending' && LIVE_POLL_INTERVAL_MS,
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey.at(-2) === group ? previousData : undefined,
  });
}

/** Takes `{ state?, role?, teamIds? }`; `teamIds` replaces the member's teams. */
export function useUpdateMembership(membershipId) {
  const http = useHttp();
  return useManagerMutation((changes) => http.patch(`/memberships/${membershipId}`, changes));
}

export function useActivateMemberships() {
  const http = useHttp();
  return useManagerMutation(({ membershipIds, teamIds }) =>
    http.post('/memberships/activate', { membershipIds, teamIds }),
  );
}

/** Cancels the caller's request, or ends their membership. */
export function useLeaveClub() {
  const http = useHttp();
  return useOwnMembershipMutation(() => http.delete('/me/membership'));
}
