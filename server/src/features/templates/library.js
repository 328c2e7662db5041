import { runInTransaction } from '../../db/transaction.js';
import { ApiError, requireRecord } from '../../http/errors.js';
import { countTemplates, lockLibrary, upsertTemplate } from './queries.js';

const MAX_TEMPLATE_COUNT = 200;

/** Creates or replaces a template. The count follows the write, so a full library can be edited. */
export function saveTemplate(pool, { id, coach, exercise, now }) {
  return runInTransaction(pool, async (client) => {
    await lockLibrary(client, coach.id);
    const template = requireRecord(await upsertTemplate(client, { id, coach, exercise, now }));
    if ((await countTemplates(client, coach.id)) > MAX_TEMPLATE_COUNT) {
      throw new ApiError('LIBRARY_FULL');
    }
    return template;
  });
}
