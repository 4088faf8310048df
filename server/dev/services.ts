import { parseConfig } from '../src/config.js';
import { createLogger } from '../src/logger.js';
import type { Services } from '../src/services.js';
import { FileStorage } from '../src/storage/file-storage.js';
import { createMemoryPushSender } from './memory-push-sender.js';

export const DEVELOPMENT_JWT_SECRET = 'development-only-secret-of-32-characters';

/** Creates the services for development and tests. `environment` must hold DATABASE_URL. */
export function createDevelopmentServices(environment: NodeJS.ProcessEnv): Services {
  const config = parseConfig({
    JWT_SECRET: DEVELOPMENT_JWT_SECRET,
    LOG_LEVEL: 'warn',
    STORAGE_DIRECTORY: 'storage',
    ...environment,
  });
  // The preview's origin depends on the host name under which Metro is opened.
  return {
    config: { ...config, corsOrigins: [/^http:/] },
    logger: createLogger(config.logLevel),
    fileStorage: new FileStorage(config.storageDirectory),
    pushSender: createMemoryPushSender(),
  };
}
