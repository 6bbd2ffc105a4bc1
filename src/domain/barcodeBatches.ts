import { isExpired, NO_EXPIRY_SORT_KEY } from './expiry';
import type { IsoDate, Item } from './model';
import { compareText } from './searchText';

// A batch is one of the items that share a barcode.

function isUsable(batch: Item, today: IsoDate): boolean {
  return batch.quantity > 0 && !isExpired(batch, today);
}

/** Usable batches precede expired and used-up ones; then earliest expiry first. */
export function sortBatches(batches: readonly Item[], today: IsoDate): Item[] {
  return [...batches].sort(
    (first, second) =>
      Number(isUsable(second, today)) - Number(isUsable(first, today)) ||
      compareText(
        first.expiryDate ?? NO_EXPIRY_SORT_KEY,
        second.expiryDate ?? NO_EXPIRY_SORT_KEY,
      ),
  );
}

/** Returns the non-expired batch in stock that expires first, or null. */
export function findBatchToUse(
  batches: readonly Item[],
  today: IsoDate,
): Item | null {
  return (
    sortBatches(batches, today).find(batch => isUsable(batch, today)) ?? null
  );
}
