import { Client, escapeIdentifier, type QueryResultRow } from 'pg';
import { userInfo } from 'node:os';

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost/festoon');
  url.pathname = databaseName;
  // libpq and asyncpg default to the operating system's user; node-postgres needs $USER for that.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

async function runQuery(databaseName: string, sql: string, values: unknown[] = []): Promise<QueryResultRow[]> {
  const client = new Client(getDatabaseUrl(databaseName));
  await client.connect().catch((error: Error) => {
    throw new Error(`PostgreSQL is unreachable (${error.message}). Start it, or set DATABASE_URL.`);
  });
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

function getScratchDatabaseName(): string {
  return `festoon_e2e_${process.env.E2E_RUN_ID}`;
}

/** Returns the new database's URL. */
export async function createScratchDatabase(): Promise<string> {
  await dropScratchDatabase();
  await runQuery('postgres', `CREATE DATABASE ${escapeIdentifier(getScratchDatabaseName())}`);
  return getDatabaseUrl(getScratchDatabaseName());
}

export async function dropScratchDatabase(): Promise<void> {
  await runQuery('postgres', `DROP DATABASE IF EXISTS ${escapeIdentifier(getScratchDatabaseName())} WITH (FORCE)`);
}

/** For states that the API cannot produce on demand, such as an event whose date has passed. */
export function queryScratchDatabase(sql: string, values: unknown[] = []): Promise<QueryResultRow[]> {
  return runQuery(getScratchDatabaseName(), sql, values);
}
