import { formatDays, formatKcal, formatLitres } from './formatting';
import type { Category, IsoDate, ItemDraft, SquadMember } from './model';
import { calculateSupplyTotals, convertTotalsToDays } from './survivalEstimate';

export interface SupplySummary {
  /** `2,280 kcal` or `104 L`. */
  amount: string;
  /** `11.4 days`, or null without members. */
  duration: string | null;
}

/** Describes the non-expired `items` of `category`. Returns null unless it is food or water. */
export function summarizeSupply(
  category: Category,
  items: readonly ItemDraft[],
  members: readonly SquadMember[],
  today: IsoDate,
): SupplySummary | null {
  if (category !== 'food' && category !== 'water') {
    return null;
  }
  const totals = calculateSupplyTotals(items, today);
  const estimate = convertTotalsToDays(members, totals);
  return category === 'food'
    ? {
        amount: formatKcal(totals.kcal),
        duration: estimate && formatDays(estimate.foodDays),
      }
    : {
        amount: formatLitres(totals.litres),
        duration: estimate && formatDays(estimate.waterDays),
      };
}
