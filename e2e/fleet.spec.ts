import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { buildPhotoFile } from './support/files';
import { expect, test } from './support/fixtures';
import {
  bookVehicle,
  createVehicle,
  endTrip,
  logFuel,
  openVehicle,
  pickBookingTimes,
  startTrip,
  submitOdometer,
  VEHICLE_PLATE,
} from './support/fleet-steps';

const BOOKING_DAY = lightFormat(addDays(new Date(), 3), 'yyyy-MM-dd');
const OVERLAP_MESSAGE = /^Max Keller already has this vehicle from .*09:00 to .*12:00\.$/;

async function reserveMorning(company, vehicle) {
  const api = await company.connectAs(company.manager);
  await api.post('/bookings', {
    vehicleId: vehicle.id,
    startAt: new Date(`${BOOKING_DAY}T09:00`),
    endAt: new Date(`${BOOKING_DAY}T12:00`),
  });
  return api;
}

async function submitMiddayBooking(app) {
  await app.pressButton('Book');
  await pickBookingTimes(app, { start: `${BOOKING_DAY}T11:00`, end: `${BOOKING_DAY}T13:00` });
  await app.pressButton('Confirm booking');
}

test('Acceptance 7: Booking overlap', async ({ app, company }) => {
  const api = await reserveMorning(company, await createVehicle(company));
  await app.openHome(company.member);
  await openVehicle(app);

  await submitMiddayBooking(app);

  await expect(app.getText(OVERLAP_MESSAGE)).toBeVisible();
  expect((await api.get('/bookings')).items).toHaveLength(1);
});

test('Acceptance 8: Odometer check', async ({ app, company }) => {
  await createVehicle(company);
  const api = await company.connectAs(company.member);
  await app.openHome(company.member);
  await openVehicle(app);
  await bookVehicle(app);
  await startTrip(app, 10_000);

  await submitOdometer(app, 'End trip', 9990);
  await expect(
    app.getText('The reading cannot be lower than at the start, 10,000 km.'),
  ).toBeVisible();

  await app.getField('Odometer (km)').fill('10120');
  await app.pressButton('End trip');
  await expect(app.getText('Finished')).toBeVisible();
  await expect(app.getText('120 km')).toBeVisible();
  await expect.poll(() => api.get('/bookings')).toMatchObject({ items: [{ distanceKm: 120 }] });
});

test('a booking that is refused after going online moves to a free time', async ({
  app,
  company,
}) => {
  const vehicle = await createVehicle(company);
  await app.openHome(company.member);
  await openVehicle(app);
  await app.waitForContent();
  await app.goOffline();
  await submitMiddayBooking(app);
  await expect(app.getText('Not confirmed yet')).toBeVisible();
  const api = await reserveMorning(company, vehicle);

  await app.goOnline();
  await app.pressButton(/Not booked$/);
  await app.pressButton('Review');
  await expect(app.getText(OVERLAP_MESSAGE)).toBeVisible();
  await app.pressButton('Change times');
  await app.pressButton('Use it');
  await app.pressButton('Save');

  await expect(app.getText('Everything is sent')).toBeVisible();
  expect(await api.get(`/bookings?userId=${company.member.userId}`)).toMatchObject({
    items: [{ startAt: new Date(`${BOOKING_DAY}T12:00`).toISOString() }],
  });
});

test('a vehicle is added, driven and refuelled offline', async ({ app, company }) => {
  const api = await company.connectAs(company.admin);
  await app.openHome(company.admin);
  await app.openModule('Fleet');
  await expect(app.getText('No vehicles yet')).toBeVisible();
  await app.goOffline();

  await app.pressButton('New vehicle');
  await app.getField('Plate').fill(VEHICLE_PLATE);
  await app.getField('Model').fill('Ford Transit Custom');
  await app.getField('Odometer (km)').fill('10000');
  await app.pressButton('Add vehicle');
  await app.pressButton(new RegExp(`^${VEHICLE_PLATE}`));
  await app.pressButton('Drive now');
  await app.pressButton('Start trip');
  await expect(app.getText('In use')).toBeVisible();
  await endTrip(app, 10_120);
  await logFuel(app, { amount: '71.20', litres: '41,75', receipt: await buildPhotoFile() });
  await expect(app.getText('Available')).toBeVisible();
  await expect(app.getText('10,120')).toBeVisible();

  await app.goOnline();
  await expect.poll(() => api.get('/vehicles')).toMatchObject({ items: [{ odometerKm: 10_120 }] });
  const [vehicle] = (await api.get('/vehicles')).items;
  await expect
    .poll(() => api.get(`/vehicles/${vehicle.id}/logs`))
    .toMatchObject({
      items: [{ amount: '71.20', litres: '41.75', receipt: { mime: 'image/jpeg' } }],
    });
});
