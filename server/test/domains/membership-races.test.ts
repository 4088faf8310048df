import { describe, expect, it } from 'vitest';
import { Membership } from '../../src/database/models/membership.js';
import { createMember, createTeam } from '../factories/members.js';
import { createTask } from '../factories/tasks.js';
import { createTicket } from '../factories/tickets.js';
import { startBlockingTransaction } from '../support/locks.js';

/** Starts each request once the previous one is blocked by the lock on `row`, then releases them. */
async function sendInterleaved(row, requests) {
  const transaction = await startBlockingTransaction();
  await transaction.lockRow(row);
  const pendingStatuses = [];
  for (const request of requests) {
    pendingStatuses.push(request.then(({ status }) => status));
    await transaction.waitUntilBlocking(pendingStatuses.length);
  }
  await transaction.commit();
  return Promise.all(pendingStatuses);
}

async function createAdminAndMember() {
  const admin = await createMember({ role: 'admin' });
  const member = await createMember({ domain: admin.domain });
  const team = await createTeam({ domain: admin.domain, members: [member] });
  return { admin, member, team };
}

describe('removing a member', () => {
  it("does not wait for a write that has locked the admin's membership", async () => {
    const { admin, member, team } = await createAdminAndMember();
    const adminMembership = await Membership.findOne({ where: { userId: admin.userId } });
    const transaction = await startBlockingTransaction();
    await transaction.lockRow(adminMembership);

    await admin.client.delete(`/members/${member.userId}`);
    await transaction.commit();

    expect((await team.reload()).memberIds).toEqual([]);
  });

  // The removal waits for the task, its completion for the ticket, and the assignment for the member.
  it('answers each request of a deadlock without a server error', async () => {
    const { admin, member, team } = await createAdminAndMember();
    const ticket = await createTicket({ creator: admin });
    const task = await createTask({ creator: admin, assignee: member, ticketId: ticket.id });

    const statuses = await sendInterleaved(team, [
      admin.client.delete(`/members/${member.userId}`),
      admin.client.patch(`/tickets/${ticket.id}`, { assigneeId: member.userId }),
      admin.client.patch(`/tasks/${task.id}`, { status: 'done' }),
    ]);

    expect(statuses).toEqual([204, expect.toBeOneOf([200, 422]), 200]);
  });
});
