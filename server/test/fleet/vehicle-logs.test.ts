import { describe, expect, it } from 'vitest';
import { downloadFile, uploadFile } from '../factories/files.js';
import { createVehicle } from '../factories/fleet.js';
import { createMember } from '../factories/members.js';

const FUEL_LOG = {
  type: 'fuel',
  date: '2027-01-11',
  amount: '71.2',
  litres: '41.75',
  odometerKm: 10_050,
};

async function createLogbook() {
  const author = await createMember();
  const vehicle = await createVehicle({ domain: author.domain });
  const path = `/vehicles/${vehicle.id}/logs`;
  const addLog = (fields) => author.client.post(path, { ...FUEL_LOG, ...fields });
  return { author, vehicle, path, addLog };
}

describe('vehicle logs', () => {
  it("records the author and the domain's currency", async () => {
    const { author, addLog } = await createLogbook();

    const response = await addLog();

    expect(response.body).toMatchObject({
      ...FUEL_LOG,
      amount: '71.20',
      authorId: author.userId,
      currency: 'EUR',
      receipt: null,
    });
  });

  it.each([
    [10_050, 10_050],
    [9000, 10_000],
  ])('with the reading %i leaves a vehicle at %i km', async (odometerKm, expectedKm) => {
    const { vehicle, addLog } = await createLogbook();

    await addLog({ odometerKm });

    expect((await vehicle.reload()).odometerKm).toBe(expectedKm);
  });

  it('keeps a corrected odometer when another field of an old log changes', async () => {
    const { author, vehicle, path, addLog } = await createLogbook();
    const { body: log } = await addLog({ odometerKm: 100_500 });
    await vehicle.update({ odometerKm: 10_050 });

    await author.client.patch(`${path}/${log.id}`, { amount: '70' });

    expect((await vehicle.reload()).odometerKm).toBe(10_050);
  });

  it.each([
    { amount: '0' },
    { amount: '12.345' },
    { amount: '12.5', currency: 'JPY' },
    { litres: '0' },
    { litres: '10000' },
    { type: 'maintenance', litres: '5' },
    { date: '2027-02-30' },
  ])('refuses %o', async (fields) => {
    const { addLog } = await createLogbook();

    expect((await addLog(fields)).status).toBe(422);
  });

  it('pages from the newest date', async () => {
    const { author, path, addLog } = await createLogbook();
    await addLog({ date: '2027-01-11' });
    await addLog({ date: '2027-01-04' });

    const { body: firstPage } = await author.client.get(`${path}?limit=1`);
    const { body: secondPage } = await author.client.get(`${path}?cursor=${firstPage.nextCursor}`);

    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { date: '2027-01-11' },
      { date: '2027-01-04' },
    ]);
  });

  it.each([
    ['patch', 'manager', 403],
    ['patch', 'admin', 200],
    ['delete', 'manager', 403],
    ['delete', 'admin', 204],
  ])("answers %s on someone else's log by a %s with %i", async (method, role, expectedStatus) => {
    const { author, path, addLog } = await createLogbook();
    const { body: log } = await addLog();
    const caller = await createMember({ domain: author.domain, role });

    expect((await caller.client[method](`${path}/${log.id}`)).status).toBe(expectedStatus);
  });

  it.each(['get', 'patch', 'delete'])(
    "answers %s on another domain's log with 404",
    async (method) => {
      const { path, addLog } = await createLogbook();
      const { body: log } = await addLog();
      const otherAdmin = await createMember({ role: 'admin' });

      expect((await otherAdmin.client[method](`${path}/${log.id}`)).status).toBe(404);
    },
  );

  it.each([
    ['get', undefined],
    ['post', FUEL_LOG],
  ])("answers %s on the logs of another domain's vehicle with 404", async (method, body) => {
    const { path } = await createLogbook();
    const outsider = await createMember();

    expect((await outsider.client[method](path, body)).status).toBe(404);
  });
});

describe("a log's receipt", () => {
  it.each([
    ['an edit of the amount', 200, 'patch', { amount: '70' }],
    ['its removal', 404, 'patch', { receiptKey: null }],
    ["the log's deletion", 404, 'delete', undefined],
  ])(
    "answers a colleague's download after %s with %i",
    async (_description, expectedStatus, method, body) => {
      const { author, path, addLog } = await createLogbook();
      const colleague = await createMember({ domain: author.domain });
      const { body: log } = await addLog({ receiptKey: await uploadFile(author) });

      await author.client[method](`${path}/${log.id}`, body);

      expect((await downloadFile(colleague, log.receiptKey)).status).toBe(expectedStatus);
    },
  );

  it("cannot be someone else's upload", async () => {
    const { author, addLog } = await createLogbook();
    const receiptKey = await uploadFile(await createMember({ domain: author.domain }));

    expect((await addLog({ receiptKey })).body.code).toBe('file_unknown');
  });
});
