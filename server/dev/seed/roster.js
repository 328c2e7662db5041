export const FIRST_TEAM = 'First Team';
export const UNDER_19S = 'Under 19s';

export const DEMO_LOGINS = {
  manager: 'manager@fettle.test',
  coach: 'coach@fettle.test',
  athlete: 'athlete@fettle.test',
};

/**
 * A member is an active athlete unless `role` or `state` says otherwise. Optional fields:
 * - `ratingsByDay`: the six answers in form order, by day offset; null for no check-in;
 * - `todayNote`: the note of today's check-in;
 * - `streak`: the length of a streak that ends yesterday;
 * - `completionProbability`: how likely the athlete is to complete a past task;
 * - `metricSource`: where the athlete's health metrics come from.
 */
const STAFF = [
  { name: 'Morgan Hale', role: 'manager', email: DEMO_LOGINS.manager },
  {
    name: 'Dana Whitlock',
    role: 'coach',
    email: DEMO_LOGINS.coach,
    teams: [FIRST_TEAM, UNDER_19S],
  },
  { name: 'Theo Marsh', role: 'coach', teams: [FIRST_TEAM] },
];

const FIRST_TEAM_ATHLETES = [
  {
    name: 'Sam Reyes',
    email: DEMO_LOGINS.athlete,
    ratingsByDay: { 0: null },
    streak: 12,
    completionProbability: 1,
    metricSource: 'health_connect',
  },
  {
    name: 'Maya Okafor',
    ratingsByDay: { [-2]: [3, 2, 2, 4, 3, 3], [-1]: [4, 4, 2, 3, 4, 3], 0: [5, 4, 3, 3, 3, 2] },
    todayNote: 'Hamstring tightened up late in the match.',
    completionProbability: 0.8,
    metricSource: 'health_connect',
  },
  {
    name: 'Jonas Weber',
    ratingsByDay: { 0: [2, 3, 3, 2, 4, 3] },
    todayNote: 'Night shift, only five hours of sleep.',
    completionProbability: 0.7,
    metricSource: 'health_connect',
  },
  { name: 'Lena Novak', ratingsByDay: { 0: [2, 4, 2, 4, 4, 3] }, metricSource: 'manual' },
  { name: 'Kofi Mensah', ratingsByDay: { 0: [4, 2, 2, 4, 4, 4] }, metricSource: 'health_connect' },
  {
    name: 'Ali Demir',
    ratingsByDay: { [-2]: null, [-1]: null, 0: null },
    completionProbability: 0.5,
  },
  { name: 'Rosa Marchetti', ratingsByDay: { 0: null } },
  { name: 'Tess Byrne', ratingsByDay: { 0: [2, 2, 2, 4, 4, 3] }, metricSource: 'health_connect' },
  { name: 'Ida Holm', metricSource: 'health_connect' },
  { name: 'Noah Fraser', metricSource: 'manual' },
  { name: 'Priya Nair' },
  { name: 'Mateo Alvarez' },
  { name: 'Hana Sato' },
  { name: 'Owen Pritchard' },
  { name: 'Zara Hussain' },
  { name: 'Felix Lindgren' },
  { name: 'Nia Campbell' },
  { name: 'Luca Ferraro' },
];

const UNDER_19S_ATHLETES = [
  {
    name: 'Maximiliana Montgomery-Featherstonehaugh',
    ratingsByDay: { 0: [2, 3, 4, 3, 4, 3] },
    todayNote: 'Mock exams all week.',
  },
  { name: 'Finn Gallagher', ratingsByDay: { 0: [3, 3, 2, 4, 2, 4] }, completionProbability: 0.7 },
  { name: 'Amara Diallo', metricSource: 'health_connect' },
  { name: 'Yusuf Kaya', ratingsByDay: { 0: null } },
  { name: 'Elsie Turner' },
  { name: 'Kai Nakamura' },
  { name: 'Sofia Petrova' },
  { name: 'Ben Adeyemi' },
];

const OTHER_MEMBERS = [
  { name: 'Jade Morrison' },
  { name: 'Tomas Silva' },
  { name: 'Chloe Bennett', state: 'pending' },
  { name: 'Idris Rahman', state: 'pending' },
  { name: 'Greta Olsen', role: 'coach', state: 'pending' },
  { name: 'Callum Reid', state: 'deactivated', teams: [FIRST_TEAM] },
];

export const ROSTER = [
  ...STAFF,
  ...FIRST_TEAM_ATHLETES.map((athlete) => ({ ...athlete, teams: [FIRST_TEAM] })),
  ...UNDER_19S_ATHLETES.map((athlete) => ({ ...athlete, teams: [UNDER_19S] })),
  ...OTHER_MEMBERS,
].map((member) => ({
  email: `${member.name.toLowerCase().replace(' ', '.')}@fettle.test`,
  role: 'athlete',
  state: 'active',
  teams: [],
  ...member,
}));
