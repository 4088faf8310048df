import { describe, expect, it } from 'vitest';
import { createMember } from '../factories/members.js';
import { findNotificationTypes } from '../factories/notifications.js';
import { createTask } from '../factories/tasks.js';

describe('task notifications', () => {
  it('notifies the assignee once, although the assignment is repeated', async () => {
    const manager = await createMember({ role: 'manager' });
    const member = await createMember({ domain: manager.domain });

    const { body: task } = await manager.client.post('/tasks', {
      title: 'Task',
      assigneeId: member.userId,
    });
    await manager.client.patch(`/tasks/${task.id}`, { assigneeId: member.userId });

    expect(await findNotificationTypes(member)).toEqual(['task_assigned']);
  });

  it('does not notify someone of their own action', async () => {
    const member = await createMember();

    await member.client.post('/tasks', { title: 'Task', assigneeId: member.userId });

    expect(await findNotificationTypes(member)).toEqual([]);
  });

  it('notifies an earlier commenter of a new comment', async () => {
    const creator = await createMember();
    const commenter = await createMember({ domain: creator.domain });
    const task = await createTask({ creator });
    await commenter.client.post(`/tasks/${task.id}/comments`, { body: 'Question' });

    await creator.client.post(`/tasks/${task.id}/comments`, { body: 'Reply' });

    expect(await findNotificationTypes(commenter)).toEqual(['task_commented']);
  });
});
