import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';

import { buildEnvironment, startServerProcess } from '../support/serverProcess.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  countAppliedOperations,
  installWriteLog,
  OPERATION_COUNT,
  sendOperationLoad,
} from './operationLoad.js';
import { startTcpProxy } from './tcpProxy.js';

const FAULT_INTERVAL = 300;
const DATABASE_OUTAGE_MS = 300;
const EACH_APPLIED_ONCE = { writeCount: OPERATION_COUNT, operationCount: OPERATION_COUNT };

// This server arranges the records; the processes under test share its database.
const server = await setUpTestServer();
await installWriteLog(server.pool);

beforeEach(async () => {
  server.clock.setTime(new Date());
  await server.pool.query('TRUNCATE applied_notes');
});

async function startProcess(context, databaseUrl = server.databaseUrl) {
  const serverProcess = await startServerProcess(buildEnvironment({ DATABASE_URL: databaseUrl }));
  context.after(() => serverProcess.stop());
  return serverProcess;
}

async function startProxy(context, target) {
  const proxy = await startTcpProxy(target);
  context.after(() => proxy.stop());
  return proxy;
}

test('operations apply once when the server is killed during writes', async (context) => {
  let serverProcess = await startProcess(context);

  const retryCount = await sendOperationLoad(server, {
    urlGetters: [() => serverProcess.url],
    async injectFault(acknowledgedCount) {
      if (acknowledgedCount % FAULT_INTERVAL === 0) {
        await serverProcess.stop('SIGKILL');
        serverProcess = await startProcess(context);
      }
    },
  });

  assert.notEqual(retryCount, 0);
  assert.deepEqual(await countAppliedOperations(server.pool), EACH_APPLIED_ONCE);
});

test('operations apply once when the database goes away and returns', async (context) => {
  const databaseUrl = new URL(server.databaseUrl);
  const proxy = await startProxy(context, {
    host: databaseUrl.hostname,
    port: databaseUrl.port || 5432,
  });
  databaseUrl.host = `127.0.0.1:${proxy.port}`;
  const { url } = await startProcess(context, databaseUrl.href);

  const retryCount = await sendOperationLoad(server, {
    urlGetters: [() => url],
    async injectFault(acknowledgedCount) {
      if (acknowledgedCount % FAULT_INTERVAL === 0) {
        proxy.isRefusing = true;
        proxy.resetConnections();
        await setTimeout(DATABASE_OUTAGE_MS);
        proxy.isRefusing = false;
      }
    },
  });

  assert.notEqual(retryCount, 0);
  assert.deepEqual(await countAppliedOperations(server.pool), EACH_APPLIED_ONCE);
});

test('operations apply once when every fourth response is lost', async (context) => {
  const { port } = await startProcess(context);
  const proxy = await startProxy(context, { host: '127.0.0.1', port });
  let responseCount = 0;
  proxy.shouldDropResponse = () => (responseCount += 1) % 4 === 0;

  const retryCount = await sendOperationLoad(server, {
    urlGetters: [() => `http://127.0.0.1:${proxy.port}`],
  });

  assert.notEqual(retryCount, 0);
  assert.deepEqual(await countAppliedOperations(server.pool), EACH_APPLIED_ONCE);
});

test('operations apply once when two processes receive each at the same time', async (context) => {
  const processes = await Promise.all([startProcess(context), startProcess(context)]);

  await sendOperationLoad(server, {
    urlGetters: processes.map(
      ({ url }) =>
        () =>
          url,
    ),
  });

  assert.deepEqual(await countAppliedOperations(server.pool), EACH_APPLIED_ONCE);
});
