import { rm } from 'node:fs/promises';
import { closeDatabase, connectDatabase } from '../src/database/connection.js';
import { migrateDatabase } from '../src/database/migrator.js';
import { User } from '../src/database/models/user.js';
import { runMain } from '../src/process.js';
import {
  createDatabaseIfMissing,
  dropDisposableDatabase,
  getDevelopmentDatabaseUrl,
} from './databases.js';
import { seedDemoData } from './demo/index.js';
import { createDevelopmentServices, getDevelopmentStorageDirectory } from './services.js';

runMain(async () => {
  const databaseUrl = getDevelopmentDatabaseUrl();
  if (process.argv.includes('--reset')) {
    await dropDisposableDatabase(databaseUrl);
    await rm(getDevelopmentStorageDirectory(databaseUrl), { recursive: true, force: true });
  }
  await createDatabaseIfMissing(databaseUrl);
  await connectDatabase(databaseUrl);
  await migrateDatabase();
  if ((await User.count()) === 0) {
    await seedDemoData(createDevelopmentServices({ DATABASE_URL: databaseUrl }).fileStorage);
    console.log('Created the demo data.');
  }
  await closeDatabase();
});
