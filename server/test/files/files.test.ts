import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createApp } from '../../src/app.js';
import { StoredFile } from '../../src/database/models/stored-file.js';
import { deleteUnreferencedFiles } from '../../src/modules/files/files.service.js';
import { FileStorage } from '../../src/storage/file-storage.js';
import { downloadFile, sendUpload, uploadFile } from '../factories/files.js';
import { createMember } from '../factories/members.js';
import { createTask } from '../factories/tasks.js';
import { services } from '../support/client.js';

const LIMIT_BYTES = 25 * 1024 * 1024;

describe('POST /files', () => {
  it.each(['Übergabe – März.pdf', '図面 (最終).pdf', 'Q1/Q2 "50%" #1; a&b.txt', 'Cafe\u0301.pdf'])(
    'keeps the name %s and the bytes unchanged',
    async (name) => {
      const member = await createMember();
      const content = randomBytes(2000);

      const { body: file } = await sendUpload(member, { name, content });

      expect(file.name).toBe(name);
      expect((await downloadFile(member, file.storageKey)).body).toEqual(content);
    },
  );

  it.each([0, LIMIT_BYTES])('accepts a file of %i bytes', async (sizeBytes) => {
    const response = await sendUpload(await createMember(), { content: Buffer.alloc(sizeBytes) });

    expect(response.body.sizeBytes).toBe(sizeBytes);
  });

  it('returns 413 above 25 MiB and leaves nothing on disk', async () => {
    const member = await createMember();
    const storageDirectory = join(services.config.storageDirectory, 'oversized');
    const app = createApp({ ...services, fileStorage: new FileStorage(storageDirectory) });

    const response = await supertest(app)
      .post('/files')
      .auth(member.accessToken, { type: 'bearer' })
      .field({ domainId: member.domainId })
      .attach('file', Buffer.alloc(LIMIT_BYTES + 1), 'large.bin');

    expect(response.status).toBe(413);
    expect(await readdir(storageDirectory, { recursive: true })).toEqual(['uploads']);
  });

  it('returns 403 for another domain', async () => {
    const { domainId } = await createMember();

    expect((await sendUpload(await createMember(), { domainId })).status).toBe(403);
  });

  it('returns 400 for a truncated body', async () => {
    const member = await createMember();

    expect(
      (
        await member.rootClient
          .post('/files')
          .type('multipart/form-data; boundary=x')
          .send('--x\r\n')
      ).status,
    ).toBe(400);
  });
});

describe('GET /files/:storageKey', () => {
  it('serves HTML as a download that a browser does not run', async () => {
    const member = await createMember();
    const storageKey = await uploadFile(member, {
      name: 'page.html',
      content: Buffer.from('<p>Text</p>'),
    });

    expect((await downloadFile(member, storageKey)).headers).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': expect.stringMatching(/^attachment/),
      'x-content-type-options': 'nosniff',
    });
  });

  it("returns 404 for a colleague's unreferenced file", async () => {
    const member = await createMember();
    const admin = await createMember({ domain: member.domain, role: 'admin' });

    expect((await downloadFile(admin, await uploadFile(member))).status).toBe(404);
  });

  it('returns 404 to an uploader who has left the domain', async () => {
    const member = await createMember();
    const storageKey = await uploadFile(member);
    await member.client.post('/leave');

    expect((await downloadFile(member, storageKey)).status).toBe(404);
  });
});

describe('deleteUnreferencedFiles', () => {
  async function uploadAgedFile(member, ageDays) {
    const storageKey = await uploadFile(member);
    await StoredFile.update(
      { lastUsedAt: new Date(Date.now() - ageDays * 86_400_000) },
      { where: { storageKey } },
    );
    return storageKey;
  }

  it.each([
    [29, true],
    [31, false],
  ])('after %i days an unreferenced file exists: %s', async (ageDays, isExpected) => {
    const storageKey = await uploadAgedFile(await createMember(), ageDays);

    await deleteUnreferencedFiles(services.fileStorage);

    expect(existsSync(services.fileStorage.getFilePath(storageKey))).toBe(isExpected);
  });

  it('keeps a referenced file', async () => {
    const member = await createMember();
    const task = await createTask({ creator: member });
    const storageKey = await uploadAgedFile(member, 31);
    await member.client.post(`/tasks/${task.id}/attachments`, { storageKey });

    await deleteUnreferencedFiles(services.fileStorage);

    expect((await downloadFile(member, storageKey)).status).toBe(200);
  });
});
