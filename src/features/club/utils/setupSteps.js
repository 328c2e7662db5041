/** Returns `{ name, isDone }` for each step that a club needs before its first task. */
export function listSetupSteps({ pending, coaches, athletes, teams, ...gaps }) {
  return [
    { name: 'shareCode', isDone: pending + coaches + athletes > 0 },
    { name: 'createTeam', isDone: teams > 0 },
    { name: 'placeAthletes', isDone: athletes > gaps.athletesWithoutTeam },
    { name: 'placeCoach', isDone: teams > gaps.teamsWithoutCoach },
  ];
}
