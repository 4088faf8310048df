import { useMemo } from 'react';
import { overlayPendingItems, type Synced } from '../../offline/pending-overlay';
import { compareStrings } from '../../utils/compare';
import { useList, type ListDefinition, type ListResult } from '../lists';
import { useRecordOutboxItems, useResourceOutboxItems } from '../outbox';
import { useRecord, type RecordResult } from '../records';
import { buildRequest, type Schemas } from '../request';
import { useDomainScope } from '../scope';

export type VehicleLog = Schemas['VehicleLog'];

export const VEHICLE_LOG_TYPES: VehicleLog['type'][] = ['fuel', 'maintenance'];

export function defineLogList(domainId: string, vehicleId: string): ListDefinition<VehicleLog> {
  return {
    resourceType: 'vehicleLog',
    request: buildRequest('get', '/domains/{domainId}/vehicles/{vehicleId}/logs', {
      path: { domainId, vehicleId },
    }),
    where: { vehicleId },
    compareRecords: (left, right) =>
      compareStrings(right.date, left.date) || compareStrings(right.createdAt, left.createdAt),
  };
}

/** A vehicle's logs, newest first. */
export function useVehicleLogs(vehicleId: string): ListResult<VehicleLog> {
  const { domainId } = useDomainScope();
  const logs = useList(useMemo(() => defineLogList(domainId, vehicleId), [domainId, vehicleId]));
  // The server answers 404 for a vehicle that is still in the outbox, where all of its logs are too.
  const isVehicleUnsent = useRecordOutboxItems(vehicleId).some((item) => item.effect === 'create');
  return isVehicleUnsent ? { ...logs, status: 'ready' } : logs;
}

export function useVehicleLog(vehicleId: string, logId: string): RecordResult<VehicleLog> {
  const { domainId } = useDomainScope();
  return useRecord(
    'vehicleLog',
    logId,
    buildRequest('get', '/domains/{domainId}/vehicles/{vehicleId}/logs/{logId}', {
      path: { domainId, vehicleId, logId },
    }),
  );
}

/** The new logs of all vehicles that are waiting in the outbox. */
export function usePendingVehicleLogs(): Synced<VehicleLog>[] {
  const pendingCreates = useResourceOutboxItems('vehicleLog').filter(
    (item) => item.effect === 'create' && item.state === 'pending',
  );
  return overlayPendingItems<VehicleLog>([], pendingCreates);
}
