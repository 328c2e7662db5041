import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/shared/utils/time';

import { buildAssignment } from '../../../../test/factories';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  setOnline,
} from '../../../../test/renderApp';
import {
  buildDoneAssignment,
  openTask,
  queryTaskRow,
  renderTaskList,
  undoTask,
} from '../../../../test/taskListFactories';

const COMMENT_LABEL = 'Comment (optional)';
const STEP = 'Kneel in a lunge.';

async function renderTask(assignment) {
  const app = await renderTaskList({ assignments: [assignment] });
  if (['done', 'excused'].includes(assignment.state)) {
    await pressControl('tab', 'Done');
  }
  await openTask(assignment);
  return app;
}

function queryButton(name) {
  return screen.queryByRole('button', { name });
}

/** Sets the clock, then lets the screen's minute timer fire. */
async function jumpTo(timestamp) {
  jest.setSystemTime(Date.parse(timestamp) - MINUTE_MS);
  await advanceTime(MINUTE_MS + 1);
}

describe('content', () => {
  test('a task that was never opened shows its steps offline', async () => {
    const assignment = buildAssignment({ steps: [STEP] });
    const { api } = await renderTaskList({ assignments: [assignment] });
    await setOnline(api, false);

    await openTask(assignment);

    expect(screen.getByText(STEP)).toBeOnTheScreen();
  });

  test('offline, an edit that reached the list replaces the copy from an earlier visit', async () => {
    const assignment = buildAssignment();
    const { api } = await renderTask(assignment);
    await pressButton('Back');
    assignment.description = 'Take it slowly.';
    await advanceTime(21_000);
    await setOnline(api, false);

    await openTask(assignment);

    expect(screen.getByText('Take it slowly.')).toBeOnTheScreen();
  });

  test.each([
    [45, '45 s'],
    [720, '12 min'],
    [65, '1:05 min'],
  ])('a duration of %i seconds reads "%s"', async (durationSec, expectedText) => {
    await renderTask(buildAssignment({ durationSec }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('an excused task says so', async () => {
    await renderTask(buildAssignment({ state: 'excused' }));

    expect(screen.getByText('Your coach excused you')).toBeOnTheScreen();
  });

  test.each([
    [409, 'TASK_WITHDRAWN', 'A coach withdrew this task'],
    [404, 'NOT_FOUND', 'This task is no longer available'],
  ])('a task that answers %i %s is replaced by the reason', async (status, code, expectedText) => {
    const { api } = await renderTask(buildAssignment());

    api.refuseRequests('getOwnAssignment', status, code);
    await advanceTime(21_000);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a withdrawn task leaves the cached list', async () => {
    const assignment = buildAssignment();
    const { api } = await renderTaskList({ assignments: [assignment] });
    api.refuseRequests('getOwnAssignment', 409, 'TASK_WITHDRAWN');
    await openTask(assignment);
    await setOnline(api, false);

    await pressButton('All tasks');

    expect(queryTaskRow(assignment)).not.toBeOnTheScreen();
  });
});

describe('Mark done', () => {
  test('effort and comment are optional', async () => {
    const assignment = buildAssignment();
    await renderTask(assignment);

    await pressButton('Mark done');

    expect(assignment).toMatchObject({ state: 'done', effort: null, comment: null });
  });

  test('the effort and the trimmed comment reach the server', async () => {
    const assignment = buildAssignment();
    await renderTask(assignment);

    await pressControl('radio', /^Effort 3/);
    await fillField(COMMENT_LABEL, ' Left hip is tight ');
    await pressButton('Mark done');

    expect(assignment).toMatchObject({ effort: 3, comment: 'Left hip is tight' });
  });

  test('a second tap clears the effort', async () => {
    await renderTask(buildAssignment());

    await pressControl('radio', /^Effort 3/);
    await pressControl('radio', /^Effort 3/);

    expect(screen.queryByRole('radio', { checked: true })).not.toBeOnTheScreen();
  });

  test('a comment over 280 characters is refused with the limit', async () => {
    const { api } = await renderTask(buildAssignment());

    await fillField(COMMENT_LABEL, 'x'.repeat(281));
    await pressButton('Mark done');

    expect(screen.getByText('Use at most 280 characters.')).toBeOnTheScreen();
    expect(api.getRequests('completeAssignment')).toEqual([]);
  });

  test('leaving with a typed comment asks first', async () => {
    await renderTask(buildAssignment());

    await fillField(COMMENT_LABEL, 'Tight');
    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a failed storage write is shown and keeps the comment', async () => {
    await renderTask(buildAssignment());
    await fillField(COMMENT_LABEL, 'Tight');

    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
    await pressButton('Mark done');

    expect(screen.getByText(/Try again/i)).toBeOnTheScreen();
    expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue('Tight');
  });
});

describe('Undo', () => {
  test('it reopens the task on the server', async () => {
    const assignment = buildDoneAssignment();
    await renderTask(assignment);

    await undoTask();

    expect(assignment.state).toBe('open');
  });

  test('offline, it moves the task back to Open as pending', async () => {
    const assignment = buildDoneAssignment();
    const { api } = await renderTask(assignment);
    await setOnline(api, false);

    await undoTask();
    await pressButton('Back');
    await pressControl('tab', /^Open/);

    expect(queryTaskRow(assignment)).toHaveTextContent(/Pending sync/);
  });

  test('done offline at 17:00 for 18:00, it is offered at 17:30 and not at 18:01', async () => {
    const { api } = await renderTask(buildAssignment({ deadline: '2027-03-08T18:00:00+01:00' }));
    await setOnline(api, false);
    await jumpTo('2027-03-08T17:00:00+01:00');
    await pressButton('Mark done');

    await jumpTo('2027-03-08T17:30:00+01:00');
    expect(queryButton('Undo')).toBeOnTheScreen();

    await jumpTo('2027-03-08T18:01:00+01:00');
    expect(queryButton('Undo')).not.toBeOnTheScreen();
  });

  test('it is not offered for a completion that is final', async () => {
    await renderTask(buildDoneAssignment({ undoExpiresAt: null }));

    expect(screen.getByText('Done today 09:00')).toBeOnTheScreen();
    expect(queryButton('Undo')).not.toBeOnTheScreen();
  });
});

describe('video', () => {
  const videoUrl = 'https://example.com/hips.mp4';

  test('the player loads only after a tap', async () => {
    await renderTask(buildAssignment({ videoUrl }));
    expect(screen.queryByLabelText('Video player')).not.toBeOnTheScreen();

    await pressButton('Play video');

    expect(screen.getByLabelText('Video player')).toHaveProp('source', {
      type: 'file',
      url: videoUrl,
    });
  });

  test('a failure shows "Video unavailable" with the steps still visible', async () => {
    await renderTask(buildAssignment({ videoUrl, steps: [STEP] }));
    await pressButton('Play video');

    fireEvent(screen.getByLabelText('Video player'), 'error');

    expect(screen.getByText('Video unavailable')).toBeOnTheScreen();
    expect(screen.getByText(STEP)).toBeOnTheScreen();
  });

  test('Retry loads a failed video again', async () => {
    await renderTask(buildAssignment({ videoUrl }));
    await pressButton('Play video');
    fireEvent(screen.getByLabelText('Video player'), 'error');

    await pressButton('Retry');

    expect(screen.getByLabelText('Video player')).toBeOnTheScreen();
  });

  test('a link without a player opens outside the app', async () => {
    const { adapters } = await renderTask(
      buildAssignment({ videoUrl: 'https://example.com/reel' }),
    );

    await pressButton(/Open video/);

    expect(adapters.links.openUrl).toHaveBeenCalledWith('https://example.com/reel');
  });

  test('a link that no app can open is reported', async () => {
    const { adapters } = await renderTask(
      buildAssignment({ videoUrl: 'https://example.com/reel' }),
    );
    adapters.links.openUrl.mockRejectedValue(new Error('No activity found'));

    await pressButton(/Open video/);

    expect(screen.getByText('Couldn’t open this link.')).toBeOnTheScreen();
  });
});
