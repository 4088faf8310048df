import { describe, expect, it } from 'vitest';
import { createDocument, createFolder, listNames } from '../factories/documents.js';
import { createMember, createTeam } from '../factories/members.js';

/** Returns `depth` nested folders, from the top level down. */
async function createNestedFolders(member, depth) {
  const folders = [];
  while (folders.length < depth) {
    folders.push(
      await createFolder(member, {
        name: `Level ${folders.length + 1}`,
        parentId: folders.at(-1)?.id,
      }),
    );
  }
  return folders;
}

describe('folders', () => {
  it('creates one folder from simultaneous requests with matching names', async () => {
    const member = await createMember();

    const responses = await Promise.all(
      ['Plans', 'PLANS'].map((name) => member.client.post('/folders', { name })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it('refuses to move /2026/Invoices to a top level that has Invoices, and keeps both', async () => {
    const member = await createMember();
    const topLevelInvoices = await createFolder(member, { name: 'Invoices' });
    const year = await createFolder(member, { name: '2026' });
    const nestedInvoices = await createFolder(member, { name: 'Invoices', parentId: year.id });
    await createDocument(member, { name: 'new.pdf', folderId: topLevelInvoices.id });
    await createDocument(member, { name: 'old.pdf', folderId: nestedInvoices.id });

    const response = await member.client.patch(`/folders/${nestedInvoices.id}`, { parentId: null });

    expect(response).toMatchObject({ status: 409, body: { code: 'name_conflict' } });
    expect((await member.client.get(`/folders/${nestedInvoices.id}`)).body.parentId).toBe(year.id);
    expect(await listNames(member, `/documents?folderId=${topLevelInvoices.id}`)).toEqual([
      'new.pdf',
    ]);
    expect(await listNames(member, `/documents?folderId=${nestedInvoices.id}`)).toEqual([
      'old.pdf',
    ]);
  });

  it.each([0, 1, 2])('refuses a move into the folder %i levels below itself', async (index) => {
    const member = await createMember();
    const folders = await createNestedFolders(member, 3);

    const response = await member.client.patch(`/folders/${folders[0].id}`, {
      parentId: folders[index].id,
    });

    expect(response).toMatchObject({ status: 422, body: { code: 'folder_cycle' } });
  });

  it('accepts only one of two simultaneous moves that would form a cycle', async () => {
    const member = await createMember();
    const first = await createFolder(member, { name: 'First' });
    const second = await createFolder(member, { name: 'Second' });

    const responses = await Promise.all([
      member.client.patch(`/folders/${first.id}`, { parentId: second.id }),
      member.client.patch(`/folders/${second.id}`, { parentId: first.id }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  it('refuses a folder at depth 21', async () => {
    const member = await createMember();
    const folders = await createNestedFolders(member, 20);

    const response = await member.client.post('/folders', {
      name: 'Deep',
      parentId: folders[19].id,
    });

    expect(response.body).toMatchObject({ code: 'folder_too_deep', details: { limit: 20 } });
  });

  it('refuses a move that puts a subfolder at depth 21', async () => {
    const member = await createMember();
    const folders = await createNestedFolders(member, 19);
    const { id } = await createFolder(member);
    await createFolder(member, { parentId: id });

    const response = await member.client.patch(`/folders/${id}`, { parentId: folders[18].id });

    expect(response.body.code).toBe('folder_too_deep');
    expect((await member.client.get(`/folders/${id}`)).body.parentId).toBeNull();
  });

  it.each([
    ['document', (member, folderId) => createDocument(member, { folderId })],
    ['folder', (member, parentId) => createFolder(member, { parentId })],
  ])('refuses to delete a folder that holds a %s', async (_type, createContent) => {
    const member = await createMember();
    const { id } = await createFolder(member);
    await createContent(member, id);

    expect(await member.client.delete(`/folders/${id}`)).toMatchObject({
      status: 409,
      body: { code: 'folder_not_empty' },
    });
  });

  it('deletes a folder once its last document is deleted', async () => {
    const member = await createMember();
    const folder = await createFolder(member);
    const document = await createDocument(member, { folderId: folder.id });
    await member.client.delete(`/documents/${document.id}`);

    expect((await member.client.delete(`/folders/${folder.id}`)).status).toBe(204);
  });

  it.each(['patch', 'delete'])("refuses a member's %s of someone else's folder", async (method) => {
    const owner = await createMember();
    const { id } = await createFolder(owner);
    const colleague = await createMember({ domain: owner.domain });

    expect((await colleague.client[method](`/folders/${id}`, { name: 'Mine' })).status).toBe(403);
  });

  it.each([
    ['manager', 403],
    ['admin', 201],
  ])(
    'answers a %s who restricts a folder to a team that they are not in with %i',
    async (role, status) => {
      const member = await createMember({ role });
      const team = await createTeam({ domain: member.domain });

      expect(
        (await member.client.post('/folders', { name: 'Plans', teamId: team.id })).status,
      ).toBe(status);
    },
  );

  it('refuses a team of another domain', async () => {
    const admin = await createMember({ role: 'admin' });
    const team = await createTeam({ domain: (await createMember()).domain });

    expect(
      (await admin.client.post('/folders', { name: 'Plans', teamId: team.id })).body.code,
    ).toBe('team_unknown');
  });
});
