import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { LIVE_POLL_INTERVAL_MS } from '@/api/screenQueries';
import { DAY_MS, MINUTE_MS } from '@/shared/utils/time';

import { buildCheckIn } from '../../../../test/checkInFactories';
import { buildAssignment, buildProfile, buildSquadEntry, NOW } from '../../../../test/factories';
import { createFakeApi } from '../../../../test/fakeApi';
import { advanceTime, pressButton, renderApp, setOnline } from '../../../../test/renderApp';

function createCoachApi(records) {
  return createFakeApi({
    profile: buildProfile({ role: 'coach' }),
    squad: [buildSquadEntry()],
    ...records,
  });
}

async function openAthlete(api) {
  await renderApp({ api });
  await pressButton(/Maya Okafor/);
}

test('today’s check-in gives the status', async () => {
  await openAthlete(createCoachApi({ checkIns: [buildCheckIn()] }));

  expect(screen.getByText('Green')).toBeOnTheScreen();
});

test('yesterday’s check-in does not give the status', async () => {
  await openAthlete(createCoachApi({ checkIns: [buildCheckIn({ localDate: '2027-03-07' })] }));

  expect(screen.getByText('No check-in')).toBeOnTheScreen();
  expect(screen.getByText('Last check-in: yesterday')).toBeOnTheScreen();
});

test('trends cached yesterday claim no status for today', async () => {
  const api = createCoachApi({ checkIns: [buildCheckIn()] });
  await openAthlete(api);
  await setOnline(api, false);

  jest.setSystemTime(NOW.getTime() + DAY_MS);
  await advanceTime(MINUTE_MS);

  expect(screen.queryByText(/^(Green|No check-in)$/)).toBeNull();
  expect(screen.getByText('Last check-in: yesterday')).toBeOnTheScreen();
});

test('a screen left open past midnight loads the status of the new date', async () => {
  await openAthlete(createCoachApi({ checkIns: [buildCheckIn()] }));

  jest.setSystemTime(NOW.getTime() + DAY_MS);
  await advanceTime(MINUTE_MS);
  await advanceTime(LIVE_POLL_INTERVAL_MS);
  await advanceTime();

  expect(screen.getByText('No check-in')).toBeOnTheScreen();
});

test('the three latest notes are listed, newest first', async () => {
  const checkIns = [1, 2, 3, 4].map((day) =>
    buildCheckIn({ localDate: `2027-03-0${day}`, note: `Note ${day}` }),
  );

  await openAthlete(createCoachApi({ checkIns }));

  const notes = screen.getAllByText(/^Note \d$/).map(({ props }) => props.children);
  expect(notes).toEqual(['Note 4', 'Note 3', 'Note 2']);
});

test('the task history is headed by the 30-day rate', async () => {
  await openAthlete(createCoachApi({ rate: { completionRate: 75 } }));

  expect(screen.getByText('30-day rate: 75%')).toBeOnTheScreen();
});

test('a completed task shows its completion time and effort', async () => {
  const assignment = buildAssignment({
    state: 'done',
    completedAt: '2027-03-07T17:22:00.000Z',
    effort: 3,
  });

  await openAthlete(createCoachApi({ assignments: [assignment] }));

  expect(screen.getByText('Yesterday 18:22 · effort 3/5')).toBeOnTheScreen();
});

test('a task opens its batch', async () => {
  const assignment = buildAssignment();
  const api = createCoachApi({ assignments: [assignment] });
  api.refuseRequests('getTaskBatch', 404, 'NOT_FOUND');
  await openAthlete(api);

  await pressButton(/Hip mobility flow/);

  expect(api.getRequests('getTaskBatch')[0].pathParams.id).toBe(assignment.batchId);
});

test('older tasks load on request', async () => {
  const api = createCoachApi();
  const listTaskHistory = api.handlers.listAthleteTaskHistory;
  api.handlers.listAthleteTaskHistory = (request) => ({
    ...listTaskHistory(request),
    ...(request.query.cursor
      ? { items: [buildAssignment({ title: 'Calf raises' })] }
      : { items: [buildAssignment()], nextCursor: 'second-page' }),
  });
  await openAthlete(api);

  await pressButton('Show older tasks');

  expect(screen.getByText('Calf raises')).toBeOnTheScreen();
});

test('“Assign task” preselects the athlete alone', async () => {
  const squad = [buildSquadEntry(), buildSquadEntry({ displayName: 'Jonas Weber' })];
  await openAthlete(createCoachApi({ squad }));

  await pressButton('Assign task');

  expect(screen.getByRole('button', { name: 'Send to 1 athlete' })).toBeOnTheScreen();
});

test('a task is assigned in a team of the athlete, even if another team is selected', async () => {
  const reserves = { id: randomUUID(), name: 'Reserves', kind: 'coach' };
  const api = createCoachApi({ trends: { teamIds: [reserves.id] } });
  api.records.profile.teams.push(reserves);
  await openAthlete(api);

  await pressButton('Assign task');

  expect(api.getRequests('getSquad').at(-1).pathParams.id).toBe(reserves.id);
});

test('an athlete who left the coach’s teams shows an error instead of trends', async () => {
  const api = createCoachApi();
  api.refuseRequests('getTrends', 404, 'NOT_FOUND');

  await openAthlete(api);

  expect(screen.getByText('Couldn’t load this')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Assign task' })).toBeNull();
});

test('today’s note is quoted beside the status', async () => {
  await openAthlete(createCoachApi({ checkIns: [buildCheckIn({ note: 'Twisted my ankle' })] }));

  expect(screen.getByText('“Twisted my ankle”')).toBeOnTheScreen();
});

test('a completed task shows the athlete’s comment', async () => {
  const completion = { state: 'done', completedAt: NOW.toISOString(), comment: 'Calf still tight' };

  await openAthlete(createCoachApi({ assignments: [buildAssignment(completion)] }));

  expect(screen.getByText(/“Calf still tight”/)).toBeOnTheScreen();
});
