import { getPreviewSetting } from '../previewSettings';

/** The `notifications` setting: granted, denied, or ask, which grants on the first request. */
let permission = getPreviewSetting('notifications', 'ask');

/**
 * Shows no notification. `window.fettleReminders` holds the scheduled ones, and a
 * `fettle:reminder` event whose `detail` is the `data` of one of them is a tap.
 */
export const notifications = {
  hasPermission: async () => permission === 'granted',
  async requestPermission() {
    if (permission === 'ask') {
      permission = 'granted';
    }
    return permission === 'granted';
  },
  async replaceReminders(reminders) {
    window.fettleReminders = reminders;
  },
  async clearReminders() {
    window.fettleReminders = [];
  },
  subscribeToTaps(listener) {
    const handleEvent = (event) => listener(event.detail);
    window.addEventListener('fettle:reminder', handleEvent);
    return () => window.removeEventListener('fettle:reminder', handleEvent);
  },
  getPushToken: async () => null,
};
