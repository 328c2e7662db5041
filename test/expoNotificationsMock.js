import { randomUUID } from 'node:crypto';

/** expo-notifications on Android 13 without Firebase. `device`, `resetDevice` and `emitTap` are for tests. */
export function createExpoNotificationsMock() {
  const device = {};

  function resetDevice() {
    Object.assign(device, {
      permission: { status: 'undetermined', granted: false },
      channelIds: new Set(),
      requests: new Map(),
      listeners: new Set(),
      lastResponse: null,
      pushToken: null,
    });
  }

  return {
    device,
    resetDevice,
    emitTap(data) {
      const response = { notification: { request: { content: { data } } } };
      device.lastResponse = response;
      device.listeners.forEach((listener) => listener(response));
    },

    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: () => {},
    setNotificationChannelAsync: async (channelId) => device.channelIds.add(channelId),
    getPermissionsAsync: async () => device.permission,
    async requestPermissionsAsync() {
      if (device.channelIds.size > 0) {
        device.permission = { status: 'granted', granted: true };
      }
      return device.permission;
    },

    async scheduleNotificationAsync({ identifier = randomUUID(), content, trigger }) {
      if (trigger.type !== 'date' || Number.isNaN(new Date(trigger.date).getTime())) {
        throw new TypeError('trigger needs the type "date" and a valid date.');
      }
      device.requests.set(identifier, { identifier, content, trigger });
      return identifier;
    },
    getAllScheduledNotificationsAsync: async () => [...device.requests.values()],
    cancelScheduledNotificationAsync: async (identifier) => device.requests.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => device.requests.clear(),
    dismissAllNotificationsAsync: async () => {},

    getLastNotificationResponse: () => device.lastResponse,
    clearLastNotificationResponse() {
      device.lastResponse = null;
    },
    addNotificationResponseReceivedListener(listener) {
      device.listeners.add(listener);
      return { remove: () => device.listeners.delete(listener) };
    },

    async getDevicePushTokenAsync() {
      if (!device.pushToken) {
        throw Object.assign(new Error('Firebase is not configured.'), {
          code: 'E_REGISTRATION_FAILED',
        });
      }
      return device.pushToken;
    },
  };
}
