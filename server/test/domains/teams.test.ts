import { describe, expect, it } from 'vitest';
import { createMember, createTeam } from '../factories/members.js';

describe('teams', () => {
  it('lists a created team for every member', async () => {
    const admin = await createMember({ role: 'admin' });
    const member = await createMember({ domain: admin.domain });

    await admin.client.post('/teams', {
      name: 'Field',
      managerIds: [admin.userId],
      memberIds: [member.userId],
    });

    expect((await member.client.get('/teams')).body.items).toMatchObject([
      { name: 'Field', memberIds: [member.userId] },
    ]);
  });

  it('returns 403 when a manager creates a team', async () => {
    const manager = await createMember({ role: 'manager' });

    expect((await manager.client.post('/teams', { name: 'Field' })).status).toBe(403);
  });

  it('refuses a team manager whose role is member', async () => {
    const admin = await createMember({ role: 'admin' });
    const member = await createMember({ domain: admin.domain });

    const response = await admin.client.post('/teams', {
      name: 'Field',
      managerIds: [member.userId],
    });

    expect(response.body.code).toBe('manager_role_required');
  });

  it('refuses a user of another domain', async () => {
    const admin = await createMember({ role: 'admin' });
    const nonMember = await createMember();

    const response = await admin.client.post('/teams', {
      name: 'Field',
      memberIds: [nonMember.userId],
    });

    expect(response.body.code).toBe('member_unknown');
  });

  it('keeps the members when a team is renamed', async () => {
    const admin = await createMember({ role: 'admin' });
    const team = await createTeam({ domain: admin.domain, members: [admin] });

    const response = await admin.client.patch(`/teams/${team.id}`, { name: 'Office' });

    expect(response.body).toMatchObject({ name: 'Office', memberIds: [admin.userId] });
  });

  it('replaces the members when previousMemberIds is absent', async () => {
    const admin = await createMember({ role: 'admin' });
    const member = await createMember({ domain: admin.domain });
    const team = await createTeam({ domain: admin.domain, members: [admin] });

    const response = await admin.client.patch(`/teams/${team.id}`, { memberIds: [member.userId] });

    expect(response.body.memberIds).toEqual([member.userId]);
  });

  it('keeps a concurrent addition and removal of members', async () => {
    const admin = await createMember({ role: 'admin' });
    const member = await createMember({ domain: admin.domain });
    const team = await createTeam({ domain: admin.domain, members: [admin] });
    const teamPath = `/teams/${team.id}`;
    const previousMemberIds = [admin.userId];

    await Promise.all([
      admin.client.patch(teamPath, { previousMemberIds, memberIds: [] }),
      admin.client.patch(teamPath, { previousMemberIds, memberIds: [admin.userId, member.userId] }),
    ]);

    expect((await admin.client.get(teamPath)).body.memberIds).toEqual([member.userId]);
  });

  it('deletes a team', async () => {
    const admin = await createMember({ role: 'admin' });
    const team = await createTeam({ domain: admin.domain });

    await admin.client.delete(`/teams/${team.id}`);

    expect((await admin.client.get(`/teams/${team.id}`)).status).toBe(404);
  });
});
