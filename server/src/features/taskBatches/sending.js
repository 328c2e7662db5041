import { randomUUID } from 'node:crypto';

import { runInTransaction } from '../../db/transaction.js';
import { createFieldError } from '../../http/errors.js';
import { parseExercise } from '../exercises/exercise.js';
import { saveTemplate } from '../templates/library.js';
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

/** Returns the template to link, or null. A `templateId` that the coach does not own is ignored. */
async function resolveTemplate(client, { input, coach, exercise, now }) {
  if (input.saveAsTemplate) {
    return saveTemplate(client, { id: randomUUID(), coach, exercise, now });
  }
  if (input.templateId) {
    return markTemplateUsed(client, { id: input.templateId, coachId: coach.id, now });
  }
  return null;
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
    const template = await resolveTemplate(client, { input, coach, exercise, now });
    if (template) {
      await linkTemplate(client, batch.id, template.id);
    }
  });
}
