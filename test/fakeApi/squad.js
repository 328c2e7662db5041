import { toLocalDate } from '@/shared/utils/time';

/** `records.trends` overrides fields of the trends response, and `records.rate` of the task rate. */
export const squadHandlers = {
  getSquad: ({ records }) => ({ localDate: toLocalDate(new Date()), items: records.squad }),

  getTrends({ records, pathParams }) {
    const athlete =
      records.squad.find(({ athleteId }) => athleteId === pathParams.id) ?? records.profile;
    return {
      athleteId: pathParams.id,
      displayName: athlete.displayName,
      sport: null,
      teamIds: records.profile.teams.map(({ id }) => id),
      localDate: toLocalDate(new Date()),
      streak: { current: 0, best: 0 },
      baseline: null,
      checkIns: records.checkIns,
      ...records.trends,
    };
  },

  listAthleteTaskHistory: ({ records }) => ({
    rate: {
      completionRate: null,
      done: 0,
      late: 0,
      overdue: 0,
      open: 0,
      total: 0,
      ...records.rate,
    },
    items: records.assignments,
  }),
};
