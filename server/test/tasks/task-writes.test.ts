import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createMember } from '../factories/members.js';
import { createTask } from '../factories/tasks.js';

describe('POST /tasks', () => {
  it("stores the task under the client's id, with defaults", async () => {
    const member = await createMember();
    const id = randomUUID();

    await member.client.post('/tasks', { id, title: ' Order filters ' });

    expect((await member.client.get(`/tasks/${id}`)).body).toMatchObject({
      title: 'Order filters',
      status: 'todo',
      priority: 'normal',
      creatorId: member.userId,
    });
  });

  it('returns 409 id_conflict for an id that exists', async () => {
    const member = await createMember();
    const task = await createTask({ creator: member });

    expect(await member.client.post('/tasks', { id: task.id, title: 'Duplicate' })).toMatchObject({
      status: 409,
      body: { code: 'id_conflict' },
    });
  });

  it('names every failing field', async () => {
    const member = await createMember();

    const response = await member.client.post('/tasks', {
      title: '',
      priority: 'highest',
      dueAt: 'tomorrow',
    });

    expect(new Set(response.body.details.fields.map((field) => field.path))).toEqual(
      new Set(['title', 'priority', 'dueAt']),
    );
  });

  it.each(['   ', 'a'.repeat(121), 'a\u0000b', 'a\ud800'])(
    'returns 422 for invalid title %#',
    async (title) => {
      const member = await createMember();

      expect((await member.client.post('/tasks', { title })).status).toBe(422);
    },
  );

  it.each([
    ['member', 403],
    ['manager', 201],
    ['admin', 201],
  ])('answers a %s who assigns a colleague with %i', async (role, expectedStatus) => {
    const caller = await createMember({ role });
    const colleague = await createMember({ domain: caller.domain });

    expect(
      (await caller.client.post('/tasks', { title: 'Task', assigneeId: colleague.userId })).status,
    ).toBe(expectedStatus);
  });

  it('refuses an assignee of another domain', async () => {
    const manager = await createMember({ role: 'manager' });
    const nonMember = await createMember();

    expect(
      (await manager.client.post('/tasks', { title: 'Task', assigneeId: nonMember.userId })).body
        .code,
    ).toBe('member_unknown');
  });
});

describe('PATCH /tasks/:taskId', () => {
  it("keeps two people's concurrent edits to different fields", async () => {
    const member = await createMember();
    const manager = await createMember({ domain: member.domain, role: 'manager' });
    const task = await createTask({ creator: member });

    await Promise.all([
      member.client.patch(`/tasks/${task.id}`, { title: 'Renamed' }),
      manager.client.patch(`/tasks/${task.id}`, { priority: 'urgent' }),
    ]);

    expect(await task.reload()).toMatchObject({ title: 'Renamed', priority: 'urgent' });
  });

  it('returns 403 for a member who is neither creator nor assignee', async () => {
    const creator = await createMember();
    const colleague = await createMember({ domain: creator.domain });
    const task = await createTask({ creator });

    expect((await colleague.client.patch(`/tasks/${task.id}`, { title: 'Renamed' })).status).toBe(
      403,
    );
  });

  it('lets a member take an unassigned task', async () => {
    const creator = await createMember();
    const colleague = await createMember({ domain: creator.domain });
    const task = await createTask({ creator });

    expect(
      (await colleague.client.patch(`/tasks/${task.id}`, { assigneeId: colleague.userId })).body
        .assigneeId,
    ).toBe(colleague.userId);
  });

  it("returns 403 when a member takes someone else's task", async () => {
    const creator = await createMember();
    const colleague = await createMember({ domain: creator.domain });
    const task = await createTask({ creator, assignee: creator });

    expect(
      (await colleague.client.patch(`/tasks/${task.id}`, { assigneeId: colleague.userId })).status,
    ).toBe(403);
  });

  it("returns 404 for another domain's task", async () => {
    const admin = await createMember({ role: 'admin' });
    const task = await createTask({ creator: await createMember() });

    expect((await admin.client.patch(`/tasks/${task.id}`, { title: 'Renamed' })).status).toBe(404);
  });
});

describe('task status', () => {
  it.each([
    ['todo', 'in_progress', 200],
    ['todo', 'done', 200],
    ['todo', 'cancelled', 200],
    ['in_progress', 'todo', 200],
    ['in_progress', 'done', 200],
    ['done', 'todo', 200],
    ['done', 'cancelled', 200],
    ['cancelled', 'todo', 200],
    ['cancelled', 'done', 422],
  ])('from %s to %s returns %i', async (initialStatus, status, expectedStatus) => {
    const member = await createMember();
    const task = await createTask({ creator: member, status: initialStatus });

    expect((await member.client.patch(`/tasks/${task.id}`, { status })).status).toBe(
      expectedStatus,
    );
  });

  it('sets completedAt to occurredAt', async () => {
    const member = await createMember();
    const task = await createTask({ creator: member });

    const response = await member.client.patch(`/tasks/${task.id}`, {
      status: 'done',
      occurredAt: '2026-12-04T16:00:00Z',
    });

    expect(response.body.completedAt).toBe('2026-12-04T16:00:00.000Z');
  });

  it("caps occurredAt at the server's clock", async () => {
    const member = await createMember();
    const task = await createTask({ creator: member });

    const response = await member.client.patch(`/tasks/${task.id}`, {
      status: 'done',
      occurredAt: '2090-01-01T00:00:00Z',
    });

    expect(Date.parse(response.body.completedAt)).toBeLessThanOrEqual(Date.now());
  });

  it('keeps completedAt when a completed task is completed again', async () => {
    const member = await createMember();
    const task = await createTask({
      creator: member,
      status: 'done',
      closedAt: new Date('2026-12-04T16:00:00Z'),
    });

    expect(
      (await member.client.patch(`/tasks/${task.id}`, { status: 'done' })).body.completedAt,
    ).toBe('2026-12-04T16:00:00.000Z');
  });

  it('clears completedAt on reopening', async () => {
    const member = await createMember();
    const task = await createTask({ creator: member, status: 'done' });

    expect(
      (await member.client.patch(`/tasks/${task.id}`, { status: 'todo' })).body.completedAt,
    ).toBeNull();
  });

  it('unassigns a former member on reopening', async () => {
    const member = await createMember();
    const formerMember = await createMember({ domain: member.domain });
    const task = await createTask({ creator: member, assignee: formerMember, status: 'done' });
    await formerMember.client.post('/leave');

    expect(
      (await member.client.patch(`/tasks/${task.id}`, { status: 'todo' })).body.assigneeId,
    ).toBeNull();
  });
});

describe('DELETE /tasks/:taskId', () => {
  it("deletes the creator's task", async () => {
    const member = await createMember();
    const task = await createTask({ creator: member });

    await member.client.delete(`/tasks/${task.id}`);

    expect((await member.client.get(`/tasks/${task.id}`)).status).toBe(404);
  });

  it.each([
    ['member', 403],
    ['manager', 204],
  ])('answers an assignee whose role is %s with %i', async (role, expectedStatus) => {
    const creator = await createMember();
    const assignee = await createMember({ domain: creator.domain, role });
    const task = await createTask({ creator, assignee });

    expect((await assignee.client.delete(`/tasks/${task.id}`)).status).toBe(expectedStatus);
  });
});
