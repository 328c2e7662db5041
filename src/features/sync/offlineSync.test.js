import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildAssignment, buildProfile } from '../../../test/factories';
import { createFakeApi } from '../../../test/fakeApi';
import { Refusal } from '../../../test/fakeApi/refusal';
import {
  advanceTime,
  getTabTitles,
  pressButton,
  pressControl,
  renderApp,
  setOnline,
} from '../../../test/renderApp';
import {
  markTaskDone,
  openTask,
  queryTaskRow,
  renderTaskList,
  undoTask,
} from '../../../test/taskListFactories';

async function renderWithQueuedCompletion() {
  const assignment = buildAssignment();
  const { api } = await renderTaskList({ assignments: [assignment] });
  await setOnline(api, false);
  await markTaskDone(assignment);
  return { api, assignment };
}

/** The completion route fails while every read works. */
async function renderWithFailingCompletion(status, code) {
  const assignment = buildAssignment();
  const { api } = await renderTaskList({ assignments: [assignment] });
  const restoreRoute = api.refuseRequests('completeAssignment', status, code);
  await openTask(assignment);
  await pressButton('Mark done');
  return { api, assignment, restoreRoute };
}

/** Drops everything but storage, after the throttled write of the cache. */
async function killApp() {
  await advanceTime(1000);
  screen.unmount();
}

function restartOnline(api) {
  api.isReachable = true;
  onlineManager.setOnline(true);
  return renderApp({ api });
}

function getCompletionBodies(api) {
  return api.getRequests('completeAssignment').map(({ body }) => body);
}

describe('pending operations', () => {
  test('the offline notice counts them', async () => {
    await renderWithQueuedCompletion();

    expect(screen.getByText('1 pending sync')).toBeOnTheScreen();
  });

  test('"Pending sync" clears on reconnect', async () => {
    const { api, assignment } = await renderWithQueuedCompletion();
    await pressControl('tab', 'Done');
    expect(queryTaskRow(assignment)).toHaveTextContent(/Pending sync$/);

    await setOnline(api, true);

    expect(queryTaskRow(assignment)).toHaveTextContent(/Done$/);
  });

  test('a tap on the notice sends them once the server is back', async () => {
    const { api, assignment } = await renderWithQueuedCompletion();
    api.isReachable = true;

    await pressButton('You’re offline');

    expect(assignment.state).toBe('done');
  });

  test('a completion and its undo are sent in order', async () => {
    const assignment = buildAssignment();
    const { api } = await renderTaskList({ assignments: [assignment] });
    await setOnline(api, false);
    await openTask(assignment);
    await pressButton('Mark done');
    await undoTask();

    await setOnline(api, true);

    const writes = api.getRequests().filter(({ body }) => body?.operationId);
    expect(writes.map(({ operationId }) => operationId)).toEqual([
      'completeAssignment',
      'undoCompletion',
    ]);
  });

  test('a completion, its undo and a second completion end as the second completion', async () => {
    const assignment = buildAssignment();
    const { api } = await renderTaskList({ assignments: [assignment] });
    await setOnline(api, false);
    await openTask(assignment);
    await pressButton('Mark done');
    await undoTask();
    await advanceTime(60_000);
    await pressButton('Mark done');

    await setOnline(api, true);

    expect(screen.getByText('Done today 10:01')).toBeOnTheScreen();
    expect(screen.queryByText('Pending sync')).toBeNull();
  });

  test('a replay keeps the id and time of the operation and gets a new sentAt', async () => {
    const { api } = await renderWithFailingCompletion(503, 'INTERNAL_ERROR');

    await advanceTime(2000);

    const [firstBody, secondBody] = getCompletionBodies(api);
    const expectedSentAt = new Date(Date.parse(firstBody.sentAt) + 2000).toISOString();
    expect(secondBody).toEqual({ ...firstBody, sentAt: expectedSentAt });
  });

  test('a read does not overwrite a pending completion', async () => {
    const { api } = await renderWithFailingCompletion(503, 'INTERNAL_ERROR');
    const readCount = api.getRequests('getOwnAssignment').length;

    await advanceTime(21_000);

    expect(api.getRequests('getOwnAssignment').length).toBeGreaterThan(readCount);
    expect(screen.getByText('Done today 10:00')).toBeOnTheScreen();
  });

  test('a read that started before a completion does not reopen the task', async () => {
    const assignment = buildAssignment();
    const staleAssignment = { ...assignment };
    const { api } = await renderTaskList({ assignments: [assignment] });
    api.handlers.getOwnAssignment = () =>
      new Promise((resolve) => setTimeout(resolve, 5000, staleAssignment));
    await openTask(assignment);
    api.refuseRequests('getOwnAssignment', 500, 'INTERNAL_ERROR');

    await pressButton('Mark done');
    await advanceTime(5000);

    expect(screen.getByText('Done today 10:00')).toBeOnTheScreen();
  });
});

