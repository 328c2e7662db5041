import { screen } from '@testing-library/react-native';

import { buildProfile } from '../../../../test/factories';
import { createFakeNotifications } from '../../../../test/fakeNotifications';
import { returnToForeground } from '../../../../test/foreground';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../test/renderApp';

const SWITCH_NAME = /^Reminders/;

async function openSetting({ reminderTime = null, permission } = {}) {
  const notifications = createFakeNotifications({ permission });
  const profile = buildProfile({ reminderTime });
  const { api, adapters } = await renderApp({ profile, adapters: { notifications } });
  await openTab('Profile');
  return { api, ...adapters };
}

function getSwitch() {
  return screen.getByRole('switch', { name: SWITCH_NAME });
}

test('turning reminders on asks for permission and saves the default time', async () => {
  const { api, notifications } = await openSetting();

  await pressControl('switch', SWITCH_NAME);

  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
  expect(api.records.profile.reminderTime).toBe('07:30');
});

test('choosing a time moves the reminder', async () => {
  const { notifications } = await openSetting({ reminderTime: '07:30', permission: 'granted' });
  await pressButton(/Check-in reminder/);

  await fillField('Date picker', '2027-03-08T20:15+01:00');

  expect(notifications.reminders[0].date).toEqual(new Date('2027-03-08T20:15+01:00'));
});

test('turning reminders off cancels them', async () => {
  const { notifications } = await openSetting({ reminderTime: '07:30', permission: 'granted' });

  await pressControl('switch', SWITCH_NAME);

  expect(notifications.reminders).toEqual([]);
});

test('after a denial the switch stays off and leads to the phone’s settings', async () => {
  const { links } = await openSetting({ permission: 'denied' });
  await pressControl('switch', SWITCH_NAME);

  await pressButton(/Open settings/);

  expect(getSwitch()).not.toBeChecked();
  expect(links.openAppSettings).toHaveBeenCalled();
});

test('allowing notifications in the phone’s settings turns reminders on', async () => {
  const { notifications } = await openSetting({ permission: 'denied' });
  await pressControl('switch', SWITCH_NAME);
  notifications.permission = 'granted';

  await returnToForeground();
  await advanceTime();

  expect(getSwitch()).toBeChecked();
});
