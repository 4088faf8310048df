import { once } from 'node:events';
import { mkdtemp, readdir } from 'node:fs/promises';
import { createServer, request as createRequest } from 'node:http';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import express from 'express';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createApp } from '../../src/app.js';
import { streamResponse } from '../../src/http/stream-response.js';
import { streamCsv } from '../../src/modules/exports/csv-response.js';
import { openFileStorage } from '../../src/storage/file-storage.js';
import { createMember } from '../factories/members.js';
import { services } from '../support/client.js';

const POLL_OPTIONS = { timeout: 30_000 };
const EXPORT_QUERY = { from: '2027-01-01', to: '2027-01-31' };

/** Starts a request to `app`, and returns both ends of it. */
async function startRequest(app = express().use(vi.fn()), options = {}) {
  const server = createServer(app).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const clientRequest = createRequest({
    ...options,
    host: '127.0.0.1',
    port: server.address().port,
  });
  clientRequest.on('error', vi.fn()).flushHeaders();
  const [, serverResponse] = await once(server, 'request');
  return { clientRequest, serverResponse };
}

describe('a client that disconnects', () => {
  it('leaves no partial upload on disk', async () => {
    const { accessToken } = await createMember();
    const fileStorage = openFileStorage(
      await mkdtemp(join(services.config.storageDirectory, 'aborted-')),
    );
    const listUploads = () => readdir(fileStorage.uploadDirectory);
    const { clientRequest } = await startRequest(createApp({ ...services, fileStorage }), {
      method: 'POST',
      path: '/files',
      headers: {
        Authorization: `Bearer ${accessToken}`,
        'Content-Type': 'multipart/form-data; boundary=x',
      },
    });
    clientRequest.write(
      '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nPartial content',
    );
    await expect.poll(listUploads, POLL_OPTIONS).toHaveLength(1);

    clientRequest.destroy();

    await expect.poll(listUploads, POLL_OPTIONS).toEqual([]);
  });

  it('releases the body of a download that has not started', async () => {
    const { clientRequest, serverResponse } = await startRequest();
    const body = new Readable({ read: vi.fn() });
    clientRequest.destroy();
    await once(serverResponse, 'close');

    await streamResponse(serverResponse, body);

    expect(body.destroyed).toBe(true);
  });

  it('stops an export without an error', async () => {
    const { clientRequest, serverResponse } = await startRequest();
    const rows = new Readable({
      objectMode: true,
      read: () => setImmediate(() => rows.push(['Cell'])),
    });
    clientRequest.on('response', () => clientRequest.destroy());

    await streamCsv(serverResponse, EXPORT_QUERY, { name: 'claims', rows });

    await expect.poll(() => rows.destroyed, POLL_OPTIONS).toBe(true);
  });
});

describe('an export whose query fails', () => {
  it('does not end its response as if it were complete', async () => {
    const { serverResponse } = await startRequest();
    async function* generateRows() {
      yield ['Heading'];
      throw new Error('Query failed');
    }

    const result = streamCsv(serverResponse, EXPORT_QUERY, {
      name: 'claims',
      rows: generateRows(),
    });

    await expect(result).rejects.toThrow('Query failed');
    expect(serverResponse.writableEnded).toBe(false);
  });
});
