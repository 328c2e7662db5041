import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { LIVE_POLL_INTERVAL_MS } from '@/api/screenQueries';

import { buildCheckIn } from '../../../../test/checkInFactories';
import { getSlider, submitCheckIn } from '../../../../test/checkInForm';
import { buildAssignment, buildProfile } from '../../../../test/factories';
import { createFakeApi } from '../../../../test/fakeApi';
import { advanceTime, pressButton, renderApp, setOnline } from '../../../../test/renderApp';

const SCORE_LABEL = 'Wellness score 75 of 100';

function renderToday(records) {
  return renderApp({ profile: buildProfile(), ...records });
}

function queryCheckInButton() {
  return screen.queryByRole('button', { name: 'Check in' });
}

test('Today needs one request besides the profile', async () => {
  const { api } = await renderToday({ assignments: [buildAssignment()] });

  expect(api.getRequests().map(({ operationId }) => operationId)).toEqual([
    'getProfile',
    'getToday',
  ]);
});

test.each([
  ['07:00', 'Morning, Sam'],
  ['12:00', 'Hello, Sam'],
  ['20:00', 'Evening, Sam'],
])('the greeting at %s is "%s"', async (time, name) => {
  jest.setSystemTime(new Date(`2027-03-08T${time}:00+01:00`));

  await renderToday();

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('the streak is the one that the server reports', async () => {
  await renderToday({ streak: { current: 12, best: 20 } });

  expect(screen.getByLabelText('Streak: 12 days')).toBeOnTheScreen();
});

test('a saved check-in shows its score and status', async () => {
  await renderToday();

  await submitCheckIn();

  expect(screen.getByLabelText(SCORE_LABEL)).toBeOnTheScreen();
  expect(screen.getByText('Green')).toBeOnTheScreen();
});

test('a check-in is compared with the usual score', async () => {
  const baseline = { mean: 67, standardDeviation: 5 };

  await renderToday({ checkIns: [buildCheckIn({ baseline })] });

  expect(screen.getByText('8 above your usual')).toBeOnTheScreen();
});

test('each recent day names its status', async () => {
  await renderToday({ checkIns: [buildCheckIn({ localDate: '2027-03-06', status: 'red' })] });

  expect(screen.getByLabelText(/6 March: Red/)).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/March: No check-in/)).toHaveLength(6);
});

test('an athlete without a team is told whom to ask', async () => {
  await renderToday({ profile: buildProfile({ teams: [] }) });

  expect(screen.getByText(/Ask your club manager to add you/)).toBeOnTheScreen();
});

describe('offline', () => {
  async function submitOfflineCheckIn() {
    const { api } = await renderToday();
    await setOnline(api, false);
    await submitCheckIn();
    return api;
  }

  test('a check-in shows its answers and "Pending sync", but no score', async () => {
    await submitOfflineCheckIn();

    expect(screen.getByText('Pending sync')).toBeOnTheScreen();
    expect(screen.getByLabelText('Muscle soreness: Moderate')).toBeOnTheScreen();
    expect(screen.queryByLabelText(SCORE_LABEL)).toBeNull();
  });

  test('reconnecting replaces the badge with the score', async () => {
    const api = await submitOfflineCheckIn();

    await setOnline(api, true);

    expect(screen.queryByText('Pending sync')).toBeNull();
    expect(screen.getByLabelText(SCORE_LABEL)).toBeOnTheScreen();
  });

  test('a check-in made at 23:50 and sent next morning belongs to the earlier date', async () => {
    jest.setSystemTime(new Date('2027-03-08T23:50:00+01:00'));
    const api = await submitOfflineCheckIn();
    jest.setSystemTime(new Date('2027-03-09T07:00:00+01:00'));
    await advanceTime(60_000);

    await setOnline(api, true);

    expect(screen.getByLabelText(/8 March: Green/)).toBeOnTheScreen();
    expect(queryCheckInButton()).toBeOnTheScreen();
  });
});

test('an athlete can check in while Today fails to load', async () => {
  const api = createFakeApi({ profile: buildProfile() });
  api.refuseRequests('getToday', 500, 'INTERNAL_ERROR');
  await renderApp({ api });

  await submitCheckIn();

  expect(screen.getByLabelText(SCORE_LABEL)).toBeOnTheScreen();
});

test('pull to refresh sends a pending check-in', async () => {
  const { api } = await renderToday();
  const restoreRoute = api.refuseRequests('submitCheckIn', 503, 'INTERNAL_ERROR');
  await submitCheckIn();
  restoreRoute();

  await act(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);
  await advanceTime();

  expect(api.records.checkIns).toHaveLength(1);
});

describe('a refused check-in', () => {
  const NOTICE_TITLE = '1 entry was not sent';

  async function submitRefusedCheckIn() {
    const { api } = await renderToday();
    const restoreRoute = api.refuseRequests('submitCheckIn', 400, 'VALIDATION_FAILED');
    await submitCheckIn();
    restoreRoute();
  }

  test('is reported and is due again', async () => {
    await submitRefusedCheckIn();

    expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
    expect(queryCheckInButton()).toBeOnTheScreen();
  });

  test('fills the form with its answers', async () => {
    await submitRefusedCheckIn();

    await pressButton('Check in');

    expect(getSlider('Fatigue')).toHaveAccessibilityValue({ text: '3 of 5, Normal' });
  });

  test('leaves "Not sent" when another one of its date is saved', async () => {
    await submitRefusedCheckIn();

    await submitCheckIn();

    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });

  test('stays in "Not sent" when the next day’s check-in is saved', async () => {
    jest.setSystemTime(new Date('2027-03-08T23:59:30+01:00'));
    await submitRefusedCheckIn();
    await advanceTime(60_000);

    await submitCheckIn();

    expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
  });
});

describe('left open past midnight', () => {
  function renderBeforeMidnight() {
    jest.setSystemTime(new Date('2027-03-08T23:59:30+01:00'));
    return renderToday({ checkIns: [buildCheckIn()] });
  }

  test('Today loads the new day by itself', async () => {
    const { api } = await renderBeforeMidnight();
    api.records.streak = { current: 5, best: 5 };

    await advanceTime(31_000);
    await advanceTime();

    expect(screen.getByLabelText('Streak: 5 days')).toBeOnTheScreen();
  });

  test('offline, the check-in is due again and the last one moves to yesterday', async () => {
    const { api } = await renderBeforeMidnight();
    await setOnline(api, false);

    await advanceTime(31_000);

    expect(queryCheckInButton()).toBeOnTheScreen();
    expect(screen.getByLabelText(/8 March: Green/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/9 March: No check-in/)).toBeOnTheScreen();
  });

  test('Today asks again while the server is still on the earlier date', async () => {
    const { api } = await renderBeforeMidnight();
    const { getToday } = api.handlers;
    api.handlers.getToday = (request) => ({ ...getToday(request), localDate: '2027-03-08' });
    await advanceTime(31_000);
    await advanceTime();
    api.handlers.getToday = getToday;
    api.records.streak = { current: 5, best: 5 };

    await advanceTime(21_000);

    expect(screen.getByLabelText('Streak: 5 days')).toBeOnTheScreen();
  });
});

test('a task that is sent while Today is open appears by itself', async () => {
  const { api } = await renderApp({ profile: buildProfile() });

  api.records.assignments.push(buildAssignment({ title: 'Ice bath' }));
  await advanceTime(LIVE_POLL_INTERVAL_MS);
  await advanceTime();

  expect(screen.getByText('Ice bath')).toBeOnTheScreen();
});
