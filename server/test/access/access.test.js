import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listOpenApiOperations } from '../support/openApiOperations.js';
import { setUpTestServer } from '../support/testServer.js';
import { defineAccessTests } from './accessTable.js';
import { accountCases } from './cases/accounts.js';
import { clubCases } from './cases/clubs.js';
import { taskCases } from './cases/tasks.js';
import { wellnessCases } from './cases/wellness.js';

const server = await setUpTestServer();
const accessCases = [...accountCases, ...clubCases, ...taskCases, ...wellnessCases];

test('every route that requires a session has an access case', () => {
  const protectedOperations = listOpenApiOperations().filter(({ security }) => !security);

  assert.deepEqual(
    accessCases.map(({ operationId }) => operationId).sort(),
    protectedOperations.map(({ operationId }) => operationId).sort(),
  );
});

defineAccessTests(server, accessCases);
