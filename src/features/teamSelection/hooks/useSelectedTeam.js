import { useProfile } from '@/api/profile';
import { usePreference } from '@/api/session/usePreference';

/** The coach's `teams` and the remembered `team`, which is undefined for a coach without any. */
export function useSelectedTeam() {
  const { teams } = useProfile();
  const [selectedTeamId, selectTeam] = usePreference('selectedTeamId');
  const team = teams.find(({ id }) => id === selectedTeamId) ?? teams[0];
  return { team, teams, selectTeam };
}
