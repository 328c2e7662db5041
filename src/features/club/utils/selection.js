/** Returns `ids` without `id` if it is present, and with it otherwise. */
export function toggleId(ids, id) {
  return ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id];
}

/** The teams that a member had before, or else the club's only team. */
export function getActivationTeamIds(clubTeams, formerTeams = []) {
  const teams = formerTeams.length === 0 && clubTeams.length === 1 ? clubTeams : formerTeams;
  return teams.map(({ id }) => id);
}
