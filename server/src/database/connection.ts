import { AsyncLocalStorage } from 'node:async_hooks';
import pg from 'pg';
import { QueryTypes, Sequelize } from 'sequelize';
import { OperatorError } from '../process.js';
import { initializeModels } from './models/index.js';

const POOL_SIZE = 10;
const ACQUIRE_TIMEOUT_MS = 10_000;
const CONNECT_TIMEOUT_MS = 5000;

type BindParameters = Record<string, unknown>;

// With this namespace, every query inside `runInTransaction` joins that transaction.
const transactionStorage = new AsyncLocalStorage<Map<string, unknown>>();
Sequelize.useCLS({
  run: (callback: () => void) => transactionStorage.run(new Map(), callback),
  bind: (callback: () => void) => AsyncLocalStorage.bind(callback),
  get: (key: string) => transactionStorage.getStore()?.get(key),
  set: (key: string, value: unknown) => transactionStorage.getStore()?.set(key, value),
});

// pg's own parser is three times slower, to support years and offsets that are never stored here.
pg.types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text));

interface Connection {
  sequelize: Sequelize;
  databaseUrl: string;
}

let connection: Connection | undefined;

export function createConnectionError(databaseUrl: string, cause: Error): OperatorError {
  const { host, username } = new URL(databaseUrl);
  return new OperatorError(
    `Cannot connect to PostgreSQL at ${host} as "${username}" (${cause.message || 'connection refused'}). ` +
      'Start PostgreSQL, or set DATABASE_URL in the environment or in server/.env.',
  );
}

// Compiling a query takes PostgreSQL far longer than running any of this server's queries.
async function disableJitCompilation(client: unknown): Promise<void> {
  if (client instanceof pg.Client) {
    await client.query('SET jit = off');
  }
}

export async function connectDatabase(databaseUrl: string): Promise<void> {
  const sequelize = new Sequelize(databaseUrl, {
    logging: false,
    define: { underscored: true },
    pool: { max: POOL_SIZE, acquire: ACQUIRE_TIMEOUT_MS },
    dialectOptions: { connectionTimeoutMillis: CONNECT_TIMEOUT_MS },
    hooks: { afterConnect: disableJitCompilation },
  });
  connection = { sequelize, databaseUrl };
  initializeModels(sequelize);
  await sequelize.authenticate().catch((error: Error) => {
    throw createConnectionError(databaseUrl, error);
  });
}

function getConnection(): Connection {
  if (!connection) {
    throw new Error('connectDatabase() must be called before the first query');
  }
  return connection;
}

export function getSequelize(): Sequelize {
  return getConnection().sequelize;
}

export function getDatabaseUrl(): string {
  return getConnection().databaseUrl;
}

export function closeDatabase(): Promise<void> {
  return getSequelize().close();
}

/** Runs `callback` in a new transaction, or in the current one if there is one. */
export function runInTransaction<Result>(callback: () => Promise<Result>): Promise<Result> {
  return transactionStorage.getStore()?.get('transaction')
    ? callback()
    : getSequelize().transaction(callback);
}

/** Runs SQL with `$name` bind parameters and returns its rows. */
export function selectRows<Row extends object>(sql: string, bind?: BindParameters): Promise<Row[]> {
  return getSequelize().query<Row>(sql, { bind, type: QueryTypes.SELECT });
}

/** Runs SQL with `$name` bind parameters and discards its result. */
export async function executeStatement(sql: string, bind?: BindParameters): Promise<void> {
  await getSequelize().query(sql, { bind });
}

/** Returns `value` as an SQL literal, for use inside Sequelize's `literal()`. */
export function escapeValue(value: string | number | Date): string {
  return getSequelize().escape(value);
}
