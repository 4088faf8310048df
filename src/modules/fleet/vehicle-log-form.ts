import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { z } from 'zod';
import type { FileInfo } from '../../api/files/file-info';
import { VEHICLE_LOG_TYPES, type VehicleLog } from '../../api/fleet/vehicle-log-queries';
import type { VehicleLogInput } from '../../api/fleet/vehicle-log-writes';
import type { Vehicle } from '../../api/fleet/vehicle-queries';
import { LIMITS } from '../../api/limits';
import { createAmountSchema, createNumberSchema } from '../../components/forms/number-schemas';
import { createOptionalTextSchema } from '../../components/forms/text-schemas';
import { formatIsoDate } from '../../i18n/format-dates';
import { formatNumber, formatNumberInput } from '../../i18n/format-numbers';
import { createOdometerSchema } from './odometer';

const AMOUNT_LIMIT = 10 ** LIMITS.amountIntegerDigits;
const LITRES_LIMIT = 10 ** LIMITS.litreIntegerDigits;

type TypedField = 'amount' | 'litres' | 'odometerKm' | 'note';
export type LogFormValues = Omit<VehicleLogInput, TypedField> & Record<TypedField, string>;

function createLitresSchema(): z.ZodType<string, string> {
  const rangeMessage = t('fleet.log.litresOutOfRange', { limit: formatNumber(LITRES_LIMIT) });
  // Some pumps show three decimals, so 4.175 must never be read as 4175.
  return createNumberSchema({
    maxDecimals: 2,
    canHaveThreeDecimals: true,
    requiredMessage: rangeMessage,
  }).refine((litres) => Number(litres) > 0 && Number(litres) < LITRES_LIMIT, rangeMessage);
}

/** The rules depend on the values: the amount's on the currency, and the litres' on the type. */
export function createLogFormSchema({
  type,
  currency,
  litres,
}: LogFormValues): z.ZodType<VehicleLogInput> {
  const hasLitres = type === 'fuel' && litres.trim() !== '';
  return z.object({
    id: z.string(),
    type: z.enum(VEHICLE_LOG_TYPES),
    date: z.string(),
    amount: createAmountSchema(currency).refine(
      (amount) => Number(amount) < AMOUNT_LIMIT,
      t('fleet.log.amountTooLarge', { limit: formatNumber(AMOUNT_LIMIT) }),
    ),
    currency: z.string(),
    litres: hasLitres ? createLitresSchema() : z.string().transform(() => null),
    odometerKm: createOdometerSchema(),
    note: createOptionalTextSchema(LIMITS.longTextLength),
    receipt: z.custom<FileInfo>().nullable(),
  });
}

export function getNewLogValues(vehicle: Vehicle, currency: string): LogFormValues {
  return {
    id: randomUUID(),
    type: vehicle.isInMaintenance ? 'maintenance' : 'fuel',
    date: formatIsoDate(new Date()),
    amount: '',
    currency,
    litres: '',
    odometerKm: String(vehicle.odometerKm),
    note: '',
    receipt: null,
  };
}

export function getLogValues(log: VehicleLog): LogFormValues {
  return {
    id: log.id,
    type: log.type,
    date: log.date,
    amount: formatNumberInput(log.amount),
    currency: log.currency,
    litres: formatNumberInput(log.litres ?? ''),
    odometerKm: String(log.odometerKm),
    note: log.note ?? '',
    receipt: log.receipt,
  };
}
