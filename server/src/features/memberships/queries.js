import { queryRow, queryRows } from '../../db/query.js';
import { mapUniqueViolation } from '../../db/uniqueViolation.js';
import { ApiError } from '../../http/errors.js';

const SELECT_MEMBERSHIPS = `
  SELECT memberships.id, user_id, display_name, email, role, state, requested_at, decided_at,
    ARRAY(
      SELECT json_build_object('id', teams.id, 'name', teams.name)
      FROM team_members JOIN teams ON teams.id = team_members.team_id
      WHERE team_members.user_id = users.id AND teams.club_id = memberships.club_id
      ORDER BY fold_text(teams.name)
    ) AS teams
  FROM memberships JOIN users ON users.id = memberships.user_id`;

const rethrowAsAlreadyMember = mapUniqueViolation(
  'memberships_one_current_per_user',
  'ALREADY_MEMBER',
);

export function findMembership(db, clubId, membershipId) {
  return queryRow(db, `${SELECT_MEMBERSHIPS} WHERE club_id = $1 AND memberships.id = $2`, [
    clubId,
    membershipId,
  ]);
}

/**
 * Lists the members in one of `states`, in the order of `states` and then by name. `after` is the
 * `[state, displayName, id]` of the previous page's last member, or nulls.
 */
export function listMemberships(db, { clubId, roles, states, search, after, limit }) {
  return queryRows(
    db,
    `${SELECT_MEMBERSHIPS}
     WHERE club_id = $1 AND role = ANY ($2) AND state = ANY ($3)
       AND (strpos(fold_text(display_name), fold_text($4)) > 0 OR strpos(email, lower($4)) > 0)
       AND (
         $5::text IS NULL
         OR (array_position($3, state), fold_text(display_name), memberships.id)
           > (array_position($3, $5), fold_text($6), $7)
       )
     ORDER BY array_position($3, state), fold_text(display_name), memberships.id
     LIMIT $8`,
    [clubId, roles, states, search, ...after, limit],
  );
}

/** Returns the user ids of those `membershipIds` that belong to the club. */
export async function listMemberUserIds(db, clubId, membershipIds) {
  const rows = await queryRows(
    db,
    'SELECT user_id FROM memberships WHERE club_id = $1 AND id = ANY ($2)',
    [clubId, membershipIds],
  );
  return rows.map(({ userId }) => userId);
}

/** Returns the user's pending or active membership, or null. */
export function findCurrentMembership(db, userId) {
  return queryRow(
    db,
    `SELECT id, role FROM memberships WHERE user_id = $1 AND state IN ('pending', 'active')`,
    [userId],
  );
}

export async function countActiveMembers(db, clubId) {
  const { count } = await queryRow(
    db,
    `SELECT count(*) FROM memberships WHERE club_id = $1 AND state = 'active'`,
    [clubId],
  );
  return count;
}

/** Reuses the row of a rejected or deactivated membership in the same club. */
export async function upsertMembership(db, { clubId, userId, role, state, now }) {
  const membership = await queryRow(
    db,
    `INSERT INTO memberships (club_id, user_id, role, state, requested_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (user_id, club_id) DO UPDATE
       SET role = $3, state = $4, requested_at = $5, decided_at = NULL
       WHERE memberships.state IN ('rejected', 'deactivated')
     RETURNING id, state`,
    [clubId, userId, role, state, now],
  ).catch(rethrowAsAlreadyMember);
  if (!membership) {
    throw new ApiError('ALREADY_MEMBER');
  }
  return membership;
}

/** A membership that already has `state` keeps its `decided_at`. */
export async function updateStates(db, membershipIds, state, now) {
  await db
    .query(
      'UPDATE memberships SET state = $2, decided_at = $3 WHERE id = ANY ($1) AND state <> $2',
      [membershipIds, state, now],
    )
    .catch(rethrowAsAlreadyMember);
}

export async function updateRole(db, membershipId, role) {
  await db.query('UPDATE memberships SET role = $2 WHERE id = $1', [membershipId, role]);
}

export async function deleteMembership(db, membershipId) {
  await db.query('DELETE FROM memberships WHERE id = $1', [membershipId]);
}
