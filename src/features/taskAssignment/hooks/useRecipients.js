import { useWatch } from 'react-hook-form';

import { useSquadQuery } from '@/api/squad';
import { useSelectedTeam } from '@/features/teamSelection';

import { listRecipientIds } from '../utils/recipients';

/** Resolves the `teamId`, `isWholeTeam` and `athleteIds` of `form` against the current squad. */
export function useRecipients(form) {
  const { team: selectedTeam, teams } = useSelectedTeam();
  const [teamId, isWholeTeam, athleteIds] = useWatch({
    control: form.control,
    name: ['teamId', 'isWholeTeam', 'athleteIds'],
  });
  const team = teams.find(({ id }) => id === teamId) ?? selectedTeam;
  const squadQuery = useSquadQuery(team.id);
  const recipientIds = listRecipientIds({ isWholeTeam, athleteIds }, squadQuery.data?.items);
  return { team, teams, isWholeTeam, recipientIds, squadQuery };
}
