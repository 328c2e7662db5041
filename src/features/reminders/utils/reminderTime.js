import { lightFormat } from 'date-fns/lightFormat';

export const DEFAULT_REMINDER_TIME = '07:30';

/** Returns the instant at which the phone's clock shows `reminderTime` (HH:mm) on the day of `date`. */
export function parseReminderTime(reminderTime, date) {
  const [hours, minutes] = reminderTime.split(':').map(Number);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate(), hours, minutes);
}

export function toReminderTime(date) {
  return lightFormat(date, 'HH:mm');
}
