import { addHours } from 'date-fns/addHours';
import { expect, test } from '../support/fixtures';
import { bookVehicle, createVehicle, logFuel, openTrip, openVehicle } from '../support/fleet-steps';
import { captureScreen, demoLogins } from './capture';

const LONG_PLATE = 'NORFIELD-2048-KT-XL';
const LONG_MODEL = 'Mercedes-Benz Sprinter 519 CDI extra long with a high roof and tail lift';

test('fleet, vehicle and trips', async ({ app }) => {
  await app.openHome(demoLogins.manager, 'Norfield');
  await openVehicle(app);
  await app.waitForContent();
  await captureScreen(app, 'fleet-vehicle');

  await app.pressButton('End trip');
  await app.getField('Odometer (km)').fill('48330');
  await captureScreen(app, 'fleet-trip-end');
  await app.pressButton('Close');
  await app.answerConfirmation('Discard');

  await app.pressButton(/^Fuel · 52/);
  await captureScreen(app, 'fleet-log');
  await app.pressButton('Back');

  await app.pressButton('See all, Past trips');
  await captureScreen(app, 'fleet-history');
  await openTrip(app, 120);
  await captureScreen(app, 'fleet-trip');

  await app.pressButton(/^Vehicle/);
  await app.pressButton('Back');
  await captureScreen(app, 'fleet-list');
});

test('fleet forms', async ({ app, company }) => {
  await app.openHome(company.admin);
  await app.openModule('Fleet');
  await captureScreen(app, 'fleet-empty');

  await app.pressButton('New vehicle');
  await app.pressButton('Add vehicle');
  await captureScreen(app, 'fleet-vehicle-form-invalid');

  await app.getField('Plate').fill(LONG_PLATE);
  await app.getField('Model').fill(LONG_MODEL);
  await app.getField('Odometer (km)').fill('1204500');
  await app.pressButton('Add vehicle');
  await app.pressButton(new RegExp(`^${LONG_PLATE}`));
  await captureScreen(app, 'fleet-vehicle-long-names');

  await app.pressButton('Book vehicle');
  await captureScreen(app, 'fleet-booking-form');
  await app.pressButton('Close');

  await app.pressButton('Drive now');
  await captureScreen(app, 'fleet-drive-now');
  await app.pressButton('Close');

  await app.pressButton('Add');
  await app.pressButton('Save');
  await captureScreen(app, 'fleet-log-form-invalid');
  await app.pressButton('Close');

  await app.runMenuAction('Put in maintenance');
  await app.answerConfirmation('Put in maintenance');
  await app.pressButton('More actions');
  await captureScreen(app, 'fleet-vehicle-menu');
});

test('fleet offline, pending and rejected', async ({ app, company }) => {
  const vehicle = await createVehicle(company);
  const api = await company.connectAs(company.manager);
  await app.openHome(company.member);
  await openVehicle(app);
  await app.waitForContent();
  await app.goOffline();
  await bookVehicle(app);
  await logFuel(app, { amount: '71.20', litres: '41.75' });
  await captureScreen(app, 'fleet-offline');

  await app.pressButton(/Not confirmed yet/);
  await captureScreen(app, 'fleet-booking-pending');
  await app.pressButton('Start trip');
  await captureScreen(app, 'fleet-trip-start');
  await app.pressButton('Close');

  await api.post('/bookings', {
    vehicleId: vehicle.id,
    startAt: new Date(),
    endAt: addHours(new Date(), 1),
  });
  await app.goOnline();
  await expect(app.getText('Not booked')).toBeVisible();
  await captureScreen(app, 'fleet-booking-rejected');
  await app.pressButton('Review');
  await captureScreen(app, 'fleet-unsent-changes');

  await app.pressButton('Change times');
  await expect(app.getButton('Use it')).toBeVisible();
  await captureScreen(app, 'fleet-booking-form-overlap');
});

test('a large fleet and a log entry', async ({ app, company }) => {
  const plates = Array.from({ length: 8 }, (_value, index) => `WL-10${index}-KT`);
  await Promise.all(plates.map((plate) => createVehicle(company, { plate })));
  await createVehicle(company, { plate: LONG_PLATE, model: LONG_MODEL, odometerKm: 1_204_500 });
  await app.openHome(company.admin);
  await app.openModule('Fleet');
  await captureScreen(app, 'fleet-list-long-names');

  await app.pressButton(new RegExp(`^${LONG_PLATE}`));
  await logFuel(app, { amount: '71.20', litres: '41.75' });
  await app.pressButton(/^Fuel · 41/);
  await app.pressButton('More actions');
  await captureScreen(app, 'fleet-log-menu');
});
