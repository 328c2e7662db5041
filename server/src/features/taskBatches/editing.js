import { runInTransaction } from '../../db/transaction.js';
import { parseExercise } from '../exercises/exercise.js';
import { parseDeadline, rejectPastDeadline } from './deadline.js';
import { updateBatchDeadline, updateBatchExercise } from './queries.js';

/** Applies the `exercise` and the `deadline` of `changes`; either may be absent. */
export function editBatch(pool, { batch, changes, now }) {
  const deadline = parseDeadline(changes.deadline);
  // A repeated request carries the current deadline, which may have passed since.
  const isDeadlineChanged =
    changes.deadline !== undefined && deadline?.getTime() !== batch.deadline?.getTime();
  return runInTransaction(pool, async (client) => {
    if (changes.exercise) {
      await updateBatchExercise(client, batch.id, parseExercise(changes.exercise));
    }
    if (isDeadlineChanged) {
      rejectPastDeadline(deadline, now);
      await updateBatchDeadline(client, batch.id, deadline);
    }
  });
}
