import { describe, expect, it } from 'vitest';
import { createEvent, EVENT_INPUT } from '../factories/events.js';
import { createMember } from '../factories/members.js';
import { createTask } from '../factories/tasks.js';
import { createTicket, fetchThread } from '../factories/tickets.js';

async function changeLinkedTask(ticketStatus, taskStatuses) {
  const creator = await createMember();
  const ticket = await createTicket({ creator, status: ticketStatus });
  const task = await createTask({ creator, ticketId: ticket.id, title: 'Fit pump' });
  for (const status of taskStatuses) {
    await creator.client.patch(`/tasks/${task.id}`, { status }).expect(200);
  }
  return (await fetchThread(creator, ticket)).map((entry) => entry.activity);
}

describe('work linked to a ticket', () => {
  it.each(['/tasks', '/events'])("%s?ticketId lists only that ticket's records", async (path) => {
    const creator = await createMember();
    const { id: ticketId } = await createTicket({ creator });
    await creator.client.post(path, { ...EVENT_INPUT, ticketId });
    await creator.client.post(path, EVENT_INPUT);

    expect((await creator.client.get(path).query({ ticketId })).body.items).toMatchObject([
      { ticketId },
    ]);
  });

  it('hides a visit from someone who cannot see the event', async () => {
    const creator = await createMember();
    const colleague = await createMember({ domain: creator.domain });
    const { id: ticketId } = await createTicket({ creator });
    await createEvent({ creator, ticketId });

    expect((await colleague.client.get('/events').query({ ticketId })).body.items).toEqual([]);
  });

  it('notes a completion in the thread once', async () => {
    expect(await changeLinkedTask('open', ['in_progress', 'done', 'done'])).toEqual([
      { kind: 'task_completion_changed', title: 'Fit pump', isCompleted: true },
    ]);
  });

  it('notes that a completion was undone', async () => {
    expect(await changeLinkedTask('open', ['done', 'todo'])).toMatchObject([
      { isCompleted: true },
      { isCompleted: false },
    ]);
  });

  it("leaves a closed ticket's thread unchanged", async () => {
    expect(await changeLinkedTask('closed', ['done'])).toEqual([]);
  });
});
