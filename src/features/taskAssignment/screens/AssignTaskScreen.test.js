import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, fillField, pressButton, pressControl } from '../../../../test/renderApp';
import {
  buildTemplate,
  dropNextResponse,
  listRecipientNames,
  openAssignForm,
  openTitledForm,
} from '../../../../test/taskAssignmentFactories';

describe('the exercise', () => {
  test('a title alone goes to the whole team without a deadline', async () => {
    const api = await openTitledForm();

    await pressButton('Send to 4 athletes');

    expect(api.records.taskBatches).toMatchObject([
      { title: 'Ice bath', isWholeTeam: true, deadline: null },
    ]);
  });

  test('editing a chosen template changes the task but not the template', async () => {
    const api = await openAssignForm();

    await pressControl('radio', 'Hip mobility flow');
    await pressButton('Edit');
    await fillField('Step 2', 'Hold');
    await pressButton('Send to 4 athletes');

    expect(api.records.taskBatches[0].steps).toEqual(['Kneel', 'Hold']);
    expect(api.records.templates[0].steps).toEqual(['Kneel', 'Ease forward']);
  });

  test('a template beyond the recent ones is found in the library sheet', async () => {
    const templates = Array.from({ length: 30 }, (_item, index) =>
      buildTemplate({ title: `Drill ${index + 1}` }),
    );
    const api = await openAssignForm({ templates });

    await pressButton('Library');
    await fillField('Search exercises', 'drill 30');
    await pressButton('Drill 30');
    await pressButton('Send to 4 athletes');

    expect(api.records.taskBatches[0].title).toBe('Drill 30');
  });

  test('an empty library offers the starters', async () => {
    const api = await openAssignForm({ templates: [] });

    await pressControl('radio', 'Calf raises');
    await pressButton('Send to 4 athletes');

    expect(api.records.taskBatches).toMatchObject([{ title: 'Calf raises', sets: 3, reps: 12 }]);
  });

  test('a template does not replace typed text without confirmation', async () => {
    await openTitledForm();

    await pressControl('radio', 'Hip mobility flow');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Ice bath');
  });

  test('a template replaces invalid fields together with their errors', async () => {
    const api = await openAssignForm();
    await pressButton('Add steps, sets or a video');
    await fillField('Sets', 'many');
    await pressButton('Send to 4 athletes');

    await pressControl('radio', 'Hip mobility flow');
    await pressButton('Replace');
    await pressButton('Send to 4 athletes');

    expect(api.records.taskBatches).toMatchObject([{ title: 'Hip mobility flow', sets: null }]);
  });

  test('a new task after a template starts blank', async () => {
    const api = await openAssignForm();
    await pressControl('radio', 'Hip mobility flow');
    await pressButton('Edit');

    await pressControl('radio', 'New');
    await fillField('Title', 'Ice bath');
    await pressButton('Send to 4 athletes');

    expect(api.records.taskBatches).toMatchObject([{ steps: [], durationSec: null }]);
  });

  test('a task saved as a template joins the library', async () => {
    const api = await openTitledForm({ templates: [] });

    await pressControl('switch', /Save as template/);
    await pressButton('Send to 4 athletes');

    expect(api.records.templates).toMatchObject([{ title: 'Ice bath' }]);
  });
});

test('sending a task again prefills its content and recipients', async () => {
  const api = await openTitledForm();
  await pressControl('tab', 'Choose athletes');
  await pressControl('checkbox', /Tess Byrne/);
  await pressButton('Send to 1 athlete');

  await pressButton(/^Ice bath/);
  await pressButton('Task options');
  await pressButton('Send again');
  await pressButton('Send to 1 athlete');

  const expectedBatch = { title: 'Ice bath', assignments: [{ displayName: 'Tess Byrne' }] };
  expect(api.records.taskBatches).toMatchObject([expectedBatch, expectedBatch]);
});

