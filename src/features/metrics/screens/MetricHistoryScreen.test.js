import { fireEvent, screen } from '@testing-library/react-native';

import { buildProfile, buildSquadEntry } from '../../../../test/factories';
import { buildMetric } from '../../../../test/metricFactories';
import { openMetricsTab } from '../../../../test/metricSteps';
import {
  advanceTime,
  fillField,
  pressButton,
  renderApp,
  setOnline,
} from '../../../../test/renderApp';

/** One resting heart rate a day, from today backwards. */
function buildDailyMetrics(values) {
  return values.map((value, index) =>
    buildMetric({ value, measuredAt: `2027-03-0${8 - index}T06:00:00.000Z` }),
  );
}

async function openHistory(metrics) {
  const app = await openMetricsTab({ metrics });
  await pressButton('Resting HR');
  return app;
}

test('the chart has a text summary', async () => {
  await openHistory(buildDailyMetrics([50, 52, 57]));

  const name = 'Resting heart rate per day: from 50 bpm to 57 bpm, 53 bpm on average.';
  expect(screen.getByRole('img', { name })).toBeOnTheScreen();
});

test('older readings load at the end of the list', async () => {
  await openHistory(buildDailyMetrics([50, 51, 52, 53, 54, 55, 56]));

  fireEvent(screen.getByText('54 bpm'), 'endReached');
  await advanceTime();

  expect(screen.getByText('56 bpm')).toBeOnTheScreen();
});

test('a manual value can be deleted', async () => {
  const { api } = await openHistory([buildMetric({ value: 52, source: 'manual' })]);

  await pressButton('Delete 52 bpm, today');
  await pressButton('Delete');

  expect(api.records.metrics).toEqual([]);
  expect(screen.getByText('No readings yet')).toBeOnTheScreen();
});

test('a deletion while offline fails visibly', async () => {
  const { api } = await openHistory([buildMetric({ value: 52, source: 'manual' })]);
  await setOnline(api, false);

  await pressButton('Delete 52 bpm, today');
  await pressButton('Delete');

  expect(screen.getByText(/can’t reach the server/)).toBeOnTheScreen();
});

test('a synced value cannot be deleted', async () => {
  await openHistory([buildMetric()]);

  expect(screen.queryByRole('button', { name: /Delete/ })).toBeNull();
});

test('an unsent value is listed beside the stored ones', async () => {
  const { api } = await openHistory(buildDailyMetrics([55]));
  await setOnline(api, false);

  await pressButton('Add a value');
  await fillField('Value', '52');
  await pressButton('Save');

  expect(screen.getByText('Today · Manual')).toBeOnTheScreen();
  expect(screen.getByText('55 bpm')).toBeOnTheScreen();
});

test('a coach can neither add nor delete a value', async () => {
  await renderApp({
    profile: buildProfile({ role: 'coach' }),
    squad: [buildSquadEntry({ displayName: 'Maya Okafor' })],
    metrics: [buildMetric({ source: 'manual' })],
  });

  await pressButton(/Maya Okafor/);
  await pressButton('Resting heart rate');

  expect(screen.getByText('Today · Manual')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Delete|Add a value/ })).toBeNull();
});
