import { isExpired } from './expiry';
import type { IsoDate, Item } from './model';

// A batch is one of the items that share a barcode.

function isUsable(batch: Item, today: IsoDate): boolean {
  return batch.quantity > 0 && !isExpired(batch, today);
}

function compareByExpiry(first: Item, second: Item): number {
  if (first.expiryDate === second.expiryDate) {
    return 0;
  }
  if (first.expiryDate === null || second.expiryDate === null) {
    return first.expiryDate === null ? 1 : -1;
  }
  return first.expiryDate < second.expiryDate ? -1 : 1;
}

/** Usable batches precede expired and used-up ones; then earliest expiry first. */
export function sortBatches(batches: readonly Item[], today: IsoDate): Item[] {
  return [...batches].sort(
    (first, second) =>
      Number(isUsable(second, today)) - Number(isUsable(first, today)) ||
      compareByExpiry(first, second),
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
