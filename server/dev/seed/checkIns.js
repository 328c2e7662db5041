import { scoreAnswers } from '../../src/features/checkIns/scoring.js';
import { getDaysSinceMatch, HISTORY_DAY_OFFSETS } from './calendar.js';

const CHECK_IN_PROBABILITY = 0.9;
const NOTE_PROBABILITY = 0.07;
// How far the physical items drop, indexed by the days since the match.
const MATCH_LOADS = [-0.15, 1.3, 0.1, 0, 0.4, 0, 0.2];

const NOTES_BY_STATUS = {
  green: ['Best sleep in weeks.', 'Legs feel fresh.', 'The mobility work is helping.'],
  amber: [
    'Calves are a bit tight.',
    'Long day at work yesterday.',
    'Woke up twice in the night.',
    'Knock on the ankle, nothing serious.',
  ],
  red: ['Think I am coming down with a cold.', 'Very heavy legs. Can I train lighter?'],
};

function hasCheckIn(random, athlete, dayOffset) {
  const ratings = athlete.ratingsByDay?.[dayOffset];
  if (ratings !== undefined) {
    return ratings !== null;
  }
  if (athlete.streak && dayOffset >= -athlete.streak - 1) {
    return dayOffset >= -athlete.streak;
  }
  return dayOffset === 0 || random.getBoolean(CHECK_IN_PROBABILITY);
}

/** Returns six answers in form order. Today's are green, so that the roster decides who is not. */
function generateRatings(random, usualLevel, dayOffset) {
  const dayLevel = usualLevel + random.getNoise(0.5);
  const matchLoad = MATCH_LOADS[getDaysSinceMatch(dayOffset)];
  const minValue = dayOffset === 0 ? 4 : 1;
  const generateValue = (load) =>
    Math.min(5, Math.max(minValue, Math.round(dayLevel - load + random.getNoise(1))));
  return [
    6 - generateValue(matchLoad),
    6 - generateValue(matchLoad),
    6 - generateValue(0),
    generateValue(0),
    generateValue(0),
    generateValue(matchLoad),
  ];
}

function pickNote(random, athlete, dayOffset, status) {
  if (dayOffset === 0) {
    return athlete.todayNote ?? null;
  }
  return random.getBoolean(NOTE_PROBABILITY) ? random.pickItem(NOTES_BY_STATUS[status]) : null;
}

function buildAthleteCheckIns({ club, random, calendar }, athlete) {
  const usualLevel = random.getNumber(3.9, 4.3);
  const dayOffsets = HISTORY_DAY_OFFSETS.filter((offset) => hasCheckIn(random, athlete, offset));
  return dayOffsets.map((dayOffset) => {
    const [soreness, fatigue, stress, sleepQuality, hydration, readiness] =
      athlete.ratingsByDay?.[dayOffset] ?? generateRatings(random, usualLevel, dayOffset);
    const answers = { soreness, fatigue, stress, sleepQuality, hydration, readiness };
    const { score, status } = scoreAnswers(answers);
    return {
      id: random.getUuid(),
      athleteId: athlete.id,
      clubId: club.id,
      localDate: calendar.getDate(dayOffset),
      tz: calendar.timeZone,
      ...answers,
      note: pickNote(random, athlete, dayOffset, status),
      score,
      status,
      submittedAt: calendar.getPastInstant(dayOffset, random.getNumber(6.5, 8.75)),
    };
  });
}

export function buildCheckIns(context) {
  return context.club.athletes.flatMap((athlete) => buildAthleteCheckIns(context, athlete));
}
