import assert from 'node:assert/strict';
import { test } from 'node:test';

import { OPENAPI_OPERATIONS } from '../support/openApiOperations.js';
import { setUpTestServer } from '../support/testServer.js';
import { defineAccessTests } from './accessTable.js';
import { ACCESS_CASES } from './cases/index.js';

const server = await setUpTestServer();

test('every route that requires a session has an access case', () => {
  const protectedOperations = OPENAPI_OPERATIONS.filter(({ security }) => !security);

  assert.deepEqual(
    ACCESS_CASES.map(({ operationId }) => operationId).sort(),
    protectedOperations.map(({ operationId }) => operationId).sort(),
  );
});

defineAccessTests(server, ACCESS_CASES);
