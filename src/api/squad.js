import { queryKeys } from './queryKeys';
import { LIVE_POLL_INTERVAL_MS, useScreenQuery } from './screenQueries';

/** @typedef {import('./schema').components['schemas']['SquadEntry']} SquadEntry */

/** `data` is `{ localDate, items: SquadEntry[] }`, in display order. */
export function useSquadQuery(teamId) {
  return useScreenQuery({
    queryKey: [...queryKeys.squad, teamId],
    path: `/teams/${teamId}/squad`,
    refetchInterval: LIVE_POLL_INTERVAL_MS,
  });
}
