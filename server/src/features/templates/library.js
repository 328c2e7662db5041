import { ApiError, requireRecord } from '../../http/errors.js';
import { countTemplates, lockLibrary, upsertTemplate } from './queries.js';

const MAX_TEMPLATE_COUNT = 200;

/** Creates or replaces a template. `client` must be in a transaction, which a refusal rolls back. */
export async function saveTemplate(client, { id, coach, exercise, now }) {
  await lockLibrary(client, coach.id);
  const template = requireRecord(await upsertTemplate(client, { id, coach, exercise, now }));
  if ((await countTemplates(client, coach.id)) > MAX_TEMPLATE_COUNT) {
    throw new ApiError('LIBRARY_FULL');
  }
  return template;
}
