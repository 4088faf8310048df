import { EventEmitter, once } from 'node:events';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { parseConfig } from '../src/config.js';
import { listenOnPort } from '../src/server.js';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/worklane',
  STORAGE_DIRECTORY: 'storage',
  JWT_SECRET: 's'.repeat(32),
};

describe('parseConfig', () => {
  it.each([
    ['JWT_SECRET', undefined],
    ['JWT_SECRET', 'short'],
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'mysql://localhost/worklane'],
    ['PORT', 'http'],
  ])('names %s when its value is %s', (name, value) => {
    expect(() => parseConfig({ ...VALID_ENVIRONMENT, [name]: value })).toThrow(name);
  });
});

describe('shutdown', () => {
  it('finishes a request that is in progress', async () => {
    const requests = new EventEmitter();
    const server = await listenOnPort(
      (_request, response) => requests.emit('request', response),
      0,
      '127.0.0.1',
    );
    const pendingResponse = Promise.resolve(supertest(`http://127.0.0.1:${server.port}`).get('/'));
    const [serverResponse] = await once(requests, 'request');

    const shutdown = server.stop();
    serverResponse.end('finished');
    await shutdown;

    expect((await pendingResponse).text).toBe('finished');
  });
});
