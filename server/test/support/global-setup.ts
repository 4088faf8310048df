import {
  createTemporaryEnvironment,
  removeTemporaryEnvironment,
} from '../../dev/temporary-environment.js';
import { closeDatabase, connectDatabase } from '../../src/database/connection.js';
import { migrateDatabase } from '../../src/database/migrator.js';

export async function setup(project) {
  const environment = await createTemporaryEnvironment('test').catch((error) => {
    console.error(error.message);
    process.exit(1);
  });
  await connectDatabase(environment.DATABASE_URL);
  await migrateDatabase();
  await closeDatabase();
  project.provide('environment', environment);
  return () => removeTemporaryEnvironment(environment);
}
