import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { Claim } from '../../src/database/models/claim.js';
import { buildClaimInput, createDraftClaim, createSubmittedClaim } from '../factories/claims.js';
import { createBooking } from '../factories/fleet.js';
import { createMember } from '../factories/members.js';

const CLAIMS_PATH = '/exports/claims?from=2027-03-01&to=2027-03-31';

async function fetchRows(admin, path = CLAIMS_PATH) {
  return parse((await admin.client.get(path).expect(200)).text, { bom: true, columns: true });
}

describe('claims export', () => {
  it('holds the submitted claims of the date range, inclusive', async () => {
    const admin = await createMember({ role: 'admin' });
    await Promise.all(
      ['2027-02-28', '2027-03-01', '2027-03-31', '2027-04-01'].map((date) =>
        createSubmittedClaim(admin, { date }),
      ),
    );
    await createDraftClaim(admin);

    expect(await fetchRows(admin)).toMatchObject([
      { Date: '2027-03-01', Amount: '42.80' },
      { Date: '2027-03-31' },
    ]);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)'])(
    'keeps the description %s as text',
    async (description) => {
      const admin = await createMember({ role: 'admin' });
      await createSubmittedClaim(admin, { description });

      expect((await fetchRows(admin))[0].Description).toBe(`'${description}`);
    },
  );

  it('starts with a BOM', async () => {
    const admin = await createMember({ role: 'admin' });

    expect((await admin.client.get(CLAIMS_PATH)).text).toMatch(/^\ufeff"Date",/);
  });

  it('uses semicolons with a decimal comma', async () => {
    const admin = await createMember({ role: 'admin' });
    await createSubmittedClaim(admin);

    expect((await admin.client.get(`${CLAIMS_PATH}&decimalSeparator=,`)).text).toContain(
      ';"42,80";',
    );
  });

  it('holds every row of a range that spans several batches', async () => {
    const admin = await createMember({ role: 'admin' });
    const { domainId, userId } = admin;
    await Claim.bulkCreate(
      Array(1001).fill(
        buildClaimInput({ domainId, userId, status: 'submitted', submittedAt: new Date() }),
      ),
    );

    expect(await fetchRows(admin)).toHaveLength(1001);
  });
});

describe('trips export', () => {
  it("dates trips in the caller's time zone", async () => {
    const admin = await createMember({ role: 'admin', displayName: 'Anna' });
    await createBooking({ driver: admin, status: 'finished', tripEndedAt: '2020-01-31T23:30:00Z' });

    const rows = await fetchRows(
      admin,
      '/exports/trips?from=2020-02-01&to=2020-02-01&timeZone=Europe/Berlin',
    );

    expect(rows).toMatchObject([
      { Ended: '2020-02-01 00:30', Driver: 'Anna', 'Distance (km)': '100' },
    ]);
  });
});

it.each(['claims', 'trips'])('returns 403 when a manager exports %s', async (name) => {
  const manager = await createMember({ role: 'manager' });

  expect((await manager.client.get(`/exports/${name}?from=2027-03-01&to=2027-03-31`)).status).toBe(
    403,
  );
});
