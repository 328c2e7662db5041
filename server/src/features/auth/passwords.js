import argon2 from 'argon2';

import { runInTransaction } from '../../db/transaction.js';
import { ApiError, createFieldError } from '../../http/errors.js';
import { runWithCallerLock } from './callerLock.js';
import { findCredentials, insertUser, lockUser, updatePasswordHash } from './queries.js';
import { createSession, deleteOtherSessions, setPasswordResetExpiry } from './sessions.js';

/** Takes as long without a `passwordHash`, so that timing does not reveal which accounts exist. */
async function verifyPassword(passwordHash, password) {
  if (!passwordHash) {
    await argon2.hash(password);
    return false;
  }
  return argon2.verify(passwordHash, password);
}

export async function signUp(pool, { email, password, displayName, locale, now }) {
  const passwordHash = await argon2.hash(password);
  return runInTransaction(pool, async (client) => {
    const user = await insertUser(client, { email, passwordHash, displayName, locale, now });
    if (!user) {
      throw new ApiError('EMAIL_TAKEN');
    }
    return { token: await createSession(client, user.id, now), user };
  });
}

export async function logIn(pool, { email, password, now }) {
  const credentials = await findCredentials(pool, email);
  if (!(await verifyPassword(credentials?.passwordHash, password))) {
    throw new ApiError('INVALID_CREDENTIALS');
  }
  return runInTransaction(pool, async (client) => {
    // The password can be changed or revoked while it is being verified.
    const user = await lockUser(client, credentials.id);
    if (user?.passwordHash !== credentials.passwordHash) {
      throw new ApiError('INVALID_CREDENTIALS');
    }
    return { token: await createSession(client, user.id, now), user: { id: user.id } };
  });
}

/** Throws a field error and not INVALID_CREDENTIALS, because the app signs out on every 401. */
export async function requireCurrentPassword(pool, email, currentPassword) {
  if (!currentPassword) {
    throw createFieldError('currentPassword', 'REQUIRED');
  }
  const credentials = await findCredentials(pool, email);
  if (!(await verifyPassword(credentials?.passwordHash, currentPassword))) {
    throw createFieldError('currentPassword', 'WRONG_PASSWORD');
  }
}

/** Also ends the session's password reset and revokes the caller's other sessions. */
export async function setPassword(pool, caller, password) {
  const passwordHash = await argon2.hash(password);
  await runWithCallerLock(pool, caller, async (client) => {
    // The session can be revoked while the password is being hashed.
    const hasSession = await setPasswordResetExpiry(client, caller.tokenHash, null);
    if (!hasSession) {
      throw new ApiError('UNAUTHENTICATED');
    }
    await updatePasswordHash(client, caller.id, passwordHash);
    await deleteOtherSessions(client, caller);
  });
}
