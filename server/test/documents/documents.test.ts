import { describe, expect, it } from 'vitest';
import { createDocument, createFolder, listNames } from '../factories/documents.js';
import { downloadFile } from '../factories/files.js';
import { createMember } from '../factories/members.js';

describe('document lists', () => {
  it.each([
    ['updated', ['Éclair.txt', 'plan 2.txt', 'Plan 10.txt']],
    ['name', ['Éclair.txt', 'plan 2.txt', 'Plan 10.txt']],
    ['size', ['plan 2.txt', 'Plan 10.txt', 'Éclair.txt']],
  ])('pages through the documents sorted by %s', async (sort, expectedNames) => {
    const member = await createMember();
    await createDocument(member, { name: 'Plan 10.txt', content: Buffer.from('aa') });
    await createDocument(member, { name: 'plan 2.txt', content: Buffer.from('aaa') });
    await createDocument(member, { name: 'Éclair.txt', content: Buffer.from('a') });
    const path = `/documents?sort=${sort}&limit=2`;

    const { items, nextCursor } = (await member.client.get(path)).body;
    const remainingNames = await listNames(member, `${path}&cursor=${nextCursor}`);

    expect([...items.map(({ name }) => name), ...remainingNames]).toEqual(expectedNames);
  });

  it('lists only the top level without folderId', async () => {
    const member = await createMember();
    await createDocument(member, { name: 'top.pdf' });
    await createDocument(member, { folderId: (await createFolder(member)).id });

    expect(await listNames(member, '/documents')).toEqual(['top.pdf']);
  });

  it('searches names across folders, ignoring accents', async () => {
    const member = await createMember();
    await createDocument(member);
    await createDocument(member, {
      name: 'Übergabe.pdf',
      folderId: (await createFolder(member)).id,
    });

    expect(await listNames(member, '/documents?filter=all&q=uberg')).toEqual(['Übergabe.pdf']);
  });
});

describe('document changes', () => {
  it.each([
    ['member', 'patch', 403],
    ['member', 'delete', 403],
    ['manager', 'patch', 200],
    ['admin', 'delete', 204],
  ])("answers a %s's %s of someone else's document with %i", async (role, method, status) => {
    const owner = await createMember();
    const caller = await createMember({ domain: owner.domain, role });
    const { id } = await createDocument(owner);

    expect((await caller.client[method](`/documents/${id}`, { name: 'new.pdf' })).status).toBe(
      status,
    );
  });

  it('lets the owner change only the case of a name', async () => {
    const member = await createMember();
    const { id } = await createDocument(member);

    expect((await member.client.patch(`/documents/${id}`, { name: 'Plan.pdf' })).body.name).toBe(
      'Plan.pdf',
    );
  });

  it('refuses a rename onto a matching name', async () => {
    const member = await createMember();
    await createDocument(member);
    const { id } = await createDocument(member, { name: 'draft.pdf' });

    const response = await member.client.patch(`/documents/${id}`, { name: 'PLAN.pdf' });

    expect(response).toMatchObject({ status: 409, body: { code: 'name_conflict' } });
  });

  it('refuses a move onto a matching name', async () => {
    const member = await createMember();
    await createDocument(member);
    const { id } = await createDocument(member, { folderId: (await createFolder(member)).id });

    expect((await member.client.patch(`/documents/${id}`, { folderId: null })).body.code).toBe(
      'name_conflict',
    );
  });

  it('counts a moved document in its new folder only', async () => {
    const member = await createMember();
    const source = await createFolder(member, { name: 'Source' });
    const target = await createFolder(member, { name: 'Target' });
    const { id } = await createDocument(member, { folderId: source.id });

    await member.client.patch(`/documents/${id}`, { folderId: target.id });

    expect((await member.client.get('/folders')).body.items).toMatchObject([
      { name: 'Source', documentCount: 0 },
      { name: 'Target', documentCount: 1 },
    ]);
  });

  it('refuses a move to a folder of another domain', async () => {
    const member = await createMember({ role: 'admin' });
    const { id } = await createDocument(member);
    const folder = await createFolder(await createMember());

    expect((await member.client.patch(`/documents/${id}`, { folderId: folder.id })).body.code).toBe(
      'folder_unknown',
    );
  });

  it('ends downloads when the document is deleted', async () => {
    const member = await createMember();
    const { id, storageKey } = await createDocument(member);

    await member.client.delete(`/documents/${id}`);

    expect(
      (await downloadFile(await createMember({ domain: member.domain }), storageKey)).status,
    ).toBe(404);
  });
});
