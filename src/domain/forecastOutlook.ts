import { calculateDailyNeed } from './dailyNeed';
import { isExpired } from './expiry';
import { consumeStock, listUnusedItems, type UnusedItem } from './forecast';
import { collectStock, type Stock, type Supply } from './forecastStock';
import { addMonthsToDate, countDaysBetween } from './isoDate';
import type { IsoDate, Item, SquadMember } from './model';
import { floorToTenth } from './rounding';
import { isMissingSupplyData } from './survivalEstimate';

export const FORECAST_MONTH_COUNT = 12;

export interface SupplyOutlook {
  /** kcal for food, litres for water. */
  usableAmount: number;
  usableDays: number;
  /** Earliest expiry first. */
  unusedItems: UnusedItem<Item>[];
  /** Usable days for each start date, with the stock untouched until then. Index 0 is today. */
  timeline: number[];
}

export type Outlook = Record<Supply, SupplyOutlook>;

/**
 * Works backwards from `lastDayIndex`. The usable amount on a day is the lower
 * of the unexpired stock and `dailyAmount` plus the next day's usable amount.
 */
function buildTimeline(
  stock: Stock,
  dailyAmount: number,
  lastDayIndex: number,
): number[] {
  const amountByExpiryIndex = new Map<number, number>();
  let unexpiredAmount = stock.undatedAmount;
  for (const { shelfLifeDays, amount } of stock.batches) {
    const expiryIndex = shelfLifeDays - 1;
    if (expiryIndex > lastDayIndex) {
      unexpiredAmount += amount;
    } else {
      amountByExpiryIndex.set(expiryIndex, amount);
    }
  }

  const timeline: number[] = [];
  let { usableAmount } = consumeStock(stock, dailyAmount, lastDayIndex + 1);
  for (let dayIndex = lastDayIndex; dayIndex >= 0; dayIndex--) {
    unexpiredAmount += amountByExpiryIndex.get(dayIndex) ?? 0;
    usableAmount = Math.min(unexpiredAmount, dailyAmount + usableAmount);
    timeline.push(floorToTenth(usableAmount / dailyAmount));
  }
  return timeline.reverse();
}

/** Covers `today` to the same date next year. Returns null when `members` is empty. */
export function buildOutlook(
  members: readonly Pick<SquadMember, 'type'>[],
  items: readonly Item[],
  today: IsoDate,
): Outlook | null {
  if (members.length === 0) {
    return null;
  }
  const { dailyKcal, dailyLitres } = calculateDailyNeed(members);
  const lastDate = addMonthsToDate(today, FORECAST_MONTH_COUNT);
  const lastDayIndex = countDaysBetween(today, lastDate);

  function buildSupplyOutlook(
    supply: Supply,
    dailyAmount: number,
  ): SupplyOutlook {
    const stock = collectStock(items, supply, today);
    const consumption = consumeStock(stock, dailyAmount);
    return {
      usableAmount: consumption.usableAmount,
      usableDays: floorToTenth(consumption.usableAmount / dailyAmount),
      unusedItems: listUnusedItems(consumption),
      timeline: buildTimeline(stock, dailyAmount, lastDayIndex),
    };
  }

  return {
    food: buildSupplyOutlook('food', dailyKcal),
    water: buildSupplyOutlook('water', dailyLitres),
  };
}

/** Returns the first index of `timeline` below `targetDays`, or null when there is none. */
export function findFirstDayBelowTarget(
  timeline: readonly number[],
  targetDays: number,
): number | null {
  const dayIndex = timeline.findIndex(dayCount => dayCount < targetDays);
  return dayIndex < 0 ? null : dayIndex;
}

/** Returns the items that would count if they had calorie or volume data. */
export function listItemsMissingData(
  items: readonly Item[],
  today: IsoDate,
): Item[] {
  return items.filter(
    item =>
      isMissingSupplyData(item) && item.quantity > 0 && !isExpired(item, today),
  );
}
