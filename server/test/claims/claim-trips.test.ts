import { describe, expect, it } from 'vitest';
import { buildClaimInput, createClaimParties, createDraftClaim } from '../factories/claims.js';
import { createBooking } from '../factories/fleet.js';
import { createMember } from '../factories/members.js';

describe('linking a claim to a trip', () => {
  it("accepts the owner's trip", async () => {
    const owner = await createMember();
    const trip = await createBooking({ driver: owner, status: 'finished' });

    const claim = await createDraftClaim(owner, { bookingId: trip.id });

    expect(claim.bookingId).toBe(trip.id);
  });

  it.each([
    ['colleague', 'finished'],
    ['owner', 'cancelled'],
  ])("refuses the %s's %s booking", async (driverName, status) => {
    const parties = await createClaimParties();
    const { id: bookingId } = await createBooking({ driver: parties[driverName], status });

    const response = await parties.owner.client.post('/claims', buildClaimInput({ bookingId }));

    expect(response.body.code).toBe('trip_unknown');
  });

  it("refuses another domain's trip in an edit", async () => {
    const owner = await createMember();
    const claim = await createDraftClaim(owner);
    const trip = await createBooking({ driver: await createMember(), status: 'finished' });

    const response = await owner.client.patch(`/claims/${claim.id}`, { bookingId: trip.id });

    expect(response.body.code).toBe('trip_unknown');
  });
});
