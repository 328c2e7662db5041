import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { LIVE_POLL_INTERVAL_MS } from '@/api/screenQueries';
import * as SegmentBarModule from '@/shared/components/SegmentBar';
import { MINUTE_MS } from '@/shared/utils/time';

import {
  buildAthleteRate,
  buildBatchAssignment,
  buildTaskBatch,
} from '../../../../test/complianceFactories';
import { openCompliance } from '../../../../test/complianceSupport';
import {
  advanceTime,
  openTab,
  pressButton,
  pressControl,
  setOnline,
} from '../../../../test/renderApp';

afterEach(() => jest.restoreAllMocks());

function countListRequests(api) {
  return api.getRequests('listTeamTaskBatches').length;
}

describe('by task', () => {
  test('a card shows how many athletes have done the task', async () => {
    const assignments = ['done', 'open', 'excused'].map((state) => buildBatchAssignment({ state }));
    await openCompliance({ tasks: [{ assignments }] });

    expect(screen.getByRole('button', { name: /Hip mobility flow/ })).toHaveTextContent(/1\/2/);
  });

  test('the view and the team summary take one request', async () => {
    const teamSummary = { completionRate: 82, inProgressCount: 3, overdueCount: 4 };
    const { api } = await openCompliance({ teamSummary });

    expect(screen.getByText('82%')).toBeOnTheScreen();
    expect(countListRequests(api)).toBe(1);
    expect(api.getRequests('getCompliance')).toEqual([]);
  });

  test.each(['=1+1', '<b>x</b>'])('the title %s stays text', async (title) => {
    await openCompliance({ tasks: [{ title }] });

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test.each([
    ['All done', { assignments: [buildBatchAssignment({ state: 'done' })] }],
    ['Withdrawn', { withdrawnAt: '2027-03-07T09:00:00.000Z' }],
    ['Nobody left to do it', { assignments: [buildBatchAssignment({ state: 'excused' })] }],
  ])('a card marked "%s" offers no nudge', async (badgeLabel, task) => {
    await openCompliance({ tasks: [task] });

    expect(screen.getByText(badgeLabel)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Nudge/ })).toBeNull();
  });

  test('a task turns overdue offline when its deadline passes', async () => {
    const { api } = await openCompliance({ tasks: [{ deadline: '2027-03-08T09:01:00.000Z' }] });
    await setOnline(api, false);

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('1 overdue')).toBeOnTheScreen();
  });

  test('a team without tasks is led to its first one', async () => {
    await openCompliance({ tasks: [] });

    expect(screen.getByText('Send your first task')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Assign task' })).toBeOnTheScreen();
  });
});

describe('nudging from a card', () => {
  test('one tap nudges the open athletes', async () => {
    await openCompliance();

    await pressButton('Nudge 1');

    expect(screen.getByText('Nudged 1 athlete')).toBeOnTheScreen();
  });

  test('a double tap sends one request', async () => {
    const { api } = await openCompliance();

    await pressButton('Nudge 1');
    await pressButton('Nudge 1');

    expect(api.getRequests('nudgeAthletes')).toHaveLength(1);
  });

  test('the coach is told who was skipped and why', async () => {
    const { api } = await openCompliance();
    const { athleteId, displayName } = buildBatchAssignment({ displayName: 'Jonas Weber' });
    const skipped = [{ athleteId, displayName, reason: 'daily_limit' }];
    api.handlers.nudgeAthletes = () => ({ sentCount: 0, skipped });

    await pressButton('Nudge 1');

    expect(screen.getByText('Already nudged five times today')).toBeOnTheScreen();
    expect(screen.getByText('Jonas Weber')).toBeOnTheScreen();
  });

  test('a failed nudge is reported and not retried', async () => {
    const { api } = await openCompliance();
    api.refuseRequests('nudgeAthletes', 502, 'SEND_FAILED');

    await pressButton('Nudge 1');
    expect(screen.getByText(/^Could not send/)).toBeOnTheScreen();
    await advanceTime(MINUTE_MS);

    expect(api.getRequests('nudgeAthletes')).toHaveLength(1);
  });

  test('a nudge without a connection says that it was not sent', async () => {
    const { api } = await openCompliance();
    await setOnline(api, false);

    await pressButton('Nudge 1');

    expect(screen.getByText(/^Could not send\. Fettle can’t reach/)).toBeOnTheScreen();
  });
});

