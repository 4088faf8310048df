import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { handleError, handleUnknownRoute } from './http/error-handler.js';
import { createRequestLogger } from './http/request-logger.js';
import { LIMITS } from './limits.js';
import { createApiRouter } from './routes.js';
import type { Services } from './services.js';

const CORS_MAX_AGE_SECONDS = 7200;

export function createApp(services: Services): Express {
  const { config, logger } = services;
  const app = express();
  app.set('trust proxy', config.trustProxyHops);
  app.set('etag', false);

  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use(cors({ origin: config.corsOrigins, maxAge: CORS_MAX_AGE_SECONDS }));
  app.use(compression());
  app.use(express.json({ limit: LIMITS.jsonBodyBytes }));

  for (const { definition, handleRequest } of createApiRouter().routes) {
    app[definition.method](definition.path, (request, response) =>
      handleRequest({ request, response, services }),
    );
  }

  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
