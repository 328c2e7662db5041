import { runInTransaction } from '../../db/transaction.js';
import { ApiError } from '../../http/errors.js';
import { getSkipReason } from './limits.js';
import { formatNudgeText } from './nudgeText.js';
import {
  insertPendingNudges,
  listRecipients,
  lockRecipients,
  settlePendingNudges,
} from './queries.js';

/**
 * Stores a pending nudge for each open recipient within the limits, so that a parallel request
 * counts it although no transaction spans the gateway call.
 */
function reserveNudges(pool, { batch, coach, athleteId, now }) {
  return runInTransaction(pool, async (client) => {
    await lockRecipients(client, batch.id);
    const recipients = await listRecipients(client, { batchId: batch.id, athleteId, now });
    if (athleteId && recipients.length === 0) {
      throw new ApiError('NOT_FOUND');
    }
    const openRecipients = recipients
      .filter(({ isOpen }) => isOpen)
      .map((recipient) => ({
        ...recipient,
        skipReason: getSkipReason(recipient, now, coach.clubTimezone),
      }));
    const reserved = openRecipients.filter(({ skipReason }) => !skipReason);
    const nudges = await insertPendingNudges(client, {
      assignmentIds: reserved.map(({ assignmentId }) => assignmentId),
      coachId: coach.id,
      now,
    });
    return {
      reserved,
      limited: openRecipients.filter(({ skipReason }) => skipReason),
      nudgeIds: nudges.map(({ id }) => id),
    };
  });
}

/** Calls the gateway once per language. Returns the ids of the athletes that it did not reach. */
async function sendByLocale({ pushGateway, logger }, { batch, coach, recipients }) {
  async function sendInLocale(locale) {
    const userIds = recipients
      .filter((recipient) => recipient.locale === locale)
      .map(({ athleteId }) => athleteId);
    const text = formatNudgeText({
      locale,
      title: batch.title,
      deadline: batch.deadline,
      coachName: coach.displayName,
      timeZone: coach.clubTimezone,
    });
    try {
      await pushGateway.sendNudge(userIds, text);
      return [];
    } catch (error) {
      logger.warn({ error, locale }, 'nudge failed');
      return error.failedUserIds ?? userIds;
    }
  }

  const locales = new Set(recipients.map(({ locale }) => locale));
  return (await Promise.all(Array.from(locales, sendInLocale))).flat();
}

function toSkippedAthlete({ athleteId, displayName, skipReason }) {
  return { athleteId, displayName, reason: skipReason ?? 'send_failed' };
}

/** Nudges the open athletes of `batch`, or only `athleteId`. Returns a NudgeResult. */
export async function nudgeAthletes(dependencies, { batch, coach, athleteId }) {
  const { pool, clock } = dependencies;
  const { reserved, limited, nudgeIds } = await reserveNudges(pool, {
    batch,
    coach,
    athleteId,
    now: clock.now(),
  });
  const failedAthleteIds = await sendByLocale(dependencies, { batch, coach, recipients: reserved });
  await settlePendingNudges(pool, { nudgeIds, failedAthleteIds });

  const failed = reserved.filter((recipient) => failedAthleteIds.includes(recipient.athleteId));
  const sentCount = reserved.length - failed.length;
  if (failed.length > 0 && sentCount === 0) {
    throw new ApiError('SEND_FAILED', {
      cause: new Error(`The gateway reached none of ${failed.length} recipients.`),
    });
  }
  return { sentCount, skipped: [...limited, ...failed].map(toSkippedAthlete) };
}
