import { createTemporaryDatabase, dropDisposableDatabase } from '../../dev/databases.js';
import { closeDatabase, connectDatabase } from '../../src/database/connection.js';
import { migrateDatabase } from '../../src/database/migrator.js';

export async function setup(project) {
  const databaseUrl = await createTemporaryDatabase('test').catch((error) => {
    console.error(error.message);
    process.exit(1);
  });
  await connectDatabase(databaseUrl);
  await migrateDatabase();
  await closeDatabase();
  project.provide('databaseUrl', databaseUrl);
  return () => dropDisposableDatabase(databaseUrl);
}
