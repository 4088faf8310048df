import { t } from 'i18next';
import { z } from 'zod';
import { LIMITS } from '../../api/limits';
import { createNumberSchema } from '../../components/forms/number-schemas';
import { useConfirmation } from '../../hooks/useConfirmation';
import { formatKilometres } from './fleet-appearance';

const MAX_LIKELY_INCREASE_KM = 2000;

export function createOdometerSchema(): z.ZodType<number, string> {
  return createNumberSchema({
    maxDecimals: 0,
    requiredMessage: t('fleet.odometer.required'),
    tooPreciseMessage: t('fleet.odometer.notWhole'),
  })
    .transform(Number)
    .refine(
      (readingKm) => readingKm >= 0 && readingKm <= LIMITS.odometerKm,
      t('fleet.odometer.outOfRange', { limit: formatKilometres(LIMITS.odometerKm) }),
    );
}

/** Says what is unlikely about a reading that follows `previousKm`, if anything is. */
export function describeUnlikelyReading(readingKm: number, previousKm: number): string | undefined {
  const increaseKm = readingKm - previousKm;
  if (increaseKm >= 0 && increaseKm <= MAX_LIKELY_INCREASE_KM) {
    return undefined;
  }
  return t(increaseKm < 0 ? 'fleet.odometer.lowerMessage' : 'fleet.odometer.higherMessage', {
    difference: formatKilometres(Math.abs(increaseKm)),
    previous: formatKilometres(previousKm),
  });
}

/** Returns a function that asks the user about a reading with a `warning`, and accepts any other. */
export function useReadingConfirmation(): (
  readingKm: number,
  warning: string | undefined,
) => Promise<boolean> {
  const requestConfirmation = useConfirmation();
  return async (readingKm, warning) =>
    warning === undefined ||
    requestConfirmation({
      title: t('fleet.odometer.confirmTitle', { odometer: formatKilometres(readingKm) }),
      message: warning,
      confirmLabel: t('fleet.odometer.confirm'),
      cancelLabel: t('fleet.odometer.correct'),
      isDestructive: false,
    });
}
