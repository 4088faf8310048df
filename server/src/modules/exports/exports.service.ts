import { tz } from '@date-fns/tz';
import { endOfDay } from 'date-fns/endOfDay';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { Op, type Attributes, type Model, type ModelStatic, type WhereOptions } from 'sequelize';
import { selectRows } from '../../database/connection.js';
import { Booking } from '../../database/models/booking.js';
import { Claim } from '../../database/models/claim.js';
import { Vehicle } from '../../database/models/vehicle.js';
import type { CallerMembership } from '../../http/authentication.js';
import { assertAllowed } from '../../http/errors.js';
import { findPage, type PageOrder } from '../../http/pagination.js';
import { dateSchema, idSchema, instantInputSchema } from '../../http/schemas.js';
import { buildClaimVisibilityScope } from '../claims/claims.policy.js';
import { isAdmin } from '../domains/domains.policy.js';
import { getDistanceKm } from '../fleet/bookings.service.js';
import type { CsvCell, CsvTable } from './csv-response.js';
import type { ExportQuery } from './exports.schemas.js';

const BATCH_SIZE = 1000;
const CLAIM_ORDER: PageOrder = { direction: 'ASC', keys: { date: dateSchema, id: idSchema } };
const TRIP_ORDER: PageOrder = {
  direction: 'ASC',
  keys: { tripEndedAt: instantInputSchema, id: idSchema },
};

interface Person {
  id: string;
  name: string;
  email: string;
}

interface TableDefinition<Row> {
  where: WhereOptions<Row>;
  order: PageOrder;
  /** Each column's heading, with the function that returns its cell. */
  columns: Record<string, (row: Row) => CsvCell>;
}

async function* generateRows<Instance extends Model>(
  model: ModelStatic<Instance>,
  { where, order, columns }: TableDefinition<Attributes<Instance>>,
): AsyncGenerator<CsvCell[]> {
  yield Object.keys(columns);
  let cursor: string | undefined;
  do {
    const page = await findPage(model, { where, order, page: { limit: BATCH_SIZE, cursor } });
    yield* page.items.map((row) => Object.values(columns).map((getCell) => getCell(row)));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

async function findPeopleById(domainId: string): Promise<Map<string | null, Person>> {
  const people = await selectRows<Person>(
    'SELECT id, display_name AS name, email FROM users JOIN memberships ON user_id = id WHERE domain_id = $domainId',
    { domainId },
  );
  return new Map(people.map((person) => [person.id, person]));
}

function formatInstant(instant: Date | null, timeZone: string): CsvCell {
  return instant && format(instant, 'yyyy-MM-dd HH:mm', { in: tz(timeZone) });
}

/** The claims, other than drafts, whose expense date is in the range. */
export async function exportClaims(
  membership: CallerMembership,
  { from, to, timeZone, decimalSeparator }: ExportQuery,
): Promise<CsvTable> {
  assertAllowed(isAdmin(membership), 'export claims');
  const people = await findPeopleById(membership.domainId);
  const rows = generateRows(Claim, {
    where: {
      status: { [Op.ne]: 'draft' },
      date: { [Op.between]: [from, to] },
      [Op.and]: buildClaimVisibilityScope(membership),
    },
    order: CLAIM_ORDER,
    columns: {
      Date: (claim) => claim.date,
      Claimant: (claim) => people.get(claim.userId)?.name,
      'E-mail': (claim) => people.get(claim.userId)?.email,
      Category: (claim) => claim.category,
      Description: (claim) => claim.description,
      Amount: (claim) => claim.amount.replace('.', decimalSeparator),
      Currency: (claim) => claim.currency,
      Status: (claim) => claim.status,
      Receipts: (claim) => claim.receipts.length,
      Submitted: (claim) => formatInstant(claim.submittedAt, timeZone),
      Reviewer: (claim) => people.get(claim.reviewerId)?.name,
      'Review note': (claim) => claim.reviewNote,
      Paid: (claim) => formatInstant(claim.paidAt, timeZone),
      'Paid by': (claim) => people.get(claim.paidBy)?.name,
      'Claim id': (claim) => claim.id,
      'Trip id': (claim) => claim.bookingId,
    },
  });
  return { name: 'claims', rows };
}

/** The trips that ended in the range. */
export async function exportTrips(
  membership: CallerMembership,
  { from, to, timeZone }: ExportQuery,
): Promise<CsvTable> {
  assertAllowed(isAdmin(membership), 'export trips');
  const { domainId } = membership;
  const people = await findPeopleById(domainId);
  const vehicles = new Map(
    (await Vehicle.findAll({ where: { domainId }, raw: true })).map((vehicle) => [
      vehicle.id,
      vehicle,
    ]),
  );
  const rangeStart = new Date(parseISO(from, { in: tz(timeZone) }));
  const rangeEnd = new Date(endOfDay(parseISO(to, { in: tz(timeZone) })));
  const rows = generateRows(Booking, {
    where: { domainId, status: 'finished', tripEndedAt: { [Op.between]: [rangeStart, rangeEnd] } },
    order: TRIP_ORDER,
    columns: {
      Started: (trip) => formatInstant(trip.tripStartedAt, timeZone),
      Ended: (trip) => formatInstant(trip.tripEndedAt, timeZone),
      Plate: (trip) => vehicles.get(trip.vehicleId)?.plate,
      Model: (trip) => vehicles.get(trip.vehicleId)?.model,
      Driver: (trip) => people.get(trip.userId)?.name,
      'Odometer out (km)': (trip) => trip.odometerOut,
      'Odometer in (km)': (trip) => trip.odometerIn,
      'Distance (km)': getDistanceKm,
      'Trip id': (trip) => trip.id,
    },
  });
  return { name: 'trips', rows };
}
