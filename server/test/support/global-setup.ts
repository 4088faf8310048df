import { getDatabaseName } from '../../dev/databases.js';
import {
  createTemporaryEnvironment,
  removeTemporaryEnvironment,
} from '../../dev/temporary-environment.js';
import { closeDatabase, connectDatabase, executeStatement } from '../../src/database/connection.js';
import { migrateDatabase } from '../../src/database/migrator.js';

export async function setup(project) {
  const environment = await createTemporaryEnvironment('test').catch((error) => {
    console.error(error.message);
    process.exit(1);
  });
  await connectDatabase(environment.DATABASE_URL);
  await migrateDatabase();
  // No test needs a commit to survive a crash, so none waits for the disk.
  await executeStatement(
    `ALTER DATABASE ${getDatabaseName(environment.DATABASE_URL)} SET synchronous_commit = off`,
  );
  await closeDatabase();
  project.provide('environment', environment);
  return () => removeTemporaryEnvironment(environment);
}
