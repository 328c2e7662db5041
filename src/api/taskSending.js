import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { generateId } from '@/shared/utils/ids';

import { invalidateQueries, queryKeys } from './queryKeys';
import { useHttp } from './session/SessionContext';

/** @typedef {import('./schema').components['schemas']['Exercise']} Exercise */

/**
 * @typedef {object} TaskDraft
 * @property {Exercise} exercise
 * @property {string} teamId
 * @property {string[]} [athleteIds] Absent for the whole team.
 * @property {string | null} deadline
 * @property {string} [templateId]
 */

function hasSameRecipients(batch, { teamId, athleteIds }) {
  if (batch.teamId !== teamId) {
    return false;
  }
  if (!athleteIds) {
    return batch.isWholeTeam;
  }
  return (
    batch.assignments.length === athleteIds.length &&
    batch.assignments.every(({ athleteId }) => athleteIds.includes(athleteId))
  );
}

function hasSameContent(batch, { exercise, deadline }) {
  return Object.entries({ ...exercise, deadline }).every(
    ([name, value]) => JSON.stringify(batch[name]) === JSON.stringify(value),
  );
}

/**
 * Returns `sendDraft(draft)`, whose calls share a batch id and so leave one active batch.
 *
 * A failed request may have been committed, and the server answers a repeated id with the stored
 * batch. A retry therefore compares that batch with `draft` and corrects it: content and deadline
 * by an edit, recipients (which are immutable) by withdrawing it and sending a new batch.
 */
function createDraftSender(http) {
  let batchId = generateId();
  let attemptCount = 0;

  function postBatch({ exercise, ...fields }) {
    return http.post('/task-batches', { id: batchId, ...exercise, ...fields });
  }

  return async function sendDraft(draft) {
    attemptCount += 1;
    const isRetry = attemptCount > 1;
    const batch = await postBatch(draft);

    if (isRetry && (batch.withdrawnAt || !hasSameRecipients(batch, draft))) {
      await http.post(`/task-batches/${batch.id}/withdraw`);
      batchId = generateId();
      return { batch: await postBatch(draft), isReplacement: true };
    }
    if (isRetry && !hasSameContent(batch, draft)) {
      const changes = { exercise: draft.exercise, deadline: draft.deadline };
      return { batch: await http.patch(`/task-batches/${batch.id}`, changes) };
    }
    return { batch };
  };
}

/**
 * Sends the TaskDraft of one form. It resolves with `{ batch, isReplacement }`; `isReplacement` is
 * true when an earlier attempt had reached other recipients and was withdrawn.
 */
export function useSendTaskBatch() {
  const http = useHttp();
  const queryClient = useQueryClient();
  const [sendDraft] = useState(() => createDraftSender(http));
  return useMutation({
    mutationFn: sendDraft,
    // A failure invalidates too: the batch may exist, or the cached squad may have caused it.
    // The refetches are not awaited, so that a slow connection does not delay the result.
    onSettled() {
      invalidateQueries(queryClient, [
        queryKeys.taskBatches,
        queryKeys.taskAssignments,
        queryKeys.compliance,
        queryKeys.templates,
        queryKeys.squad,
      ]);
    },
  });
}
