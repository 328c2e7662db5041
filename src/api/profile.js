import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';

import { queryKeys } from './queryKeys';
import { useHttp, useSession } from './session/SessionContext';

/** @typedef {import('./schema').components['schemas']['Profile']} Profile */

const WAITING_POLL_INTERVAL_MS = 5000;
const MEMBER_POLL_INTERVAL_MS = 60_000;

/**
 * RootNavigator provides the profile that it chose the screens by. A screen that read the cache
 * itself could render with a newer profile, which lacks the membership or team that it needs.
 */
export const ProfileContext = createContext(undefined);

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

/** The state of the profile request, for a sync notice. Read the data with `useProfile`. */
export function useProfileQuery() {
  return useQuery({ ...useProfileOptions(), refetchOnMount: false });
}

/**
 * The signed-in user. Screens mount only once it is loaded.
 *
 * @returns {Profile}
 */
export function useProfile() {
  return useContext(ProfileContext);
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
