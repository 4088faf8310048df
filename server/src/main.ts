import { loadEnvironment, parseConfig } from './config.js';
import { closeDatabase, connectDatabase } from './database/connection.js';
import { assertDatabaseMigrated } from './database/migrator.js';
import { createLogger } from './logger.js';
import { runMain, waitForShutdownSignal } from './process.js';
import { createExpoPushSender } from './push/expo-push-sender.js';
import { startServer } from './server.js';
import { openFileStorage } from './storage/file-storage.js';

runMain(async () => {
  const config = parseConfig(loadEnvironment());
  const logger = createLogger(config.logLevel);
  const fileStorage = openFileStorage(config.storageDirectory);
  await connectDatabase(config.databaseUrl);
  await assertDatabaseMigrated();

  const server = await startServer({
    config,
    logger,
    fileStorage,
    pushSender: createExpoPushSender(config.expoAccessToken),
  });
  logger.info({ port: server.port }, 'Server listening');

  const signal = await waitForShutdownSignal();
  logger.info({ signal }, 'Server shutting down');
  await server.stop();
  await closeDatabase();
});
