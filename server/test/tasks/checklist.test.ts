import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createMember } from '../factories/members.js';
import { createTask } from '../factories/tasks.js';

async function createTaskWithItems(itemCount) {
  const member = await createMember();
  const checklist = Array.from({ length: itemCount }, (_, index) => ({
    id: randomUUID(),
    text: `Item ${index}`,
    done: false,
  }));
  const task = await createTask({ creator: member, checklist });
  return { member, task, checklist, path: `/tasks/${task.id}/checklist` };
}

describe('task checklist', () => {
  it('appends a new item', async () => {
    const { member, path } = await createTaskWithItems(1);

    const response = await member.client.put(`${path}/${randomUUID()}`, { text: 'Added' });

    expect(response.body.checklist).toMatchObject([
      { text: 'Item 0' },
      { text: 'Added', done: false },
    ]);
  });

  it('keeps concurrent changes to different items', async () => {
    const { member, task, checklist, path } = await createTaskWithItems(3);

    await Promise.all(
      checklist.map((item) => member.client.patch(`${path}/${item.id}`, { done: true })),
    );

    expect((await task.reload()).checklist.map((item) => item.done)).toEqual([true, true, true]);
  });

  it('removes an item', async () => {
    const { member, checklist, path } = await createTaskWithItems(2);

    expect((await member.client.delete(`${path}/${checklist[0].id}`)).body.checklist).toMatchObject(
      [{ text: 'Item 1' }],
    );
  });

  it('returns 404 when a removed item is changed', async () => {
    const { member, path } = await createTaskWithItems(0);

    expect((await member.client.patch(`${path}/${randomUUID()}`, { done: true })).status).toBe(404);
  });

  it('refuses item 101 and names the limit', async () => {
    const { member, path } = await createTaskWithItems(100);

    expect(await member.client.put(`${path}/${randomUUID()}`, { text: 'Added' })).toMatchObject({
      status: 422,
      body: { details: { limit: 100 } },
    });
  });

  it('returns 403 for a member who cannot edit the task', async () => {
    const { member, path } = await createTaskWithItems(0);
    const colleague = await createMember({ domain: member.domain });

    expect((await colleague.client.put(`${path}/${randomUUID()}`, { text: 'Added' })).status).toBe(
      403,
    );
  });
});
