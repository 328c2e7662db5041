import { requireEditableTask } from '../taskBatches/access.js';
import { findBatchHeader } from '../taskBatches/queries.js';
import { nudgeAthletes } from './nudging.js';

export function addNudgeRoutes(router, dependencies) {
  router.post('/task-batches/:id/nudges', async ({ caller, params, body }, response) => {
    const batch = requireEditableTask(caller, await findBatchHeader(dependencies.pool, params.id));
    response.json(
      await nudgeAthletes(dependencies, { batch, coach: caller, athleteId: body.athleteId }),
    );
  });
}
