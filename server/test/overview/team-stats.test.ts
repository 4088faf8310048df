import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createMember, createTeam } from '../factories/members.js';
import { createTask } from '../factories/tasks.js';
import { createTicket } from '../factories/tickets.js';

async function createManagedTeam() {
  const manager = await createMember({ role: 'manager', displayName: 'Maya' });
  const member = await createMember({ domain: manager.domain, displayName: 'Jon' });
  const team = await createTeam({ domain: manager.domain, managers: [manager], members: [member] });
  return {
    manager,
    member,
    team,
    createMemberTask: (fields) => createTask({ creator: manager, assignee: member, ...fields }),
  };
}

async function getWeeklyCounts(now, completedAts, query) {
  vi.setSystemTime(now);
  onTestFinished(() => vi.useRealTimers());
  const { manager, createMemberTask } = await createManagedTeam();
  await Promise.all(completedAts.map((closedAt) => createMemberTask({ status: 'done', closedAt })));
  const response = await manager.client.get('/team-stats').query(query);
  return response.body.weeks.map((week) => week.completedCount);
}

describe('access to team statistics', () => {
  it('returns 403 for a member', async () => {
    const { member } = await createManagedTeam();

    expect((await member.client.get('/team-stats')).status).toBe(403);
  });

  it("returns 403 for another manager's team", async () => {
    const { manager, team } = await createManagedTeam();
    const otherManager = await createMember({ domain: manager.domain, role: 'manager' });

    expect((await otherManager.client.get(`/team-stats?teamId=${team.id}`)).status).toBe(403);
  });

  it.each([
    ['manager', ['Jon', 'Maya']],
    ['admin', ['Anna', 'Jon', 'Maya']],
  ])('without teamId shows the %s %j', async (callerName, expectedNames) => {
    const { manager } = await createManagedTeam();
    const callers = {
      manager,
      admin: await createMember({ domain: manager.domain, role: 'admin', displayName: 'Anna' }),
    };

    const response = await callers[callerName].client.get('/team-stats');

    expect(response.body.members.map((member) => member.displayName)).toEqual(expectedNames);
  });
});

describe('team figures', () => {
  it.each([
    ['openTaskCount', 'team', 3],
    ['overdueTaskCount', 'overdue', 2],
    ['completedThisWeekCount', 'done', 1],
  ])("%s equals the length of the member's %s list", async (field, filter, expectedCount) => {
    const { manager, member, createMemberTask } = await createManagedTeam();
    await Promise.all(
      [{ dueAt: '2020-01-01' }, { dueAt: '2020-01-02' }, {}, { status: 'done' }].map(
        createMemberTask,
      ),
    );

    const stats = await manager.client.get('/team-stats');
    const list = await manager.client.get('/tasks').query({ filter, assigneeId: member.userId });

    expect([stats.body.members[0][field], list.body.items.length]).toEqual([
      expectedCount,
      expectedCount,
    ]);
  });

  it('counts cancelled tasks nowhere', async () => {
    const { manager, createMemberTask } = await createManagedTeam();
    await createMemberTask({ status: 'cancelled', dueAt: '2020-01-01' });

    expect((await manager.client.get('/team-stats')).body.totals).toEqual({
      openTaskCount: 0,
      overdueTaskCount: 0,
      completedThisWeekCount: 0,
      openTicketCount: 0,
    });
  });

  it('counts only open tickets', async () => {
    const { manager, member } = await createManagedTeam();
    await Promise.all(
      ['open', 'waiting', 'resolved'].map((status) =>
        createTicket({ creator: manager, assignee: member, status }),
      ),
    );

    expect((await manager.client.get('/team-stats')).body.totals.openTicketCount).toBe(2);
  });
});

describe('completion weeks', () => {
  it.each([
    [1, [0, 0, 2, 0]],
    [0, [0, 0, 1, 1]],
  ])('across New Year with weekStartsOn %i are %j', async (weekStartsOn, expectedCounts) => {
    const counts = await getWeeklyCounts(
      '2027-01-05T12:00:00Z',
      ['2026-12-31T12:00:00Z', '2027-01-03T12:00:00Z'],
      { weekStartsOn },
    );

    expect(counts).toEqual(expectedCounts);
  });

  it.each([
    ['Europe/Berlin', [0, 0, 0, 1]],
    ['America/New_York', [0, 0, 1, 0]],
  ])('follow the time zone %s after its clocks changed', async (timeZone, expectedCounts) => {
    expect(
      await getWeeklyCounts('2027-03-30T12:00:00Z', ['2027-03-28T22:30:00Z'], { timeZone }),
    ).toEqual(expectedCounts);
  });

  it('returns 422 for an unknown time zone', async () => {
    const { manager } = await createManagedTeam();

    expect((await manager.client.get('/team-stats?timeZone=Mars/Olympus')).status).toBe(422);
  });
});
