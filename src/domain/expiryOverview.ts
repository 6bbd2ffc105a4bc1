import { hasAlerts } from './alertSchedule';
import { isExpired } from './expiry';
import type { DatedItem, IsoDate, Item } from './model';
import { compareText } from './searchText';

const SOONEST_ITEM_COUNT = 3;

export interface ExpiryOverview {
  /** The non-expired items in stock that expire soonest. */
  soonestItems: DatedItem[];
  /** Expired items that are still in stock. */
  expiredCount: number;
}

function compareByExpiry(first: DatedItem, second: DatedItem): number {
  return (
    compareText(first.expiryDate, second.expiryDate) ||
    compareText(first.name, second.name)
  );
}

/** One pass that keeps the soonest so far, instead of sorting all `items`. */
export function getExpiryOverview(
  items: readonly Item[],
  today: IsoDate,
): ExpiryOverview {
  let soonestItems: DatedItem[] = [];
  let expiredCount = 0;
  for (const item of items.filter(hasAlerts)) {
    const latestItem = soonestItems[SOONEST_ITEM_COUNT - 1];
    if (isExpired(item, today)) {
      expiredCount++;
    } else if (!latestItem || compareByExpiry(item, latestItem) < 0) {
      soonestItems = [...soonestItems, item]
        .sort(compareByExpiry)
        .slice(0, SOONEST_ITEM_COUNT);
    }
  }
  return { soonestItems, expiredCount };
}
