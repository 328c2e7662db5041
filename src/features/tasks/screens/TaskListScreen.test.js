import { fireEvent, screen } from '@testing-library/react-native';
import { SectionList } from 'react-native';

import { HOUR_MS } from '@/shared/utils/time';

import { buildAssignment, buildProfile } from '../../../../test/factories';
import { createFakeApi } from '../../../../test/fakeApi';
import { advanceTime, pressButton, pressControl, setOnline } from '../../../../test/renderApp';
import {
  buildDoneAssignment,
  markTaskDone,
  queryTaskRow,
  renderTaskList,
} from '../../../../test/taskListFactories';

function getSectionTitles() {
  return screen
    .getAllByRole('heading')
    .slice(1)
    .map((heading) => heading.props.children);
}

describe('Open', () => {
  test('tasks are grouped by deadline, most urgent first', async () => {
    const deadlines = [
      null,
      '2027-03-10T17:00:00Z',
      '2027-03-08T19:00:00Z',
      '2027-03-07T19:00:00Z',
    ];

    await renderTaskList({
      assignments: deadlines.map((deadline) => buildAssignment({ deadline })),
    });

    expect(getSectionTitles()).toEqual(['Overdue', 'Today', 'Upcoming', 'No deadline']);
  });

  test('a row shows the coach, the dose and the deadline', async () => {
    const assignment = buildAssignment({ sets: 3, reps: 12, deadline: '2027-03-09T17:00:00Z' });

    await renderTaskList({ assignments: [assignment] });

    expect(queryTaskRow(assignment)).toHaveTextContent(/Dana Whitlock · 3 × 12Tomorrow 18:00/);
  });

  test('a task of a deleted coach is from "Former coach"', async () => {
    const assignment = buildAssignment({ coachName: null });

    await renderTaskList({ assignments: [assignment] });

    expect(queryTaskRow(assignment)).toHaveTextContent(/Former coach/);
  });

  test('markup in a title stays text', async () => {
    await renderTaskList({ assignments: [buildAssignment({ title: '<b>x</b>' })] });

    expect(screen.getByText('<b>x</b>')).toBeOnTheScreen();
  });

  test('a task becomes overdue by itself, offline too', async () => {
    const assignment = buildAssignment({ deadline: '2027-03-08T09:01:00Z' });
    const { api } = await renderTaskList({ assignments: [assignment] });
    await setOnline(api, false);

    await advanceTime(61_000);

    expect(getSectionTitles()).toEqual(['Overdue']);
  });

  test('a task for tomorrow moves to Today at midnight', async () => {
    jest.setSystemTime(Date.now() + 14 * HOUR_MS - 30_000);
    await renderTaskList({ assignments: [buildAssignment({ deadline: '2027-03-09T17:00:00Z' })] });

    await advanceTime(31_000);

    expect(getSectionTitles()).toEqual(['Today']);
  });

  test('a new task appears while the list is open', async () => {
    const { api } = await renderTaskList();
    const assignment = buildAssignment();

    api.records.assignments.push(assignment);
    await advanceTime(21_000);

    expect(queryTaskRow(assignment)).toBeOnTheScreen();
  });

  test('open tasks beyond the first page are loaded', async () => {
    await renderTaskList({ assignments: Array.from({ length: 201 }, () => buildAssignment()) });

    await advanceTime(21_000);

    expect(screen.getByText('Open · 201')).toBeOnTheScreen();
  });

  test('an empty list leads to the done tasks', async () => {
    const assignment = buildDoneAssignment();
    await renderTaskList({ assignments: [assignment] });

    await pressButton('See done tasks');

    expect(queryTaskRow(assignment)).toBeOnTheScreen();
  });

  test('offline, the list says when it was last updated', async () => {
    const { api } = await renderTaskList({ assignments: [buildAssignment()] });

    await setOnline(api, false);

    expect(screen.getByText('Last updated 10:00')).toBeOnTheScreen();
  });
});

describe('Done', () => {
  test.each([
    ['Done', buildDoneAssignment()],
    ['Late', buildDoneAssignment({ isLate: true, deadline: '2027-03-07T19:00:00Z' })],
    ['Excused', buildAssignment({ state: 'excused' })],
  ])('a task is listed as %s', async (expectedBadge, assignment) => {
    await renderTaskList({ assignments: [assignment] });

    await pressControl('tab', 'Done');

    expect(queryTaskRow(assignment)).toHaveTextContent(new RegExp(`${expectedBadge}$`));
  });

  test('the next page loads at the end of the list', async () => {
    await renderTaskList({ assignments: Array.from({ length: 31 }, () => buildDoneAssignment()) });
    await pressControl('tab', 'Done');

    fireEvent(screen.UNSAFE_getByType(SectionList), 'endReached');
    await advanceTime();

    expect(screen.UNSAFE_getByType(SectionList).props.sections[0].data).toHaveLength(31);
  });

  test('a list that failed to load can be retried', async () => {
    const assignment = buildDoneAssignment();
    const api = createFakeApi({ profile: buildProfile(), assignments: [assignment] });
    const restoreRoute = api.refuseRequests('listOwnAssignments', 500, 'INTERNAL_ERROR');
    await renderTaskList({ api });
    await pressControl('tab', 'Done');

    restoreRoute();
    await pressButton('Retry');

    expect(queryTaskRow(assignment)).toBeOnTheScreen();
  });

  test('a completed task moves there even when the lists cannot be refreshed', async () => {
    const assignment = buildAssignment();
    const { api } = await renderTaskList({ assignments: [assignment] });
    api.refuseRequests('listOwnAssignments', 500, 'INTERNAL_ERROR');
    api.refuseRequests('getToday', 500, 'INTERNAL_ERROR');

    await markTaskDone(assignment);
    await pressControl('tab', 'Done');

    expect(queryTaskRow(assignment)).toHaveTextContent(/Done$/);
  });
});
