import { randomUUID } from 'node:crypto';

import { focusManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { LIVE_POLL_INTERVAL_MS } from '@/api/screenQueries';
import * as scoreRingModule from '@/shared/components/ScoreRing';
import { DAY_MS, MINUTE_MS } from '@/shared/utils/time';

import { buildProfile, buildSquadEntry, NOW } from '../../../../test/factories';
import {
  advanceTime,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  setOnline,
} from '../../../../test/renderApp';

function buildRedEntry(overrides) {
  return buildSquadEntry({
    status: 'red',
    score: 33,
    flaggedItem: 'soreness',
    flaggedValue: 5,
    submittedAt: '2027-03-08T06:14:00.000Z',
    lastCheckInDate: '2027-03-08',
    ...overrides,
  });
}

function renderSquad(squad, profile = buildProfile({ role: 'coach' })) {
  return renderApp({ profile, squad });
}

function getRow() {
  return screen.getByTestId('squad-row');
}

afterEach(() => jest.restoreAllMocks());

test('the header counts the athletes who checked in', async () => {
  await renderSquad([buildRedEntry(), buildSquadEntry()]);

  expect(screen.getByText('Live · 1 of 2 checked in')).toBeOnTheScreen();
});

test('a row shows the score, status, flagged item, time and note', async () => {
  await renderSquad([buildRedEntry({ note: 'Tight hamstring' })]);

  expect(getRow()).toHaveTextContent(
    /33.*Maya Okafor.*Red.*Soreness 5\/5.*07:14.*“Tight hamstring”/,
  );
});

test('a score flagged against the baseline says how far below it is', async () => {
  const baseline = { mean: 67.2, standardDeviation: 9 };

  await renderSquad([buildRedEntry({ baseline, isBelowBaseline: true })]);

  expect(getRow()).toHaveTextContent(/34 below usual/);
});

test('a low score within the athlete’s usual range is called usual', async () => {
  await renderSquad([buildRedEntry({ baseline: { mean: 37, standardDeviation: 6 } })]);

  expect(screen.getByText('Soreness 5/5 · usual score')).toBeOnTheScreen();
});

test('a score outside the usual range is not called usual', async () => {
  await renderSquad([buildRedEntry({ baseline: { mean: 41, standardDeviation: 6 } })]);

  expect(screen.getByText('Soreness 5/5')).toBeOnTheScreen();
});

test('an athlete without a check-in today shows the date of the last one', async () => {
  await renderSquad([buildSquadEntry({ lastCheckInDate: '2027-03-03' })]);

  expect(getRow()).toHaveTextContent(/Last check-in: 3 Mar/);
});

test('the next poll shows a new check-in', async () => {
  const { api } = await renderSquad([buildSquadEntry()]);
  api.records.squad = [buildRedEntry()];

  await advanceTime(LIVE_POLL_INTERVAL_MS);

  expect(screen.getByText('Live · 1 of 1 checked in')).toBeOnTheScreen();
});

test('a poll that changes nothing renders no row', async () => {
  const renderScoreRing = jest.spyOn(scoreRingModule, 'ScoreRing');
  const { api } = await renderSquad([buildRedEntry()]);
  expect(renderScoreRing).toHaveBeenCalled();
  renderScoreRing.mockClear();

  await advanceTime(MINUTE_MS);

  expect(api.getRequests('getSquad').length).toBeGreaterThan(1);
  expect(renderScoreRing).not.toHaveBeenCalled();
});

test('polling stops on another tab', async () => {
  const { api } = await renderSquad([]);
  await openTab('Profile');

  await advanceTime(MINUTE_MS);

  expect(api.getRequests('getSquad')).toHaveLength(1);
});

test('polling stops in the background', async () => {
  const { api } = await renderSquad([]);
  focusManager.setFocused(false);

  await advanceTime(MINUTE_MS);

  expect(api.getRequests('getSquad')).toHaveLength(1);
});

test('offline, the cached squad stays and is no longer called live', async () => {
  const { api } = await renderSquad([buildRedEntry()]);

  await setOnline(api, false);

  expect(screen.getByText('Last updated 10:00')).toBeOnTheScreen();
  expect(screen.getByText('8 Mar · 1 of 1 checked in')).toBeOnTheScreen();
});

test('a squad cached yesterday is marked as not being today’s', async () => {
  const { api } = await renderSquad([buildRedEntry()]);
  await setOnline(api, false);

  jest.setSystemTime(NOW.getTime() + DAY_MS);
  await advanceTime(MINUTE_MS);

  expect(screen.getByText('These check-ins are from yesterday.')).toBeOnTheScreen();
  expect(getRow()).toHaveTextContent(/Yesterday/);
});

test('choosing another team loads its squad', async () => {
  const profile = buildProfile({ role: 'coach' });
  const reserves = { id: randomUUID(), name: 'Reserves', kind: 'coach' };
  const { api } = await renderSquad([], { ...profile, teams: [...profile.teams, reserves] });

  await pressButton('Team: First Team');
  await pressControl('radio', 'Reserves');

  expect(api.getRequests('getSquad').at(-1).pathParams.id).toBe(reserves.id);
});

test('an empty team is explained, and cannot be given a task', async () => {
  await renderSquad([]);

  expect(screen.getByText(/Ask your club manager to add them/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Assign task' })).toBeNull();
});

test('a manager who coaches an empty team is offered to add athletes', async () => {
  const teams = [{ id: randomUUID(), name: 'First Team', kind: 'coach' }];

  await renderSquad([], buildProfile({ role: 'manager', teams }));

  expect(screen.getByRole('button', { name: 'Add athletes' })).toBeOnTheScreen();
});
