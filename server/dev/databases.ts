import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { loadEnvironment, parseDatabaseUrl } from '../src/config.js';
import { createConnectionError } from '../src/database/connection.js';
import { OperatorError } from '../src/process.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/worklane_dev';

// Stored as the database's comment. A database without it is never dropped.
const DISPOSABLE_MARKER = 'Disposable Worklane development database';

export function getDevelopmentDatabaseUrl(): string {
  return parseDatabaseUrl({ DATABASE_URL: DEFAULT_DATABASE_URL, ...loadEnvironment() });
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function queryMaintenanceDatabase<Row extends object>(
  databaseUrl: string,
  sql: string,
  values?: string[],
): Promise<Row[]> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: Error) => {
    throw createConnectionError(databaseUrl, error);
  });
  try {
    return (await client.query<Row>(sql, values)).rows;
  } catch (error) {
    throw new OperatorError(
      `${sql} failed (${String(error)}). The role in DATABASE_URL needs CREATEDB.`,
    );
  } finally {
    await client.end();
  }
}

async function findDatabase(databaseUrl: string): Promise<{ comment: string | null } | undefined> {
  const [database] = await queryMaintenanceDatabase<{ comment: string | null }>(
    databaseUrl,
    "SELECT shobj_description(oid, 'pg_database') AS comment FROM pg_database WHERE datname = $1",
    [getDatabaseName(databaseUrl)],
  );
  return database;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  if (await findDatabase(databaseUrl)) {
    return;
  }
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryMaintenanceDatabase(
    databaseUrl,
    `CREATE DATABASE ${identifier} ENCODING 'UTF8' TEMPLATE template0`,
  );
  await queryMaintenanceDatabase(
    databaseUrl,
    `COMMENT ON DATABASE ${identifier} IS '${DISPOSABLE_MARKER}'`,
  );
}

export async function dropDisposableDatabase(databaseUrl: string): Promise<void> {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  const database = await findDatabase(databaseUrl);
  if (database && database.comment !== DISPOSABLE_MARKER) {
    throw new OperatorError(
      `Database ${identifier} in DATABASE_URL was not created by the development tools, so it is not dropped.`,
    );
  }
  await queryMaintenanceDatabase(databaseUrl, `DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`);
}

/** Creates an empty database with a unique name beside the development database; returns its URL. */
export async function createTemporaryDatabase(purpose: string): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    getDevelopmentDatabaseUrl(),
    `worklane_${purpose}_${randomBytes(4).toString('hex')}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}
