import { screen } from '@testing-library/react-native';

import { buildProfile } from '../../../../test/factories';
import { createFakeApi } from '../../../../test/fakeApi';
import { createFakeHealthSource } from '../../../../test/fakeHealthSource';
import { buildMetric } from '../../../../test/metricFactories';
import { connectHealthSource, openMetricsTab } from '../../../../test/metricSteps';
import { openTab, pressButton, pressControl, setOnline } from '../../../../test/renderApp';

function getTile(name) {
  return screen.getByRole('button', { name });
}

describe('tiles', () => {
  test('a tile shows the last value, its source and its date', async () => {
    const metrics = [
      buildMetric({ value: 57, measuredAt: '2027-03-05T06:00:00.000Z' }),
      buildMetric({ value: 52, measuredAt: '2027-03-07T06:00:00.000Z' }),
    ];

    await openMetricsTab({ metrics });

    expect(getTile('Resting HR')).toHaveTextContent(/52 bpmSynced · yesterday/);
  });

  test('sleep is shown as hours and minutes', async () => {
    await openMetricsTab({ metrics: [buildMetric({ type: 'sleep_minutes', value: 425 })] });

    expect(getTile('Sleep')).toHaveTextContent(/7 h 05/);
  });

  test('a type without data leads to the form with that type selected', async () => {
    await openMetricsTab({ metrics: [buildMetric()] });

    await pressButton('VO₂ max');

    expect(screen.getByRole('radio', { name: 'VO₂ max' })).toBeChecked();
  });

  test('a failed load recovers on Retry', async () => {
    const api = createFakeApi({ profile: buildProfile(), metrics: [buildMetric({ value: 52 })] });
    const restoreRoute = api.refuseRequests('getMetricSummaries', 500, 'INTERNAL_ERROR');
    await openMetricsTab({ api });

    restoreRoute();
    await pressButton('Retry');

    expect(getTile('Resting HR')).toHaveTextContent(/52 bpm/);
  });

  test('the screen names the coaches who see the values', async () => {
    await openMetricsTab({
      profile: buildProfile({ coachNames: ['Dana Whitlock', 'Theo Marsh'] }),
    });

    expect(screen.getByText('Seen by you, Dana Whitlock and Theo Marsh')).toBeOnTheScreen();
  });
});

describe('Health Connect', () => {
  test('what is read and who sees it is stated before any permission is requested', async () => {
    const { healthSource } = await openMetricsTab();

    await pressButton('Connect Health Connect');

    expect(screen.getByText(/Fettle reads these five types/)).toBeOnTheScreen();
    expect(screen.getByText(/Every coach of your teams sees these values/)).toBeOnTheScreen();
    expect(healthSource.requestAccess).not.toHaveBeenCalled();
  });

  test('a partial grant shows the number of granted types', async () => {
    await openMetricsTab({ healthSource: createFakeHealthSource({ grantedTypes: ['vo2max'] }) });

    await connectHealthSource();

    expect(screen.getByText('Partly connected · 1 of 5 types')).toBeOnTheScreen();
  });

  test('a denied permission leads to the settings', async () => {
    const healthSource = createFakeHealthSource({ grantedTypes: [] });
    await openMetricsTab({ healthSource });
    await connectHealthSource();

    await pressButton('Open settings');

    expect(healthSource.openSettings).toHaveBeenCalledTimes(1);
  });

  test('a missing installation leads to the store', async () => {
    const healthSource = createFakeHealthSource({ isInstalled: false });
    const { adapters } = await openMetricsTab({ healthSource });

    await pressButton('Install Health Connect');

    expect(adapters.links.openUrl).toHaveBeenCalledWith(healthSource.installUrl);
  });

  test('connecting turns on a sync that was off', async () => {
    const { api } = await openMetricsTab({ profile: buildProfile({ healthSyncEnabled: false }) });

    await connectHealthSource();

    expect(api.records.profile.healthSyncEnabled).toBe(true);
  });

  test('an unsupported phone never mentions it', async () => {
    await openMetricsTab({ healthSource: { isSupported: false } });
    await openTab('Profile');

    expect(
      screen.queryByText(/Health Connect|Health sync/, { includeHiddenElements: true }),
    ).toBeNull();
  });

  test('the switch in the profile turns sync off', async () => {
    await openMetricsTab();
    await connectHealthSource();
    await openTab('Profile');

    await pressControl('switch', 'Health sync');
    await openTab('Metrics');

    expect(screen.getByText('Sync is turned off in your profile.')).toBeOnTheScreen();
  });

  test('the switch stays on when the change cannot be saved', async () => {
    const { api } = await openMetricsTab();
    await openTab('Profile');
    await setOnline(api, false);

    await pressControl('switch', 'Health sync');

    expect(screen.getByRole('switch', { name: 'Health sync' })).toBeChecked();
  });
});
