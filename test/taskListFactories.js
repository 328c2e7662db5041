import { screen } from '@testing-library/react-native';

import { buildAssignment, buildProfile } from './factories';
import { openTab, pressButton, renderApp } from './renderApp';

/** Done an hour before the test starts, and still open to Undo. */
export function buildDoneAssignment(overrides) {
  return buildAssignment({
    state: 'done',
    completedAt: '2027-03-08T08:00:00.000Z',
    undoExpiresAt: '2027-03-09T08:00:00.000Z',
    ...overrides,
  });
}

/** Opens the task list of an athlete. `options` are those of `renderApp`. */
export async function renderTaskList(options) {
  const app = await renderApp({ profile: buildProfile(), ...options });
  await openTab('Tasks');
  return app;
}

export function queryTaskRow({ title }) {
  return screen.queryByRole('button', { name: title });
}

export function openTask({ title }) {
  return pressButton(title);
}

/** Starts and ends on the Open list. */
export async function markTaskDone(assignment) {
  await openTask(assignment);
  await pressButton('Mark done');
  await pressButton('Back');
}

/** Starts and ends on the task's screen. */
export async function undoTask() {
  await pressButton('Undo');
  await pressButton('Mark not done');
}
