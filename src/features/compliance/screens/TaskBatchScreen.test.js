import { screen } from '@testing-library/react-native';

import { LIVE_POLL_INTERVAL_MS } from '@/api/screenQueries';
import * as AvatarModule from '@/shared/components/Avatar';
import { MINUTE_MS } from '@/shared/utils/time';

import { buildBatchAssignment } from '../../../../test/complianceFactories';
import { openSentTask } from '../../../../test/complianceSupport';
import { buildSquadEntry } from '../../../../test/factories';
import { advanceTime, fillField, pressButton, setOnline } from '../../../../test/renderApp';

const YESTERDAY_EVENING = '2027-03-07T19:00:00.000Z';
const TOMORROW_EVENING = '2027-03-09T17:00:00.000Z';

afterEach(() => jest.restoreAllMocks());

function openTaskOfMaya(overrides) {
  return openSentTask({ assignments: [buildBatchAssignment(overrides)] });
}

function getRowOfMaya() {
  return screen.getByRole('button', { name: /Maya Okafor/ });
}

async function chooseMenuItem(name) {
  await pressButton('Task options');
  await pressButton(name);
}

describe('the lists', () => {
  test('a completion shows its effort, comment and late flag', async () => {
    await openTaskOfMaya({
      state: 'done',
      completedAt: YESTERDAY_EVENING,
      isLate: true,
      effort: 4,
      comment: 'Left calf still tight',
    });

    expect(getRowOfMaya()).toHaveTextContent(
      /Yesterday .* · effort 4\/5“Left calf still tight”Late/,
    );
  });

  test('an open athlete is shown with today’s wellness status', async () => {
    await openTaskOfMaya({ wellnessStatus: 'red' });

    expect(getRowOfMaya()).toHaveTextContent(/Not nudgedRed/);
  });

  test('a cached wellness status is hidden after midnight', async () => {
    jest.setSystemTime(new Date('2027-03-08T23:59:00+01:00'));
    const { api } = await openTaskOfMaya({ wellnessStatus: 'red' });
    await setOnline(api, false);

    await advanceTime(MINUTE_MS);

    expect(getRowOfMaya()).toHaveTextContent(/Not nudged$/);
  });

  test('open athletes move to Overdue offline when the deadline passes', async () => {
    const { api } = await openSentTask({ deadline: '2027-03-08T09:01:00.000Z' });
    await setOnline(api, false);

    await advanceTime(MINUTE_MS);

    expect(screen.getByRole('heading', { name: 'Overdue · 1' })).toBeOnTheScreen();
  });

  test('a poll re-renders only the row that changed', async () => {
    const renderAvatar = jest.spyOn(AvatarModule, 'Avatar');
    const assignments = ['Ali', 'Ida'].map((displayName) => buildBatchAssignment({ displayName }));
    await openSentTask({ assignments });
    renderAvatar.mockClear();
    assignments[1].wellnessStatus = 'green';

    await advanceTime(LIVE_POLL_INTERVAL_MS);

    expect(renderAvatar.mock.calls.map(([{ name }]) => name)).toEqual(['Ida']);
  });

  test('the coach can read the steps that were sent', async () => {
    await openSentTask({ steps: ['Kneel on one knee'] });

    await pressButton(/View exercise/);

    expect(screen.getByText('Kneel on one knee')).toBeOnTheScreen();
  });
});

describe('reminding', () => {
  test('a nudge is shown with its time', async () => {
    await openTaskOfMaya();

    await pressButton('Nudge 1 athlete');

    expect(getRowOfMaya()).toHaveTextContent(/Nudged 10:00/);
  });

  test('one athlete can be nudged alone', async () => {
    const { api, batch } = await openTaskOfMaya();

    await pressButton(/Maya Okafor/);
    await pressButton(/Send a nudge/);

    const [{ athleteId }] = batch.assignments;
    expect(api.getRequests('nudgeAthletes')[0].body).toEqual({ athleteId });
  });

  test('the sheet says why the athlete was skipped', async () => {
    const { api, batch } = await openTaskOfMaya();
    const skipped = [{ ...batch.assignments[0], reason: 'cooldown' }];
    api.handlers.nudgeAthletes = () => ({ sentCount: 0, skipped });

    await pressButton(/Maya Okafor/);
    await pressButton(/Send a nudge/);

    expect(screen.getByText('Already nudged in the last hour')).toBeOnTheScreen();
  });

  test('the shared reminder holds only the title and the deadline', async () => {
    const { adapters } = await openSentTask({ deadline: TOMORROW_EVENING });

    await pressButton('Share reminder');

    expect(adapters.sharing.shareText.mock.calls[0][0]).toMatch(
      /^Reminder: “Hip mobility flow” is due on Tuesday,? 9 March at 18:00\. Mark it done in Fettle\.$/,
    );
  });
});

