import type { DailyNeed } from './dailyNeed';
import { floorToTenth, removeFloatError, roundToDecimals } from './rounding';
import type { SupplyTotals } from './survivalEstimate';

/**
 * Returns the non-expiring stock that raises usable days to `targetDays`,
 * rounded up to 1 kcal and 0.1 L. Such stock is consumed last, so all of it
 * adds to `usableTotals`.
 */
export function calculateShortfall(
  need: DailyNeed,
  usableTotals: SupplyTotals,
  targetDays: number,
): SupplyTotals {
  // The required amounts are multiples of 1 kcal and 0.1 L, so rounding the
  // stock down rounds the difference up, without amplifying its float error.
  const usableKcal = Math.floor(removeFloatError(usableTotals.kcal));
  const usableLitres = floorToTenth(usableTotals.litres);
  const missingKcal = targetDays * need.dailyKcal - usableKcal;
  const missingLitres = targetDays * need.dailyLitres - usableLitres;
  return {
    kcal: Math.max(0, missingKcal),
    litres: Math.max(0, roundToDecimals(missingLitres, 1)),
  };
}

export function isTargetMet(shortfall: SupplyTotals): boolean {
  return shortfall.kcal === 0 && shortfall.litres === 0;
}
