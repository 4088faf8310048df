import type { Logger } from 'pino';
import type { Config } from './config.js';

/** The server's outside dependencies. Each entry point creates them and passes them in. */
export interface Services {
  config: Config;
  logger: Logger;
}
