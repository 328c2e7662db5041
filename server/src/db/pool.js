import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;

// By default pg turns DATE into a Date at the process's local midnight, and returns NUMERIC and
// BIGINT (counts) as strings.
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool({ databaseUrl, logger }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An 'error' event without a listener ends the process. The pool listens to idle clients only,
  // and forwards their errors, so the client listener is the one that logs.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ error }, 'database connection lost'));
  });
  pool.on('error', () => {});
  return pool;
}
