import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../../../test/renderApp';
import { buildTemplate, openLibrary } from '../../../../test/taskAssignmentFactories';

async function openEditor(overrides) {
  const api = await openLibrary({ templates: [buildTemplate(overrides)] });
  await pressButton(/^Hip mobility flow/);
  await pressButton('Edit');
  return api;
}

test('a new exercise is saved with every field, read as it was typed', async () => {
  const api = await openLibrary({ templates: [] });
  await pressButton('New exercise');

  await fillField('Title', ' Wall sit ');
  await fillField('Description', 'Back flat');
  await fillField('Sets', '3');
  await fillField('Reps', '2x');
  await fillField('Duration', '1,5 min');
  await fillField('Video link', ' example.com/sit.mp4');
  await pressButton('Add step');
  await fillField('Step 1', 'Slide down');
  await pressButton('Save exercise');

  expect(api.getRequests('saveTemplate')[0].body).toEqual({
    title: 'Wall sit',
    description: 'Back flat',
    sets: 3,
    reps: 2,
    durationSec: 90,
    videoUrl: 'example.com/sit.mp4',
    steps: ['Slide down'],
  });
});

test('saving an unedited template changes nothing', async () => {
  const api = await openEditor({ description: 'Slowly', steps: ['A'], sets: 2, durationSec: 95 });
  const expectedTemplates = [...api.records.templates];

  await pressButton('Save exercise');

  expect(api.getRequests('saveTemplate')).toHaveLength(1);
  expect(api.records.templates).toEqual(expectedTemplates);
});

test('steps are saved in their new order', async () => {
  const api = await openEditor({ steps: ['A', 'B', 'C'] });

  await pressButton('Reorder');
  await pressButton('Move step 3 up');
  await pressButton('Move step 1 down');
  await pressButton('Save exercise');

  expect(api.records.templates[0].steps).toEqual(['C', 'A', 'B']);
});

test('removed and blank steps are not saved', async () => {
  const api = await openEditor({ steps: ['A', 'B', 'C'] });

  await pressButton('Remove step 2');
  await pressButton('Add step');
  await pressButton('Save exercise');

  expect(api.records.templates[0].steps).toEqual(['A', 'C']);
});

test('no step can be added beyond the limit', async () => {
  await openEditor({ steps: Array(30).fill('Breathe') });

  expect(screen.queryByText('Add step')).toBeNull();
  expect(screen.getByText('An exercise has at most 30 steps.')).toBeOnTheScreen();
});

test('a duration without a unit shows how it was read', async () => {
  await openEditor();

  await fillField('Duration', '30');

  expect(screen.getByText('30 min')).toBeOnTheScreen();
});

test.each([
  ['Title', ' ', 'Fill this in.'],
  ['Sets', '0', 'Enter a whole number from 1 to 99.'],
  ['Reps', '8-12', 'Enter a whole number from 1 to 999.'],
  ['Duration', 'a while', 'Write it like 12 min, 45 s or 1:30.'],
  ['Duration', '11 h', 'Choose between 1 second and 10 hours.'],
  ['Video link', 'my video', 'Paste just the web link, such as youtu.be/…'],
])('%s %j is refused with its cause', async (label, text, expectedMessage) => {
  const api = await openEditor();

  await fillField(label, text);
  await pressButton('Save exercise');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(api.getRequests('saveTemplate')).toEqual([]);
});

test('a refused save names the cause and keeps the form', async () => {
  const api = await openEditor();
  api.refuseRequests('saveTemplate', 409, 'LIBRARY_FULL');

  await fillField('Title', 'Wall sit');
  await pressButton('Save exercise');

  expect(screen.getByText(/at most 200 exercises/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Wall sit');
});
