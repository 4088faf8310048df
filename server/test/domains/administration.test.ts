import { describe, expect, it, vi } from 'vitest';
import { getSequelize, selectRows } from '../../src/database/connection.js';
import { Membership } from '../../src/database/models/membership.js';
import { createMember, createTeam } from '../factories/members.js';

const RECORD_WRITES = [
  ['patch', '/members/:userId', { role: 'manager' }],
  ['delete', '/members/:userId', undefined],
  ['post', '/members/:userId/restore', undefined],
  ['patch', '/teams/:teamId', { name: 'Renamed' }],
  ['delete', '/teams/:teamId', undefined],
];

/** Creates a member and a team in `domain`, and puts their ids into `pathTemplate`. */
async function createRecordPath(pathTemplate, domain) {
  const { userId } = await createMember({ domain });
  const team = await createTeam({ domain });
  return pathTemplate.replace(':userId', userId).replace(':teamId', team.id);
}

/** Commits `changes` to the admin's membership while their request waits for the domain's lock. */
async function sendDuringMembershipChange({ domain, domainId, userId }, changes, request) {
  const transaction = await getSequelize().transaction();
  await domain.reload({ transaction, lock: true });
  await Membership.update(changes, { where: { domainId, userId }, transaction });
  const { pid } = await getSequelize().query('SELECT pg_backend_pid() AS pid', {
    transaction,
    plain: true,
  });
  async function isRequestBlocked() {
    const sql = 'SELECT 1 FROM pg_stat_activity WHERE $pid = ANY(pg_blocking_pids(pid))';
    return (await selectRows(sql, { pid })).length > 0;
  }

  const [response] = await Promise.all([
    request,
    vi.waitUntil(isRequestBlocked, { timeout: 20_000 }).finally(() => transaction.commit()),
  ]);
  return response;
}

describe('administration permissions', () => {
  it.each([...RECORD_WRITES, ['post', '/invite-code', undefined]])(
    '%s %s returns 403 for a manager',
    async (method, pathTemplate, body) => {
      const manager = await createMember({ role: 'manager' });
      const path = await createRecordPath(pathTemplate, manager.domain);

      expect((await manager.client[method](path, body)).status).toBe(403);
    },
  );

  it.each([
    ...RECORD_WRITES,
    ['get', '/members/:userId', undefined],
    ['get', '/teams/:teamId', undefined],
  ])('%s %s returns 404 for a record of another domain', async (method, pathTemplate, body) => {
    const admin = await createMember({ role: 'admin' });
    const path = await createRecordPath(pathTemplate, (await createMember()).domain);

    expect((await admin.client[method](path, body)).status).toBe(404);
  });
});

describe('concurrent administration', () => {
  it('does not let an admin undo their own demotion', async () => {
    const admin = await createMember({ role: 'admin' });

    const response = await sendDuringMembershipChange(
      admin,
      { role: 'member' },
      admin.client.patch(`/members/${admin.userId}`, { role: 'admin' }),
    );

    expect(response.status).toBe(403);
  });

  it('does not let an admin undo their own removal', async () => {
    const admin = await createMember({ role: 'admin' });

    const response = await sendDuringMembershipChange(
      admin,
      { active: false, isRemoved: true },
      admin.client.post(`/members/${admin.userId}/restore`),
    );

    expect(response.status).toBe(403);
  });

  it.each([
    ['removed', 'delete', undefined],
    ['demoted', 'patch', { role: 'member' }],
  ])('does not appoint a team manager who is being %s', async (_description, method, body) => {
    const admin = await createMember({ role: 'admin' });
    const manager = await createMember({ role: 'manager', domain: admin.domain });
    const team = await createTeam({ domain: admin.domain });

    await Promise.all([
      admin.client.patch(`/teams/${team.id}`, { managerIds: [manager.userId] }),
      admin.client[method](`/members/${manager.userId}`, body),
    ]);

    expect((await team.reload()).managerIds).toEqual([]);
  });
});
