import argon2 from 'argon2';

import { runInTransaction } from '../../src/db/transaction.js';
import { createCalendar } from './calendar.js';
import { buildCheckIns } from './checkIns.js';
import { buildClub, buildClubTables } from './club.js';
import { buildMetrics } from './metrics.js';
import { createRandom } from './random.js';
import { ROSTER } from './roster.js';
import { buildTaskTables } from './tasks.js';

export { DEMO_LOGINS } from './roster.js';
export const DEMO_PASSWORD = 'river-fc-demo';

const RANDOM_SEED = 20270111;

function toSnakeCase(key) {
  return key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Inserts `rows`, which have the same camelCase keys, in one statement. */
async function insertRows(db, tableName, rows) {
  const keys = Object.keys(rows[0]);
  const columns = keys.map(toSnakeCase);
  const records = rows.map((row) =>
    Object.fromEntries(keys.map((key, index) => [columns[index], row[key]])),
  );
  await db.query(
    `INSERT INTO ${tableName} (${columns.join()})
     SELECT ${columns.join()} FROM json_populate_recordset(NULL::${tableName}, $1)`,
    [JSON.stringify(records)],
  );
}

async function hasDemoUser(db) {
  const emails = ROSTER.map(({ email }) => email);
  const { rowCount } = await db.query('SELECT FROM users WHERE email = ANY ($1)', [emails]);
  return rowCount > 0;
}

/** Creates the demo club with a history that ends at `now`, unless one of its users exists. */
export async function seedDemoClubOnce(pool, { now, timeZone }) {
  if (await hasDemoUser(pool)) {
    return;
  }
  const random = createRandom(RANDOM_SEED);
  const context = { random, calendar: createCalendar(now, timeZone), club: buildClub(random) };
  const rowsByTable = {
    ...buildClubTables(context, await argon2.hash(DEMO_PASSWORD)),
    ...buildTaskTables(context),
    check_ins: buildCheckIns(context),
    health_metrics: buildMetrics(context),
  };
  await runInTransaction(pool, async (client) => {
    for (const [tableName, rows] of Object.entries(rowsByTable)) {
      await insertRows(client, tableName, rows);
    }
  });
}
