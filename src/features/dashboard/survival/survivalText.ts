import type { UsableDays } from '@/domain/forecast';
import {
  formatCount,
  formatDays,
  formatKcal,
  formatLitres,
} from '@/domain/formatting';
import { isTargetMet } from '@/domain/shortfall';
import type { SupplyTotals, SurvivalEstimate } from '@/domain/survivalEstimate';

export function describeLimitingSupply({
  foodDays,
  waterDays,
}: SurvivalEstimate): string {
  if (foodDays === waterDays) {
    return foodDays === 0 ? 'Add food and water' : 'Both run out together';
  }
  return foodDays < waterDays ? 'Food runs out first' : 'Water runs out first';
}

export function describeShortfall(
  shortfall: SupplyTotals,
  targetDays: number,
): string {
  const target = formatCount(targetDays, 'day');
  if (isTargetMet(shortfall)) {
    return `Target of ${target} met`;
  }
  const amounts = [
    shortfall.litres > 0 && formatLitres(shortfall.litres),
    shortfall.kcal > 0 && formatKcal(shortfall.kcal),
  ].filter(Boolean);
  return `${amounts.join(' and ')} short of ${target}`;
}

/**
 * Names each supply that expiry dates cut below the headline figure, or below
 * `targetDays`, where it explains the shortfall. Returns null when there is none.
 */
export function describeExpiryLoss(
  estimate: SurvivalEstimate,
  usableDays: UsableDays,
  targetDays: number,
): string | null {
  const thresholdDays = Math.max(estimate.survivalDays, targetDays);
  const isCut = (key: keyof UsableDays): boolean =>
    usableDays[key] < Math.min(estimate[key], thresholdDays);

  const amounts = [
    isCut('foodDays') && `${formatDays(usableDays.foodDays)} of food`,
    isCut('waterDays') && `${formatDays(usableDays.waterDays)} of water`,
  ].filter(Boolean);
  return amounts.length === 0
    ? null
    : `Only ${amounts.join(' and ')} usable before expiry`;
}
