export function ReminderScheduler() {
  return null;
}
export function ReminderSetting() {
  return null;
}
export function ReminderOffer() {
  return null;
}