describe('polling', () => {
  test('a poll that changes nothing re-renders no card', async () => {
    const renderBar = jest.spyOn(SegmentBarModule, 'SegmentBar');
    const { api } = await openCompliance();
    renderBar.mockClear();

    await advanceTime(LIVE_POLL_INTERVAL_MS);

    expect(countListRequests(api)).toBe(2);
    expect(renderBar).not.toHaveBeenCalled();
  });

  test('a poll re-renders only the card that changed', async () => {
    const renderBar = jest.spyOn(SegmentBarModule, 'SegmentBar');
    const { api } = await openCompliance({ tasks: [{}, {}, {}] });
    renderBar.mockClear();
    api.records.taskBatches[1].title = 'Easy spin';

    await advanceTime(LIVE_POLL_INTERVAL_MS);

    expect(renderBar).toHaveBeenCalledTimes(1);
  });

  test('nothing is polled while another tab is focused', async () => {
    const { api } = await openCompliance();
    await openTab('Profile');

    await advanceTime(3 * LIVE_POLL_INTERVAL_MS);

    expect(countListRequests(api)).toBe(1);
  });
});

describe('after paging through a season', () => {
  const TASK_COUNT = 65;
  const getList = () => screen.UNSAFE_getAllByType(FlatList).at(-1);

  async function openThreePages() {
    const app = await openCompliance({ tasks: Array(TASK_COUNT).fill({}) });
    for (let pageIndex = 1; pageIndex < 3; pageIndex += 1) {
      fireEvent(getList(), 'endReached');
      await advanceTime();
    }
    return app;
  }

  test('a poll stays one request', async () => {
    const { api } = await openThreePages();

    await advanceTime(LIVE_POLL_INTERVAL_MS);

    expect(countListRequests(api)).toBe(3 + 1);
    expect(getList().props.data).toHaveLength(TASK_COUNT);
  });

  test('a new task leaves no gap between the pages', async () => {
    const { api } = await openThreePages();
    const { taskBatches, profile } = api.records;
    taskBatches.unshift(buildTaskBatch(profile.teams[0]));

    await advanceTime(LIVE_POLL_INTERVAL_MS);

    expect(getList().props.data).toEqual(taskBatches);
  });

  test('pull to refresh renews every page', async () => {
    const { api } = await openThreePages();
    api.records.taskBatches.at(-1).title = 'Easy spin';

    await act(getList().props.refreshControl.props.onRefresh);
    await advanceTime();

    expect(getList().props.data.at(-1).title).toBe('Easy spin');
  });
});

describe('by athlete', () => {
  async function openAthleteRates(overrides) {
    const app = await openCompliance({ athleteRates: [buildAthleteRate(overrides)] });
    await pressControl('tab', 'By athlete');
    return app;
  }

  test('a row shows the rate and its terms', async () => {
    await openAthleteRates({ completionRate: 67, done: 8, late: 2, overdue: 4, total: 12 });

    expect(screen.getByText('67%')).toBeOnTheScreen();
    expect(screen.getByText('8 of 12 done · 2 late · 4 overdue')).toBeOnTheScreen();
  });

  test('an athlete without due tasks has no rate', async () => {
    await openAthleteRates();

    expect(screen.getByRole('button', { name: /Maya/ })).toHaveTextContent(/–Nothing due/);
  });

  test('only the view on screen is polled', async () => {
    const { api } = await openAthleteRates();

    await advanceTime(LIVE_POLL_INTERVAL_MS);

    expect(api.getRequests('getCompliance')).toHaveLength(2);
    expect(countListRequests(api)).toBe(1);
  });

  test.each([
    ['kept', '\uFEFFTask\n'],
    ['stripped', 'Task\n'],
  ])('the shared CSV has one BOM when text decoding %s it', async (_outcome, responseText) => {
    const { api, adapters } = await openAthleteRates();
    api.handlers.exportCompliance = () => responseText;

    await pressButton('Export CSV');

    expect(adapters.sharing.shareFile).toHaveBeenCalledWith({
      name: 'fettle-first-team-2027-03-08.csv',
      mimeType: 'text/csv',
      content: '\uFEFFTask\n',
    });
  });

  test('a failed export names the cause', async () => {
    const { api } = await openAthleteRates();
    await setOnline(api, false);

    await pressButton('Export CSV');

    expect(screen.getByText(/can’t reach the server/)).toBeOnTheScreen();
  });
});
