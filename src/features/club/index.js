export function ClubScreen() {
  return null;
}
export function ClubSettingsScreen() {
  return null;
}
export function MembersScreen() {
  return null;
}
export function TeamsScreen() {
  return null;
}
export function TeamDetailScreen() {
  return null;
}
export function TeamMembersScreen() {
  return null;
}
