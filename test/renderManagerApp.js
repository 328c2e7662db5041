import { buildOwnMembership } from './clubFactories';
import { buildProfile } from './factories';
import { renderApp } from './renderApp';

/** Renders the app for the manager of a club with `teams` and the other `memberships`. */
export function renderManagerApp({ teams = [], memberships = [], coachedTeams = [] } = {}) {
  const profile = buildProfile({
    role: 'manager',
    displayName: 'Morgan Hale',
    teams: coachedTeams.map((team) => ({ ...team, kind: 'coach' })),
  });
  return renderApp({ profile, teams, memberships: [buildOwnMembership(profile), ...memberships] });
}
