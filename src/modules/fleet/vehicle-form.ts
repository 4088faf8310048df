import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { z } from 'zod';
import type { Vehicle } from '../../api/fleet/vehicle-queries';
import type { VehicleInput } from '../../api/fleet/vehicle-writes';
import { LIMITS } from '../../api/limits';
import { createRequiredTextSchema, createTextSchema } from '../../components/forms/text-schemas';
import { createOdometerSchema } from './odometer';

const NON_SEPARATOR_PATTERN = /[^\s-]/;

export type VehicleFormValues = Record<keyof VehicleInput, string>;

export function createVehicleFormSchema(): z.ZodType<VehicleInput, VehicleFormValues> {
  const plateMessage = t('fleet.vehicle.plateRequired');
  return z.object({
    id: z.string(),
    plate: createTextSchema(LIMITS.plateLength).regex(NON_SEPARATOR_PATTERN, plateMessage),
    model: createRequiredTextSchema(LIMITS.titleLength, t('fleet.vehicle.modelRequired')),
    odometerKm: createOdometerSchema(),
  });
}

export function getVehicleValues(vehicle: Vehicle | undefined): VehicleFormValues {
  return vehicle
    ? {
        id: vehicle.id,
        plate: vehicle.plate,
        model: vehicle.model,
        odometerKm: String(vehicle.odometerKm),
      }
    : { id: randomUUID(), plate: '', model: '', odometerKm: '' };
}
