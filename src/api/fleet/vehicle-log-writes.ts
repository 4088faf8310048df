import { t } from 'i18next';
import { formatMoney } from '../../i18n/format-numbers';
import { joinCaption } from '../../utils/text';
import { buildRequest } from '../request';
import type { DomainScope } from '../scope';
import type { Write } from '../writes';
import type { VehicleLog } from './vehicle-log-queries';
import type { Vehicle } from './vehicle-queries';

export type VehicleLogInput = Pick<
  VehicleLog,
  'id' | 'type' | 'date' | 'amount' | 'currency' | 'litres' | 'odometerKm' | 'note' | 'receipt'
>;

const LOG_PATH = '/domains/{domainId}/vehicles/{vehicleId}/logs/{logId}';

function getLogPath(log: VehicleLog): { domainId: string; vehicleId: string; logId: string } {
  return { domainId: log.domainId, vehicleId: log.vehicleId, logId: log.id };
}

function formatWriteTitle({ type, amount, currency }: VehicleLogInput): string {
  return joinCaption(t(`fleet.log.types.${type}`), formatMoney(amount, currency));
}

export function buildVehicleLogCreate(
  { domainId, userId }: DomainScope,
  vehicle: Vehicle,
  input: VehicleLogInput,
): Write<VehicleLog> {
  const { receipt, ...fields } = input;
  const receiptKey = receipt?.storageKey ?? null;
  return {
    op: 'vehicleLog.create',
    effect: 'create',
    title: formatWriteTitle(input),
    subtitle: vehicle.plate,
    record: {
      ...input,
      receiptKey,
      domainId,
      vehicleId: vehicle.id,
      authorId: userId,
      createdAt: new Date().toISOString(),
      permissions: { canEdit: true, canDelete: true },
    },
    referencedIds: [vehicle.id],
    files: receipt ? [receipt] : [],
    request: buildRequest('post', '/domains/{domainId}/vehicles/{vehicleId}/logs', {
      path: { domainId, vehicleId: vehicle.id },
      body: { ...fields, receiptKey },
    }),
    supersededOps: ['vehicleLog.update'],
  };
}

export function buildVehicleLogUpdate(
  log: VehicleLog,
  changes: Partial<VehicleLogInput>,
): Write<VehicleLog> {
  const { receipt, ...fields } = changes;
  const body = {
    ...fields,
    ...(receipt !== undefined && { receiptKey: receipt?.storageKey ?? null }),
  };
  return {
    op: 'vehicleLog.update',
    effect: 'update',
    title: formatWriteTitle({ ...log, ...changes }),
    record: log,
    patch: { ...changes, ...body },
    files: receipt ? [receipt] : [],
    request: buildRequest('patch', LOG_PATH, { path: getLogPath(log), body }),
  };
}

export function buildVehicleLogDelete(log: VehicleLog): Write<VehicleLog> {
  return {
    op: 'vehicleLog.delete',
    effect: 'delete',
    title: formatWriteTitle(log),
    record: log,
    request: buildRequest('delete', LOG_PATH, { path: getLogPath(log) }),
  };
}
