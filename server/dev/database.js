import pg from 'pg';

import { readEnvironment } from '../src/config.js';
import { connectClient } from '../src/db/connectionCheck.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/fettle_dev';

export function getDevDatabaseUrl() {
  return readEnvironment().DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

/** Returns the address of database `name` on the server of DATABASE_URL. */
export function getDatabaseUrl(name) {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = name;
  return url.href;
}

async function runWithMaintenanceClient(callback) {
  const client = await connectClient(getDatabaseUrl('postgres'));
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(name) {
  return runWithMaintenanceClient(async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) {
      await client.query(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
    }
  });
}

export function dropDatabase(name) {
  return runWithMaintenanceClient((client) =>
    client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`),
  );
}
