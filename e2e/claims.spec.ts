import { addReceipt, createClaim, fillClaimForm } from './support/claim-steps';
import { buildPhotoFile } from './support/files';
import { expect, test } from './support/fixtures';
import {
  bookVehicle,
  createVehicle,
  endTrip,
  logFuel,
  openTrip,
  openVehicle,
  startTrip,
} from './support/fleet-steps';

/** Starts the app without its stored data, as on another person's phone. */
async function openClaimsAs(app, account) {
  await app.page.goto(`${process.env.E2E_API_URL}/health`);
  await app.page.evaluate(() => localStorage.clear());
  await app.openHome(account);
  await app.openModule('Reimbursements');
}

test('Acceptance 9: Claim without receipt', async ({ app, company }) => {
  await app.openHome(company.manager);
  await app.openModule('Reimbursements');
  await expect(app.getText('No claims yet')).toBeVisible();
  await app.pressButton('New claim');
  await fillClaimForm(app, { amount: '18.50', description: 'Taxi' });

  await app.pressButton('Submit for approval');
  await expect(app.getText('Add at least one receipt.')).toBeVisible();

  await addReceipt(app);
  await app.pressButton('Submit for approval');
  await expect(app.getByRole('heading', 'Awaiting approval')).toBeVisible();
  await expect(app.getText('Waiting to send')).toBeHidden();
  await app.pressButton(/Taxi/);
  await expect(app.getButton('Withdraw')).toBeVisible();
  await expect(app.getButton('Approve')).toHaveCount(0);
});

test('a claim edited and submitted offline is stored once, although a response is lost', async ({
  app,
  company,
}) => {
  const api = await company.connectAs(company.member);
  await app.openHome(company.member);
  await app.openModule('Reimbursements');
  await expect(app.getText('No claims yet')).toBeVisible();
  await app.goOffline();
  await app.pressButton('New claim');
  await fillClaimForm(app, { amount: '10.00', description: 'Parking' });
  await addReceipt(app);
  await app.pressButton('Save draft');
  await app.pressButton(/Parking/);
  await app.pressButton('Edit');
  await app.getField('Amount').fill('12.00');
  await app.pressButton('Save draft');
  await app.pressButton('Submit');
  await app.dropNextResponse('**/claims');

  await app.goOnline();

  await expect
    .poll(() => api.get('/claims'))
    .toMatchObject({ items: [{ status: 'submitted', amount: '12.00' }] });
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test("editing a draft's description keeps its date", async ({ app, company }) => {
    const api = await company.connectAs(company.member);
    await createClaim(api, { date: '2027-03-01' });
    await app.openHome(company.member);
    await app.openModule('Reimbursements');
    await app.pressButton(/Lunch on site/);

    await app.pressButton('Edit');
    await app.getField('Description').fill('Dinner');
    await app.pressButton('Save draft');

    await expect
      .poll(() => api.get('/claims'))
      .toMatchObject({ items: [{ description: 'Dinner', date: '2027-03-01' }] });
  });
});

test('a trip and its claim, made offline, survive a restart and are approved and paid', async ({
  app,
  company,
}) => {
  const vehicle = await createVehicle(company);
  const api = await company.connectAs(company.member);
  const waitForStatus = (status) =>
    expect.poll(() => api.get('/claims')).toMatchObject({ items: [{ status, amount: '6.40' }] });
  await app.openHome(company.member);
  await openVehicle(app);
  await app.waitForContent();

  await app.goOffline();
  await bookVehicle(app);
  await startTrip(app, 10_000);
  await endTrip(app, 10_120);
  await logFuel(app, { amount: '71.20', litres: '41.75', receipt: await buildPhotoFile() });
  await openTrip(app, 120);
  await app.pressButton('Claim an expense');
  await fillClaimForm(app, { amount: '6.40', description: 'Bridge toll' });
  await addReceipt(app);
  await app.pressButton('Submit for approval');
  await expect(app.getText('5 unsent')).toBeVisible();

  await app.launchApp();
  await expect(app.getText('5 unsent')).toBeVisible();
  await app.goOnline();
  await waitForStatus('submitted');
  expect(await api.get(`/vehicles/${vehicle.id}/logs`)).toMatchObject({
    items: [{ litres: '41.75' }],
  });

  await openClaimsAs(app, company.manager);
  await app.selectOption('To review');
  await app.pressButton(/^Mia Novak/);
  await expect(app.getText('NF-204-KT · 120 km')).toBeVisible();
  await expect(app.getByRole('img', 'receipt.jpg')).toBeVisible();
  await app.pressButton('Approve');
  await app.pressButton('Approve claim');
  await waitForStatus('approved');

  await openClaimsAs(app, company.admin);
  await app.selectOption('To pay');
  await app.pressButton('Select all');
  await app.pressButton('Mark as paid');
  await app.answerConfirmation('Mark as paid');
  await waitForStatus('paid');
});
