import { addMinutes } from 'date-fns/addMinutes';
import { minutesInHour } from 'date-fns/constants';
import { startOfHour } from 'date-fns/startOfHour';
import { Booking } from '../../src/database/models/booking.js';
import { VehicleLog } from '../../src/database/models/vehicle-log.js';
import { Vehicle } from '../../src/database/models/vehicle.js';
import { renderReceiptPhoto } from '../render-files.js';
import type { DemoCompany, PersonKey } from './company.js';
import { formatRelativeDate, getRelativeInstant, getWorkingInstant } from './dates.js';
import { seedFile } from './files.js';

/** A log with `litres` is a fuel log, and any other is a maintenance log. */
interface DemoLog {
  author: PersonKey;
  dayOffset: number;
  odometerKm: number;
  amount: string;
  litres?: string;
  note?: string;
}

interface DemoVehicle {
  plate: string;
  model: string;
  odometerKm: number;
  isInMaintenance?: boolean;
  isArchived?: boolean;
  activeDriver?: PersonKey;
  /** Working hours from the start of the current hour. */
  imminentReservation?: [driver: PersonKey, startHourOffset: number, endHourOffset: number];
  reservations?: [driver: PersonKey, dayOffset: number, startTime: string, endTime: string][];
  /** Newest first. */
  trips?: [driver: PersonKey, dayOffset: number, distanceKm: number][];
  /** Newest first. The newest one gets a receipt. */
  logs?: DemoLog[];
}

const NORFIELD_VEHICLES: DemoVehicle[] = [
  {
    plate: 'NF-204-KT',
    model: 'Ford Transit Custom',
    odometerKm: 48_210,
    activeDriver: 'maya',
    imminentReservation: ['jon', 4, 6],
    reservations: [
      ['tomas', 2, '08:00', '12:30'],
      ['maya', 4, '13:00', '17:00'],
    ],
    trips: [
      ['maya', -2, 120],
      ['jon', -3, 215],
      ['tomas', -5, 340],
      ['maya', -7, 185],
      ['jon', -8, 280],
      ['anna', -16, 410],
    ],
    logs: [
      { author: 'jon', dayOffset: -3, odometerKm: 47_980, amount: '89.60', litres: '52.4' },
      {
        author: 'anna',
        dayOffset: -7,
        odometerKm: 47_350,
        amount: '240.00',
        note: 'Oil change and new wiper blades.',
      },
      { author: 'maya', dayOffset: -8, odometerKm: 47_310, amount: '83.10', litres: '48.6' },
      { author: 'anna', dayOffset: -16, odometerKm: 46_700, amount: '86.45', litres: '50.2' },
    ],
  },
  {
    plate: 'NF-117-RB',
    model: 'Volkswagen Caddy',
    odometerKm: 10_000,
    trips: [
      ['jon', -1, 64],
      ['maya', -6, 92],
    ],
    logs: [{ author: 'maya', dayOffset: -6, odometerKm: 9900, amount: '71.20', litres: '41.75' }],
  },
  {
    plate: 'NF-318-LM',
    model: 'Renault Trafic',
    odometerKm: 73_455,
    imminentReservation: ['priya', -1, 5],
    reservations: [
      ['jon', 2, '08:30', '15:00'],
      ['ewa', 3, '08:00', '10:00'],
    ],
    trips: [['ewa', -4, 148]],
  },
  {
    plate: 'NF-452-EV',
    model: 'Škoda Enyaq',
    odometerKm: 21_930,
    reservations: [['anna', 1, '09:00', '12:00']],
    trips: [['anna', -3, 236]],
  },
  {
    plate: 'NF-509-TD',
    model: 'Mercedes-Benz Sprinter',
    odometerKm: 132_870,
    isInMaintenance: true,
    logs: [
      {
        author: 'anna',
        dayOffset: -1,
        odometerKm: 132_870,
        amount: '615.00',
        note: 'Front brake discs and pads. Waiting for a new calliper.',
      },
    ],
  },
  {
    plate: 'NF-031-AC',
    model: 'Opel Vivaro',
    odometerKm: 214_600,
    isArchived: true,
    trips: [['tomas', -90, 75]],
  },
];

