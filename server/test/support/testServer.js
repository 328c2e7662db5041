import { after, afterEach } from 'node:test';

import { startTestServer } from './startTestServer.js';

/**
 * Starts one server and database for the calling test file, and resets the clock and the fakes
 * after each test. Tests share the database, so each creates its own club.
 */
export async function setUpTestServer(overrides) {
  const server = await startTestServer(overrides);
  afterEach(() => server.resetFakes());
  after(() => server.stop());
  return server;
}
