import { describe, expect, it } from 'vitest';
import {
  createDocument,
  createFolder,
  createRestrictedDocument,
  listNames,
  sendDocumentUpload,
} from '../factories/documents.js';
import { downloadFile } from '../factories/files.js';
import { createMember, createTeam } from '../factories/members.js';
import { findNotificationTypes } from '../factories/notifications.js';

async function createSharedDocument() {
  const fixture = await createRestrictedDocument();
  const sharePath = `/documents/${fixture.document.id}/shares/${fixture.outsiderTeam.id}`;
  await fixture.insider.client.put(sharePath).expect(200);
  return { ...fixture, sharePath };
}

describe('restricted folders', () => {
  it.each([
    ['folder', ({ folder }) => `/folders/${folder.id}`],
    ['subfolder', ({ subfolder }) => `/folders/${subfolder.id}`],
    ['file list', ({ subfolder }) => `/documents?folderId=${subfolder.id}`],
    ['document', ({ document }) => `/documents/${document.id}`],
    ['versions', ({ document }) => `/documents/${document.id}/versions`],
  ])('hides the %s from a manager outside the team', async (_name, buildPath) => {
    const fixture = await createRestrictedDocument();

    expect((await fixture.outsider.client.get(buildPath(fixture))).status).toBe(404);
  });

  it.each(['/folders', '/documents?filter=all', '/documents?filter=shared'])(
    'leaves %s empty for a member of no team',
    async (path) => {
      const { admin } = await createRestrictedDocument();

      expect(await listNames(await createMember({ domain: admin.domain }), path)).toEqual([]);
    },
  );

  it.each([
    ['outsider', 404],
    ['admin', 200],
  ])("answers the %s's download with %i", async (caller, status) => {
    const fixture = await createRestrictedDocument();

    expect((await downloadFile(fixture[caller], fixture.document.storageKey)).status).toBe(status);
  });

  it("hides a document from another domain's admin", async () => {
    const { id } = await createDocument(await createMember());
    const admin = await createMember({ role: 'admin' });

    expect((await admin.client.get(`/documents/${id}`)).status).toBe(404);
  });

  it("refuses an outsider's upload", async () => {
    const { outsider, subfolder } = await createRestrictedDocument();

    expect((await sendDocumentUpload(outsider, { folderId: subfolder.id })).body.code).toBe(
      'folder_unknown',
    );
  });

  it("does not let a subfolder's team bypass the parent's restriction", async () => {
    const { admin, outsider, outsiderTeam, subfolder } = await createRestrictedDocument();

    await admin.client.patch(`/folders/${subfolder.id}`, { teamId: outsiderTeam.id }).expect(200);

    expect(await listNames(outsider, '/documents?filter=all')).toEqual([]);
  });

  it('opens everything below a folder when its restriction is removed', async () => {
    const { insider, outsider, folder } = await createRestrictedDocument();

    await insider.client.patch(`/folders/${folder.id}`, { teamId: null });

    expect(await listNames(outsider, '/documents?filter=all')).toEqual(['plan.pdf']);
  });

  it('restricts everything below a folder that is moved into a restricted one', async () => {
    const { insider, outsider, subfolder } = await createRestrictedDocument();
    const { id } = await createFolder(insider);
    await createFolder(insider, { parentId: id });

    await insider.client.patch(`/folders/${id}`, { parentId: subfolder.id });

    expect(await listNames(outsider, '/folders')).toEqual([]);
  });

  it('refuses to delete a team that a folder is restricted to', async () => {
    const { admin, team } = await createRestrictedDocument();

    expect(await admin.client.delete(`/teams/${team.id}`)).toMatchObject({
      status: 409,
      body: { code: 'team_in_use' },
    });
  });
});

describe('shared documents', () => {
  it('lists the document for the team as read-only', async () => {
    const { outsider } = await createSharedDocument();

    expect((await outsider.client.get('/documents?filter=shared')).body.items).toMatchObject([
      { name: 'plan.pdf', permissions: { canEdit: false, canDelete: false, canAddVersion: false } },
    ]);
  });

  it('lets the team download the document', async () => {
    const { outsider, document } = await createSharedDocument();

    expect((await downloadFile(outsider, document.storageKey)).status).toBe(200);
  });

  it('refuses a move by a manager who has only the share', async () => {
    const { outsider, document } = await createSharedDocument();

    expect(
      (await outsider.client.patch(`/documents/${document.id}`, { folderId: null })).status,
    ).toBe(403);
  });

  it('notifies the team once, however often the share is repeated', async () => {
    const { insider, outsider, sharePath } = await createSharedDocument();

    await insider.client.put(sharePath);

    expect(await findNotificationTypes(outsider)).toEqual(['document_shared']);
  });

  it('ends access when the share is removed', async () => {
    const { insider, outsider, document, sharePath } = await createSharedDocument();

    await insider.client.delete(sharePath);

    expect((await downloadFile(outsider, document.storageKey)).status).toBe(404);
  });

  it('ends the share when its team is deleted', async () => {
    const { admin, outsiderTeam, document } = await createSharedDocument();

    await admin.client.delete(`/teams/${outsiderTeam.id}`);

    expect((await admin.client.get(`/documents/${document.id}`)).body.sharedTeamIds).toEqual([]);
  });

  it('refuses a team of another domain', async () => {
    const member = await createMember();
    const { id } = await createDocument(member);
    const team = await createTeam({ domain: (await createMember()).domain });

    expect((await member.client.put(`/documents/${id}/shares/${team.id}`)).body.code).toBe(
      'team_unknown',
    );
  });
});
