import { describe, expect, it } from 'vitest';
import { Comment } from '../../src/database/models/comment.js';
import { createMember } from '../factories/members.js';
import { createTask } from '../factories/tasks.js';

describe('task comments', () => {
  it('lets any member comment', async () => {
    const creator = await createMember();
    const colleague = await createMember({ domain: creator.domain });
    const task = await createTask({ creator });

    await colleague.client.post(`/tasks/${task.id}/comments`, { body: 'On my way' });

    expect((await creator.client.get(`/tasks/${task.id}/comments`)).body.items).toMatchObject([
      { body: 'On my way', authorId: colleague.userId },
    ]);
  });

  it('counts concurrent comments', async () => {
    const member = await createMember();
    const task = await createTask({ creator: member });

    await Promise.all(
      ['A', 'B', 'C'].map((body) => member.client.post(`/tasks/${task.id}/comments`, { body })),
    );

    expect((await task.reload()).commentCount).toBe(3);
  });

  it("returns 404 for another domain's task", async () => {
    const member = await createMember();
    const task = await createTask({ creator: await createMember() });

    expect((await member.client.get(`/tasks/${task.id}/comments`)).status).toBe(404);
  });

  it('deletes the comments with their task', async () => {
    const member = await createMember();
    const task = await createTask({ creator: member });
    await member.client.post(`/tasks/${task.id}/comments`, { body: 'Note' });

    await member.client.delete(`/tasks/${task.id}`);

    expect(await Comment.count({ where: { parentId: task.id } })).toBe(0);
  });
});
