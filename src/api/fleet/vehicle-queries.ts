import { useMemo } from 'react';
import { compareNames } from '../../utils/compare';
import { LIMITS } from '../limits';
import { useList, type ListDefinition, type ListResult } from '../lists';
import { useRecord, type RecordResult } from '../records';
import { buildRequest, type Schemas } from '../request';
import { useDomainScope } from '../scope';

export type Vehicle = Schemas['Vehicle'];

export function defineVehicleList(domainId: string): ListDefinition<Vehicle> {
  return {
    resourceType: 'vehicle',
    request: buildRequest('get', '/domains/{domainId}/vehicles', {
      path: { domainId },
      query: { includeArchived: 'true', limit: LIMITS.pageSize },
    }),
    compareRecords: (left, right) => compareNames(left.plate, right.plate),
    isLoadedWhole: true,
  };
}

/** Every vehicle of the domain, including the archived ones. */
export function useVehicles(): ListResult<Vehicle> {
  const { domainId } = useDomainScope();
  return useList(useMemo(() => defineVehicleList(domainId), [domainId]));
}

export function useVehicle(vehicleId: string): RecordResult<Vehicle> {
  const { domainId } = useDomainScope();
  return useRecord(
    'vehicle',
    vehicleId,
    buildRequest('get', '/domains/{domainId}/vehicles/{vehicleId}', {
      path: { domainId, vehicleId },
    }),
  );
}
