import { migrateDatabase } from '../database/migrator.js';
import { runMain } from '../process.js';
import { runWithDatabase } from './database.js';

runMain(async () => {
  const migrationNames = await runWithDatabase(migrateDatabase);
  console.log(
    migrationNames.length > 0 ? `Applied ${migrationNames.join(', ')}` : 'No pending migrations',
  );
});
