import { requireCoach } from '../../http/access.js';
import { requireRecord } from '../../http/errors.js';
import { parseExercise } from '../exercises/exercise.js';
import { saveTemplate } from './library.js';
import { deleteTemplate, listTemplates } from './queries.js';

export function addTemplateRoutes(router, { pool, clock }) {
  router.get('/templates', async ({ caller }, response) => {
    requireCoach(caller);
    response.json({ items: await listTemplates(pool, caller.id) });
  });

  router.put('/templates/:id', async ({ caller, params, body }, response) => {
    requireCoach(caller);
    const exercise = parseExercise(body);
    response.json(
      await saveTemplate(pool, { id: params.id, coach: caller, exercise, now: clock.now() }),
    );
  });

  router.delete('/templates/:id', async ({ caller, params }, response) => {
    requireCoach(caller);
    requireRecord(await deleteTemplate(pool, { id: params.id, coachId: caller.id }));
    response.sendStatus(204);
  });
}
