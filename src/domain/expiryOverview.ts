import { isExpired } from './expiry';
import type { IsoDate, Item } from './model';
import { compareText } from './searchText';

const SOONEST_ITEM_COUNT = 3;

export type DatedItem = Item & { expiryDate: IsoDate };

export interface ExpiryOverview {
  /** The non-expired items in stock that expire soonest. */
  soonestItems: DatedItem[];
  /** Expired items that are still in stock. */
  expiredCount: number;
}

function isDatedInStock(item: Item): item is DatedItem {
  return item.expiryDate !== null && item.quantity > 0;
}

function compareByExpiry(first: DatedItem, second: DatedItem): number {
  return (
    compareText(first.expiryDate, second.expiryDate) ||
    compareText(first.name, second.name)
  );
}

/** One pass that keeps the current leaders, instead of sorting all `items`. */
export function getExpiryOverview(
  items: readonly Item[],
  today: IsoDate,
): ExpiryOverview {
  let soonestItems: DatedItem[] = [];
  let expiredCount = 0;
  for (const item of items.filter(isDatedInStock)) {
    const lastLeader = soonestItems[SOONEST_ITEM_COUNT - 1];
    if (isExpired(item, today)) {
      expiredCount++;
    } else if (!lastLeader || compareByExpiry(item, lastLeader) < 0) {
      soonestItems = [...soonestItems, item]
        .sort(compareByExpiry)
        .slice(0, SOONEST_ITEM_COUNT);
    }
  }
  return { soonestItems, expiredCount };
}