describe('a server outage while the device is online', () => {
  const NOTICE_TITLE = '1 entry is waiting to be sent';

  test('a notice counts the pending operations', async () => {
    await renderWithFailingCompletion(503, 'INTERNAL_ERROR');

    expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
  });

  test('a tap on the notice sends them at once', async () => {
    const { assignment, restoreRoute } = await renderWithFailingCompletion(503, 'INTERNAL_ERROR');
    restoreRoute();

    await pressButton(NOTICE_TITLE);

    expect(assignment.state).toBe('done');
  });

  test('a slow response after a reconnect is not reported as an outage', async () => {
    const { api } = await renderWithQueuedCompletion();
    api.handlers.completeAssignment = () => new Promise(() => {});

    await setOnline(api, true);

    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });
});

describe('restart and change of user', () => {
  test('a task stays done when the app is killed right after the response and restarts offline', async () => {
    const assignment = buildAssignment();
    const { api } = await renderTaskList({ assignments: [assignment] });
    await advanceTime(2000);
    await markTaskDone(assignment);
    screen.unmount();
    api.isReachable = false;

    await renderTaskList({ api });

    expect(screen.getByText('All caught up')).toBeOnTheScreen();
  });

  test('operations queued when the app is killed are sent after a restart', async () => {
    const { api, assignment } = await renderWithQueuedCompletion();
    await killApp();

    await restartOnline(api);

    expect(assignment.state).toBe('done');
  });

  test('a pending completion is still shown after a restart offline', async () => {
    const { api, assignment } = await renderWithQueuedCompletion();
    await killApp();

    await renderTaskList({ api });
    await pressControl('tab', 'Done');

    expect(queryTaskRow(assignment)).toHaveTextContent(/Pending sync$/);
  });

  test('operations are not sent as another user who signs in on the phone', async () => {
    const { assignment } = await renderWithQueuedCompletion();
    await killApp();
    const otherUserApi = createFakeApi({ profile: buildProfile(), assignments: [assignment] });

    await restartOnline(otherUserApi);
    await advanceTime(61_000);

    expect(getCompletionBodies(otherUserApi)).toEqual([]);
  });

  test('a 401 signs out and keeps the operation for that user’s next sign-in', async () => {
    const { api, assignment, restoreRoute } = await renderWithFailingCompletion(
      401,
      'UNAUTHENTICATED',
    );
    expect(getTabTitles()).toEqual([]);
    await killApp();
    restoreRoute();

    await restartOnline(api);

    expect(assignment.state).toBe('done');
  });
});

describe('Not sent', () => {
  async function renderNotSentScreen() {
    const context = await renderWithFailingCompletion(409, 'TASK_WITHDRAWN');
    await pressButton('1 entry was not sent');
    return context;
  }

  test('a task withdrawn while queued shows why, and later operations go through', async () => {
    const [withdrawnTask, laterTask] = ['Foam roll', 'Calf raises'].map((title) =>
      buildAssignment({ title }),
    );
    const { api } = await renderTaskList({ assignments: [withdrawnTask, laterTask] });
    await setOnline(api, false);
    await markTaskDone(withdrawnTask);
    await markTaskDone(laterTask);
    api.handlers.completeAssignment = jest
      .fn(api.handlers.completeAssignment)
      .mockRejectedValueOnce(new Refusal(409, 'TASK_WITHDRAWN'));

    await setOnline(api, true);
    await pressButton('1 entry was not sent');

    expect(screen.getByText('Mark “Foam roll” done')).toBeOnTheScreen();
    expect(screen.getByText('This task was withdrawn by a coach.')).toBeOnTheScreen();
    expect(laterTask.state).toBe('done');
  });

  test('a refused completion no longer shows the task as done', async () => {
    await renderWithFailingCompletion(400, 'OPERATION_EXPIRED');

    expect(screen.getByRole('button', { name: 'Mark done' })).toBeOnTheScreen();
  });

  test('Retry sends the operation again', async () => {
    const { assignment, restoreRoute } = await renderNotSentScreen();
    restoreRoute();

    await pressButton('Retry');

    expect(assignment.state).toBe('done');
  });

  test('a Retry that cannot be stored is reported', async () => {
    await renderNotSentScreen();
    await advanceTime(2000);

    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
    await pressButton('Retry');

    expect(screen.getByText(/Try again/i)).toBeOnTheScreen();
  });

  test('Discard removes the operation after a confirmation', async () => {
    await renderNotSentScreen();

    await pressButton('Discard');
    fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));
    await advanceTime();

    expect(screen.getByText('Nothing left here')).toBeOnTheScreen();
  });
});
