import { addDays } from 'date-fns/addDays';

import { HOUR_MS, toLocalDate } from '@/shared/utils/time';

import { parseReminderTime } from './reminderTime';

// iOS keeps at most 64 pending notifications per app.
const MAX_REMINDER_COUNT = 64;
// A repeating trigger cannot skip a day, so each day has a reminder of its own.
const CHECK_IN_DAY_COUNT = 30;
const TASK_LEAD_TIME_MS = 2 * HOUR_MS;

function listCheckInReminders({ reminderTime, checkInDate, now }, { t }) {
  return Array.from({ length: CHECK_IN_DAY_COUNT }, (_item, dayOffset) =>
    parseReminderTime(reminderTime, addDays(now, dayOffset)),
  )
    .filter((date) => toLocalDate(date) !== checkInDate)
    .map((date) => ({
      identifier: `check-in-${toLocalDate(date)}`,
      date,
      title: t('reminders.checkIn.title'),
      body: t('reminders.checkIn.body'),
      data: { type: 'checkIn' },
    }));
}

function listTaskReminders({ assignments }, { t, formatTime }) {
  return assignments
    .filter(({ deadline }) => deadline !== null)
    .map(({ id, title, deadline }) => ({
      identifier: `task-${id}`,
      date: new Date(Date.parse(deadline) - TASK_LEAD_TIME_MS),
      title,
      body: t('reminders.task.body', { time: formatTime(deadline) }),
      data: { type: 'task', assignmentId: id },
    }));
}

/**
 * Returns the earliest reminders after `now`. `state` is `{ reminderTime, checkInDate, assignments,
 * now }`, with the date that already has a check-in and the open tasks.
 */
export function listReminders(state, translator) {
  return [...listCheckInReminders(state, translator), ...listTaskReminders(state, translator)]
    .filter(({ date }) => date > state.now)
    .sort((first, second) => first.date - second.date)
    .slice(0, MAX_REMINDER_COUNT);
}
