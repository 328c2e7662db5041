import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'reminders';

/**
 * @typedef {object} Reminder
 * @property {string} identifier Scheduling the same identifier again replaces the reminder.
 * @property {Date} date
 * @property {string} title
 * @property {string} body
 * @property {object} data What the listener of `subscribeToTaps` receives.
 */

// Without a handler, a reminder that is due while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

let lastUpdate = Promise.resolve();

/** Runs one update at a time, so that an earlier one cannot restore what a later one cancelled. */
function enqueueUpdate(update) {
  lastUpdate = lastUpdate.then(update, update);
  return lastUpdate;
}

/** Android lists the channel as `name` in the app's settings. On iOS this does nothing. */
function saveChannel(name) {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function cancelOtherReminders(reminders) {
  const identifiers = new Set(reminders.map(({ identifier }) => identifier));
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!identifiers.has(identifier)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
}

function scheduleReminder({ identifier, date, title, body, data }) {
  return Notifications.scheduleNotificationAsync({
    identifier,
    content: { title, body, data, sound: true },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
  });
}

// On Android, `granted` stays true when the user has switched the app's notifications off.
function isGranted({ status }) {
  return status === 'granted';
}

export const notifications = {
  /** Never prompts. */
  hasPermission: async () => isGranted(await Notifications.getPermissionsAsync()),

  /** Resolves with the answer. After a final denial it resolves false without a prompt. */
  async requestPermission(channelName) {
    // Android 13 prompts only once a channel exists.
    await saveChannel(channelName);
    return isGranted(await Notifications.requestPermissionsAsync());
  },

  /** Makes `reminders`, a Reminder[], the only scheduled notifications. */
  replaceReminders: (reminders, channelName) =>
    enqueueUpdate(async () => {
      await cancelOtherReminders(reminders);
      if (reminders.length > 0) {
        await saveChannel(channelName);
      }
      for (const reminder of reminders) {
        // A date can pass while earlier updates run.
        if (reminder.date > Date.now()) {
          await scheduleReminder(reminder);
        }
      }
    }),

  /** Removes scheduled and delivered reminders, so that the phone's next user sees none. */
  clearReminders: () =>
    enqueueUpdate(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    }),

  /** Calls `listener` for the tap that launched the app and for each later one. Returns unsubscribe. */
  subscribeToTaps(listener) {
    function handleResponse({ notification }) {
      // The next subscriber would otherwise get the same tap.
      Notifications.clearLastNotificationResponse();
      listener(notification.request.content.data ?? {});
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  /** Resolves with `{ token, platform }`, or with null on an Android build without Firebase. */
  async getPushToken() {
    try {
      const { type, data } = await Notifications.getDevicePushTokenAsync();
      return { token: data, platform: type };
    } catch (error) {
      if (error.code === 'E_REGISTRATION_FAILED') {
        return null;
      }
      throw error;
    }
  },
};
