import { runInTransaction } from '../../db/transaction.js';
import { createFieldError } from '../../http/errors.js';
import { parseExercise } from '../exercises/exercise.js';
import { markTemplateUsed } from '../templates/queries.js';
import { parseDeadline, rejectPastDeadline } from './deadline.js';
import { insertAssignments, insertBatch, linkTemplate } from './queries.js';

async function assignRecipients(client, { id, teamId, athleteIds }) {
  const recipientCount = await insertAssignments(client, { batchId: id, teamId, athleteIds });
  if (athleteIds && recipientCount < athleteIds.length) {
    throw createFieldError('athleteIds', 'NOT_IN_TEAM');
  }
  if (recipientCount === 0) {
    throw createFieldError('athleteIds', 'NO_RECIPIENTS');
  }
}

/** A `templateId` that is not in the coach's library, such as that of a starter, is ignored. */
async function recordTemplateUse(client, { input, coach, now }) {
  const template = await markTemplateUsed(client, { id: input.templateId, coachId: coach.id, now });
  if (template) {
    await linkTemplate(client, input.id, template.id);
  }
}

/** Creates the batch and its assignments, unless a batch with `input.id` exists. */
export function sendBatchOnce(pool, { input, coach, now }) {
  const exercise = parseExercise(input);
  const deadline = parseDeadline(input.deadline);
  return runInTransaction(pool, async (client) => {
    const batch = await insertBatch(client, {
      id: input.id,
      teamId: input.teamId,
      coachId: coach.id,
      isWholeTeam: !input.athleteIds,
      deadline,
      exercise,
      now,
    });
    // The rules follow the insert, so that a retry succeeds after the deadline or the team changed.
    if (!batch) {
      return;
    }
    rejectPastDeadline(deadline, now);
    await assignRecipients(client, input);
    if (input.templateId) {
      await recordTemplateUse(client, { input, coach, now });
    }
  });
}
