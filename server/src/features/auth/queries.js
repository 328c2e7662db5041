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
