import { calculateDailyNeed, type DailyNeed } from './dailyNeed';
import { collectStock, type Batch, type Stock } from './forecastStock';
import type { IsoDate, ItemDraft, SquadMember } from './model';
import { convertTotalsToDays, type SupplyTotals } from './survivalEstimate';

/** An excess below this fraction of the amount consumed is floating-point error. */
const RELATIVE_TOLERANCE = 1e-12;

export interface UsableDays {
  foodDays: number;
  waterDays: number;
}

export interface UnusedItem<T extends ItemDraft = ItemDraft> {
  item: T;
  expiryDate: IsoDate;
  /** The part of `item.quantity` that is left at the end of `expiryDate`. */
  unusedQuantity: number;
}

export interface Consumption<T extends ItemDraft = ItemDraft> {
  usableAmount: number;
  /** The batches that expire before they are finished, earliest first. */
  leftovers: { batch: Batch<T>; unusedAmount: number }[];
}

/**
 * Consumes `stock` at `dailyAmount` a day, earliest expiry first, from the
 * start of the day that is `startDayIndex` days after today.
 */
export function consumeStock<T extends ItemDraft>(
  stock: Stock<T>,
  dailyAmount: number,
  startDayIndex: number = 0,
): Consumption<T> {
  const leftovers: Consumption<T>['leftovers'] = [];
  let consumedAmount = 0;

  for (const batch of stock.batches) {
    const remainingDays = Math.max(0, batch.shelfLifeDays - startDayIndex);
    const maxConsumedAmount = remainingDays * dailyAmount;
    const unusedAmount = consumedAmount + batch.amount - maxConsumedAmount;
    if (unusedAmount > maxConsumedAmount * RELATIVE_TOLERANCE) {
      leftovers.push({ batch, unusedAmount });
    }
    consumedAmount = Math.min(consumedAmount + batch.amount, maxConsumedAmount);
  }

  return { usableAmount: consumedAmount + stock.undatedAmount, leftovers };
}

/** Returns the food and water that can be consumed before it expires. */
export function calculateUsableTotals(
  need: DailyNeed,
  items: readonly ItemDraft[],
  today: IsoDate,
): SupplyTotals {
  const food = collectStock(items, 'food', today);
  const water = collectStock(items, 'water', today);
  return {
    kcal: consumeStock(food, need.dailyKcal).usableAmount,
    litres: consumeStock(water, need.dailyLitres).usableAmount,
  };
}

/**
 * Returns how long food and water last from the start of `today` when they are
 * consumed earliest expiry first, or null when `members` is empty.
 */
export function calculateUsableDays(
  members: readonly Pick<SquadMember, 'type'>[],
  items: readonly ItemDraft[],
  today: IsoDate,
): UsableDays | null {
  const totals = calculateUsableTotals(
    calculateDailyNeed(members),
    items,
    today,
  );
  const days = convertTotalsToDays(members, totals);
  return days && { foodDays: days.foodDays, waterDays: days.waterDays };
}

/** Items with the same expiry date share the unused amount in proportion. */
export function listUnusedItems<T extends ItemDraft>(
  consumption: Consumption<T>,
): UnusedItem<T>[] {
  const unusedItems: UnusedItem<T>[] = [];
  for (const { batch, unusedAmount } of consumption.leftovers) {
    const unusedFraction = Math.min(1, unusedAmount / batch.amount);
    for (const item of batch.items) {
      unusedItems.push({
        item,
        expiryDate: batch.expiryDate,
        unusedQuantity: item.quantity * unusedFraction,
      });
    }
  }
  return unusedItems;
}
