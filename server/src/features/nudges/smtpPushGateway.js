import { listEmailAddresses, upsertPushToken } from './queries.js';

/**
 * @typedef {object} PushGateway
 * @property {(userId: string, token: string, platform: string) => Promise<void>} registerToken
 * @property {(userIds: string[], text: string) => Promise<void>} sendNudge The first line of `text`
 *   is its headline. Rejects unless every user was reached; an error without `failedUserIds` means
 *   that nobody was.
 */

// RFC 5321 has servers accept 100 recipients per message, but some relays stop at 50.
const MAX_RECIPIENTS_PER_MESSAGE = 50;

function splitIntoChunks(items, chunkSize) {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_item, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Sends one message to `users` as blind copies. Returns `{ failedUsers, errorCode }`. */
async function sendMessage(mailer, users, text) {
  try {
    const { rejected, rejectedErrors } = await mailer.sendMail({
      to: 'undisclosed-recipients:;',
      bcc: users.map(({ email }) => ({ address: email })),
      subject: text.split('\n')[0],
      text,
    });
    return {
      failedUsers: users.filter(({ email }) => rejected.includes(email)),
      errorCode: rejectedErrors?.[0].code,
    };
  } catch (error) {
    // Only the code is kept: an SMTP reply can quote an address, which must stay out of the log.
    return { failedUsers: users, errorCode: error.code };
  }
}

/**
 * Delivers nudges by e-mail. Push tokens are stored, but nothing sends to them until a gateway for
 * a push vendor replaces this one.
 *
 * @returns {PushGateway}
 */
export function createSmtpPushGateway({ pool, clock, mailer }) {
  return {
    registerToken(userId, token, platform) {
      return upsertPushToken(pool, { userId, token, platform, now: clock.now() });
    },

    async sendNudge(userIds, text) {
      const users = await listEmailAddresses(pool, userIds);
      const results = await Promise.all(
        splitIntoChunks(users, MAX_RECIPIENTS_PER_MESSAGE).map((chunk) =>
          sendMessage(mailer, chunk, text),
        ),
      );
      const failedUserIds = results.flatMap(({ failedUsers }) => failedUsers.map(({ id }) => id));
      if (failedUserIds.length > 0) {
        const message = `SMTP failed for ${failedUserIds.length} of ${users.length} recipients.`;
        const code = results.find(({ errorCode }) => errorCode)?.errorCode;
        throw Object.assign(new Error(message), { code, failedUserIds });
      }
    },
  };
}
