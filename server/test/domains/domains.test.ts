import { describe, expect, it } from 'vitest';
import { createAccount, createMember, createTeam } from '../factories/members.js';
import { createTask } from '../factories/tasks.js';

describe('GET /domains', () => {
  it("lists the caller's domains with their role", async () => {
    const manager = await createMember({ role: 'manager' });

    const response = await manager.rootClient.get('/domains');

    expect(response.body.items).toMatchObject([{ id: manager.domainId, role: 'manager' }]);
  });

  it.each([
    ['admin', true],
    ['manager', false],
    ['member', false],
  ])('for the role %s includes inviteCode: %s', async (role, isIncluded) => {
    const member = await createMember({ role });

    const response = await member.rootClient.get('/domains');

    expect('inviteCode' in response.body.items[0]).toBe(isIncluded);
  });
});

describe('POST /domains/join', () => {
  it.each([
    ['as issued', (code) => code],
    ['in lower case', (code) => code.toLowerCase()],
    ['with spaces and a hyphen', (code) => ` ${code.slice(0, 4)} - ${code.slice(4)} `],
  ])('adds a member for a code typed %s', async (_description, formatCode) => {
    const { domain } = await createMember();
    const account = await createAccount();

    const response = await account.rootClient.post('/domains/join', {
      code: formatCode(domain.inviteCode),
    });

    expect(response.body).toMatchObject({ id: domain.id, role: 'member' });
  });

  it('returns 404 code_unknown for a wrong code', async () => {
    const account = await createAccount();

    const response = await account.rootClient.post('/domains/join', { code: '00000000' });

    expect(response).toMatchObject({ status: 404, body: { code: 'code_unknown' } });
  });

  it('returns 429 after ten wrong codes', async () => {
    const account = await createAccount();
    await Promise.all(
      Array.from({ length: 10 }, () =>
        account.rootClient.post('/domains/join', { code: '00000000' }),
      ),
    );

    const response = await account.rootClient.post('/domains/join', { code: '00000000' });

    expect(response.status).toBe(429);
  });

  it('keeps the role of someone who joins twice', async () => {
    const admin = await createMember({ role: 'admin' });

    const response = await admin.rootClient.post('/domains/join', {
      code: admin.domain.inviteCode,
    });

    expect(response.body.role).toBe('admin');
  });

  it('readmits a manager who left as a member', async () => {
    const manager = await createMember({ role: 'manager' });
    await manager.client.post('/leave');

    const response = await manager.rootClient.post('/domains/join', {
      code: manager.domain.inviteCode,
    });

    expect(response.body.role).toBe('member');
  });
});

describe('POST /domains/:domainId/leave', () => {
  it("hides the domain's data at once", async () => {
    const member = await createMember();

    await member.client.post('/leave');

    expect(await member.client.get('/tasks')).toMatchObject({
      status: 403,
      body: { code: 'membership_required' },
    });
  });

  it('returns 409 last_admin for the only admin', async () => {
    const admin = await createMember({ role: 'admin' });

    expect(await admin.client.post('/leave')).toMatchObject({
      status: 409,
      body: { code: 'last_admin' },
    });
  });

  it('lets only one of two admins leave at the same time', async () => {
    const firstAdmin = await createMember({ role: 'admin' });
    const secondAdmin = await createMember({ role: 'admin', domain: firstAdmin.domain });

    const responses = await Promise.all([
      firstAdmin.client.post('/leave'),
      secondAdmin.client.post('/leave'),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([204, 409]);
  });

  it('does not count a disabled user as a remaining admin', async () => {
    const admin = await createMember({ role: 'admin' });
    const disabledAdmin = await createMember({ role: 'admin', domain: admin.domain });
    await disabledAdmin.user.update({ disabledAt: new Date() });

    expect((await admin.client.post('/leave')).status).toBe(409);
  });

  it('unassigns open tasks', async () => {
    const member = await createMember();
    const task = await createTask({ creator: member, assignee: member });

    await member.client.post('/leave');

    expect((await task.reload()).assigneeId).toBeNull();
  });

  it('keeps the assignee of completed tasks', async () => {
    const member = await createMember();
    const task = await createTask({ creator: member, assignee: member, status: 'done' });

    await member.client.post('/leave');

    expect((await task.reload()).assigneeId).toBe(member.userId);
  });

  it('removes the person from their teams', async () => {
    const manager = await createMember({ role: 'manager' });
    const team = await createTeam({
      domain: manager.domain,
      managers: [manager],
      members: [manager],
    });

    await manager.client.post('/leave');

    expect(await team.reload()).toMatchObject({ managerIds: [], memberIds: [] });
  });
});

describe('PATCH /domains/:domainId', () => {
  it('renames the domain for an admin', async () => {
    const admin = await createMember({ role: 'admin' });

    await admin.client.patch('', { name: ' Norfield Group ' });

    expect((await admin.client.get('')).body.name).toBe('Norfield Group');
  });

  it('returns 403 for a manager', async () => {
    const manager = await createMember({ role: 'manager' });

    expect((await manager.client.patch('', { name: 'Renamed' })).status).toBe(403);
  });

  it.each([{ name: 'A' }, { name: 'A'.repeat(61) }, { defaultCurrency: 'EURO' }])(
    'returns 422 for %j',
    async (body) => {
      const admin = await createMember({ role: 'admin' });

      expect((await admin.client.patch('', body)).status).toBe(422);
    },
  );
});

describe('POST /domains/:domainId/invite-code', () => {
  it('invalidates the previous code', async () => {
    const admin = await createMember({ role: 'admin' });
    const account = await createAccount();

    await admin.client.post('/invite-code');

    expect(
      (await account.rootClient.post('/domains/join', { code: admin.domain.inviteCode })).status,
    ).toBe(404);
  });
});
