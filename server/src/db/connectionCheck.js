import pg from 'pg';

import { ConfigError } from '../config.js';

/** Connects to `databaseUrl`, or throws a ConfigError that names DATABASE_URL. */
export async function connectClient(databaseUrl) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
  } catch (error) {
    const reason = error.message || error.code;
    throw new ConfigError(`Cannot reach PostgreSQL at DATABASE_URL: ${reason}`);
  }
  return client;
}

export async function checkConnection(databaseUrl) {
  const client = await connectClient(databaseUrl);
  await client.end();
}
