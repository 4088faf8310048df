import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createMember } from '../factories/members.js';
import { createTask } from '../factories/tasks.js';

function postTask(member, body = { title: 'Task' }) {
  return member.client.post('/tasks', body).set('Idempotency-Key', 'key-1');
}

describe('Idempotency-Key', () => {
  it('answers a replay with the stored response', async () => {
    const member = await createMember();
    const firstResponse = await postTask(member);

    expect(await postTask(member)).toMatchObject({ status: 201, body: firstResponse.body });
  });

  it('answers a replay that would be refused as a new write', async () => {
    const member = await createMember();
    const body = { id: randomUUID(), title: 'Task' };

    const responses = await Promise.all([1, 2, 3].map(() => postTask(member, body)));

    expect(responses.map((response) => response.status)).toEqual([201, 201, 201]);
  });

  it('applies concurrent duplicates once', async () => {
    const member = await createMember();

    await Promise.all(Array.from({ length: 20 }, () => postTask(member)));

    expect((await member.client.get('/tasks')).body.items).toHaveLength(1);
  });

  it('returns 422 when the key is reused for another request', async () => {
    const member = await createMember();
    await postTask(member);

    expect(await postTask(member, { title: 'Other' })).toMatchObject({
      status: 422,
      body: { code: 'idempotency_key_reused' },
    });
  });

  it('is scoped to the user', async () => {
    const member = await createMember();
    const colleague = await createMember({ domain: member.domain });
    await postTask(member);

    expect((await postTask(colleague)).body.creatorId).toBe(colleague.userId);
  });

  it('authorizes a replay before answering it', async () => {
    const member = await createMember();
    await postTask(member);
    await member.client.post('/leave');

    expect((await postTask(member)).status).toBe(403);
  });

  it('stores nothing for a refused write', async () => {
    const member = await createMember();
    await postTask(member, { title: 'Task', assigneeId: randomUUID() });

    expect((await postTask(member)).status).toBe(201);
  });
});

describe('write transaction', () => {
  it('rolls back earlier statements when a later one fails', async () => {
    const member = await createMember();
    const task = await createTask({ creator: member });
    const comment = { id: randomUUID(), body: 'Note' };
    await member.client.post(`/tasks/${task.id}/comments`, comment);

    await member.client.post(`/tasks/${task.id}/comments`, comment);

    expect((await task.reload()).commentCount).toBe(1);
  });
});
