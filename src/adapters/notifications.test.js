import * as Notifications from 'expo-notifications';

import { notifications } from './notifications';

jest.mock('expo-notifications', () =>
  require('../../test/expoNotificationsMock').createExpoNotificationsMock(),
);

const { device } = Notifications;

function buildReminder(overrides) {
  return {
    identifier: 'check-in-2027-03-09',
    date: new Date('2027-03-09T06:30:00Z'),
    title: 'How are you today?',
    body: 'Your check-in takes less than a minute.',
    data: { type: 'checkIn' },
    ...overrides,
  };
}

function replaceReminders(reminders) {
  return notifications.replaceReminders(reminders, 'Reminders');
}

beforeEach(Notifications.resetDevice);

test('a reminder is scheduled for its date on an existing channel', async () => {
  const reminder = buildReminder();

  await replaceReminders([reminder]);

  const { trigger } = device.requests.get(reminder.identifier);
  expect(trigger.date).toEqual(reminder.date);
  expect(device.channelIds).toContain(trigger.channelId);
});

test('rescheduling creates no duplicates', async () => {
  await replaceReminders([buildReminder()]);

  await replaceReminders([buildReminder({ date: new Date('2027-03-09T08:00:00Z') })]);

  expect(device.requests.size).toBe(1);
});

test('a reminder that is no longer listed is cancelled', async () => {
  await replaceReminders([buildReminder({ identifier: 'task-1' })]);

  await replaceReminders([buildReminder({ identifier: 'task-2' })]);

  expect([...device.requests.keys()]).toEqual(['task-2']);
});

test('a reminder whose date has passed is not scheduled', async () => {
  await replaceReminders([buildReminder({ date: new Date('2027-03-08T08:59:59Z') })]);

  expect(device.requests.size).toBe(0);
});

test('clearing during an update leaves nothing scheduled', async () => {
  await Promise.all([replaceReminders([buildReminder()]), notifications.clearReminders()]);

  expect(device.requests.size).toBe(0);
});

test('a failed update does not block the next one', async () => {
  await expect(replaceReminders([buildReminder({ date: Infinity })])).rejects.toThrow();

  await replaceReminders([buildReminder()]);

  expect(device.requests.size).toBe(1);
});

test('the first request for permission reaches the user on Android 13', async () => {
  expect(await notifications.requestPermission('Reminders')).toBe(true);
});

test('notifications that are switched off in the settings count as no permission', async () => {
  device.permission = { status: 'denied', granted: true };

  expect(await notifications.hasPermission()).toBe(false);
});

test('the tap that launched the app is delivered once', () => {
  const listener = jest.fn();
  Notifications.emitTap({ type: 'checkIn' });

  notifications.subscribeToTaps(listener);
  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{ type: 'checkIn' }]]);
});

test('a tap reaches the running app', () => {
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);

  Notifications.emitTap({ type: 'task', assignmentId: '1' });

  expect(listener).toHaveBeenCalledWith({ type: 'task', assignmentId: '1' });
});

test('the push token comes with its platform', async () => {
  device.pushToken = { type: 'ios', data: 'device-token' };

  expect(await notifications.getPushToken()).toEqual({ token: 'device-token', platform: 'ios' });
});

test('an Android build without Firebase has no push token', async () => {
  expect(await notifications.getPushToken()).toBeNull();
});
