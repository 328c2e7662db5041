import { queryRow } from '../../db/query.js';

/** Returns null when `email` is taken. */
export function insertUser(db, { email, passwordHash, displayName, locale, now }) {
  return queryRow(
    db,
    `INSERT INTO users (email, password_hash, display_name, locale, created_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (email) DO NOTHING
     RETURNING id`,
    [email, passwordHash, displayName, locale, now],
  );
}

export function findCredentials(db, email) {
  return queryRow(db, 'SELECT id, password_hash FROM users WHERE email = $1', [email]);
}

/**
 * Serialises the changes to one user's credentials and memberships. A transaction that also locks
 * a club takes this lock first. Returns null when the user was deleted.
 */
export function lockUser(db, userId) {
  return queryRow(
    db,
    `SELECT id, email, email_verified_at, password_hash, display_name
     FROM users WHERE id = $1 FOR NO KEY UPDATE`,
    [userId],
  );
}

export async function updatePasswordHash(db, userId, passwordHash) {
  await db.query('UPDATE users SET password_hash = $2 WHERE id = $1', [userId, passwordHash]);
}

export async function markEmailVerified(db, userId, now) {
  await db.query('UPDATE users SET email_verified_at = $2 WHERE id = $1', [userId, now]);
}

export async function deletePushTokens(db, userId) {
  await db.query('DELETE FROM push_tokens WHERE user_id = $1', [userId]);
}

/** Returns `{ locale }`: that of the account with `email`, else the given one. */
export function insertMagicLink(db, { tokenHash, email, locale, expiresAt }) {
  return queryRow(
    db,
    `INSERT INTO magic_links (token_hash, email, locale, expires_at)
     VALUES ($1, $2, coalesce((SELECT locale FROM users WHERE email = $2), $3), $4)
     RETURNING locale`,
    [tokenHash, email, locale, expiresAt],
  );
}

/** Deletes and returns the unexpired link. Of concurrent callers, all but one get null. */
export function consumeMagicLink(db, tokenHash, now) {
  return queryRow(
    db,
    'DELETE FROM magic_links WHERE token_hash = $1 AND expires_at > $2 RETURNING email, locale',
    [tokenHash, now],
  );
}

export async function deleteExpiredMagicLinks(db, now) {
  await db.query('DELETE FROM magic_links WHERE expires_at <= $1', [now]);
}

export async function deleteExpiredRateLimits(db, now) {
  await db.query('DELETE FROM rate_limits WHERE expire <= $1', [now.getTime()]);
}
