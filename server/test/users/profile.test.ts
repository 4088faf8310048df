import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { FileReference } from '../../src/database/models/file-reference.js';
import { downloadFile, JPEG_CONTENT, uploadFile } from '../factories/files.js';
import { createAccount, createMember } from '../factories/members.js';

function uploadPhoto(member) {
  return uploadFile(member, { name: 'photo.jpg', content: JPEG_CONTENT });
}

async function createMemberWithPhoto() {
  const member = await createMember();
  const photoKey = await uploadPhoto(member);
  await member.rootClient.patch('/me', { photoKey });
  return { member, photoKey, colleague: await createMember({ domain: member.domain }) };
}

describe('PATCH /me', () => {
  it('shows the new name and presence to colleagues', async () => {
    const member = await createMember();
    const colleague = await createMember({ domain: member.domain });

    await member.rootClient.patch('/me', { displayName: ' Ewa Wójcik ', presence: 'away' });

    expect((await colleague.client.get(`/members/${member.userId}`)).body).toMatchObject({
      displayName: 'Ewa Wójcik',
      presence: 'away',
    });
  });

  it('keeps the fields that the request omits', async () => {
    const { member, photoKey } = await createMemberWithPhoto();

    const response = await member.rootClient.patch('/me', { presence: 'busy' });

    expect(response.body).toMatchObject({ displayName: 'Test User', photoKey });
  });

  it('ignores an email in the body', async () => {
    const { rootClient, user } = await createAccount();

    const response = await rootClient.patch('/me', { email: 'other@worklane.test' });

    expect(response.body.email).toBe(user.email);
  });

  it.each([
    ['a blank name', { displayName: ' ' }],
    ['a name of 121 characters', { displayName: 'A'.repeat(121) }],
    ['a name with NUL', { displayName: 'A\0' }],
    ['an unknown presence', { presence: 'asleep' }],
    ['a photoKey that is not a UUID', { photoKey: 'photo.jpg' }],
  ])('returns 422 for %s', async (_description, body) => {
    const { rootClient } = await createAccount();

    expect((await rootClient.patch('/me', body)).status).toBe(422);
  });

  it('refuses a PDF that is named like a photo', async () => {
    const member = await createMember();
    const photoKey = await uploadFile(member, { name: 'photo.jpg' });

    const response = await member.rootClient.patch('/me', { photoKey });

    expect(response).toMatchObject({ status: 422, body: { code: 'file_type_unsupported' } });
  });

  it.each([
    ["a colleague's upload", uploadPhoto],
    ['an unknown photoKey', () => randomUUID()],
  ])('refuses %s', async (_description, createPhotoKey) => {
    const member = await createMember();
    const photoKey = await createPhotoKey(await createMember({ domain: member.domain }));

    const response = await member.rootClient.patch('/me', { photoKey });

    expect(response).toMatchObject({ status: 422, body: { code: 'file_unknown' } });
  });

  it('references only the saved photo after concurrent changes', async () => {
    const member = await createMember();
    const photoKeys = await Promise.all(Array.from({ length: 4 }, () => uploadPhoto(member)));

    await Promise.all(photoKeys.map((photoKey) => member.rootClient.patch('/me', { photoKey })));

    expect(await FileReference.findAll({ where: { recordId: member.userId } })).toMatchObject([
      { storageKey: (await member.user.reload()).photoKey },
    ]);
  });
});

describe('downloading a profile photo', () => {
  it('succeeds for a colleague', async () => {
    const { colleague, photoKey } = await createMemberWithPhoto();

    expect((await downloadFile(colleague, photoKey)).body).toEqual(JPEG_CONTENT);
  });

  it("succeeds for a colleague in another of the user's domains", async () => {
    const { member, photoKey } = await createMemberWithPhoto();
    const otherColleague = await createMember();
    await member.rootClient.post('/domains/join', { code: otherColleague.domain.inviteCode });

    expect((await downloadFile(otherColleague, photoKey)).status).toBe(200);
  });

  it('succeeds for its user after leaving the domain of the upload', async () => {
    const { member, photoKey } = await createMemberWithPhoto();
    await member.client.post('/leave');

    expect((await downloadFile(member, photoKey)).status).toBe(200);
  });

  it('returns 404 without a shared domain', async () => {
    const { photoKey } = await createMemberWithPhoto();

    expect((await downloadFile(await createMember(), photoKey)).status).toBe(404);
  });

  it.each([
    ['left the domain', (member) => member.client.post('/leave')],
    ['removed it', (member) => member.rootClient.patch('/me', { photoKey: null })],
    [
      'replaced it',
      async (member) => member.rootClient.patch('/me', { photoKey: await uploadPhoto(member) }),
    ],
  ])('returns 404 to a colleague after its user %s', async (_description, sendChange) => {
    const { member, colleague, photoKey } = await createMemberWithPhoto();

    await sendChange(member);

    expect((await downloadFile(colleague, photoKey)).status).toBe(404);
  });
});
