import fc from 'fast-check';
import { expect, it } from 'vitest';
import { Claim } from '../../src/database/models/claim.js';
import { buildClaimInput } from '../factories/claims.js';
import { createEvent } from '../factories/events.js';
import { createMember } from '../factories/members.js';
import { createProcess } from '../factories/processes.js';
import { createTask } from '../factories/tasks.js';
import { createTicket } from '../factories/tickets.js';
import { fetchAllIds } from '../support/paging.js';

// Three instants a millisecond apart, so that most rows tie.
const instants = fc
  .integer({ min: 0, max: 2 })
  .map((offsetMs) => new Date(Date.UTC(2027, 0, 1) + offsetMs));

it.each([
  ['/tasks?filter=team', (creator, instant) => createTask({ creator, createdAt: instant })],
  [
    '/tasks?filter=done',
    (creator, instant) => createTask({ creator, status: 'done', closedAt: instant }),
  ],
  ['/tickets', (creator, instant) => createTicket({ creator, createdAt: instant })],
  ['/events', (creator, instant) => createEvent({ creator, startAt: instant })],
  [
    '/approvals',
    (starter, instant) => createProcess({ starter, approvers: [starter], createdAt: instant }),
  ],
  [
    '/claims',
    ({ domainId, userId }, instant) =>
      Claim.create(buildClaimInput({ domainId, userId, status: 'draft', createdAt: instant })),
  ],
])('%s returns each row once, with ties and inserts between pages', async (path, createRow) => {
  const property = fc.asyncProperty(
    fc.array(instants, { minLength: 2, maxLength: 10 }),
    fc.array(instants, { maxLength: 4 }),
    fc.integer({ min: 1, max: 4 }),
    async (initialInstants, insertedInstants, limit) => {
      const member = await createMember();
      const initialRows = await Promise.all(
        initialInstants.map((instant) => createRow(member, instant)),
      );
      const pendingInserts = insertedInstants.map((instant) => () => createRow(member, instant));

      const ids = await fetchAllIds(member, path, {
        limit,
        afterPage: () => pendingInserts.pop()?.(),
      });

      expect(ids).toEqual([...new Set(ids)]);
      expect(ids).toEqual(expect.arrayContaining(initialRows.map((row) => row.id)));
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 12 });
});
