import { getSyncStartTime } from '@/features/metrics/utils/healthSync';
import { DAY_MS, HOUR_MS, MINUTE_MS, parseLocalDate } from '@/shared/utils/time';

import appConfig from '../../app.json';
import { NOW } from '../../test/factories';
import { device, readRecords, resetDevice } from '../../test/healthConnectMock';
import { healthSource } from './healthSource';

jest.mock('react-native-health-connect', () => require('../../test/healthConnectMock'));

const START_TIME = parseLocalDate('2027-03-05');

/** `dayAndTime` is a day of March 2027 and a local time, such as "07 23:00". */
function toInstant(dayAndTime) {
  return new Date(`2027-03-${dayAndTime.replace(' ', 'T')}`).toISOString();
}

function buildInterval(start, end, fields) {
  return { startTime: toInstant(start), endTime: toInstant(end), ...fields };
}

function buildSleep(start, end, stages = []) {
  return buildInterval(start, end, { stages });
}

function buildEnergy(start, end, inKilocalories) {
  return buildInterval(start, end, { energy: { inKilocalories } });
}

function buildHeartRate(startMs, rates) {
  const samples = rates.map((beatsPerMinute, index) => ({
    time: new Date(startMs + index * MINUTE_MS).toISOString(),
    beatsPerMinute,
  }));
  return { startTime: samples[0].time, endTime: samples.at(-1).time, samples };
}

async function readMetrics(type, startTime = START_TIME) {
  await healthSource.getAccess();
  return healthSource.readMetrics(type, startTime);
}

async function readDailyValues(type, startTime) {
  const readings = await readMetrics(type, startTime);
  return readings.map(({ localDate, value }) => [localDate, value]);
}

beforeEach(() => {
  resetDevice();
  readRecords.mockClear();
});

describe('access', () => {
  test('iOS is unsupported', () => {
    expect(healthSource.isSupported).toBe(false);
  });

  test.each([1, 2])('SDK status %i means not installed', async (sdkStatus) => {
    device.sdkStatus = sdkStatus;

    expect(await healthSource.getAccess()).toEqual({ isInstalled: false, grantedTypes: [] });
  });

  test('only read permissions count as granted', async () => {
    device.permissions = [
      { accessType: 'read', recordType: 'SleepSession' },
      { accessType: 'write', recordType: 'HeartRate' },
    ];

    expect((await healthSource.getAccess()).grantedTypes).toEqual(['sleep_minutes']);
  });

  test('it requests as many permissions as app.json declares', async () => {
    await healthSource.getAccess();

    await healthSource.requestAccess();

    const { grantedTypes } = await healthSource.getAccess();
    expect(grantedTypes).toHaveLength(appConfig.expo.android.permissions.length);
  });
});

describe('single readings', () => {
  test('2,500 records over three pages are all read, and an empty token stops reading', async () => {
    device.records.RestingHeartRate = Array.from({ length: 2500 }, (_item, index) => ({
      metadata: { id: `record-${index}` },
      time: new Date(START_TIME.getTime() + index * MINUTE_MS).toISOString(),
      beatsPerMinute: 52,
    }));

    const readings = await readMetrics('resting_hr');

    expect(new Set(readings.map(({ externalId }) => externalId)).size).toBe(2500);
    expect(readRecords).toHaveBeenCalledTimes(3);
  });

  test('a reading just after midnight has its local date', async () => {
    const time = toInstant('07 00:30');
    device.records.Vo2Max = [
      { metadata: { id: 'a1' }, time, vo2MillilitersPerMinuteKilogram: 48.52 },
    ];

    expect(await readMetrics('vo2max')).toEqual([
      {
        externalId: 'vo2max:a1',
        type: 'vo2max',
        value: 48.5,
        measuredAt: time,
        localDate: '2027-03-07',
      },
    ]);
  });
});

