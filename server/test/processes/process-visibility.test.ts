import { describe, expect, it } from 'vitest';
import { createMember } from '../factories/members.js';
import { createProcess, createProcessCompany, listProcessIds } from '../factories/processes.js';

describe.each([
  ['the starter', 'starter', 200, 1],
  ['an admin', 'admin', 200, 1],
  ['a past approver', 'manager', 200, 1],
  ['the current approver', 'teammate', 200, 1],
  ['a future approver', 'otherManager', 404, 0],
  ['an admin of another domain', 'outsider', 404, 0],
])('a process, for %s', (_description, callerName, expectedStatus, expectedCount) => {
  async function createCase() {
    const company = {
      ...(await createProcessCompany()),
      outsider: await createMember({ role: 'admin' }),
    };
    const { starter, manager, teammate, otherManager } = company;
    const { path } = await createProcess({
      starter,
      approvers: ['manager', teammate, otherManager],
    });
    await manager.client.post(`${path}/approve`, { expectedStep: 1 }).expect(200);
    return { path, starter, caller: company[callerName] };
  }

  it.each(['', '/comments'])(
    `answers GET /processes/{id}%s with ${expectedStatus}`,
    async (suffix) => {
      const { path, caller } = await createCase();

      const response = await caller.client.get(path + suffix);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it(`is listed ${expectedCount} times`, async () => {
    const { caller } = await createCase();

    expect(await listProcessIds(caller, 'filter=all')).toHaveLength(expectedCount);
  });

  it(`stores ${expectedCount} of their comments`, async () => {
    const { path, starter, caller } = await createCase();

    await caller.client.post(`${path}/comments`, { body: 'Any news?' });

    expect((await starter.client.get(`${path}/comments`)).body.items).toHaveLength(expectedCount);
  });
});

describe('GET /processes', () => {
  it('lists under started only what the caller started', async () => {
    const { admin, starter } = await createProcessCompany();
    await createProcess({ starter });
    const { id } = await createProcess({ starter: admin });

    expect(await listProcessIds(admin, 'filter=started')).toEqual([id]);
  });

  it('pages the waiting list from the longest waiting', async () => {
    const { manager, starter } = await createProcessCompany();
    const newer = await createProcess({ starter, createdAt: new Date('2026-02-01') });
    const older = await createProcess({ starter, createdAt: new Date('2026-01-01') });

    const { body: firstPage } = await manager.client.get('/processes?filter=waiting&limit=1');
    const remainingIds = await listProcessIds(
      manager,
      `filter=waiting&cursor=${firstPage.nextCursor}`,
    );

    expect([firstPage.items[0].id, ...remainingIds]).toEqual([older.id, newer.id]);
  });

  it('does not list a cancelled process as waiting', async () => {
    const { manager, starter } = await createProcessCompany();
    const { path } = await createProcess({ starter });
    await starter.client.post(`${path}/cancel`);

    expect(await listProcessIds(manager, 'filter=waiting')).toEqual([]);
  });

  it('sets canDecide for each process of a page', async () => {
    const { manager, starter } = await createProcessCompany();
    await createProcess({ starter: manager, createdAt: new Date('2026-01-01') });
    await createProcess({ starter });

    const response = await manager.client.get('/processes');

    expect(response.body.items.map(({ permissions }) => permissions.canDecide)).toEqual([
      true,
      false,
    ]);
  });

  it.each([
    ['purchase', 1],
    ['CAFE machine', 1],
    ['item', 0],
  ])(
    'finds by the name and the answers, for "%s", %i processes',
    async (searchText, expectedCount) => {
      const starter = await createMember();
      await createProcess({ starter, data: { item: 'Machine for the café' } });

      expect(await listProcessIds(starter, `q=${searchText}`)).toHaveLength(expectedCount);
    },
  );
});
