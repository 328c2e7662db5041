import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { DAY_MS, HOUR_MS, parseLocalDate } from '@/shared/utils/time';

import { buildProfile } from '../../../../test/factories';
import { createFakeApi } from '../../../../test/fakeApi';
import { createFakeHealthSource } from '../../../../test/fakeHealthSource';
import { returnToForeground } from '../../../../test/foreground';
import { buildReading } from '../../../../test/metricFactories';
import { connectHealthSource, openMetricsTab } from '../../../../test/metricSteps';
import { advanceTime, pressButton, setOnline } from '../../../../test/renderApp';

const PROFILE_POLL_DELAY_MS = 61_000;
const THREE_WEEKS_AGO = '2027-02-15T06:00:00.000Z';

async function openConnectedApp(sourceOptions, api) {
  const app = await openMetricsTab({ healthSource: createFakeHealthSource(sourceOptions), api });
  await connectHealthSource();
  return app;
}

async function restartApp({ api, healthSource }) {
  screen.unmount();
  return openMetricsTab({ api, healthSource });
}

function getRefreshControl() {
  return screen.UNSAFE_getAllByType(RefreshControl).at(-1);
}

async function pullToRefresh() {
  await act(getRefreshControl().props.onRefresh);
  await advanceTime();
}

function skipTime(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

async function changeClub({ api }) {
  api.records.profile = { ...api.records.profile, membership: buildProfile().membership };
  await advanceTime(PROFILE_POLL_DELAY_MS);
}

function listStoredValues({ api }) {
  return api.records.metrics.map(({ value }) => value);
}

/** Makes the next read wait. Returns the function that resolves it with readings. */
function delayNextRead(healthSource) {
  let resolveRead;
  const read = new Promise((resolve) => {
    resolveRead = resolve;
  });
  healthSource.readMetrics.mockReturnValueOnce(read);
  return resolveRead;
}

describe('what starts a sync', () => {
  test('connecting reads 30 days and shows the result', async () => {
    const { healthSource } = await openConnectedApp({ readings: [buildReading({ value: 52 })] });

    expect(healthSource.readMetrics).toHaveBeenCalledWith(
      'resting_hr',
      parseLocalDate('2027-02-07'),
    );
    expect(screen.getByRole('button', { name: 'Resting HR' })).toHaveTextContent(/52 bpmSynced/);
  });

  test('opening the app syncs', async () => {
    const app = await openConnectedApp();
    app.healthSource.readings = [buildReading({ value: 52 })];

    await restartApp(app);

    expect(listStoredValues(app)).toEqual([52]);
  });

  test('returning to the foreground syncs', async () => {
    const app = await openConnectedApp();
    app.healthSource.readings = [buildReading({ value: 52 })];

    await returnToForeground();

    expect(listStoredValues(app)).toEqual([52]);
  });

  test('regaining the connection syncs', async () => {
    const app = await openConnectedApp();
    await setOnline(app.api, false);
    app.healthSource.readings = [buildReading({ value: 52 })];

    await setOnline(app.api, true);

    expect(listStoredValues(app)).toEqual([52]);
  });
});

describe('consent', () => {
  test('a second account on the same phone uploads nothing until it connects', async () => {
    const { healthSource } = await openConnectedApp({ readings: [buildReading({ value: 52 })] });
    const secondApp = await restartApp({ healthSource });
    await pullToRefresh();
    expect(listStoredValues(secondApp)).toEqual([]);

    await connectHealthSource();

    expect(listStoredValues(secondApp)).toEqual([52]);
  });

  test('an athlete who changed club uploads nothing until they connect again', async () => {
    const app = await openConnectedApp();
    await changeClub(app);
    app.healthSource.readings = [buildReading({ value: 52 })];
    await pullToRefresh();
    expect(listStoredValues(app)).toEqual([]);

    await connectHealthSource();

    expect(listStoredValues(app)).toEqual([52]);
  });

  test('connecting in a new club reads 30 days, not the months since the last sync', async () => {
    const app = await openConnectedApp({ grantedTypes: ['resting_hr'] });
    await changeClub(app);
    jest.setSystemTime(new Date('2027-06-30T10:00:00Z'));

    await connectHealthSource();

    expect(app.healthSource.readMetrics).toHaveBeenLastCalledWith(
      'resting_hr',
      parseLocalDate('2027-06-01'),
    );
  });

  test('nothing is read while sync is off', async () => {
    const app = await openConnectedApp();
    app.api.records.profile.healthSyncEnabled = false;
    await advanceTime(PROFILE_POLL_DELAY_MS);
    app.healthSource.readMetrics.mockClear();

    await pullToRefresh();

    expect(app.healthSource.readMetrics).not.toHaveBeenCalled();
  });

  test('a partial grant syncs only the granted types', async () => {
    const readings = [buildReading({ value: 52 }), buildReading({ type: 'vo2max', value: 48 })];

    const app = await openConnectedApp({ readings, grantedTypes: ['vo2max'] });

    expect(listStoredValues(app)).toEqual([48]);
  });

  test('a read that finishes after the session ended uploads nothing', async () => {
    const app = await openConnectedApp();
    const resolveRead = delayNextRead(app.healthSource);
    await pullToRefresh();
    app.api.refuseRequests('getProfile', 401, 'UNAUTHENTICATED');
    await advanceTime(PROFILE_POLL_DELAY_MS);

    resolveRead([buildReading()]);
    await advanceTime();

    expect(listStoredValues(app)).toEqual([]);
  });
});

describe('later syncs', () => {
  test('sleep that the watch corrects hours later is replaced', async () => {
    const sleep = buildReading({ type: 'sleep_minutes', value: 400 });
    const app = await openConnectedApp({ readings: [sleep] });
    skipTime(5 * HOUR_MS);
    app.healthSource.readings = [{ ...sleep, value: 425 }];

    await pullToRefresh();

    expect(listStoredValues(app)).toEqual([425]);
  });

  test('a record that arrives a day late is picked up', async () => {
    const app = await openConnectedApp();
    skipTime(DAY_MS);
    app.healthSource.readings = [
      buildReading({ value: 52, measuredAt: '2027-03-07T20:00:00.000Z' }),
    ];

    await pullToRefresh();

    expect(listStoredValues(app)).toEqual([52]);
  });

  test('syncing twice stores nothing new', async () => {
    const app = await openConnectedApp({ readings: [buildReading({ value: 52 })] });

    await pullToRefresh();

    expect(app.api.getRequests('syncMetrics')).toHaveLength(2);
    expect(listStoredValues(app)).toEqual([52]);
  });

  test('acknowledged weeks are not uploaded again', async () => {
    const app = await openConnectedApp({
      readings: [buildReading({ measuredAt: THREE_WEEKS_AGO })],
    });

    await pullToRefresh();

    expect(app.api.getRequests('syncMetrics')).toHaveLength(1);
  });
});

describe('failures', () => {
  test('an upload that fails halfway resumes without loss or duplicates', async () => {
    const api = createFakeApi({ profile: buildProfile() });
    const { syncMetrics } = api.handlers;
    api.handlers.syncMetrics = (request) => {
      api.refuseRequests('syncMetrics', 500, 'INTERNAL_ERROR');
      return syncMetrics(request);
    };
    const readings = Array.from({ length: 501 }, () =>
      buildReading({ measuredAt: THREE_WEEKS_AGO }),
    );
    await openConnectedApp({ readings }, api);
    api.handlers.syncMetrics = syncMetrics;

    await pressButton(/Couldn’t sync/);

    expect(api.records.metrics).toHaveLength(501);
  });

  test('a failing type is named and does not stop the others', async () => {
    const app = await openConnectedApp();
    app.healthSource.readings = [buildReading({ value: 52 })];
    app.healthSource.readMetrics.mockRejectedValueOnce(new Error('PERMISSION_ERROR'));

    await pullToRefresh();

    expect(screen.getByText('Not up to date: Sleep')).toBeOnTheScreen();
    expect(listStoredValues(app)).toEqual([52]);
  });

  test('a source that cannot start is reported', async () => {
    const getAccess = () => Promise.reject(new Error('SERVICE_UNAVAILABLE'));

    await openMetricsTab({ healthSource: createFakeHealthSource({ getAccess }) });

    expect(screen.getByText('Health Connect is not responding.')).toBeOnTheScreen();
  });

  test('a slow source does not hold up pull to refresh', async () => {
    const { healthSource } = await openConnectedApp();
    delayNextRead(healthSource);

    await pullToRefresh();

    expect(screen.getByText('Syncing…')).toBeOnTheScreen();
    expect(getRefreshControl().props.refreshing).toBe(false);
  });
});
