export { ReminderOffer } from './components/ReminderOffer';
export { ReminderScheduler } from './components/ReminderScheduler';
export { ReminderSetting } from './components/ReminderSetting';
