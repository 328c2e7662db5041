import { screen, within } from '@testing-library/react-native';

import { LIVE_POLL_INTERVAL_MS } from '@/api/screenQueries';
import { DAY_MS, MINUTE_MS } from '@/shared/utils/time';

import { buildCheckIn } from '../../../../test/checkInFactories';
import { buildProfile, NOW } from '../../../../test/factories';
import { createFakeApi } from '../../../../test/fakeApi';
import {
  advanceTime,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../test/renderApp';

async function renderProgress(records) {
  const app = await renderApp({ profile: buildProfile(), ...records });
  await openTab('Progress');
  return app;
}

function getHistoryRows() {
  return screen.queryAllByTestId('check-in-history-row');
}

test('the score chart has a summary for screen readers', async () => {
  await renderProgress({
    checkIns: [buildCheckIn({ localDate: '2027-03-06', score: 88 }), buildCheckIn({ score: 75 })],
  });

  expect(
    screen.getByRole('img', {
      name: 'Wellness score over 7 days. Latest 75, average 81.5, lowest 75, highest 88.',
    }),
  ).toBeOnTheScreen();
});

test('the usual range is named beside the chart', async () => {
  await renderProgress({ trends: { baseline: { mean: 67, standardDeviation: 9 } } });

  expect(screen.getByText('Usual 58–76')).toBeOnTheScreen();
});

test('the streak and the best streak are shown', async () => {
  await renderProgress({ trends: { streak: { current: 12, best: 31 } } });

  expect(screen.getByText('12')).toBeOnTheScreen();
  expect(screen.getByText('31')).toBeOnTheScreen();
});

test('a screen left open past midnight shows the streak of the new date', async () => {
  const { api } = await renderProgress({ trends: { streak: { current: 12, best: 31 } } });
  api.records.trends = { streak: { current: 13, best: 31 } };

  jest.setSystemTime(NOW.getTime() + DAY_MS);
  await advanceTime(MINUTE_MS);
  await advanceTime(LIVE_POLL_INTERVAL_MS);
  await advanceTime();

  expect(screen.getByText('13')).toBeOnTheScreen();
});

test('seven days are today and the six dates before it', async () => {
  await renderProgress({
    checkIns: ['2027-03-01', '2027-03-02'].map((localDate) => buildCheckIn({ localDate })),
  });

  await pressControl('tab', '7 days');

  expect(getHistoryRows()).toHaveLength(1);
  expect(within(getHistoryRows()[0]).getByText('2 Mar')).toBeOnTheScreen();
});

test('changing the period sends no request for trends', async () => {
  const { api } = await renderProgress();

  await pressControl('tab', '90 days');

  expect(api.getRequests('getTrends')).toHaveLength(1);
});

test('the trends end on the date of the device', async () => {
  const { api } = await renderProgress();

  expect(api.getRequests('getTrends')[0].query).toEqual({ tz: 'Europe/Berlin' });
});

test('the history starts with the newest check-in', async () => {
  await renderProgress({
    checkIns: [buildCheckIn({ localDate: '2027-03-07' }), buildCheckIn({ note: 'Slept well' })],
  });

  const [firstRow, secondRow] = getHistoryRows();

  expect(firstRow).toHaveTextContent(/Today.*“Slept well”/);
  expect(secondRow).toHaveTextContent(/Yesterday/);
});

test('the small chart of an item opens its full chart', async () => {
  await renderProgress({ checkIns: [buildCheckIn({ fatigue: 4 })] });

  await pressButton('Fatigue, latest 4 of 5');

  expect(screen.getByRole('img', { name: /^Fatigue over 7 days. Latest 4/ })).toBeOnTheScreen();
  expect(screen.getByText(/^Lower is better/)).toBeOnTheScreen();
});

test('an athlete without check-ins is led to the first one', async () => {
  await renderProgress();

  await pressButton(/Your trend starts with a check-in/);

  expect(screen.getByText('How are you today?')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const api = createFakeApi({ profile: buildProfile() });
  const restoreHandler = api.refuseRequests('getTrends', 500, 'INTERNAL');
  await renderProgress({ api });
  restoreHandler();

  await pressButton('Retry');

  expect(screen.getByText('Wellness score')).toBeOnTheScreen();
});

test.each([
  ['2027-03-02', '7 days'],
  ['2027-03-01', '30 days'],
])('a history that starts on %s opens on %s', async (localDate, expectedPeriod) => {
  await renderProgress({ checkIns: [buildCheckIn({ localDate }), buildCheckIn()] });

  expect(screen.getByRole('tab', { name: expectedPeriod })).toBeSelected();
});
