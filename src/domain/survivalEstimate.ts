import { calculateDailyNeed } from './dailyNeed';
import { isExpired } from './expiry';
import type { IsoDate, ItemDraft, SquadMember } from './model';
import { floorToTenth } from './rounding';

export interface SupplyTotals {
  kcal: number;
  litres: number;
}

export interface SurvivalEstimate {
  foodDays: number;
  waterDays: number;
  survivalDays: number;
}

/** Returns true for food without `kcalPerUnit` and water without `litresPerUnit`. */
export function isMissingSupplyData(item: ItemDraft): boolean {
  return (
    (item.category === 'food' && item.kcalPerUnit === null) ||
    (item.category === 'water' && item.litresPerUnit === null)
  );
}

/** Sums the food and water that has not expired on `today`. */
export function calculateSupplyTotals(
  items: readonly ItemDraft[],
  today: IsoDate,
): SupplyTotals {
  let kcal = 0;
  let litres = 0;
  for (const item of items) {
    if (item.category === 'food' && !isExpired(item, today)) {
      kcal += item.quantity * (item.kcalPerUnit ?? 0);
    } else if (item.category === 'water' && !isExpired(item, today)) {
      litres += item.quantity * (item.litresPerUnit ?? 0);
    }
  }
  return { kcal, litres };
}

/** Returns null when `members` is empty. */
export function convertTotalsToDays(
  members: readonly Pick<SquadMember, 'type'>[],
  totals: SupplyTotals,
): SurvivalEstimate | null {
  if (members.length === 0) {
    return null;
  }
  const { dailyKcal, dailyLitres } = calculateDailyNeed(members);
  const foodDays = floorToTenth(totals.kcal / dailyKcal);
  const waterDays = floorToTenth(totals.litres / dailyLitres);
  return { foodDays, waterDays, survivalDays: Math.min(foodDays, waterDays) };
}

/** Returns null when `members` is empty. */
export function calculateSurvivalEstimate(
  members: readonly Pick<SquadMember, 'type'>[],
  items: readonly ItemDraft[],
  today: IsoDate,
): SurvivalEstimate | null {
  return convertTotalsToDays(members, calculateSupplyTotals(items, today));
}
