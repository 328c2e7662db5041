/** Sends queued check-ins as phones do, and records in the database how often each was applied. */
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import supertest from 'supertest';

import { createSquad } from '../support/factories.js';
import { ANSWERS_BY_SCORE } from '../support/wellnessFactories.js';

export const OPERATION_COUNT = 1000;

const PHONE_COUNT = 10;
const RETRY_DELAY_MS = 25;
const TIMEOUT_MS = 180_000;

/** Logs the note of every committed write to check_ins. Each operation has its id as its note. */
export async function installWriteLog(pool) {
  await pool.query(`
    CREATE TABLE applied_notes (note text);
    CREATE FUNCTION log_note() RETURNS trigger LANGUAGE plpgsql AS
      $$ BEGIN INSERT INTO applied_notes VALUES (NEW.note); RETURN NULL; END $$;
    CREATE TRIGGER log_note AFTER INSERT OR UPDATE ON check_ins
      FOR EACH ROW EXECUTE FUNCTION log_note();`);
}

export async function countAppliedOperations(pool) {
  const { rows } = await pool.query(
    'SELECT count(*) AS "writeCount", count(DISTINCT note) AS "operationCount" FROM applied_notes',
  );
  return rows[0];
}

function buildCheckIn() {
  const operationId = randomUUID();
  const occurredAt = new Date().toISOString();
  return { operationId, occurredAt, note: operationId, tz: 'UTC', ...ANSWERS_BY_SCORE[75] };
}

/** Retries after a network error or a 5xx response, and returns the number of retries. */
async function sendUntilAcknowledged({ getUrl, token, operation, signal }) {
  for (let retryCount = 0; ; retryCount += 1) {
    const { status } = await supertest(getUrl())
      .post('/check-ins')
      .auth(token, { type: 'bearer' })
      .send({ ...operation, sentAt: new Date().toISOString() })
      .catch(() => ({ status: null }));
    if (status === 200) {
      return retryCount;
    }
    if (status !== null && status < 500) {
      throw new Error(`Operation ${operation.operationId} was refused with status ${status}.`);
    }
    await setTimeout(RETRY_DELAY_MS, undefined, { signal });
  }
}

/**
 * Sends OPERATION_COUNT operations, each once to every server of `urlGetters` at the same time.
 * `injectFault(acknowledgedCount)` runs after each one. Returns the total number of retries.
 */
export async function sendOperationLoad(server, { urlGetters, injectFault }) {
  const { athletes } = await createSquad(server, { athleteCount: PHONE_COUNT });
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  let acknowledgedCount = 0;
  let totalRetryCount = 0;

  async function sendQueue({ token }) {
    for (let index = 0; index < OPERATION_COUNT / PHONE_COUNT; index += 1) {
      const operation = buildCheckIn();
      const retryCounts = await Promise.all(
        urlGetters.map((getUrl) => sendUntilAcknowledged({ getUrl, token, operation, signal })),
      );
      totalRetryCount += retryCounts.reduce((sum, count) => sum + count);
      acknowledgedCount += 1;
      await injectFault?.(acknowledgedCount);
    }
  }

  await Promise.all(athletes.map(sendQueue));
  return totalRetryCount;
}
