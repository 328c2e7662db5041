import { METRIC_TYPES } from '../../src/features/metrics/metricTypes.js';
import { getDaysSinceMatch, HISTORY_DAY_OFFSETS } from './calendar.js';

const MANUAL_TYPES = new Set(['sleep_minutes', 'resting_hr']);
const MANUAL_ENTRY_PROBABILITY = 0.6;
const WATCH_WEAR_PROBABILITY = 0.95;
// Indexed by the days since the match; the squad trains on days 3 and 5.
const ACTIVE_ENERGY_KCAL = [1150, 320, 480, 820, 510, 760, 400];
const HEART_RATE_RISES_BY_HOUR = { 7: 12, 10: 22, 13: 24, 16: 26, 19: 34, 22: 14 };

/** Returns the `{ type, hour, value }` readings of one day. */
function generateReadings(random, usualValues, dayOffset) {
  const daysSinceMatch = getDaysSinceMatch(dayOffset);
  const isDayAfterMatch = daysSinceMatch === 1;
  const restingHr = usualValues.restingHr + (isDayAfterMatch ? 4 : 0) + random.getNoise(3);
  const sleepMinutes = usualValues.sleepMinutes - (isDayAfterMatch ? 35 : 0) + random.getNoise(60);
  const activeEnergy = ACTIVE_ENERGY_KCAL[daysSinceMatch] + random.getNoise(150);
  const readings = [
    { type: 'sleep_minutes', hour: 6.5, value: Math.round(sleepMinutes) },
    { type: 'resting_hr', hour: 6.75, value: Math.round(restingHr) },
    { type: 'active_energy_kcal', hour: 23, value: Math.round(activeEnergy) },
    ...Object.entries(HEART_RATE_RISES_BY_HOUR).map(([hour, rise]) => ({
      type: 'heart_rate',
      hour: Number(hour),
      value: Math.round(restingHr + rise + random.getNoise(8)),
    })),
  ];
  if (daysSinceMatch === 3) {
    const vo2max = usualValues.vo2max + dayOffset * 0.025 + random.getNoise(0.4);
    readings.push({ type: 'vo2max', hour: 20, value: Number(vo2max.toFixed(1)) });
  }
  // Only the morning of today is seeded, because it can be scaled into the past.
  return readings.filter(({ hour }) => dayOffset < 0 || hour <= 7);
}

/** Returns null for a reading that the athlete does not record. */
function getSource({ metricSource }, type, dayOffset) {
  if (metricSource === 'manual') {
    return MANUAL_TYPES.has(type) ? 'manual' : null;
  }
  // Athletes who sync still type a resting heart rate now and then.
  return type === 'resting_hr' && dayOffset % 9 === 0 ? 'manual' : 'health_connect';
}

function toMetricRow({ club, random, calendar }, athlete, { type, hour, value, dayOffset }) {
  const source = getSource(athlete, type, dayOffset);
  const localDate = calendar.getDate(dayOffset);
  const measuredAt = calendar.getPastInstant(dayOffset, hour);
  return {
    id: random.getUuid(),
    athleteId: athlete.id,
    clubId: club.id,
    type,
    value,
    unit: METRIC_TYPES[type].unit,
    measuredAt,
    localDate,
    source,
    externalId: source === 'manual' ? null : `demo:${type}:${localDate}:${hour}`,
    enteredAt: source === 'manual' ? measuredAt : null,
  };
}

function buildAthleteMetrics(context, athlete) {
  const { random } = context;
  const usualValues = {
    restingHr: random.getNumber(49, 58),
    sleepMinutes: random.getNumber(435, 475),
    vo2max: random.getNumber(46, 54),
  };
  const dayProbability =
    athlete.metricSource === 'manual' ? MANUAL_ENTRY_PROBABILITY : WATCH_WEAR_PROBABILITY;
  return HISTORY_DAY_OFFSETS.filter((offset) => offset === 0 || random.getBoolean(dayProbability))
    .flatMap((dayOffset) =>
      generateReadings(random, usualValues, dayOffset).map((reading) =>
        toMetricRow(context, athlete, { ...reading, dayOffset }),
      ),
    )
    .filter(({ source }) => source !== null);
}

export function buildMetrics(context) {
  return context.club.athletes
    .filter((athlete) => athlete.metricSource)
    .flatMap((athlete) => buildAthleteMetrics(context, athlete));
}
