import { NOW } from '../../../../test/factories';
import { getExportFileName } from './exportFileName';

test.each([
  ['First Team', 'fettle-first-team-2027-03-08.csv'],
  ['U17/U19 Mädchen', 'fettle-u17-u19-madchen-2027-03-08.csv'],
  ['⚽', 'fettle-2027-03-08.csv'],
])('the team "%s" exports as %s', (teamName, expectedName) => {
  expect(getExportFileName(teamName, NOW)).toBe(expectedName);
});
