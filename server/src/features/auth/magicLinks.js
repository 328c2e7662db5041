import { runInTransaction } from '../../db/transaction.js';
import { ApiError } from '../../http/errors.js';
import { addMilliseconds, MINUTE_MS } from '../../utils/time.js';
import { generateToken, hashToken } from '../../utils/tokens.js';
import { renderMagicLinkEmail } from './magicLinkEmail.js';
import {
  consumeMagicLink,
  deletePushTokens,
  findCredentials,
  insertMagicLink,
  insertUser,
  lockUser,
  markEmailVerified,
  updatePasswordHash,
} from './queries.js';
import { createSession, deleteUserSessions, setPasswordResetExpiry } from './sessions.js';

// The texts of the e-mail and of the landing page state this lifetime.
const LINK_LIFETIME_MS = 15 * MINUTE_MS;
const PASSWORD_RESET_WINDOW_MS = 30 * MINUTE_MS;

export async function sendMagicLink({ pool, clock, mailer, config }, { email, locale }) {
  const token = generateToken();
  const link = await insertMagicLink(pool, {
    tokenHash: hashToken(token),
    email,
    locale,
    expiresAt: addMilliseconds(clock.now(), LINK_LIFETIME_MS),
  });
  const url = `${config.publicUrl}/auth/magic/open?token=${token}`;
  try {
    await mailer.sendMail({ to: email, ...renderMagicLinkEmail(link.locale, url) });
  } catch ({ code }) {
    // Only the code is kept: an SMTP reply can quote the address, which must stay out of the log.
    const cause = Object.assign(new Error('SMTP failed for a magic link.'), { code });
    throw new ApiError('SEND_FAILED', { cause });
  }
}

async function lockOrCreateUser(client, { email, locale }, now) {
  const { id } =
    (await insertUser(client, { email, locale, now })) ?? (await findCredentials(client, email));
  return lockUser(client, id);
}

/** Sign-up does not prove the address, so what was set up before may belong to someone else. */
async function revokeUnverifiedAccess(client, userId) {
  await updatePasswordHash(client, userId, null);
  await deleteUserSessions(client, userId);
  await deletePushTokens(client, userId);
}

export function verifyMagicLink(pool, magicToken, now) {
  return runInTransaction(pool, async (client) => {
    const link = await consumeMagicLink(client, hashToken(magicToken), now);
    if (!link) {
      throw new ApiError('MAGIC_LINK_INVALID');
    }
    const user = await lockOrCreateUser(client, link, now);
    const isFirstVerification = user.emailVerifiedAt === null;
    if (isFirstVerification) {
      await revokeUnverifiedAccess(client, user.id);
      await markEmailVerified(client, user.id, now);
    }
    const token = await createSession(client, user.id, now);
    const resetExpiresAt = addMilliseconds(now, PASSWORD_RESET_WINDOW_MS);
    await setPasswordResetExpiry(client, hashToken(token), resetExpiresAt);
    return {
      token,
      user: { id: user.id },
      wasPasswordRevoked: isFirstVerification && user.passwordHash !== null,
    };
  });
}
