import { ConnectionRefusedError } from 'sequelize';
import supertest from 'supertest';
import { describe, expect, it, vi } from 'vitest';
import { createApp } from '../../src/app.js';
import { getSequelize } from '../../src/database/connection.js';
import { createLogger } from '../../src/logger.js';
import { createMember } from '../factories/members.js';
import { createClient, services } from '../support/client.js';

function createLoggedApp() {
  const logLines = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  return { app: createApp({ ...services, logger }), logLines };
}

describe('error responses', () => {
  it('returns 400 for malformed JSON', async () => {
    const response = await createClient().post('/auth/login').type('json').send('{"email":');

    expect(response).toMatchObject({ status: 400, body: { code: 'bad_request' } });
  });

  it('returns 413 for a body over 1 MiB', async () => {
    const member = await createMember();

    expect(await member.client.post('/tasks', { title: 'a'.repeat(1_048_577) })).toMatchObject({
      status: 413,
      body: { code: 'payload_too_large' },
    });
  });

  it('returns 404 for an unknown route', async () => {
    expect(await createClient().get('/unknown')).toMatchObject({
      status: 404,
      body: { code: 'not_found' },
    });
  });

  it('returns 503 when the database is unreachable', async () => {
    vi.spyOn(getSequelize(), 'query').mockRejectedValue(
      new ConnectionRefusedError(new Error('ECONNREFUSED')),
    );

    expect((await supertest(createLoggedApp().app).get('/health')).status).toBe(503);
  });
});

describe('request log', () => {
  it('holds no token, password or query string', async () => {
    const { app, logLines } = createLoggedApp();

    await supertest(app)
      .post('/auth/login?q=secret')
      .set('Authorization', 'Bearer secret')
      .send({ email: 'a', password: 'secret' });

    expect(logLines.join()).toContain('/auth/login');
    expect(logLines.join()).not.toContain('secret');
  });
});
