import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { capitalizeText, joinDetails } from '@/shared/utils/text';
import { HOUR_MS, MINUTE_MS, toLocalDate } from '@/shared/utils/time';

import { isOutstandingGroup } from './taskProgress';

/** "Due in 40 min", "Due in 3 hours" on the same day, else "Due in 2 days". */
export function describeTimeLeft(deadline, now, { t }) {
  const remainingMs = new Date(deadline) - now;
  if (remainingMs < HOUR_MS) {
    const minutes = Math.max(Math.ceil(remainingMs / MINUTE_MS), 1);
    return t('compliance.badges.dueInMinutes', { minutes });
  }
  const dayCount = differenceInCalendarDays(new Date(deadline), now);
  return dayCount === 0
    ? t('compliance.badges.dueInHours', { count: Math.floor(remainingMs / HOUR_MS) })
    : t('compliance.badges.dueInDays', { count: dayCount });
}

export function describeRecipients({ isWholeTeam, counts }, { t }) {
  return isWholeTeam
    ? t('compliance.wholeTeam')
    : t('compliance.athleteCount', { count: counts.total + counts.excused });
}

/** "due tomorrow 18:00", "was due yesterday 20:00" or "no deadline". */
export function describeDeadline(deadline, now, { t, formatDayAndTime }) {
  if (!deadline) {
    return t('compliance.noDeadline');
  }
  const key = now > new Date(deadline) ? 'compliance.wasDue' : 'compliance.due';
  return t(key, { time: formatDayAndTime(deadline, now) });
}

function describeNudge(nudgedAt, now, { t, formatTime, formatDayAndTime }) {
  if (!nudgedAt) {
    return t('compliance.assignment.notNudged');
  }
  const isToday = toLocalDate(nudgedAt) === toLocalDate(now);
  const time = isToday ? formatTime(nudgedAt) : formatDayAndTime(nudgedAt, now);
  return t('compliance.assignment.nudged', { time });
}

/** The line below an athlete's name in the list `group`, or null. */
export function describeAssignment({ assignment, group, now }, translator) {
  const { t, formatDayAndTime } = translator;
  if (group === 'done') {
    const { completedAt, effort } = assignment;
    return joinDetails(
      capitalizeText(formatDayAndTime(completedAt, now)),
      effort && t('compliance.assignment.effort', { effort }),
    );
  }
  if (group === 'excused') {
    return t('compliance.assignment.excused');
  }
  return isOutstandingGroup(group) ? describeNudge(assignment.nudgedAt, now, translator) : null;
}

/** The text for a team chat. It may be read on a later day, so the date is absolute. */
export function formatReminder({ title, deadline }, now, { t, formatLongDate, formatTime }) {
  if (!deadline) {
    return t('compliance.reminder.noDeadline', { title });
  }
  const key = now > new Date(deadline) ? 'compliance.reminder.wasDue' : 'compliance.reminder.due';
  return t(key, { title, date: formatLongDate(deadline), time: formatTime(deadline) });
}

export function describeNudgeFailure(error, { t, describeError }) {
  const cause = describeError(error);
  return error.code === 'SEND_FAILED' ? cause : t('compliance.nudge.failed', { cause });
}
