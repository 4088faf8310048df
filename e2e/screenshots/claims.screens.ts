import { addDays } from 'date-fns/addDays';
import { addReceipt, createClaim, fillClaimForm } from '../support/claim-steps';
import { expect, test } from '../support/fixtures';
import {
  bookVehicle,
  createVehicle,
  endTrip,
  openTrip,
  openVehicle,
  startTrip,
} from '../support/fleet-steps';
import { captureScreen, demoLogins } from './capture';

const LONG_DESCRIPTION =
  'Replacement heat exchanger and overnight courier for the basement plant room at Harbour House';

test('own claims', async ({ app }) => {
  await app.openHome(demoLogins.member);
  await app.openModule('Reimbursements');
  await captureScreen(app, 'claims-mine');

  await app.pressButton(/Dinner after/);
  await captureScreen(app, 'claims-detail-rejected');

  await app.pressButton('Back');
  await app.pressButton(/Parking at/);
  await captureScreen(app, 'claims-detail-draft');
});

test('claim form', async ({ app }) => {
  await app.openHome(demoLogins.manager, 'Norfield');
  await app.openModule('Reimbursements');
  await app.pressButton(/Lunch on site/);
  await app.pressButton('Edit');
  await captureScreen(app, 'claims-form');

  await app.pressButton(/^Trip/);
  await captureScreen(app, 'claims-trip-sheet');

  await app.selectOption('.*No trip');
  await app.pressButton('EUR');
  await captureScreen(app, 'claims-currency-sheet');
});

test('review and payment', async ({ app }) => {
  await app.openHome(demoLogins.admin, 'Norfield');
  await app.openModule('Reimbursements');
  await app.selectOption('To pay');
  await app.pressButton('Select all');
  await captureScreen(app, 'claims-payable');

  await app.pressButton('Mark as paid');
  await captureScreen(app, 'claims-payment-confirmation');

  await app.answerConfirmation('Cancel');
  await app.selectOption('Decided');
  await app.waitForContent();
  await captureScreen(app, 'claims-decided');

  await app.selectOption('To review');
  await captureScreen(app, 'claims-review');

  await app.pressButton(/^Jon Lindqvist/);
  await captureScreen(app, 'claims-detail-review');

  await app.pressButton('Reject');
  await app.pressButton('Reject claim');
  await captureScreen(app, 'claims-reject-sheet');
});

test('approving a long claim', async ({ app, company }) => {
  const api = await company.connectAs(company.member);
  await createClaim(api, { amount: '99999.99', description: LONG_DESCRIPTION, isSubmitted: true });
  await app.openHome(company.manager);
  await app.openModule('Reimbursements');
  await app.selectOption('To review');
  await captureScreen(app, 'claims-review-long-names');

  await app.pressButton('Approve');
  await captureScreen(app, 'claims-approve-sheet');
});

test('empty, invalid and offline', async ({ app, company }) => {
  await app.openHome(company.manager);
  await app.openModule('Reimbursements');
  await captureScreen(app, 'claims-empty');

  await app.pressButton('New claim');
  await app.pressButton('Submit for approval');
  await captureScreen(app, 'claims-form-invalid');

  await app.goOffline();
  await fillClaimForm(app, { amount: '99999.99', description: LONG_DESCRIPTION });
  await addReceipt(app);
  await app.pressButton('Submit for approval');
  await captureScreen(app, 'claims-offline');
});

test('no reviewer', async ({ app, company }) => {
  const api = await company.connectAs(company.admin);
  await api.delete(`/members/${company.manager.userId}`);
  await createClaim(api, {
    amount: '100000',
    currency: 'CHF',
    description: LONG_DESCRIPTION,
    isSubmitted: true,
  });
  await app.openHome(company.admin);
  await app.openModule('Reimbursements');
  await app.pressButton(/Replacement heat/);
  await captureScreen(app, 'claims-detail-no-reviewer');
});

test('blocked by a rejected trip', async ({ app, company }) => {
  const api = await company.connectAs(company.admin);
  const vehicle = await createVehicle(company);
  await app.openHome(company.member);
  await openVehicle(app);
  await app.waitForContent();
  await app.goOffline();
  await bookVehicle(app);
  await startTrip(app);
  await endTrip(app, 10_120);
  await openTrip(app, 120);
  await app.pressButton('Claim an expense');
  await app.getField('Amount').fill('6.40');
  await addReceipt(app);
  await app.pressButton('Submit for approval');
  await expect(app.getByRole('heading', 'Trip')).toBeVisible();
  await app.pressButton(/4 unsent/);
  await api.post('/bookings', {
    vehicleId: vehicle.id,
    startAt: new Date(),
    endAt: addDays(new Date(), 1),
  });

  await app.goOnline();
  await app.getButton('Send without trip').scrollIntoViewIfNeeded();
  await captureScreen(app, 'claims-blocked');

  await app.pressButton('Send without trip');
  await expect
    .poll(() => api.get('/claims'))
    .toMatchObject({ items: [{ status: 'submitted', bookingId: null }] });
});
