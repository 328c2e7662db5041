import {
  BOX_BREATHING,
  CALF_RAISES,
  EASY_SPIN,
  FOAM_ROLL,
  HAMSTRING_BRIDGES,
  HIP_MOBILITY,
} from './exercises.js';
import { FIRST_TEAM, UNDER_19S } from './roster.js';

export const TEMPLATE_OWNER = 'Dana Whitlock';

/**
 * `sent` and `due` are `[dayOffset, hour]`. A task goes from TEMPLATE_OWNER to the whole First Team
 * unless `coach`, `team` or `recipients` says otherwise. `outcomes` fixes the result of the named
 * athletes: onTime, late, open, nudged or excused. The others get `defaultOutcome`, else a random
 * one, which is a completion with `completionProbability` if the task has that field.
 */
const CURRENT_TASKS = [
  {
    exercise: FOAM_ROLL,
    sent: [-2, 18],
    due: [-1, 20],
    defaultOutcome: 'onTime',
    outcomes: {
      'Sam Reyes': 'nudged',
      'Jonas Weber': 'nudged',
      'Maya Okafor': 'open',
      'Ali Demir': 'open',
      'Lena Novak': 'late',
    },
  },
  {
    exercise: CALF_RAISES,
    sent: [-1, 9],
    due: [0, 20],
    recipients: ['Sam Reyes', 'Lena Novak', 'Kofi Mensah', 'Tess Byrne', 'Ida Holm'],
    defaultOutcome: 'onTime',
    outcomes: { 'Sam Reyes': 'open', 'Kofi Mensah': 'open' },
  },
  {
    exercise: HIP_MOBILITY,
    sent: [-1, 12],
    due: [1, 18],
    completionProbability: 0.45,
    outcomes: { 'Sam Reyes': 'open', 'Maya Okafor': 'excused' },
  },
  {
    exercise: BOX_BREATHING,
    coach: 'Theo Marsh',
    sent: [-4, 21],
    recipients: ['Sam Reyes', 'Jonas Weber', 'Priya Nair'],
    defaultOutcome: 'onTime',
    outcomes: { 'Sam Reyes': 'open' },
  },
  {
    exercise: EASY_SPIN,
    team: UNDER_19S,
    sent: [-1, 10],
    due: [2, 18],
    completionProbability: 0.5,
  },
];

const PAST_TASKS = [
  ...[-9, -16, -23, -30, -37].map((matchDay) => ({
    exercise: FOAM_ROLL,
    sent: [matchDay, 18],
    due: [matchDay + 1, 20],
  })),
  ...[-6, -20, -34].map((day) => ({ exercise: EASY_SPIN, sent: [day, 9], due: [day + 1, 20] })),
  ...[-9, -16, -23, -37].map((matchDay) => ({
    exercise: FOAM_ROLL,
    team: UNDER_19S,
    sent: [matchDay, 14],
    due: [matchDay + 1, 19],
  })),
  {
    exercise: HAMSTRING_BRIDGES,
    sent: [-5, 8],
    recipients: ['Maya Okafor', 'Noah Fraser', 'Hana Sato'],
    defaultOutcome: 'onTime',
  },
  { exercise: CALF_RAISES, sent: [-13, 9], due: [-11, 18], outcomes: { 'Sam Reyes': 'late' } },
  {
    exercise: HAMSTRING_BRIDGES,
    sent: [-27, 9],
    due: [-25, 18],
    outcomes: { 'Sam Reyes': 'excused', 'Owen Pritchard': 'excused' },
  },
  { exercise: BOX_BREATHING, coach: 'Theo Marsh', sent: [-18, 19], due: [-17, 22] },
  { exercise: CALF_RAISES, sent: [-41, 9], due: [-39, 18], defaultOutcome: 'onTime' },
  {
    exercise: EASY_SPIN,
    sent: [-11, 8],
    due: [-10, 18],
    isWithdrawn: true,
    defaultOutcome: 'open',
    outcomes: { 'Ida Holm': 'onTime', 'Tess Byrne': 'onTime' },
  },
  { exercise: HIP_MOBILITY, team: UNDER_19S, sent: [-6, 16], due: [-4, 19] },
  { exercise: CALF_RAISES, team: UNDER_19S, sent: [-28, 16], due: [-26, 19] },
];

export const TASK_SCHEDULE = [...CURRENT_TASKS, ...PAST_TASKS].map((task) => ({
  coach: TEMPLATE_OWNER,
  team: FIRST_TEAM,
  ...task,
}));
