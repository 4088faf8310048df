import { mkdirSync } from 'node:fs';
import { parseConfig, parseDatabaseUrl } from '../src/config.js';
import { createLogger } from '../src/logger.js';
import type { Services } from '../src/services.js';
import { openFileStorage } from '../src/storage/file-storage.js';
import { getDatabaseName } from './databases.js';
import { createMemoryPushSender } from './memory-push-sender.js';

export const DEVELOPMENT_JWT_SECRET = 'development-only-secret-of-32-characters';

/** Each database has a directory of its own, so that a reset deletes no other database's files. */
export function getDevelopmentStorageDirectory(databaseUrl: string): string {
  return `storage/development-${encodeURIComponent(getDatabaseName(databaseUrl))}`;
}

/** Creates the services for development and tests. `environment` must hold DATABASE_URL. */
export function createDevelopmentServices(environment: NodeJS.ProcessEnv): Services {
  const config = parseConfig({
    JWT_SECRET: DEVELOPMENT_JWT_SECRET,
    LOG_LEVEL: 'warn',
    STORAGE_DIRECTORY: getDevelopmentStorageDirectory(parseDatabaseUrl(environment)),
    ...environment,
  });
  mkdirSync(config.storageDirectory, { recursive: true });
  // The preview's origin depends on the host name under which Metro is opened.
  return {
    config: { ...config, corsOrigins: [/^http:/] },
    logger: createLogger(config.logLevel),
    fileStorage: openFileStorage(config.storageDirectory),
    pushSender: createMemoryPushSender(),
  };
}
