import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import supertest from 'supertest';
import { inject } from 'vitest';
import { createDevelopmentServices } from '../../dev/services.js';
import { createApp } from '../../src/app.js';
import { connectDatabase } from '../../src/database/connection.js';

export const services = createDevelopmentServices({
  ...inject('environment'),
  TRUST_PROXY_HOPS: '1',
});

await connectDatabase(services.config.databaseUrl);
const httpServer = createApp(services).listen(0, '127.0.0.1').unref();
await once(httpServer, 'listening');

/** Returns a supertest client. Each one reports its own address, so rate limits don't cross tests. */
export function createClient({ accessToken, pathPrefix = '' } = {}) {
  const headers = {
    'X-Forwarded-For': `127.${[...randomBytes(3)].join('.')}`,
    ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
  };
  const createMethod = (method) => (path, body) =>
    supertest(httpServer)[method](`${pathPrefix}${path}`).set(headers).send(body);
  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
  };
}
