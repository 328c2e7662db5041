import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/shared/utils/time';

import { buildProfile, buildSquadEntry } from '../../../../test/factories';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  setOnline,
} from '../../../../test/renderApp';
import {
  listRecipientNames,
  openAssignForm,
  openTitledForm,
} from '../../../../test/taskAssignmentFactories';

function buildLargeSquad() {
  return Array.from({ length: 500 }, (_item, index) =>
    buildSquadEntry({ displayName: `Athlete ${index + 1}` }),
  );
}

test('red and amber athletes are chosen in one tap', async () => {
  const api = await openTitledForm();
  await pressControl('tab', 'Choose athletes');

  await pressControl('checkbox', 'Red and amber · 2');
  await pressButton('Send to 2 athletes');

  expect(listRecipientNames(api.records.taskBatches[0])).toEqual(['Maya Okafor', 'Jonas Weber']);
});

test('sending to nobody is refused with the reason', async () => {
  const api = await openTitledForm();
  await pressControl('tab', 'Choose athletes');

  await pressButton('Send task');

  expect(screen.getByText('Choose at least one athlete.')).toBeOnTheScreen();
  expect(api.getRequests('createTaskBatch')).toEqual([]);
});

test('a chosen athlete who left the team drops out of the count', async () => {
  const api = await openTitledForm();
  await pressControl('tab', 'Choose athletes');
  await pressControl('checkbox', 'Red and amber · 2');

  api.records.squad.shift();
  await advanceTime(21_000);

  expect(screen.getByRole('button', { name: 'Send to 1 athlete' })).toBeOnTheScreen();
});

test('a team of 500 mounts only its first rows', async () => {
  await openAssignForm({ squad: buildLargeSquad() });

  await pressControl('tab', 'Choose athletes');

  expect(screen.getAllByRole('checkbox')).toHaveLength(6);
});

test('an athlete chosen through the search stays in view after it', async () => {
  await openAssignForm({ squad: buildLargeSquad() });
  await pressControl('tab', 'Choose athletes');

  await fillField('Search athletes', 'athlete 499');
  await pressControl('checkbox', /Athlete 499/);
  await fillField('Search athletes', '');

  expect(screen.getByRole('checkbox', { name: /Athlete 499/ })).toBeChecked();
});

test('after sending, the Tasks tab shows the team that got the task', async () => {
  const profile = buildProfile({ role: 'coach' });
  profile.teams.push({ id: randomUUID(), name: 'Under 19s', kind: 'coach' });
  await openTitledForm({ profile });

  await pressButton('Team: First Team');
  await pressControl('radio', 'Under 19s');
  await pressButton('Send to 4 athletes');

  expect(screen.getByRole('heading', { name: 'Tasks' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Team: Under 19s' })).toBeOnTheScreen();
});

describe('with a squad that was cached before midnight', () => {
  async function openOutdatedPicker() {
    jest.setSystemTime(new Date('2027-03-08T23:59:00+01:00'));
    await setOnline(await openAssignForm(), false);
    await advanceTime(MINUTE_MS);
    await pressControl('tab', 'Choose athletes');
  }

  test('an athlete is listed without a status', async () => {
    await openOutdatedPicker();

    expect(screen.getByRole('checkbox', { name: /Maya Okafor/ })).toHaveTextContent('Maya Okafor');
  });

  test('"Red and amber" is not offered', async () => {
    await openOutdatedPicker();

    expect(screen.queryByRole('checkbox', { name: /Red and amber/ })).not.toBeOnTheScreen();
  });
});
