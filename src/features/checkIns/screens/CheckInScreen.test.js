import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { buildCheckIn } from '../../../../test/checkInFactories';
import {
  adjustSlider,
  answerAllSliders,
  getSlider,
  submitCheckIn,
} from '../../../../test/checkInForm';
import { buildProfile } from '../../../../test/factories';
import {
  advanceTime,
  fillField,
  pressButton,
  renderApp,
  setOnline,
} from '../../../../test/renderApp';

const NOTE_LABEL = 'Note for your coach (optional)';

async function openNewForm() {
  const app = await renderApp({ profile: buildProfile() });
  await pressButton('Check in');
  return app;
}

async function openEditForm(checkInOverrides) {
  const checkIns = [buildCheckIn(checkInOverrides)];
  const app = await renderApp({ profile: buildProfile(), checkIns });
  await pressButton('Edit check-in');
  return app;
}

function getSentBody(api) {
  return api.getRequests('submitCheckIn').at(-1).body;
}

test('all six sliders start unanswered', async () => {
  await openNewForm();

  expect(screen.getAllByRole('adjustable', { value: { text: 'Not answered' } })).toHaveLength(6);
});

test('the button is disabled and counts the missing answers', async () => {
  await openNewForm();

  adjustSlider(getSlider('Stress'), 'increment');
  await advanceTime();

  expect(screen.getByRole('button', { name: '5 answers to go' })).toBeDisabled();
});

test.each([
  [3, 'increment', '4 of 5, Sore'],
  [3, 'decrement', '2 of 5, Slight'],
  [5, 'increment', '5 of 5, Very sore'],
  [1, 'decrement', '1 of 5, None'],
])('a slider at %i answers a screen reader’s %s with "%s"', async (soreness, actionName, text) => {
  await openEditForm({ soreness });

  adjustSlider(getSlider('Muscle soreness'), actionName);
  await advanceTime();

  expect(getSlider('Muscle soreness')).toHaveAccessibilityValue({ text });
});

test('saving sends the answers, the trimmed note and the time zone', async () => {
  const { api } = await openNewForm();
  await answerAllSliders();
  await fillField(NOTE_LABEL, '  Tight calf ');

  await pressButton('Save check-in');

  expect(getSentBody(api)).toMatchObject({
    soreness: 3,
    readiness: 3,
    note: 'Tight calf',
    tz: 'Europe/Berlin',
  });
});

test('editing starts from the saved answers and note', async () => {
  const { api } = await openEditForm({ soreness: 4, hydration: 1, note: 'Tight calf' });

  await pressButton('Save check-in');

  expect(getSentBody(api)).toMatchObject({ soreness: 4, hydration: 1, note: 'Tight calf' });
});

test('editing an unsent check-in starts from its answers', async () => {
  const { api } = await renderApp({ profile: buildProfile() });
  await setOnline(api, false);
  await submitCheckIn();

  await pressButton('Edit check-in');

  expect(getSlider('Fatigue')).toHaveAccessibilityValue({ text: '3 of 5, Normal' });
});

test('a note over 280 characters is refused with the limit', async () => {
  const { api } = await openEditForm();
  await fillField(NOTE_LABEL, 'a'.repeat(281));

  await pressButton('Save check-in');

  expect(screen.getByRole('alert')).toHaveTextContent(/280/);
  expect(api.getRequests('submitCheckIn')).toEqual([]);
});

test('closing a started form asks first', async () => {
  await openNewForm();
  await answerAllSliders();

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a check-in that cannot be stored stays in the form, with an error', async () => {
  await openNewForm();
  await answerAllSliders();
  await advanceTime(2000);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('The disk is full.'));

  await pressButton('Save check-in');

  expect(screen.getByText('6 of 6')).toBeOnTheScreen();
  expect(screen.getByText(/Couldn’t save this on your phone/)).toBeOnTheScreen();
});

describe('a form that is open at midnight', () => {
  async function fillFormBeforeMidnight() {
    jest.setSystemTime(new Date('2027-03-08T23:59:30+01:00'));
    const app = await openNewForm();
    await answerAllSliders();
    await fillField(NOTE_LABEL, 'Late match');
    await advanceTime(60_000);
    return app;
  }

  test('names the date for which it now counts', async () => {
    await fillFormBeforeMidnight();

    expect(screen.getByText(/counts for Tuesday,? 9 March/)).toBeOnTheScreen();
  });

  test('saves everything that was entered', async () => {
    const { api } = await fillFormBeforeMidnight();

    await pressButton('Save check-in');

    expect(api.records.checkIns).toMatchObject([
      { localDate: '2027-03-09', stress: 3, note: 'Late match' },
    ]);
  });
});
