import type { Logger } from 'pino';
import type { Config } from './config.js';
import type { PushSender } from './push/push-sender.js';
import type { FileStorage } from './storage/file-storage.js';

/** The server's outside dependencies. Each entry point creates them and passes them in. */
export interface Services {
  config: Config;
  logger: Logger;
  fileStorage: FileStorage;
  pushSender: PushSender;
}
