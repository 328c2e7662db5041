import { randomUUID } from 'node:crypto';

import { buildExercise, buildProfile, buildSquadEntry } from './factories';
import { createFakeApi } from './fakeApi';
import { fillField, openTab, pressButton, renderApp } from './renderApp';

export function buildTemplate(overrides) {
  return buildExercise({ id: randomUUID(), ...overrides });
}

/** A coach's API with one template, and a squad with one athlete of each status. */
export function createCoachApi(records) {
  return createFakeApi({
    profile: buildProfile({ role: 'coach' }),
    templates: [buildTemplate({ steps: ['Kneel', 'Ease forward'], durationSec: 720 })],
    squad: [
      buildSquadEntry({ displayName: 'Maya Okafor', status: 'red', score: 30 }),
      buildSquadEntry({ displayName: 'Jonas Weber', status: 'amber', score: 50 }),
      buildSquadEntry({ displayName: 'Tess Byrne', status: 'green', score: 80 }),
      buildSquadEntry({ displayName: 'Álex Demir' }),
    ],
    ...records,
  });
}

/** Opens the library of `createCoachApi(records)` and returns that API. */
export async function openLibrary(records) {
  const { api } = await renderApp({ api: createCoachApi(records) });
  await openTab('Library');
  return api;
}

/** Opens the blank assign form of `createCoachApi(records)` and returns that API. */
export async function openAssignForm(records) {
  const { api } = await renderApp({ api: createCoachApi(records) });
  await pressButton('Assign task');
  return api;
}

/** `openAssignForm` with the title "Ice bath" filled in. */
export async function openTitledForm(records) {
  const api = await openAssignForm(records);
  await fillField('Title', 'Ice bath');
  return api;
}

export function listRecipientNames(batch) {
  return batch.assignments.map(({ displayName }) => displayName);
}

/** The next request to `operationId` takes effect, but its response never arrives. */
export function dropNextResponse(api, operationId) {
  const handleRequest = api.handlers[operationId];
  api.handlers[operationId] = (request) => {
    api.handlers[operationId] = handleRequest;
    handleRequest(request);
    throw new Error(`The response to ${operationId} was dropped.`);
  };
}
