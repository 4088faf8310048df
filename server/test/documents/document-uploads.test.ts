import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createDocument,
  createFolder,
  listNames,
  sendDocumentUpload,
} from '../factories/documents.js';
import { downloadFile, JPEG_CONTENT, PDF_CONTENT, uploadFile } from '../factories/files.js';
import { createMember } from '../factories/members.js';

describe('document uploads', () => {
  it("creates version 1 at the top level with the client's id", async () => {
    const member = await createMember();
    const id = randomUUID();

    const response = await sendDocumentUpload(member, { id });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      id,
      folderId: null,
      currentVersion: 1,
      ownerId: member.userId,
      mime: 'application/pdf',
    });
  });

  it.each([
    ['plan.pdf', 'plan.pdf'],
    ['Übergabe.pdf', 'ÜBERGABE.PDF'],
    ['caf\u00e9.pdf', 'cafe\u0301.pdf'],
    ["$1 o'clock $$.pdf", "$1 O'CLOCK $$.pdf"],
  ])('adds a version to %s for an upload named %s', async (name, secondName) => {
    const member = await createMember();
    const { id } = await createDocument(member, { name });

    expect(await createDocument(member, { name: secondName })).toMatchObject({
      id,
      name,
      currentVersion: 2,
    });
  });

  it('keeps names apart that differ in an accent', async () => {
    const member = await createMember();
    await createDocument(member, { name: 'resume.pdf' });

    expect((await createDocument(member, { name: 'résumé.pdf' })).currentVersion).toBe(1);
  });

  it('keeps equal names apart in different folders', async () => {
    const member = await createMember();
    const folder = await createFolder(member);
    await createDocument(member);

    expect((await createDocument(member, { folderId: folder.id })).currentVersion).toBe(1);
  });

  it('gives simultaneous uploads one document with consecutive versions', async () => {
    const member = await createMember();
    const storageKeys = await Promise.all(Array.from({ length: 6 }, () => uploadFile(member)));

    const responses = await Promise.all(
      storageKeys.map((storageKey) =>
        member.client.post('/documents', { name: 'plan.pdf', storageKey }),
      ),
    );

    expect(responses.map(({ body }) => body.currentVersion).sort()).toEqual([1, 2, 3, 4, 5, 6]);
    expect(await listNames(member, '/documents')).toEqual(['plan.pdf']);
  });

  it('lists each version with its uploader and type, newest first', async () => {
    const member = await createMember();
    const colleague = await createMember({ domain: member.domain });
    const { id } = await createDocument(member);
    await createDocument(colleague, { content: JPEG_CONTENT });

    const response = await member.client.get(`/documents/${id}/versions`);

    expect(response.body.items).toMatchObject([
      { version: 2, uploadedBy: colleague.userId, mime: 'image/jpeg' },
      { version: 1, uploadedBy: member.userId, mime: 'application/pdf' },
    ]);
  });

  it('lets a colleague download the bytes of an earlier version', async () => {
    const member = await createMember();
    const colleague = await createMember({ domain: member.domain });
    const { storageKey } = await createDocument(member);
    await createDocument(member, { content: JPEG_CONTENT });

    expect((await downloadFile(colleague, storageKey)).body).toEqual(PDF_CONTENT);
  });

  it.each([
    'Übergabe 図面 #1.pdf',
    'خطة.pdf',
    'cafe\u0301 📎.pdf',
    '50% "a/b\\c" $1; ?.pdf',
    '図'.repeat(255),
  ])('returns the name %s unchanged', async (name) => {
    const member = await createMember();

    await createDocument(member, { name });

    expect(await listNames(member, '/documents')).toEqual([name]);
  });

  it.each([
    [{ name: ' ' }, 'validation_failed'],
    [{ name: 'a'.repeat(256) }, 'validation_failed'],
    [{ folderId: randomUUID() }, 'folder_unknown'],
    [{ storageKey: randomUUID() }, 'file_unknown'],
  ])('refuses invalid input %#', async (fields, code) => {
    const response = await sendDocumentUpload(await createMember(), fields);

    expect(response).toMatchObject({ status: 422, body: { code } });
  });

  it('refuses the id of a document in another domain', async () => {
    const { id } = await createDocument(await createMember());

    expect((await sendDocumentUpload(await createMember(), { id })).body.code).toBe('id_conflict');
  });
});
