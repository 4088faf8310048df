import compression from 'compression';
import cors from 'cors';
import express, { Router, type Express } from 'express';
import helmet from 'helmet';
import { handleError, handleUnknownRoute } from './http/error-handler.js';
import { createRequestLogger } from './http/request-logger.js';
import { LIMITS } from './limits.js';
import { createApiRouter } from './routes.js';
import type { Services } from './services.js';

const CORS_MAX_AGE_SECONDS = 7200;
const RESOURCE_PREFIX_PATTERN = /^(\/domains\/:domainId)?\/[^/]+/;

/** Groups the routes by resource, so that Express doesn't compare a request with every route. */
function createResourceRouters(services: Services): Map<string, Router> {
  const routers = new Map<string, Router>();
  for (const { definition, handleRequest } of createApiRouter().routes) {
    const prefix = RESOURCE_PREFIX_PATTERN.exec(definition.path)?.[0] ?? '';
    const router = routers.get(prefix) ?? Router({ mergeParams: true });
    routers.set(prefix, router);
    router[definition.method](definition.path.slice(prefix.length) || '/', (request, response) =>
      handleRequest({ request, response, services }),
    );
  }
  return routers;
}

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

  for (const [prefix, router] of createResourceRouters(services)) {
    app.use(prefix, router);
  }

  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
