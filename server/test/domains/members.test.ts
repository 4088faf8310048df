import { describe, expect, it } from 'vitest';
import { createMember, createTeam } from '../factories/members.js';

async function createAdminAndMember(role = 'member') {
  const admin = await createMember({ role: 'admin' });
  return { admin, member: await createMember({ domain: admin.domain, role, displayName: 'Jon' }) };
}

describe('GET /members', () => {
  it('lists active members only', async () => {
    const { admin, member } = await createAdminAndMember();
    await member.client.post('/leave');

    expect((await admin.client.get('/members')).body.items).toMatchObject([
      { userId: admin.userId },
    ]);
  });

  it("keeps a former member's name with includeInactive", async () => {
    const { admin, member } = await createAdminAndMember();
    await member.client.post('/leave');

    const response = await admin.client.get('/members?includeInactive=true');

    expect(response.body.items[1]).toMatchObject({ displayName: 'Jon', active: false });
  });
});

describe('PATCH /members/:userId', () => {
  it('changes the role', async () => {
    const { admin, member } = await createAdminAndMember();

    await admin.client.patch(`/members/${member.userId}`, { role: 'manager' });

    expect((await member.client.get('')).body.role).toBe('manager');
  });

  it('returns 403 for a manager', async () => {
    const { member: manager } = await createAdminAndMember('manager');

    expect(
      (await manager.client.patch(`/members/${manager.userId}`, { role: 'admin' })).status,
    ).toBe(403);
  });

  it('returns 409 last_admin when the last admin is demoted', async () => {
    const { admin } = await createAdminAndMember();

    const response = await admin.client.patch(`/members/${admin.userId}`, { role: 'manager' });

    expect(response).toMatchObject({ status: 409, body: { code: 'last_admin' } });
  });

  it('returns 422 for someone who has left', async () => {
    const { admin, member } = await createAdminAndMember();
    await member.client.post('/leave');

    const response = await admin.client.patch(`/members/${member.userId}`, { role: 'admin' });

    expect(response).toMatchObject({ status: 422, body: { code: 'member_unknown' } });
  });

  it('turns a demoted team manager into a team member', async () => {
    const { admin, member: manager } = await createAdminAndMember('manager');
    const team = await createTeam({ domain: admin.domain, managers: [manager] });

    await admin.client.patch(`/members/${manager.userId}`, { role: 'member' });

    expect(await team.reload()).toMatchObject({ managerIds: [], memberIds: [manager.userId] });
  });
});

describe('DELETE /members/:userId', () => {
  it('prevents rejoining with the invite code', async () => {
    const { admin, member } = await createAdminAndMember();
    await admin.client.delete(`/members/${member.userId}`);

    const response = await member.rootClient.post('/domains/join', {
      code: admin.domain.inviteCode,
    });

    expect(response).toMatchObject({ status: 403, body: { code: 'membership_removed' } });
  });

  it('removes someone who has already left', async () => {
    const { admin, member } = await createAdminAndMember();
    await member.client.post('/leave');

    await admin.client.delete(`/members/${member.userId}`);

    expect((await admin.client.get(`/members/${member.userId}`)).body.isRemoved).toBe(true);
  });

  it('returns 409 for the last admin', async () => {
    const { admin } = await createAdminAndMember();

    expect((await admin.client.delete(`/members/${admin.userId}`)).status).toBe(409);
  });
});

describe('POST /members/:userId/restore', () => {
  it('gives a removed person access again', async () => {
    const { admin, member } = await createAdminAndMember();
    await admin.client.delete(`/members/${member.userId}`);

    await admin.client.post(`/members/${member.userId}/restore`);

    expect((await member.client.get('/tasks')).status).toBe(200);
  });

  it('restores a removed admin as a member', async () => {
    const { admin, member: secondAdmin } = await createAdminAndMember('admin');
    await admin.client.delete(`/members/${secondAdmin.userId}`);

    const response = await admin.client.post(`/members/${secondAdmin.userId}/restore`);

    expect(response.body.role).toBe('member');
  });

  it('only lifts the removal of someone who had left', async () => {
    const { admin, member } = await createAdminAndMember();
    await member.client.post('/leave');
    await admin.client.delete(`/members/${member.userId}`);

    const response = await admin.client.post(`/members/${member.userId}/restore`);

    expect(response.body).toMatchObject({ active: false, isRemoved: false });
  });
});
