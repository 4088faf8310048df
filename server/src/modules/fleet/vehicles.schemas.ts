import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  createTextSchema,
  domainParamsSchema,
  idSchema,
  instantSchema,
  searchTextSchema,
  titleSchema,
} from '../../http/schemas.js';
import { LIMITS } from '../../limits.js';

export const odometerSchema = z.int().min(0).max(LIMITS.odometerKm);
export const plateSchema = createTextSchema(LIMITS.plateLength).refine(
  (plate) => /[\p{L}\p{N}]/u.test(plate),
  'Expected at least one letter or digit',
);

export const vehicleParamsSchema = domainParamsSchema.extend({ vehicleId: idSchema });

export const vehicleSchema = z
  .object({
    id: z.uuid(),
    domainId: z.uuid(),
    plate: z.string(),
    model: z.string(),
    status: z.enum(['available', 'booked', 'in_use', 'maintenance']),
    odometerKm: z.int(),
    isInMaintenance: z
      .boolean()
      .meta({ description: 'Also set while an active trip makes the status in_use.' }),
    isArchived: z.boolean(),
    updatedAt: instantSchema,
    permissions: z.object({ canEdit: z.boolean() }),
  })
  .meta({ id: 'Vehicle' });

export const listVehiclesQuerySchema = pageQuerySchema.extend({
  includeArchived: z.stringbool().optional(),
  q: searchTextSchema.optional(),
});

const editableFieldsSchema = z.object({
  plate: plateSchema,
  model: titleSchema,
  odometerKm: odometerSchema,
  status: z
    .enum(['available', 'maintenance'])
    .optional()
    .meta({ description: 'Sets or clears maintenance. The other statuses follow from bookings.' }),
});

export const createVehicleSchema = editableFieldsSchema
  .extend({ id: idSchema.optional(), odometerKm: odometerSchema.default(0) })
  .meta({ id: 'CreateVehicleInput' });

export const updateVehicleSchema = editableFieldsSchema
  .extend({ isArchived: z.boolean() })
  .partial()
  .meta({ id: 'UpdateVehicleInput' });

export type VehicleResponse = z.infer<typeof vehicleSchema>;
export type ListVehiclesQuery = z.infer<typeof listVehiclesQuerySchema>;
export type CreateVehicleInput = z.infer<typeof createVehicleSchema>;
export type UpdateVehicleInput = z.infer<typeof updateVehicleSchema>;
