import { parseLocalDate } from '@/shared/utils/time';

import { NOW } from '../../../../test/factories';
import { getSyncStartTime } from './healthSync';

test.each([
  ['the first sync covers 30 dates', undefined, '2027-02-07'],
  ['a later sync starts at the midnight 48 hours back', '2027-03-07T14:00:00.000Z', '2027-03-05'],
  ['a cursor in the future counts as now', '2028-01-01T00:00:00.000Z', '2027-03-06'],
  ['a very old cursor is limited to 200 days', '2025-01-01T00:00:00.000Z', '2026-08-18'],
])('%s', (_title, cursor, expectedDate) => {
  expect(getSyncStartTime(cursor, NOW)).toEqual(parseLocalDate(expectedDate));
});
