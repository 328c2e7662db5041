import { subDays } from 'date-fns/subDays';

import { toLocalDate } from '@/shared/utils/time';

import { buildCheckIn } from '../checkInFactories';

function findCheckIn({ checkIns }, localDate) {
  return checkIns.find((checkIn) => checkIn.localDate === localDate) ?? null;
}

function listRecentDays(records) {
  return [6, 5, 4, 3, 2, 1, 0].map((dayCount) => {
    const localDate = toLocalDate(subDays(new Date(), dayCount));
    return { localDate, status: findCheckIn(records, localDate)?.status ?? null };
  });
}

function listLatestMetrics({ metrics }) {
  const oldestFirst = [...metrics].sort((first, second) =>
    first.measuredAt.localeCompare(second.measuredAt),
  );
  return [...new Map(oldestFirst.map((metric) => [metric.type, metric])).values()];
}

export const checkInHandlers = {
  getToday({ records }) {
    const localDate = toLocalDate(new Date());
    const tasks = records.assignments.filter(({ state }) => state.endsWith('open'));
    return {
      localDate,
      checkIn: findCheckIn(records, localDate),
      streak: records.streak ?? { current: 0, best: 0 },
      recentDays: listRecentDays(records),
      tasks,
      latestMetrics: listLatestMetrics(records),
    };
  },

  /** Every check-in gets the score and status of `buildCheckIn`. */
  submitCheckIn({ records, body: { operationId, occurredAt, sentAt, tz, ...answers } }) {
    const localDate = toLocalDate(occurredAt);
    const checkIn = buildCheckIn({ ...answers, localDate, submittedAt: occurredAt });
    records.checkIns = [
      ...records.checkIns.filter((other) => other.localDate !== localDate),
      checkIn,
    ];
    return checkIn;
  },

  registerPushToken: () => {},
};
