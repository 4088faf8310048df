import { runMigrations as migrateJobQueue } from 'graphile-worker';
import type { Sequelize } from 'sequelize';
import { SequelizeStorage, Umzug } from 'umzug';
import { OperatorError } from '../process.js';
import { executeStatement, getDatabaseUrl, getSequelize, runInTransaction } from './connection.js';
import { migrations } from './migrations/index.js';

function createMigrator(): Umzug<Sequelize> {
  const sequelize = getSequelize();
  return new Umzug({
    migrations,
    context: sequelize,
    storage: new SequelizeStorage({ sequelize }),
    logger: undefined,
  });
}

/** Applies all pending migrations in one transaction and returns their names. */
export function migrateDatabase(): Promise<string[]> {
  return runInTransaction(async () => {
    await executeStatement("SELECT pg_advisory_xact_lock(hashtext('worklane_migrations'))");
    // graphile-worker migrates its own schema, on a connection of its own.
    await migrateJobQueue({ connectionString: getDatabaseUrl() });
    const appliedMigrations = await createMigrator().up();
    return appliedMigrations.map((migration) => migration.name);
  });
}

export async function assertDatabaseMigrated(): Promise<void> {
  const pendingMigrations = await createMigrator().pending();
  if (pendingMigrations.length > 0) {
    throw new OperatorError(
      `The database has ${pendingMigrations.length} pending migrations. Run \`npm run migrate\`.`,
    );
  }
}