describe('excusing', () => {
  test('an excused athlete moves to Excused', async () => {
    await openTaskOfMaya();

    await pressButton(/Maya Okafor/);
    await pressButton(/Excuse from this task/);

    expect(screen.getByRole('heading', { name: 'Excused · 1' })).toBeOnTheScreen();
  });

  test('a reversed excuse reopens the task', async () => {
    await openTaskOfMaya({ state: 'excused' });

    await pressButton(/Maya Okafor/);
    await pressButton(/Reverse the excuse/);

    expect(screen.getByRole('heading', { name: 'Open · 1' })).toBeOnTheScreen();
  });

  test('a failure is shown even after the sheet was dismissed', async () => {
    const { api } = await openTaskOfMaya();
    api.handlers.excuseAssignment = () =>
      new Promise((_resolve, reject) => setTimeout(() => reject(new Error('Network Error')), 1000));

    await pressButton(/Maya Okafor/);
    await pressButton(/Excuse from this task/);
    await pressButton('Close');
    await advanceTime(1000);

    expect(screen.getByText(/can’t reach the server/)).toBeOnTheScreen();
  });

  test('a refused excuse shows the reason', async () => {
    const { api } = await openTaskOfMaya();
    api.refuseRequests('excuseAssignment', 409, 'TASK_ALREADY_DONE');

    await pressButton(/Maya Okafor/);
    await pressButton(/Excuse from this task/);

    expect(screen.getByText('This athlete has already done the task.')).toBeOnTheScreen();
  });
});

describe('extending the deadline', () => {
  async function openDeadlineSheet() {
    const app = await openSentTask({ deadline: YESTERDAY_EVENING });
    await chooseMenuItem('Change deadline');
    return app;
  }

  test('a quick choice saves with one tap', async () => {
    await openDeadlineSheet();

    await pressButton('Tomorrow 20:00');

    expect(screen.getByText('First Team · due tomorrow 20:00')).toBeOnTheScreen();
  });

  test('a picked time is saved', async () => {
    const { batch } = await openDeadlineSheet();

    await pressButton('Pick date and time');
    await fillField('Date picker', TOMORROW_EVENING);

    expect(batch.deadline).toBe(TOMORROW_EVENING);
  });

  test('a picked time in the past is refused', async () => {
    const { api } = await openDeadlineSheet();

    await pressButton('Pick date and time');
    await fillField('Date picker', '2027-03-08T08:00:00.000Z');

    expect(screen.getByText('Choose a time in the future.')).toBeOnTheScreen();
    expect(api.getRequests('updateTaskBatch')).toEqual([]);
  });

  test('the deadline can be removed', async () => {
    await openDeadlineSheet();

    await pressButton('Remove deadline');

    expect(screen.getByText('First Team · no deadline')).toBeOnTheScreen();
  });
});

describe('the forms', () => {
  test('"Edit task" opens the task’s content', async () => {
    await openSentTask({ title: 'Easy spin' });

    await chooseMenuItem('Edit task');

    expect(screen.getByDisplayValue('Easy spin')).toBeOnTheScreen();
  });

  test('"Send again" keeps the content and the chosen athletes', async () => {
    const { api, batch } = await openSentTask({ isWholeTeam: false, steps: ['Kneel'] });
    const [{ athleteId }] = batch.assignments;
    api.records.squad = [buildSquadEntry({ athleteId }), buildSquadEntry()];
    await advanceTime(LIVE_POLL_INTERVAL_MS);

    await chooseMenuItem('Send again');
    await pressButton('Send to 1 athlete');

    expect(api.getRequests('createTaskBatch')[0].body).toMatchObject({
      steps: ['Kneel'],
      athleteIds: [athleteId],
    });
  });
});

describe('withdrawing', () => {
  test('nothing is withdrawn without confirmation', async () => {
    const { batch } = await openSentTask();

    await chooseMenuItem('Withdraw task');
    await pressButton('Cancel');

    expect(batch.withdrawnAt).toBeNull();
  });

  test('the list shows the withdrawal after going back', async () => {
    await openSentTask();

    await chooseMenuItem('Withdraw task');
    await pressButton('Withdraw');
    await pressButton('Back');

    expect(screen.getByText('Withdrawn')).toBeOnTheScreen();
  });

  test('a withdrawn task can only be sent again', async () => {
    await openSentTask({ withdrawnAt: YESTERDAY_EVENING });

    expect(screen.getByRole('button', { name: 'Send again' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Task options|Nudge|Share/ })).toBeNull();
  });

  test('nobody can be nudged or excused on a withdrawn task', async () => {
    await openSentTask({ withdrawnAt: YESTERDAY_EVENING });

    await pressButton(/Maya Okafor/);

    expect(screen.queryByRole('button', { name: /nudge|Excuse/ })).toBeNull();
  });
});
