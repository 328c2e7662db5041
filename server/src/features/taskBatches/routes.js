import { requireCoachedTeam } from '../../http/access.js';
import { ApiError } from '../../http/errors.js';
import { getLocalDate } from '../../utils/time.js';
import { requireEditableTask } from './access.js';
import { editBatch } from './editing.js';
import {
  excuseAssignment,
  findBatch,
  findBatchHeader,
  findTeamAssignment,
  listBatchAssignments,
  reverseExcuse,
  withdrawBatch,
} from './queries.js';
import { sendBatchOnce } from './sending.js';

export function addTaskBatchRoutes(router, { pool, clock }) {
  /** Returns the TaskBatch, if `caller` coaches its team. */
  async function readBatch(caller, batchId) {
    const now = clock.now();
    const batch = await findBatch(pool, batchId, now);
    requireCoachedTeam(caller, batch?.teamId);
    const localDate = getLocalDate(now, caller.clubTimezone);
    const assignments = await listBatchAssignments(pool, {
      batchId,
      clubId: caller.clubId,
      localDate,
      now,
    });
    return { ...batch, localDate, assignments };
  }

  router.post('/task-batches', async ({ caller, body }, response) => {
    requireCoachedTeam(caller, body.teamId);
    await sendBatchOnce(pool, { input: body, coach: caller, now: clock.now() });
    response.status(201).json(await readBatch(caller, body.id));
  });

  router.get('/task-batches/:id', async ({ caller, params }, response) => {
    response.json(await readBatch(caller, params.id));
  });

  router.patch('/task-batches/:id', async ({ caller, params, body }, response) => {
    const batch = requireEditableTask(caller, await findBatchHeader(pool, params.id));
    await editBatch(pool, { batch, changes: body, now: clock.now() });
    response.json(await readBatch(caller, batch.id));
  });

  router.post('/task-batches/:id/withdraw', async ({ caller, params }, response) => {
    const batch = await findBatchHeader(pool, params.id);
    requireCoachedTeam(caller, batch?.teamId);
    await withdrawBatch(pool, batch.id, clock.now());
    response.json(await readBatch(caller, batch.id));
  });

  router.put('/task-assignments/:id/excuse', async ({ caller, params }, response) => {
    const now = clock.now();
    const assignment = requireEditableTask(caller, await findTeamAssignment(pool, params.id, now));
    if (!(await excuseAssignment(pool, assignment.id, now))) {
      throw new ApiError('TASK_ALREADY_DONE');
    }
    response.json(await readBatch(caller, assignment.batchId));
  });

  router.delete('/task-assignments/:id/excuse', async ({ caller, params }, response) => {
    const now = clock.now();
    const assignment = requireEditableTask(caller, await findTeamAssignment(pool, params.id, now));
    await reverseExcuse(pool, assignment.id);
    response.json(await readBatch(caller, assignment.batchId));
  });
}
