import { useManagerMutation } from './clubs';
import { queryKeys } from './queryKeys';
import { useScreenQuery } from './screenQueries';
import { useHttp } from './session/SessionContext';

/** @typedef {import('./schema').components['schemas']['Team']} Team */
/** @typedef {import('./schema').components['schemas']['TeamDetail']} TeamDetail */

/** `data.items` are the club's {@link Team}s by name. */
export function useTeamsQuery() {
  return useScreenQuery({ queryKey: [...queryKeys.teams, 'list'], path: '/teams' });
}

/** `data` is a {@link TeamDetail}. */
export function useTeamQuery(teamId, { enabled = true } = {}) {
  return useScreenQuery({
    queryKey: [...queryKeys.teams, teamId],
    path: `/teams/${teamId}`,
    enabled,
  });
}

export function useCreateTeam() {
  const http = useHttp();
  return useManagerMutation((name) => http.post('/teams', { name }));
}

export function useRenameTeam(teamId) {
  const http = useHttp();
  return useManagerMutation((name) => http.patch(`/teams/${teamId}`, { name }));
}

export function useDeleteTeam(teamId) {
  const http = useHttp();
  return useManagerMutation(() => http.delete(`/teams/${teamId}`));
}

/** Takes `{ addUserIds?, removeUserIds? }`. */
export function useUpdateTeamMembers(teamId) {
  const http = useHttp();
  return useManagerMutation((changes) => http.patch(`/teams/${teamId}/members`, changes));
}
