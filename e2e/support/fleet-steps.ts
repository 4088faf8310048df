import { expect } from '@playwright/test';

export const VEHICLE_PLATE = 'NF-204-KT';

/** Adds a free vehicle at 10,000 km over HTTP, and returns it. */
export async function createVehicle(company, fields = {}) {
  const api = await company.connectAs(company.admin);
  return api.post('/vehicles', {
    plate: VEHICLE_PLATE,
    model: 'Ford Transit Custom',
    odometerKm: 10_000,
    ...fields,
  });
}

async function waitForHeading(app, name) {
  await expect(app.getByRole('heading', name)).toBeVisible();
}

/** Opens a vehicle from Home. The steps below start and end on that screen, unless they say otherwise. */
export async function openVehicle(app, plate = VEHICLE_PLATE) {
  await app.openModule('Fleet');
  await app.pressButton(new RegExp(`^${plate}.* km$`));
  await waitForHeading(app, 'Vehicle');
}

/** Sets the open booking form's times to HTML input values, such as 2027-01-18T09:00. */
export async function pickBookingTimes(app, { start, end }) {
  await app.pressButton(/^From/);
  await app.pickDate(start);
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  await app.pressButton(/^Until/);
  await app.pickDate(end);
}

/** Books the suggested times: on a free vehicle, two hours from the next quarter hour. */
export async function bookVehicle(app) {
  await app.pressButton('Book');
  await app.pressButton('Confirm booking');
  await waitForHeading(app, 'Vehicle');
}

/** Opens the form `formName` (Start trip or End trip), and submits a reading. */
export async function submitOdometer(app, formName, odometerKm) {
  await app.pressButton(formName);
  await app.getField('Odometer (km)').fill(String(odometerKm));
  await app.pressButton(formName);
}

export async function startTrip(app, odometerKm = 10_000) {
  await submitOdometer(app, 'Start trip', odometerKm);
  await waitForHeading(app, 'Vehicle');
}

export async function endTrip(app, odometerKm) {
  await submitOdometer(app, 'End trip', odometerKm);
  await waitForHeading(app, 'Trip');
  await app.pressButton('Back');
  await waitForHeading(app, 'Vehicle');
}

/** `receipt` is a photo from `buildPhotoFile`. */
export async function logFuel(app, { amount, litres, receipt }) {
  await app.pressButton('Add');
  await app.getField('Amount').fill(amount);
  await app.getField('Litres').fill(litres);
  if (receipt) {
    await app.pressButton('Add a receipt');
    await app.pickFiles('Choose from photos', [receipt]);
    await expect(app.getButton(`Open ${receipt.name}`)).toBeVisible();
  }
  await app.pressButton('Save');
  await waitForHeading(app, 'Vehicle');
}

/** Opens a past trip by its distance, and stays on its screen, which offers "Claim an expense". */
export async function openTrip(app, distanceKm) {
  await app.pressButton(new RegExp(` ${distanceKm} km$`));
  await waitForHeading(app, 'Trip');
}