describe('sleep', () => {
  test('six overlapping records give 425 minutes on the wake date', async () => {
    device.records.SleepSession = ['00:05', '01:05', '02:05', '03:35', '05:05', '06:05'].map(
      (endTime) => buildSleep('07 23:00', `08 ${endTime}`),
    );

    expect(await readDailyValues('sleep_minutes')).toEqual([['2027-03-08', 425]]);
  });

  test('fragments on both sides of midnight count as one night', async () => {
    device.records.SleepSession = [
      buildSleep('07 22:00', '07 23:40'),
      buildSleep('08 00:10', '08 06:10'),
    ];

    expect(await readDailyValues('sleep_minutes')).toEqual([['2027-03-08', 460]]);
  });

  test.each([1, 3, 7])(
    'awake stage %i is subtracted despite a record without stages',
    async (stage) => {
      device.records.SleepSession = [
        buildSleep('07 23:00', '08 06:00', [
          buildInterval('07 23:00', '08 02:00', { stage: 4 }),
          buildInterval('08 02:00', '08 02:30', { stage }),
          buildInterval('08 02:30', '08 06:00', { stage: 0 }),
        ]),
        buildSleep('07 23:00', '08 06:00'),
      ];

      expect(await readDailyValues('sleep_minutes')).toEqual([['2027-03-08', 390]]);
    },
  );

  test('the night before the first date is read whole', async () => {
    device.records.SleepSession = [buildSleep('04 22:00', '05 06:00')];

    expect(await readDailyValues('sleep_minutes')).toEqual([['2027-03-05', 480]]);
  });

  test('a nap on the day before the first date does not replace that day’s total', async () => {
    device.records.SleepSession = [buildSleep('04 14:00', '04 14:30')];

    expect(await readMetrics('sleep_minutes')).toEqual([]);
  });

  test('a corrected night keeps its external id', async () => {
    device.records.SleepSession = [buildSleep('07 23:00', '08 05:00')];
    const [{ externalId }] = await readMetrics('sleep_minutes');

    device.records.SleepSession = [buildSleep('07 22:30', '08 06:30')];

    expect(await readMetrics('sleep_minutes')).toMatchObject([{ externalId, value: 480 }]);
  });
});

describe('active energy', () => {
  test('an hour that phone and watch both wrote counts once', async () => {
    device.records.ActiveCaloriesBurned = [
      buildEnergy('07 18:00', '07 19:00', 400),
      buildEnergy('07 18:00', '07 19:00', 400),
    ];

    expect(await readDailyValues('active_energy_kcal')).toEqual([['2027-03-07', 400]]);
  });

  test('a day without data has no reading', async () => {
    expect(await readMetrics('active_energy_kcal')).toEqual([]);
  });

  test('a sync at 15:00 leaves earlier days’ totals whole', async () => {
    jest.setSystemTime(new Date(toInstant('08 15:00')));
    device.records.ActiveCaloriesBurned = [
      buildEnergy('06 08:00', '06 09:00', 300),
      buildEnergy('06 18:00', '06 19:00', 200),
    ];
    const startTime = getSyncStartTime(toInstant('08 14:00'), new Date());

    expect(await readDailyValues('active_energy_kcal', startTime)).toEqual([['2027-03-06', 500]]);
  });

  test('a later read of unchanged data returns equal readings', async () => {
    device.records.ActiveCaloriesBurned = [buildEnergy('08 07:00', '08 08:00', 300)];
    const firstReadings = await readMetrics('active_energy_kcal');

    jest.advanceTimersByTime(HOUR_MS);

    expect(await readMetrics('active_energy_kcal')).toEqual(firstReadings);
  });
});

describe('heart rate', () => {
  test('only hours with samples have a reading, which is their average', async () => {
    device.records.HeartRate = [buildHeartRate(Date.parse(toInstant('08 07:10')), [60, 70, 80])];

    expect(await readMetrics('heart_rate')).toMatchObject([
      { value: 70, measuredAt: toInstant('08 07:00') },
    ]);
  });

  test('thirty days of dense data give at most 720 readings', async () => {
    jest.setSystemTime(new Date(toInstant('08 23:59')));
    device.records.HeartRate = Array.from({ length: 32 * 24 }, (_item, hourIndex) =>
      buildHeartRate(NOW.getTime() - 31 * DAY_MS + hourIndex * HOUR_MS, Array(60).fill(70)),
    );

    const readings = await readMetrics('heart_rate', getSyncStartTime(undefined, new Date()));

    expect(readings).toHaveLength(720);
  });
});