function getWorkingHourStart(hourOffset: number): Date {
  return startOfHour(getWorkingInstant(hourOffset * minutesInHour));
}

async function seedOpenBookings(
  { userIds }: DemoCompany,
  vehicle: Vehicle,
  { activeDriver, imminentReservation, reservations = [] }: DemoVehicle,
): Promise<void> {
  const createReservation = (driver: PersonKey, startAt: Date, endAt: Date): Promise<Booking> =>
    Booking.create({
      domainId: vehicle.domainId,
      vehicleId: vehicle.id,
      userId: userIds[driver],
      status: 'reserved',
      startAt,
      endAt,
    });

  if (activeDriver) {
    const trip = await createReservation(
      activeDriver,
      getWorkingHourStart(-1),
      getWorkingHourStart(2),
    );
    await trip.update({
      status: 'active',
      odometerOut: vehicle.odometerKm,
      tripStartedAt: addMinutes(trip.startAt, 2),
    });
  }
  if (imminentReservation) {
    const [driver, startHourOffset, endHourOffset] = imminentReservation;
    await createReservation(
      driver,
      getWorkingHourStart(startHourOffset),
      getWorkingHourStart(endHourOffset),
    );
  }
  for (const [driver, dayOffset, startTime, endTime] of reservations) {
    await createReservation(
      driver,
      getRelativeInstant(dayOffset, startTime),
      getRelativeInstant(dayOffset, endTime),
    );
  }
}

async function seedTrips(
  { userIds }: DemoCompany,
  vehicle: Vehicle,
  { trips = [] }: DemoVehicle,
): Promise<void> {
  let odometerIn = vehicle.odometerKm;
  for (const [driver, dayOffset, distanceKm] of trips) {
    const startAt = getRelativeInstant(dayOffset, '08:00');
    // Deriving the times from the distance varies them between trips.
    const tripStartedAt = addMinutes(startAt, distanceKm % 45);
    await Booking.create({
      domainId: vehicle.domainId,
      vehicleId: vehicle.id,
      userId: userIds[driver],
      status: 'finished',
      startAt,
      endAt: getRelativeInstant(dayOffset, '17:00'),
      odometerOut: odometerIn - distanceKm,
      odometerIn,
      tripStartedAt,
      tripEndedAt: addMinutes(tripStartedAt, 90 + distanceKm),
    });
    odometerIn -= distanceKm;
  }
}

async function seedLogs(
  company: DemoCompany,
  vehicle: Vehicle,
  { logs = [] }: DemoVehicle,
): Promise<void> {
  for (const [index, { author, dayOffset, ...fields }] of logs.entries()) {
    const log = await VehicleLog.create({
      ...fields,
      domainId: vehicle.domainId,
      vehicleId: vehicle.id,
      authorId: company.userIds[author],
      type: fields.litres ? 'fuel' : 'maintenance',
      date: formatRelativeDate(dayOffset),
      currency: 'EUR',
    });
    if (index === 0) {
      const content = fields.litres
        ? await renderReceiptPhoto('RINGWAY FUEL', `Diesel ${fields.litres} L`, fields.amount)
        : await renderReceiptPhoto('DOCKSIDE GARAGE', 'Parts and labour', fields.amount);
      const receipt = await seedFile(
        company,
        { recordType: 'vehicle_log', recordId: log.id },
        { name: 'receipt.jpg', content, uploader: author },
      );
      await log.update({ receipt });
    }
  }
}

export async function seedFleet(company: DemoCompany): Promise<void> {
  for (const demoVehicle of NORFIELD_VEHICLES) {
    const vehicle = await Vehicle.create({ ...demoVehicle, domainId: company.norfieldId });
    await seedOpenBookings(company, vehicle, demoVehicle);
    await seedTrips(company, vehicle, demoVehicle);
    await seedLogs(company, vehicle, demoVehicle);
  }
  await Vehicle.create({
    domainId: company.brightwellId,
    plate: 'BW-880-HX',
    model: 'Iveco Daily',
    odometerKm: 96_340,
  });
}
