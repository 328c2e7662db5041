import { screen } from '@testing-library/react-native';

import { buildMetric } from '../../../../test/metricFactories';
import { openMetricsTab } from '../../../../test/metricSteps';
import { fillField, pressButton, pressControl, setOnline } from '../../../../test/renderApp';

async function openForm(typeName, options) {
  const app = await openMetricsTab(options);
  await pressButton('Add manually');
  await pressControl('radio', typeName);
  return app;
}

async function saveValue(text) {
  await fillField('Value', text);
  await pressButton('Save');
}

function getRestingHeartRateTile() {
  return screen.getByRole('button', { name: 'Resting HR' });
}

test.each(['48,5', ' 48.5 '])('VO₂ max typed as "%s" stores 48.5', async (text) => {
  const { api } = await openForm('VO₂ max');

  await saveValue(text);

  expect(api.records.metrics).toMatchObject([
    { type: 'vo2max', value: 48.5, localDate: '2027-03-08' },
  ]);
});

test('sleep is typed as hours and minutes', async () => {
  const { api } = await openForm('Sleep');

  await fillField('Hours', '7');
  await fillField('Minutes', '42');
  await pressButton('Save');

  expect(api.records.metrics).toMatchObject([{ type: 'sleep_minutes', value: 462 }]);
});

test('correcting the minutes clears the range error of sleep', async () => {
  await openForm('Sleep');
  await fillField('Hours', '16');
  await fillField('Minutes', '30');
  await pressButton('Save');
  expect(screen.getByText('Enter a value from 0 h to 16 h.')).toBeOnTheScreen();

  await fillField('Minutes', '0');

  expect(screen.queryByText('Enter a value from 0 h to 16 h.')).toBeNull();
});

test('the error names the range of the type selected last', async () => {
  const { api } = await openForm('Heart rate');
  await pressControl('radio', 'Resting HR');

  await saveValue('121');

  expect(screen.getByText('Enter a value from 25 to 120 bpm.')).toBeOnTheScreen();
  expect(api.records.metrics).toEqual([]);
});

test('a future date is refused', async () => {
  const { api } = await openForm('Resting HR');
  await pressControl('radio', 'Other day');
  await fillField('Date picker', '2027-03-09T09:00:00.000Z');

  await saveValue('52');

  expect(screen.getByText('Choose today or an earlier date.')).toBeOnTheScreen();
  expect(api.records.metrics).toEqual([]);
});

test('a value typed offline shows at once as pending', async () => {
  const { api } = await openForm('Resting HR');
  await setOnline(api, false);

  await saveValue('52');

  expect(getRestingHeartRateTile()).toHaveTextContent(/52 bpmManual · todayPending sync/);
});

test('a pending value is sent once on reconnect', async () => {
  const { api } = await openForm('Resting HR');
  await setOnline(api, false);
  await saveValue('52');

  await setOnline(api, true);

  expect(api.records.metrics).toHaveLength(1);
  expect(screen.queryByText('Pending sync')).toBeNull();
});

test('a pending value of yesterday does not replace today’s on the tile', async () => {
  const { api } = await openForm('Resting HR', { metrics: [buildMetric({ value: 55 })] });
  await setOnline(api, false);
  await pressControl('radio', 'Yesterday');

  await saveValue('60');

  expect(getRestingHeartRateTile()).toHaveTextContent(/55 bpm/);
});

test('a sent value stays on its tile when the refetch fails', async () => {
  const { api } = await openForm('Resting HR');
  api.refuseRequests('getMetricSummaries', 500, 'INTERNAL_ERROR');

  await saveValue('52');

  expect(getRestingHeartRateTile()).toHaveTextContent(/52 bpmManual · today$/);
});
