import { screen } from '@testing-library/react-native';

import { buildTaskBatch } from '../../../../test/complianceFactories';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../test/renderApp';
import { createCoachApi } from '../../../../test/taskAssignmentFactories';

const PAST_DEADLINE = '2027-03-07T19:00:00.000Z';

async function openEditForm() {
  const api = createCoachApi();
  const [team] = api.records.profile.teams;
  api.records.taskBatches = [buildTaskBatch(team, { steps: ['Kneel'], deadline: PAST_DEADLINE })];
  await renderApp({ api });
  await openTab('Tasks');
  await pressButton(/^Hip mobility flow/);
  await pressButton('Task options');
  await pressButton('Edit task');
  return api;
}

test('the content of an overdue task can change while its deadline stays', async () => {
  const api = await openEditForm();

  await fillField('Title', 'Hip openers');
  await pressButton('Save changes');

  expect(api.records.taskBatches).toMatchObject([
    { title: 'Hip openers', steps: ['Kneel'], deadline: PAST_DEADLINE },
  ]);
});

test('the deadline can be removed', async () => {
  const api = await openEditForm();

  await pressControl('radio', 'None');
  await pressButton('Save changes');

  expect(api.records.taskBatches[0].deadline).toBeNull();
});

test('editing the content keeps a deadline that another coach set in the meantime', async () => {
  const api = await openEditForm();
  const [batch] = api.records.taskBatches;
  batch.deadline = '2027-03-10T19:00:00.000Z';

  await fillField('Title', 'Hip openers');
  await pressButton('Save changes');

  expect(batch).toMatchObject({ title: 'Hip openers', deadline: '2027-03-10T19:00:00.000Z' });
});

test('editing the deadline keeps content that another coach changed in the meantime', async () => {
  const api = await openEditForm();
  const [batch] = api.records.taskBatches;
  batch.title = 'Hip openers';

  await pressControl('radio', 'None');
  await pressButton('Save changes');

  expect(batch).toMatchObject({ title: 'Hip openers', deadline: null });
});

test('a new deadline in the past is refused as soon as it is picked', async () => {
  await openEditForm();

  await pressControl('radio', /^Yesterday/);
  await fillField('Date picker', '2027-03-08T08:00:00+01:00');

  expect(screen.getByText('Choose a time in the future.')).toBeOnTheScreen();
});

test('a task that was withdrawn in the meantime says so', async () => {
  const api = await openEditForm();
  api.refuseRequests('updateTaskBatch', 409, 'TASK_WITHDRAWN');

  await pressButton('Save changes');

  expect(screen.getByText('This task was withdrawn by a coach.')).toBeOnTheScreen();
});
