import { screen } from '@testing-library/react-native';
import { buildPage } from '../../factories/accounts';
import {
  buildActiveTrip,
  buildBooking,
  buildFuelLog,
  buildTimeRange,
  buildVehicle,
} from '../../factories/fleet';
import { respondWithError } from '../../support/fake-api';
import { fillField, openTab, pressButton, renderApp, setOnline } from '../../support/render-app';

const ODOMETER_LABEL = 'Odometer (km)';
const VEHICLE_ROW_NAME = /NF-204-KT/;
const START_ROUTE = 'POST /domains/*/bookings/*/start';
const END_ROUTE = 'POST /domains/*/bookings/*/end';

async function openFleet({ vehicles = [buildVehicle()], bookings = [], routes, role } = {}) {
  const app = await renderApp({
    role,
    routes: {
      'GET /domains/*/vehicles': buildPage(vehicles),
      'GET /domains/*/bookings': buildPage(bookings),
      ...routes,
    },
  });
  await openTab('More');
  await pressButton(/^Fleet/);
  return app;
}

async function submitReading(formName, text) {
  await pressButton(formName);
  await fillField(ODOMETER_LABEL, text);
  await pressButton(formName);
}

it.each([
  ['admin', 1],
  ['manager', 0],
])('offers the role %s %i buttons to add a vehicle', async (role, expectedCount) => {
  await openFleet({ vehicles: [], role });

  expect(screen.queryAllByRole('button', { name: 'New vehicle' })).toHaveLength(expectedCount);
});

it('does not offer to book a vehicle in maintenance', async () => {
  await openFleet({ vehicles: [buildVehicle({ isInMaintenance: true })] });

  await pressButton(VEHICLE_ROW_NAME);

  expect(screen.getByRole('button', { name: 'Book vehicle' })).toBeDisabled();
});

it('shows the logs of a vehicle that is first opened offline', async () => {
  await openFleet({ routes: { 'GET /domains/*/vehicles/*/logs': buildPage([buildFuelLog()]) } });
  await setOnline(false);

  await pressButton(VEHICLE_ROW_NAME);

  expect(screen.getByText('Fuel · 41.75 L')).toBeOnTheScreen();
});

it('names the driver of an overlap that only the server knows', async () => {
  const details = { driverName: 'Jon Lindqvist', ...buildTimeRange('09:00', '12:00') };
  await openFleet({
    routes: { 'POST /domains/*/bookings': respondWithError(409, 'overlap', details) },
  });
  await pressButton(VEHICLE_ROW_NAME);
  await pressButton('Book vehicle');

  await pressButton('Confirm booking');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Jon Lindqvist already has this vehicle from 09:00 to 12:00.',
  );
});

it('does not offer to start the trip of a refused booking', async () => {
  await openFleet({
    routes: { 'POST /domains/*/bookings': respondWithError(422, 'vehicle_unknown') },
  });
  await pressButton(VEHICLE_ROW_NAME);
  await setOnline(false);
  await pressButton('Book vehicle');
  await pressButton('Confirm booking');
  await setOnline(true);

  await pressButton(/Not booked/);

  expect(screen.queryByRole('button', { name: 'Start trip' })).toBeNull();
});

it('cancels the booking of "Drive now" when its trip is refused', async () => {
  const { api } = await openFleet({
    routes: {
      'POST /domains/*/bookings': ({ body }) => buildBooking(body),
      [START_ROUTE]: respondWithError(409, 'vehicle_in_use'),
    },
  });
  await pressButton(VEHICLE_ROW_NAME);
  await pressButton('Drive now');

  await pressButton('Start trip');

  expect(api.getRequests('POST /domains/*/bookings/*/cancel')).toHaveLength(1);
});

it.each([
  ['9900', 'That is 100 km less than the last reading, 10,000 km.'],
  ['12001', 'That is 2,001 km more than the last reading, 10,000 km.'],
])('does not start a trip at %s km without confirmation', async (text, message) => {
  const { api, services } = await openFleet({ bookings: [buildBooking()] });
  services.showConfirmation.mockResolvedValue(false);

  await submitReading('Start trip', text);

  expect(services.showConfirmation).toHaveBeenCalledWith(expect.objectContaining({ message }));
  expect(api.getRequests(START_ROUTE)).toEqual([]);
});

it.each([
  ['10120.6', 'Enter whole kilometres.'],
  ['9990', 'The reading cannot be lower than at the start, 10,000 km.'],
])('does not end a trip at %s km', async (text, expectedMessage) => {
  const { api } = await openFleet({ bookings: [buildActiveTrip()] });

  await submitReading('End trip', text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(api.getRequests(END_ROUTE)).toEqual([]);
});

it('does not end a trip at its prefilled reading without confirmation', async () => {
  const { api, services } = await openFleet({ bookings: [buildActiveTrip()] });
  services.showConfirmation.mockResolvedValue(false);

  await submitReading('End trip', '10000');

  expect(api.getRequests(END_ROUTE)).toEqual([]);
});

it('shows the distance while the reading is typed', async () => {
  await openFleet({ bookings: [buildActiveTrip()] });
  await pressButton('End trip');

  await fillField(ODOMETER_LABEL, '10120');

  expect(screen.getByText('120 km')).toBeOnTheScreen();
});

it("updates the vehicle's status and odometer after a trip ends offline", async () => {
  await openFleet({
    vehicles: [buildVehicle({ status: 'in_use' })],
    bookings: [buildActiveTrip()],
  });
  await setOnline(false);

  await submitReading('End trip', '10120');
  await pressButton(/^Vehicle, /);

  expect(screen.getByText('Available')).toBeOnTheScreen();
  expect(screen.getByText('10,120')).toBeOnTheScreen();
});
