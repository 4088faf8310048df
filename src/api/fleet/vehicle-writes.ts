import { buildRequest, type Schemas } from '../request';
import type { DomainScope } from '../scope';
import type { Write } from '../writes';
import type { Vehicle } from './vehicle-queries';

export type VehicleInput = Pick<Vehicle, 'id' | 'plate' | 'model' | 'odometerKm'>;

export function buildVehicleCreate({ domainId }: DomainScope, input: VehicleInput): Write<Vehicle> {
  return {
    op: 'vehicle.create',
    effect: 'create',
    title: input.plate,
    record: {
      ...input,
      domainId,
      status: 'available',
      isInMaintenance: false,
      isArchived: false,
      updatedAt: new Date().toISOString(),
      permissions: { canEdit: true },
    },
    request: buildRequest('post', '/domains/{domainId}/vehicles', {
      path: { domainId },
      body: input,
    }),
    supersededOps: ['vehicle.update'],
  };
}

export function buildVehicleUpdate(
  vehicle: Vehicle,
  changes: Schemas['UpdateVehicleInput'],
): Write<Vehicle> {
  const isStatusChange = 'status' in changes || 'isArchived' in changes;
  return {
    op: isStatusChange ? 'vehicle.changeStatus' : 'vehicle.update',
    effect: 'update',
    title: changes.plate ?? vehicle.plate,
    record: vehicle,
    patch: {
      ...changes,
      ...(changes.status && { isInMaintenance: changes.status === 'maintenance' }),
      // A corrected odometer supersedes the readings that were taken before it.
      ...('odometerKm' in changes && { updatedAt: new Date().toISOString() }),
    },
    request: buildRequest('patch', '/domains/{domainId}/vehicles/{vehicleId}', {
      path: { domainId: vehicle.domainId, vehicleId: vehicle.id },
      body: changes,
    }),
  };
}
