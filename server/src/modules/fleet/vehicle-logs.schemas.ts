import { z } from 'zod';
import { VEHICLE_LOG_TYPES } from '../../database/models/vehicle-log.js';
import { amountSchema, createDecimalSchema } from '../../http/money.js';
import {
  currencySchema,
  dateSchema,
  idSchema,
  instantSchema,
  longTextSchema,
} from '../../http/schemas.js';
import { LIMITS } from '../../limits.js';
import { fileInfoSchema } from '../files/files.schemas.js';
import { odometerSchema, vehicleParamsSchema } from './vehicles.schemas.js';

const NON_ZERO_MESSAGE = 'Expected more than 0';

function isNonZero(decimalText: string): boolean {
  return Number(decimalText) !== 0;
}

const litresSchema = createDecimalSchema(LIMITS.litreIntegerDigits).refine(
  isNonZero,
  NON_ZERO_MESSAGE,
);

export const vehicleLogParamsSchema = vehicleParamsSchema.extend({ logId: idSchema });

export const vehicleLogSchema = z
  .object({
    id: z.uuid(),
    domainId: z.uuid(),
    vehicleId: z.uuid(),
    authorId: z.uuid(),
    type: z.enum(VEHICLE_LOG_TYPES),
    date: z.iso.date(),
    amount: z.string(),
    currency: z.string(),
    litres: z.string().nullable(),
    odometerKm: z.int(),
    note: z.string().nullable(),
    receiptKey: z.string().nullable(),
    receipt: fileInfoSchema.nullable(),
    createdAt: instantSchema,
    permissions: z.object({ canEdit: z.boolean(), canDelete: z.boolean() }),
  })
  .meta({ id: 'VehicleLog' });

const editableFieldsSchema = z.object({
  type: z.enum(VEHICLE_LOG_TYPES),
  date: dateSchema,
  amount: amountSchema.refine(isNonZero, NON_ZERO_MESSAGE),
  currency: currencySchema
    .optional()
    .meta({ description: "A new log defaults to the domain's currency." }),
  litres: litresSchema.nullish(),
  odometerKm: odometerSchema,
  note: longTextSchema.nullish(),
  receiptKey: idSchema.nullish(),
});

export const createVehicleLogSchema = editableFieldsSchema
  .extend({ id: idSchema.optional() })
  .meta({ id: 'CreateVehicleLogInput' });
export const updateVehicleLogSchema = editableFieldsSchema
  .partial()
  .meta({ id: 'UpdateVehicleLogInput' });

export type VehicleLogParams = z.infer<typeof vehicleLogParamsSchema>;
export type VehicleLogResponse = z.infer<typeof vehicleLogSchema>;
export type CreateVehicleLogInput = z.infer<typeof createVehicleLogSchema>;
export type UpdateVehicleLogInput = z.infer<typeof updateVehicleLogSchema>;
