import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton } from './renderApp';

export function getSlider(name) {
  return screen.getByRole('adjustable', { name });
}

export function adjustSlider(slider, actionName) {
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
}

/** Moves every slider up one step, which sets an unanswered one to 3. */
export async function answerAllSliders() {
  screen.getAllByRole('adjustable').forEach((slider) => adjustSlider(slider, 'increment'));
  await advanceTime();
}

/** Goes from Today through the form and back. */
export async function submitCheckIn() {
  await pressButton('Check in');
  await answerAllSliders();
  await pressButton('Save check-in');
}
