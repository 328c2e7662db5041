export function SquadScreen() {
  return null;
}
export function AthleteDetailScreen() {
  return null;
}
