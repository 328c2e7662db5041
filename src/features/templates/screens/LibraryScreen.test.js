import { screen } from '@testing-library/react-native';

import { buildProfile } from '../../../../test/factories';
import { fillField, pressButton } from '../../../../test/renderApp';
import {
  buildTemplate,
  dropNextResponse,
  openLibrary,
} from '../../../../test/taskAssignmentFactories';

async function deleteHipMobility() {
  await pressButton(/^Hip mobility flow/);
  await pressButton('Delete');
  await pressButton('Delete exercise');
}

test('a template is listed with its summary', async () => {
  await openLibrary();

  expect(screen.getByText('2 steps · 12 min')).toBeOnTheScreen();
});

test('the search ignores case and accents', async () => {
  await openLibrary({
    templates: [buildTemplate({ title: 'Hüftkreisen' }), buildTemplate({ title: 'Easy spin' })],
  });

  await fillField('Search exercises', ' HUFT');

  expect(screen.getByText('Hüftkreisen')).toBeOnTheScreen();
  expect(screen.queryByText('Easy spin')).toBeNull();
});

test('a search that matches only a starter does not say that nothing was found', async () => {
  await openLibrary();

  await fillField('Search exercises', 'calf raises');

  expect(screen.getByText('Calf raises')).toBeOnTheScreen();
  expect(screen.queryByText('No exercise found')).not.toBeOnTheScreen();
});

test('a starter is added with its steps and is no longer offered', async () => {
  const api = await openLibrary({ templates: [] });

  await pressButton('Add Calf raises');

  expect(api.records.templates).toMatchObject([{ title: 'Calf raises', sets: 3, reps: 12 }]);
  expect(api.records.templates[0].steps).toHaveLength(3);
  expect(screen.queryByRole('button', { name: 'Add Calf raises' })).toBeNull();
});

test('a starter can be added from its preview', async () => {
  const api = await openLibrary({ templates: [] });

  await pressButton(/^Calf raises/);
  await pressButton('Add to library');

  expect(api.records.templates).toMatchObject([{ title: 'Calf raises' }]);
});

test('adding all starters again after a lost response creates no duplicate', async () => {
  const api = await openLibrary({ templates: [] });
  dropNextResponse(api, 'saveTemplate');

  await pressButton('Add all');
  await pressButton('Add all');

  expect(api.records.templates).toHaveLength(8);
});

test('a starter that was added and renamed is not offered again', async () => {
  await openLibrary({ templates: [] });
  await pressButton('Add Calf raises');

  await pressButton(/^Calf raises/);
  await pressButton('Edit');
  await fillField('Title', 'Slow heel drops');
  await pressButton('Save exercise');

  expect(screen.getByText('Slow heel drops')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add Calf raises' })).toBeNull();
});

test('a deleted template leaves the list', async () => {
  const api = await openLibrary();

  await deleteHipMobility();

  expect(api.records.templates).toEqual([]);
  expect(screen.getByText('Build your library')).toBeOnTheScreen();
});

test('deleting again after a lost response succeeds', async () => {
  const api = await openLibrary();
  dropNextResponse(api, 'deleteTemplate');
  await deleteHipMobility();

  await pressButton('Delete exercise');

  expect(screen.getByText('Exercise deleted')).toBeOnTheScreen();
});

test('assigning from a template sends its content', async () => {
  const api = await openLibrary();
  const [{ id, ...exercise }] = api.records.templates;

  await pressButton('Assign Hip mobility flow');
  await pressButton('Send to 4 athletes');

  expect(api.getRequests('createTaskBatch')[0].body).toMatchObject({ ...exercise, templateId: id });
});

test('a coach without a team cannot assign', async () => {
  await openLibrary({ profile: buildProfile({ role: 'coach', teams: [] }) });

  expect(screen.queryByRole('button', { name: 'Assign Hip mobility flow' })).toBeNull();
});
