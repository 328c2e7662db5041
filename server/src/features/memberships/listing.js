import { createPage, cursorTypes, decodeCursor } from '../../http/paging.js';
import { listMemberships } from './queries.js';

const FILTERS_BY_GROUP = {
  pending: { roles: ['coach', 'athlete'], states: ['pending', 'rejected'] },
  coaches: { roles: ['manager', 'coach'], states: ['active', 'deactivated'] },
  athletes: { roles: ['athlete'], states: ['active', 'deactivated'] },
};

export async function listMembershipPage(db, clubId, { group, search = '', cursor, limit }) {
  const { roles, states } = FILTERS_BY_GROUP[group];
  const isListedState = (value) => states.includes(value);
  const rows = await listMemberships(db, {
    clubId,
    roles,
    states,
    search: search.trim(),
    after: decodeCursor(cursor, [isListedState, cursorTypes.text, cursorTypes.uuid]),
    limit: limit + 1,
  });
  return createPage(rows, limit, ({ state, displayName, id }) => [state, displayName, id]);
}
