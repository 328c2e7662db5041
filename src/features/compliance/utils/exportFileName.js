import { toLocalDate } from '@/shared/utils/time';

/** "fettle-first-team-2027-03-08.csv". Only ASCII letters and digits of `teamName` are kept. */
export function getExportFileName(teamName, now) {
  const unaccentedName = teamName.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  const words = unaccentedName.toLowerCase().match(/[a-z0-9]+/g) ?? [];
  return `${['fettle', ...words, toLocalDate(now)].join('-')}.csv`;
}
