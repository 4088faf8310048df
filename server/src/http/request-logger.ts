import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { errorSerializers } from '../logger.js';

/** Logs one line per request. Headers, query strings and bodies can hold secrets and are omitted. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      ...errorSerializers,
      req: (request: Request) => ({ method: request.method, path: request.path }),
      res: (response: Response) => ({ status: response.statusCode }),
    },
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
  });
}
