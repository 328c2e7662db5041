import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';
import { useHttp, useSession } from './session/SessionContext';

/** @typedef {import('./schema').components['schemas']['Profile']} Profile */

const WAITING_POLL_INTERVAL_MS = 5000;
const MEMBER_POLL_INTERVAL_MS = 60_000;

function getAccessFingerprint({ membership, teams }) {
  const teamIds = teams.map((team) => team.id).sort();
  return [membership?.id, membership?.state, membership?.role, ...teamIds].join();
}

/** Cached club data must not outlive the membership, role or teams that gave access to it. */
function clearClubDataOnAccessChange(queryClient, profile) {
  const cachedProfile = queryClient.getQueryData(queryKeys.profile);
  if (cachedProfile && getAccessFingerprint(cachedProfile) !== getAccessFingerprint(profile)) {
    queryClient.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== queryKeys.profile[0] });
  }
}

function useProfileOptions() {
  const { http, userId } = useSession();
  return {
    queryKey: queryKeys.profile,
    enabled: userId !== null,
    async queryFn({ client }) {
      const profile = await http.get('/me');
      clearClubDataOnAccessChange(client, profile);
      return profile;
    },
  };
}

/** Keeps the profile current, so that a manager's decision reaches the user unasked. Call it once. */
export function usePolledProfileQuery() {
  return useQuery({
    ...useProfileOptions(),
    refetchInterval: ({ state }) =>
      state.data?.membership?.state === 'pending'
        ? WAITING_POLL_INTERVAL_MS
        : MEMBER_POLL_INTERVAL_MS,
  });
}

export function useProfileQuery() {
  return useQuery({ ...useProfileOptions(), refetchOnMount: false });
}

/**
 * The signed-in user. Screens mount only once it is loaded.
 *
 * @returns {Profile}
 */
export function useProfile() {
  return useProfileQuery().data;
}

/** Returns a function that refetches the profile, for writes that change the caller's membership. */
export function useRefreshProfile() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: queryKeys.profile });
}

export function useUpdateProfile() {
  const http = useHttp();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes) => http.patch('/me', changes),
    async onSuccess(profile) {
      await queryClient.cancelQueries({ queryKey: queryKeys.profile });
      clearClubDataOnAccessChange(queryClient, profile);
      queryClient.setQueryData(queryKeys.profile, profile);
    },
  });
}
