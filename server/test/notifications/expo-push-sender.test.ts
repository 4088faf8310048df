import { once } from 'node:events';
import express from 'express';
import { beforeEach, describe, expect, it, vi } from 'vitest';

const MESSAGE = { to: 'ExponentPushToken[device]', title: 'Replace pump' };
const TICKET = { status: 'ok', id: 'ticket-1' };

const handleRequest = vi.fn();
const mockServer = express().use(express.json(), handleRequest).listen(0, '127.0.0.1').unref();
await once(mockServer, 'listening');

// expo-server-sdk reads its address on import, so no other test may import it.
vi.stubEnv('EXPO_BASE_URL', `http://127.0.0.1:${mockServer.address().port}`);
const { createExpoPushSender } = await import('../../src/push/expo-push-sender.js');

function queueResponse(status, body) {
  handleRequest.mockImplementationOnce((_request, response) => response.status(status).json(body));
}

describe('Expo push sender', () => {
  beforeEach(() => void handleRequest.mockReset());

  it('posts the messages with the access token', async () => {
    queueResponse(200, { data: [TICKET] });

    await createExpoPushSender('secret').sendMessages([MESSAGE]);

    const [{ path, body, headers }] = handleRequest.mock.lastCall;
    expect({ path, body, authorization: headers.authorization }).toEqual({
      path: '/--/api/v2/push/send',
      body: [MESSAGE],
      authorization: 'Bearer secret',
    });
  });

  it('returns the tickets after retrying a 429', async () => {
    queueResponse(429, { errors: [{ code: 'TOO_MANY_REQUESTS', message: 'Rate exceeded' }] });
    queueResponse(200, { data: [TICKET] });

    expect(await createExpoPushSender().sendMessages([MESSAGE])).toEqual([TICKET]);
  });

  it('sends messages singly when their tokens belong to different projects', async () => {
    queueResponse(400, { errors: [{ code: 'PUSH_TOO_MANY_EXPERIENCE_IDS', message: 'Mixed' }] });
    queueResponse(200, { data: [TICKET] });
    queueResponse(200, { data: [TICKET] });

    expect(await createExpoPushSender().sendMessages([MESSAGE, MESSAGE])).toEqual([TICKET, TICKET]);
  });

  it('returns receipts by ticket id', async () => {
    queueResponse(200, { data: { 'ticket-1': { status: 'ok' } } });

    const receipts = await createExpoPushSender().fetchReceipts(['ticket-1']);

    expect(handleRequest.mock.lastCall[0].body).toEqual({ ids: ['ticket-1'] });
    expect(receipts).toEqual({ 'ticket-1': { status: 'ok' } });
  });

  it('rejects when the service responds with 503', async () => {
    queueResponse(503, {});

    await expect(createExpoPushSender().sendMessages([MESSAGE])).rejects.toThrow('503');
  });

  it('rejects when the service does not respond within the timeout', async () => {
    const result = createExpoPushSender(undefined, 1000).sendMessages([MESSAGE]);

    await expect(result).rejects.toMatchObject({ cause: { code: 'UND_ERR_HEADERS_TIMEOUT' } });
  });
});
