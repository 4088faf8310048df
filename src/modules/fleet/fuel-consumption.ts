import type { VehicleLog } from '../../api/fleet/vehicle-log-queries';

const MAX_FILL_COUNT = 10;

/**
 * Averages litres per 100 km over the latest fills of `logs`, which are sorted newest first. Each
 * fill replaces the fuel used since the one before it, so it takes at least two.
 */
export function calculateFuelConsumption(logs: VehicleLog[]): number | undefined {
  const fills = logs
    .filter((log) => log.type === 'fuel')
    .slice(0, MAX_FILL_COUNT)
    .reverse()
    .sort((left, right) => left.odometerKm - right.odometerKm);

  let totalLitres = 0;
  let totalDistanceKm = 0;
  for (const [index, fill] of fills.entries()) {
    const previousFill = fills[index - 1];
    if (previousFill && fill.litres !== null) {
      totalLitres += Number(fill.litres);
      totalDistanceKm += fill.odometerKm - previousFill.odometerKm;
    }
  }
  return totalDistanceKm > 0 ? (totalLitres * 100) / totalDistanceKm : undefined;
}
