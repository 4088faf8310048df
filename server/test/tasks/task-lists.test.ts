import { describe, expect, it } from 'vitest';
import { createMember, createTeam } from '../factories/members.js';
import { createTask } from '../factories/tasks.js';

const PAST = new Date('2020-01-01T09:00:00Z');
const FUTURE = new Date('2090-01-01T09:00:00Z');

async function listTitles(member, query) {
  const response = await member.client.get('/tasks').query(query);
  return response.body.items.map((task) => task.title);
}

describe('task filters', () => {
  it('mine lists only open tasks assigned to the caller', async () => {
    const member = await createMember();
    await createTask({ creator: member, assignee: member, title: 'Open' });
    await createTask({ creator: member, assignee: member, title: 'Done', status: 'done' });
    await createTask({ creator: member, title: 'Unassigned' });

    expect(await listTitles(member, { filter: 'mine' })).toEqual(['Open']);
  });

  it('orders open tasks by due date, with undated tasks last', async () => {
    const member = await createMember();
    await createTask({ creator: member, title: 'Undated' });
    await createTask({ creator: member, title: 'Later', dueAt: FUTURE });
    await createTask({ creator: member, title: 'Earlier', dueAt: PAST });

    expect(await listTitles(member, { filter: 'team' })).toEqual(['Earlier', 'Later', 'Undated']);
  });

  it('overdue lists only open tasks due in the past', async () => {
    const member = await createMember();
    await createTask({ creator: member, title: 'Late', dueAt: PAST });
    await createTask({ creator: member, title: 'Cancelled', dueAt: PAST, status: 'cancelled' });
    await createTask({ creator: member, title: 'Upcoming', dueAt: FUTURE });

    expect(await listTitles(member, { filter: 'overdue' })).toEqual(['Late']);
  });

  it('done lists completed and cancelled tasks, newest first', async () => {
    const member = await createMember();
    await createTask({ creator: member, title: 'Cancelled', status: 'cancelled' });
    await createTask({ creator: member, title: 'Completed', status: 'done', closedAt: PAST });
    await createTask({ creator: member, title: 'Open' });

    expect(await listTitles(member, { filter: 'done' })).toEqual(['Cancelled', 'Completed']);
  });

  it.each([
    ['member', ['Created', 'Teammate', 'Unassigned']],
    ['admin', ['Created', 'Other team', 'Teammate', 'Unassigned']],
  ])('team for a %s in a team lists %j', async (role, expectedTitles) => {
    const caller = await createMember({ role });
    const teammate = await createMember({ domain: caller.domain });
    const colleague = await createMember({ domain: caller.domain });
    await createTeam({ domain: caller.domain, members: [caller, teammate] });
    await createTask({ creator: caller, assignee: colleague, title: 'Created' });
    await createTask({ creator: colleague, assignee: colleague, title: 'Other team' });
    await createTask({ creator: colleague, assignee: teammate, title: 'Teammate' });
    await createTask({ creator: colleague, title: 'Unassigned' });

    expect((await listTitles(caller, { filter: 'team' })).sort()).toEqual(expectedTitles);
  });

  it("assigneeId selects one person's tasks", async () => {
    const member = await createMember();
    const colleague = await createMember({ domain: member.domain });
    await createTask({ creator: member, assignee: colleague, title: 'Selected' });
    await createTask({ creator: member, assignee: member, title: 'Own' });

    expect(await listTitles(member, { filter: 'team', assigneeId: colleague.userId })).toEqual([
      'Selected',
    ]);
  });

  it("never lists another domain's tasks", async () => {
    await createTask({ creator: await createMember() });

    expect(await listTitles(await createMember(), {})).toEqual([]);
  });
});

describe('task search', () => {
  it.each([
    ['oile', 'Inspect boiler'],
    ['BOILER inspect', 'Inspect boiler'],
    ['cafe', 'Visit the Café'],
    ['łódź', 'Drive to Lodz'],
    ['котел', 'Проверить КОТЕЛ'],
    ['%', '50% deposit'],
    ['_', 'file_name'],
    ["o'c", "Call O'Connor"],
    ['$1', 'Refund $1'],
    ['\\', 'C:\\plans'],
  ])('q=%s matches only "%s"', async (q, title) => {
    const member = await createMember();
    await createTask({ creator: member, title });
    await createTask({ creator: member, title: 'Unrelated' });

    expect(await listTitles(member, { q })).toEqual([title]);
  });
});

describe('task paging', () => {
  it('returns each task once when sort values tie', async () => {
    const member = await createMember();
    await Promise.all(
      ['A', 'B', 'C'].map((title) => createTask({ creator: member, title, createdAt: PAST })),
    );

    const firstPage = (await member.client.get('/tasks?filter=team&limit=2')).body;
    const secondPage = (
      await member.client.get(`/tasks?filter=team&limit=2&cursor=${firstPage.nextCursor}`)
    ).body;

    expect([...firstPage.items, ...secondPage.items].map((task) => task.title).sort()).toEqual([
      'A',
      'B',
      'C',
    ]);
    expect(secondPage.nextCursor).toBeNull();
  });

  it.each(['cursor=invalid', 'limit=201', 'limit=0'])('returns 422 for %s', async (query) => {
    const member = await createMember();

    expect((await member.client.get(`/tasks?${query}`)).status).toBe(422);
  });
});
