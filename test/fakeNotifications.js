/**
 * `permission` is granted, denied, or ask, which grants on the first request. `launchTap` is the
 * data of a reminder that started the app; `emitTap` is a later tap. `reminders` is the schedule.
 */
export function createFakeNotifications({ permission = 'ask', launchTap, pushToken = null } = {}) {
  const notifications = {
    permission,
    reminders: [],
    hasPermission: async () => notifications.permission === 'granted',
    requestPermission: jest.fn(async () => {
      if (notifications.permission === 'ask') {
        notifications.permission = 'granted';
      }
      return notifications.permission === 'granted';
    }),
    async replaceReminders(reminders) {
      notifications.reminders = reminders;
    },
    async clearReminders() {
      notifications.reminders = [];
    },
    subscribeToTaps(listener) {
      notifications.emitTap = listener;
      if (launchTap) {
        listener(launchTap);
      }
      return () => {};
    },
    getPushToken: async () => pushToken,
  };
  return notifications;
}
