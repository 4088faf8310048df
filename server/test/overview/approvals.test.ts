import { describe, expect, it } from 'vitest';
import { createClaimParties, createSubmittedClaim } from '../factories/claims.js';
import { createProcess } from '../factories/processes.js';
import { fetchAllIds } from '../support/paging.js';

async function createApprovals() {
  const parties = await createClaimParties();
  const records = [
    await createSubmittedClaim(parties.owner),
    await createProcess({ starter: parties.owner }),
    await createSubmittedClaim(parties.owner),
  ];
  return { ...parties, recordIds: records.map((record) => record.id) };
}

describe('GET /approvals', () => {
  it.each([1, 2, 50])(
    'lists claims and process steps oldest first, in pages of %i',
    async (limit) => {
      const { manager, recordIds } = await createApprovals();

      expect(await fetchAllIds(manager, '/approvals', { limit })).toEqual(recordIds);
    },
  );

  it.each(['owner', 'otherManager'])('lists nothing for the %s', async (callerName) => {
    const parties = await createApprovals();

    expect(await fetchAllIds(parties[callerName], '/approvals')).toEqual([]);
  });
});
