import { screen } from '@testing-library/react-native';

import { buildCheckIn } from '../../../../test/checkInFactories';
import { buildProfile } from '../../../../test/factories';
import { createFakeNotifications } from '../../../../test/fakeNotifications';
import { pressButton, renderApp, setOnline } from '../../../../test/renderApp';

const OFFER_TITLE = 'Keep your streak going';

function renderAfterCheckIn(options) {
  return renderApp({ profile: buildProfile(), checkIns: [buildCheckIn()], ...options });
}

test('reminders are not offered before a check-in', async () => {
  await renderApp({ profile: buildProfile() });

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

test('accepting the offer schedules the next morning and hides the offer', async () => {
  const { adapters } = await renderAfterCheckIn();

  await pressButton('Remind me');

  expect(adapters.notifications.reminders[0].date).toEqual(new Date('2027-03-09T07:30+01:00'));
  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

test('a declined offer stays hidden after a restart', async () => {
  const { api } = await renderAfterCheckIn();
  await pressButton('No, thanks');
  screen.unmount();

  await renderApp({ api });

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

test('a new phone offers the time that the account already has', async () => {
  await renderAfterCheckIn({ profile: buildProfile({ reminderTime: '06:45' }) });

  expect(screen.getByText(/Get a reminder at 0?6:45/)).toBeOnTheScreen();
});

test('a denied permission leads to the phone’s settings', async () => {
  const notifications = createFakeNotifications({ permission: 'denied' });
  const { adapters } = await renderAfterCheckIn({ adapters: { notifications } });
  await pressButton('Remind me');

  await pressButton('Open settings');

  expect(adapters.links.openAppSettings).toHaveBeenCalled();
});

test('the offer stays when the time cannot be saved', async () => {
  const { api } = await renderAfterCheckIn();
  await setOnline(api, false);

  await pressButton('Remind me');

  expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
});