describe('the deadline', () => {
  test('a picked date and time is sent as an instant', async () => {
    const api = await openTitledForm();

    await pressControl('radio', 'Pick date and time');
    await fillField('Date picker', '2027-03-12T07:30:42+01:00');
    await pressButton('Send to 4 athletes');

    expect(api.records.taskBatches[0].deadline).toBe('2027-03-12T06:30:00.000Z');
  });

  test('a preset that passes while the form is open is refused', async () => {
    jest.setSystemTime(new Date('2027-03-08T19:59:00+01:00'));
    const api = await openTitledForm();
    await pressControl('radio', /^Today/);

    await advanceTime(61_000);
    await pressButton('Send to 4 athletes');

    expect(screen.getByText('Choose a time in the future.')).toBeOnTheScreen();
    expect(api.getRequests('createTaskBatch')).toEqual([]);
  });
});

describe('sending', () => {
  test('a double tap creates one batch', async () => {
    const api = await openTitledForm();
    const sendButton = screen.getByRole('button', { name: 'Send to 4 athletes' });

    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
    await advanceTime();

    expect(api.records.taskBatches).toHaveLength(1);
  });

  test('a failed send names the cause and keeps the form', async () => {
    const api = await openTitledForm();
    api.isReachable = false;

    await pressButton('Send to 4 athletes');

    expect(screen.getByText(/can’t reach the server/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Ice bath');
  });

  test('a send that fails after the form was closed is reported', async () => {
    const api = await openTitledForm();
    api.handlers.createTaskBatch = () =>
      new Promise((_resolve, reject) => setTimeout(() => reject(new Error('Network Error')), 1000));

    await pressButton('Send to 4 athletes');
    await pressButton('Close');
    await advanceTime(1000);

    expect(screen.getByText(/What you just sent didn’t go through/)).toBeOnTheScreen();
  });

  test('leaving an edited form asks first', async () => {
    await openTitledForm();

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('after a send whose response was lost', () => {
  async function sendWithoutResponse() {
    const api = await openTitledForm({ templates: [] });
    await pressControl('switch', /Save as template/);
    dropNextResponse(api, 'createTaskBatch');
    await pressButton('Send to 4 athletes');
    return api;
  }

  async function sendToTess() {
    await pressControl('tab', 'Choose athletes');
    await pressControl('checkbox', /Tess Byrne/);
    await pressButton('Send to 1 athlete');
  }

  function listActiveBatches(api) {
    return api.records.taskBatches.filter(({ withdrawnAt }) => !withdrawnAt);
  }

  test('a retry leaves one batch', async () => {
    const api = await sendWithoutResponse();

    await pressButton('Send to 4 athletes');

    expect(screen.getByText('Sent to 4 athletes')).toBeOnTheScreen();
    expect(api.records.taskBatches).toHaveLength(1);
  });

  test('a changed title and deadline reach the stored batch', async () => {
    const api = await sendWithoutResponse();

    await fillField('Title', 'Cold shower');
    await pressControl('radio', /^Tomorrow/);
    await pressButton('Send to 4 athletes');

    expect(api.records.taskBatches).toMatchObject([
      { title: 'Cold shower', deadline: '2027-03-09T17:00:00.000Z' },
    ]);
  });

  test('a changed title reaches the one saved template', async () => {
    const api = await sendWithoutResponse();

    await fillField('Title', 'Cold shower');
    await pressButton('Send to 4 athletes');

    expect(api.records.templates).toMatchObject([{ title: 'Cold shower' }]);
  });

  test('changed recipients replace the stored batch, and the coach is told', async () => {
    const api = await sendWithoutResponse();

    await sendToTess();

    expect(listActiveBatches(api).map(listRecipientNames)).toEqual([['Tess Byrne']]);
    expect(screen.getByText(/Your earlier version was withdrawn/)).toBeOnTheScreen();
  });

  test('a batch whose withdrawal went unanswered is not reported as sent', async () => {
    const api = await sendWithoutResponse();
    dropNextResponse(api, 'withdrawTaskBatch');
    await sendToTess();

    await pressControl('tab', 'Whole team');
    await pressButton('Send to 4 athletes');

    expect(listActiveBatches(api)).toMatchObject([{ isWholeTeam: true }]);
  });
});
