import { act, screen } from '@testing-library/react-native';

import { buildCheckIn } from '../../../../test/checkInFactories';
import { getSlider, submitCheckIn } from '../../../../test/checkInForm';
import { buildAssignment, buildProfile } from '../../../../test/factories';
import { createFakeNotifications } from '../../../../test/fakeNotifications';
import { returnToForeground } from '../../../../test/foreground';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  renderApp,
  setOnline,
} from '../../../../test/renderApp';

const TODAY_IDENTIFIER = 'check-in-2027-03-08';
const DEADLINE = '2027-03-09T17:00:00.000Z';

async function renderWithReminders({
  permission = 'granted',
  launchTap,
  pushToken,
  ...records
} = {}) {
  const notifications = createFakeNotifications({ permission, launchTap, pushToken });
  const profile = buildProfile({ reminderTime: '20:00' });
  const { api } = await renderApp({ profile, adapters: { notifications }, ...records });
  const listIdentifiers = () => notifications.reminders.map(({ identifier }) => identifier);
  return { api, notifications, listIdentifiers };
}

test('the check-in and each open task with a deadline get a reminder', async () => {
  const assignment = buildAssignment({ deadline: DEADLINE });

  const { notifications } = await renderWithReminders({ assignments: [assignment] });

  expect(notifications.reminders.slice(0, 2)).toMatchObject([
    { identifier: TODAY_IDENTIFIER, title: 'How are you today?' },
    { title: assignment.title, body: 'Due in two hours, at 18:00.' },
  ]);
});

test('without permission, nothing is scheduled and nothing is asked', async () => {
  const { notifications } = await renderWithReminders({ permission: 'ask' });

  expect(notifications.reminders).toEqual([]);
  expect(notifications.requestPermission).not.toHaveBeenCalled();
});

test('a day that already has a check-in has no reminder', async () => {
  const { listIdentifiers } = await renderWithReminders({ checkIns: [buildCheckIn()] });

  expect(listIdentifiers()[0]).toBe('check-in-2027-03-09');
});

test('an unsent check-in cancels the reminder of its day', async () => {
  const { api, listIdentifiers } = await renderWithReminders();
  await setOnline(api, false);

  await submitCheckIn();

  expect(listIdentifiers()[0]).toBe('check-in-2027-03-09');
});

test('marking a task done offline cancels its reminder', async () => {
  const assignment = buildAssignment({ deadline: DEADLINE });
  const { api, listIdentifiers } = await renderWithReminders({ assignments: [assignment] });
  await setOnline(api, false);
  await pressButton(new RegExp(assignment.title));

  await pressButton('Mark done');

  expect(listIdentifiers()).not.toContain(`task-${assignment.id}`);
});

test('a task that has left the open list loses its reminder', async () => {
  const assignment = buildAssignment({ deadline: DEADLINE });
  const { api, listIdentifiers } = await renderWithReminders({ assignments: [assignment] });
  api.records.assignments = [];
  await advanceTime(10_000);

  await returnToForeground();

  expect(listIdentifiers()).not.toContain(`task-${assignment.id}`);
});

test('a withdrawn task loses its reminder while another tab is shown', async () => {
  const assignment = buildAssignment({ deadline: DEADLINE });
  const { api, listIdentifiers } = await renderWithReminders({ assignments: [assignment] });
  await openTab('Profile');
  api.records.assignments = [];
  await advanceTime(10_000);

  await returnToForeground();

  expect(listIdentifiers()).not.toContain(`task-${assignment.id}`);
});

test('a change of teams does not restore the reminder of a day with a check-in', async () => {
  const { api, listIdentifiers } = await renderWithReminders({ checkIns: [buildCheckIn()] });
  await openTab('Profile');
  api.records.profile.teams = [];

  await advanceTime(61_000);
  await advanceTime();

  expect(listIdentifiers()[0]).toBe('check-in-2027-03-09');
});

test('returning to the foreground extends the series of check-in reminders', async () => {
  const { listIdentifiers } = await renderWithReminders();
  jest.setSystemTime(new Date('2027-03-18T09:00:00Z'));

  await returnToForeground();

  expect(listIdentifiers().at(-1)).toBe('check-in-2027-04-16');
});

test('a tap on a check-in reminder that starts the app opens the form', async () => {
  await renderWithReminders({ launchTap: { type: 'checkIn' } });

  expect(getSlider('Fatigue')).toBeOnTheScreen();
});

test('a tap on a task reminder opens that task', async () => {
  const assignment = buildAssignment({ deadline: DEADLINE, steps: ['Kneel in a lunge.'] });
  const { notifications } = await renderWithReminders({ assignments: [assignment] });

  act(() => notifications.emitTap({ type: 'task', assignmentId: assignment.id }));
  await advanceTime();

  expect(await screen.findByText('Kneel in a lunge.')).toBeOnTheScreen();
});

test('a tap on a task reminder keeps the comment typed for another task', async () => {
  const assignments = ['Foam roll', 'Calf raises'].map((title) => buildAssignment({ title }));
  const { notifications } = await renderWithReminders({ assignments });
  await pressButton(/Foam roll/);
  await fillField('Comment (optional)', 'Tight calf');

  act(() => notifications.emitTap({ type: 'task', assignmentId: assignments[1].id }));
  await advanceTime();
  await pressButton('Back');

  expect(screen.getByDisplayValue('Tight calf')).toBeOnTheScreen();
});

test('the end of the session cancels every reminder', async () => {
  const { api, notifications } = await renderWithReminders();
  api.refuseRequests('getProfile', 401, 'UNAUTHENTICATED');

  await advanceTime(61_000);

  expect(notifications.reminders).toEqual([]);
});

test('deactivation cancels every reminder', async () => {
  const { api, notifications } = await renderWithReminders();
  api.records.profile.membership.state = 'deactivated';

  await advanceTime(61_000);

  expect(notifications.reminders).toEqual([]);
});

test('closing the app keeps the reminders', async () => {
  const { listIdentifiers } = await renderWithReminders();

  screen.unmount();
  await advanceTime();

  expect(listIdentifiers()).toContain(TODAY_IDENTIFIER);
});

test('a failure to schedule is shown', async () => {
  const { notifications } = await renderWithReminders();
  notifications.replaceReminders = () => Promise.reject(new Error('No alarm service.'));

  await returnToForeground();

  expect(screen.getByText(/Couldn’t set your reminders/)).toBeOnTheScreen();
});

test('the push token goes to the server when the OS provides one', async () => {
  const pushToken = { token: 'device-token', platform: 'android' };

  const { api } = await renderWithReminders({ pushToken });

  expect(api.getRequests('registerPushToken')).toMatchObject([{ body: pushToken }]);
});
