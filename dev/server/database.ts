import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { Client } from 'pg';

/** A database on the test cluster, whose role may create and drop others. */
const ADMIN_DATABASE_URL = process.env.TEST_DATABASE_URL ?? 'postgres:///postgres';

const SOCKET_DIRECTORY = existsSync('/var/run/postgresql') ? '/var/run/postgresql' : '/tmp';

export function getTestDatabaseUrl(databaseName: string): string {
  const url = new URL(ADMIN_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Applies libpq's defaults, which `pg` lacks: the local socket and the operating system user. */
export async function connectDatabase(databaseUrl: string): Promise<Client> {
  const url = new URL(databaseUrl);
  if (!url.hostname && !url.searchParams.has('host')) {
    url.searchParams.set('host', process.env.PGHOST ?? SOCKET_DIRECTORY);
  }
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', process.env.PGUSER ?? userInfo().username);
  }
  const client = new Client({ connectionString: url.href });
  await client.connect();
  return client;
}

export async function dropTestDatabase(databaseName: string): Promise<void> {
  const client = await connectDatabase(ADMIN_DATABASE_URL);
  try {
    await client.query(`DROP DATABASE ${client.escapeIdentifier(databaseName)} WITH (FORCE)`);
  } finally {
    await client.end();
  }
}
