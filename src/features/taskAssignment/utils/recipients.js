function listAthleteIds(athletes) {
  return athletes.map(({ athleteId }) => athleteId);
}

/**
 * Returns the ids of the athletes who would get the task, without chosen ones who left the team.
 * `athletes` is undefined until the squad has loaded; the whole team's ids are then undefined too.
 */
export function listRecipientIds({ isWholeTeam, athleteIds }, athletes) {
  if (!athletes) {
    return isWholeTeam ? undefined : athleteIds;
  }
  const chosenIds = new Set(athleteIds);
  return listAthleteIds(athletes).filter((id) => isWholeTeam || chosenIds.has(id));
}

export function listRedAndAmberIds(athletes) {
  return listAthleteIds(athletes.filter(({ status }) => status === 'red' || status === 'amber'));
}

export function toggleId(ids, toggledId) {
  return ids.includes(toggledId) ? ids.filter((id) => id !== toggledId) : [...ids, toggledId];
}

/** Moves the athletes of `pinnedIds` to the front and otherwise keeps the order. */
export function pinAthletes(athletes, pinnedIds) {
  const isPinned = ({ athleteId }) => pinnedIds.has(athleteId);
  return [...athletes.filter(isPinned), ...athletes.filter((athlete) => !isPinned(athlete))];
}
