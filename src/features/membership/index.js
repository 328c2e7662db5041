export function JoinOrCreateScreen() {
  return null;
}
export function JoinClubScreen() {
  return null;
}
export function CreateClubScreen() {
  return null;
}
export function MembershipStatusScreen() {
  return null;
}
