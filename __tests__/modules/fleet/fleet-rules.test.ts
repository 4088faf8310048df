import '../../../src/i18n';
import { calculateFuelConsumption } from '../../../src/modules/fleet/fuel-consumption';
import { findFreeTimeRange, suggestImmediateRange } from '../../../src/modules/fleet/schedule';
import { createLogFormSchema, getNewLogValues } from '../../../src/modules/fleet/vehicle-log-form';
import { applyFleetActivity } from '../../../src/modules/fleet/vehicle-state';
import { buildActiveTrip, buildBooking, buildTimeRange, buildVehicle } from '../../factories/fleet';
import { setFakeLocale } from '../../support/fake-locale';

describe('the log form under de-DE', () => {
  function parseValues(changes) {
    setFakeLocale({ languageTag: 'de-DE', decimalSeparator: ',', digitGroupingSeparator: '.' });
    const values = { ...getNewLogValues(buildVehicle(), 'EUR'), amount: '70', ...changes };
    return createLogFormSchema(values).safeParse(values);
  }

  it.each([
    ['41,75', '41.75'],
    ['41.75', '41.75'],
    ['', null],
  ])('reads the litres "%s" as %s', (litres, expectedLitres) => {
    expect(parseValues({ litres }).data.litres).toBe(expectedLitres);
  });

  it.each(['4.175', '0', '-5', '10000'])('refuses the litres "%s"', (litres) => {
    expect(parseValues({ litres }).success).toBe(false);
  });

  it('drops the litres of a maintenance log', () => {
    expect(parseValues({ type: 'maintenance', litres: '40' }).data.litres).toBeNull();
  });
});

describe('calculateFuelConsumption', () => {
  it.each([
    ['one fill', undefined, [[10_000, '40']]],
    [
      'two fills',
      8,
      [
        [10_500, '40'],
        [10_000, '55'],
      ],
    ],
    [
      'a fill without litres',
      6,
      [
        [11_000, '30'],
        [10_500, null],
        [10_000, '55'],
      ],
    ],
    [
      'no distance',
      undefined,
      [
        [10_000, '5'],
        [10_000, '55'],
      ],
    ],
  ])('for %s is %s', (_description, expectedConsumption, fills) => {
    const logs = fills.map(([odometerKm, litres]) => ({ type: 'fuel', odometerKm, litres }));

    expect(calculateFuelConsumption(logs)).toBe(expectedConsumption);
  });
});

describe('suggested times', () => {
  const bookings = [buildTimeRange('10:30', '12:00'), buildTimeRange('13:00', '14:00')];

  it('skip a gap that is too short', () => {
    expect(findFreeTimeRange(buildTimeRange('11:00', '13:00'), bookings)).toEqual(
      buildTimeRange('14:00', '16:00'),
    );
  });

  it('end an immediate trip at the next booking', () => {
    expect(suggestImmediateRange(bookings, new Date())).toEqual(buildTimeRange('09:41', '10:30'));
  });
});

describe('applyFleetActivity', () => {
  function applyActivity(vehicleFields, activity) {
    return applyFleetActivity(buildVehicle(vehicleFields), {
      bookings: [],
      hasAllBookings: true,
      pendingLogs: [],
      now: new Date(),
      ...activity,
    });
  }

  it.each([
    ['booked', 'a present reservation', {}, { bookings: [buildBooking()] }],
    [
      'available',
      "another vehicle's reservation",
      { id: 'vehicle-2' },
      { bookings: [buildBooking()] },
    ],
    [
      'maintenance',
      'maintenance and a reservation',
      { isInMaintenance: true },
      { bookings: [buildBooking()] },
    ],
    [
      'in_use',
      'maintenance and a trip',
      { isInMaintenance: true },
      { bookings: [buildActiveTrip()] },
    ],
    [
      'in_use',
      'that status and unloaded bookings',
      { status: 'in_use' },
      { hasAllBookings: false },
    ],
  ])('gives the status %s for %s', (expectedStatus, _description, vehicleFields, activity) => {
    expect(applyActivity(vehicleFields, activity).status).toBe(expectedStatus);
  });

  it("raises the odometer to an unsent log's reading", () => {
    const pendingLogs = [{ vehicleId: 'vehicle-1', odometerKm: 10_080, syncState: 'pending' }];

    expect(applyActivity({}, { pendingLogs }).odometerKm).toBe(10_080);
  });

  it("keeps an admin's correction of an earlier reading", () => {
    const bookings = [buildActiveTrip({ odometerOut: 100_000 })];

    expect(applyActivity({ updatedAt: '2027-01-14T08:30:00.000Z' }, { bookings }).odometerKm).toBe(
      10_000,
    );
  });
});
