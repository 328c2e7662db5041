/** Returns the user's role in the club, or null without an active membership. */
export function getActiveRole({ membership }) {
  return membership?.state === 'active' ? membership.role : null;
}
