import { matchesSearch } from '@/shared/utils/text';

export function searchTemplates(templates, search) {
  return templates.filter(({ title, description }) =>
    matchesSearch(`${title} ${description}`, search),
  );
}

/** The id matches too: adding a starter again would overwrite the copy that the coach renamed. */
export function listMissingStarters(starters, templates) {
  return starters.filter(
    (starter) => !templates.some(({ id, title }) => id === starter.id || title === starter.title),
  );
}
