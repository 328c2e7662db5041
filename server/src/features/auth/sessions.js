import { queryRow } from '../../db/query.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../utils/time.js';
import { generateToken, hashToken } from '../../utils/tokens.js';

const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
// Renewing on every request would turn each read into a write.
const RENEWAL_INTERVAL_MS = HOUR_MS;

/**
 * The user behind a request. The membership is the pending or active one, else the latest; its
 * fields are null without any.
 *
 * @typedef {object} Caller
 * @property {string} id
 * @property {string | null} displayName
 * @property {string | null} sport
 * @property {string} locale
 * @property {Buffer} tokenHash
 * @property {Date} lastUsedAt
 * @property {string | null} membershipId
 * @property {string | null} membershipState
 * @property {string | null} role
 * @property {string | null} clubId
 * @property {string | null} clubTimezone
 * @property {string[]} coachedTeamIds
 */

/** Returns the new session's bearer token. */
export async function createSession(db, userId, now) {
  const token = generateToken();
  await db.query(
    `INSERT INTO sessions (token_hash, user_id, created_at, last_used_at) VALUES ($1, $2, $3, $3)`,
    [hashToken(token), userId, now],
  );
  return token;
}

/** @returns {Promise<Caller | null>} */
export function findCaller(db, token, now) {
  return queryRow(
    db,
    `SELECT users.id, users.display_name, users.sport, users.locale,
       sessions.token_hash, sessions.last_used_at,
       membership.id AS membership_id, membership.state AS membership_state, membership.role,
       membership.club_id, clubs.timezone AS club_timezone,
       ARRAY(
         SELECT team_id FROM active_team_members WHERE user_id = users.id AND kind = 'coach'
       ) AS coached_team_ids
     FROM sessions
     JOIN users ON users.id = sessions.user_id
     LEFT JOIN LATERAL (
       SELECT id, state, role, club_id FROM memberships
       WHERE user_id = users.id
       ORDER BY state IN ('pending', 'active') DESC, requested_at DESC
       LIMIT 1
     ) membership ON true
     LEFT JOIN clubs ON clubs.id = membership.club_id
     WHERE sessions.token_hash = $1 AND sessions.last_used_at > $2`,
    [hashToken(token), addMilliseconds(now, -SESSION_IDLE_TIMEOUT_MS)],
  );
}

export async function renewSession(db, { tokenHash, lastUsedAt }, now) {
  if (now - lastUsedAt > RENEWAL_INTERVAL_MS) {
    await db.query('UPDATE sessions SET last_used_at = $2 WHERE token_hash = $1', [tokenHash, now]);
  }
}

export async function deleteSession(db, tokenHash) {
  await db.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}

export async function deleteUserSessions(db, userId) {
  await db.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
}

export async function deleteOtherSessions(db, { id, tokenHash }) {
  await db.query('DELETE FROM sessions WHERE user_id = $1 AND token_hash <> $2', [id, tokenHash]);
}

/** A null `expiresAt` ends the password reset. Returns false when the session does not exist. */
export async function setPasswordResetExpiry(db, tokenHash, expiresAt) {
  const { rowCount } = await db.query(
    'UPDATE sessions SET password_reset_expires_at = $2 WHERE token_hash = $1',
    [tokenHash, expiresAt],
  );
  return rowCount > 0;
}

export async function deleteExpiredSessions(db, now) {
  await db.query('DELETE FROM sessions WHERE last_used_at <= $1', [
    addMilliseconds(now, -SESSION_IDLE_TIMEOUT_MS),
  ]);
}
