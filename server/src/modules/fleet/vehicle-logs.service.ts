import { Transaction, type FindOptions } from 'sequelize';
import { Domain } from '../../database/models/domain.js';
import { VehicleLog, type VehicleLogRow } from '../../database/models/vehicle-log.js';
import type { CallerMembership } from '../../http/authentication.js';
import { assertAllowed, createValidationError, requireRecord } from '../../http/errors.js';
import { assertCurrencyPrecision } from '../../http/money.js';
import {
  findPage,
  mapPage,
  NEWEST_FIRST,
  type Page,
  type PageOrder,
  type PageQuery,
} from '../../http/pagination.js';
import { dateSchema } from '../../http/schemas.js';
import { detachFiles, replaceReceipts } from '../files/file-references.js';
import { canEditVehicleLog } from './fleet.policy.js';
import type {
  CreateVehicleLogInput,
  UpdateVehicleLogInput,
  VehicleLogParams,
  VehicleLogResponse,
} from './vehicle-logs.schemas.js';
import { advanceOdometer, findVehicle, findVehicleForUpdate } from './vehicles.service.js';

const DATE_ORDER: PageOrder = {
  direction: 'DESC',
  keys: { date: dateSchema, ...NEWEST_FIRST.keys },
};

function serializeLog(membership: CallerMembership, log: VehicleLogRow): VehicleLogResponse {
  const canEdit = canEditVehicleLog(membership, log);
  return {
    ...log,
    receiptKey: log.receipt?.storageKey ?? null,
    permissions: { canEdit, canDelete: canEdit },
  };
}

async function findLog(
  { domainId }: CallerMembership,
  { vehicleId, logId }: VehicleLogParams,
  options: FindOptions,
): Promise<VehicleLog> {
  return requireRecord(
    await VehicleLog.findOne({ ...options, where: { domainId, vehicleId, id: logId } }),
    `Vehicle log ${logId}`,
  );
}

async function getDefaultCurrency(domainId: string): Promise<string> {
  const domain = await Domain.findByPk(domainId, { raw: true, rejectOnEmpty: true });
  return domain.defaultCurrency;
}

function validateLog(log: VehicleLog): void {
  assertCurrencyPrecision(log.amount, log.currency);
  if (log.type === 'maintenance' && log.litres) {
    throw createValidationError([
      { path: 'litres', message: 'Expected null when type is maintenance' },
    ]);
  }
}

async function setReceipt(
  membership: CallerMembership,
  log: VehicleLog,
  receiptKey: string | null,
): Promise<void> {
  const [receipt = null] = await replaceReceipts(
    membership,
    { recordType: 'vehicle_log', recordId: log.id },
    receiptKey ? [receiptKey] : [],
  );
  log.set({ receipt });
}

export async function listVehicleLogs(
  membership: CallerMembership,
  vehicleId: string,
  query: PageQuery,
): Promise<Page<VehicleLogResponse>> {
  await findVehicle(membership, vehicleId, { raw: true });
  const page = await findPage(VehicleLog, { where: { vehicleId }, order: DATE_ORDER, page: query });
  return mapPage(page, (log) => serializeLog(membership, log));
}

export async function getVehicleLog(
  membership: CallerMembership,
  params: VehicleLogParams,
): Promise<VehicleLogResponse> {
  return serializeLog(membership, await findLog(membership, params, { raw: true }));
}

export async function createVehicleLog(
  membership: CallerMembership,
  vehicleId: string,
  { receiptKey, ...fields }: CreateVehicleLogInput,
): Promise<VehicleLogResponse> {
  const { domainId, userId: authorId } = membership;
  const vehicle = await findVehicleForUpdate(membership, vehicleId);
  const currency = fields.currency ?? (await getDefaultCurrency(domainId));
  const log = VehicleLog.build({ ...fields, currency, domainId, vehicleId, authorId });
  validateLog(log);

  if (receiptKey) {
    await setReceipt(membership, log, receiptKey);
  }
  await advanceOdometer(vehicle, log.odometerKm);
  await log.save();
  return serializeLog(membership, log.get());
}

export async function updateVehicleLog(
  membership: CallerMembership,
  params: VehicleLogParams,
  { receiptKey, ...fields }: UpdateVehicleLogInput,
): Promise<VehicleLogResponse> {
  const vehicle = await findVehicleForUpdate(membership, params.vehicleId);
  const log = await findLog(membership, params, { lock: Transaction.LOCK.UPDATE });
  assertAllowed(canEditVehicleLog(membership, log), `edit vehicle log ${log.id}`);
  validateLog(log.set(fields));

  if (receiptKey !== undefined) {
    await setReceipt(membership, log, receiptKey);
  }
  // An unchanged reading must not undo an admin's correction of the vehicle's odometer.
  if (log.changed('odometerKm')) {
    await advanceOdometer(vehicle, log.odometerKm);
  }
  await log.save();
  // Reading the row back gives its decimals PostgreSQL's formatting.
  return getVehicleLog(membership, params);
}

export async function deleteVehicleLog(
  membership: CallerMembership,
  params: VehicleLogParams,
): Promise<void> {
  const log = await findLog(membership, params, { lock: Transaction.LOCK.UPDATE });
  assertAllowed(canEditVehicleLog(membership, log), `delete vehicle log ${log.id}`);

  await detachFiles({ recordType: 'vehicle_log', recordId: log.id });
  await log.destroy();
}
