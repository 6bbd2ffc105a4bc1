import { countDaysBetween } from './isoDate';
import type { IsoDate, ItemDraft } from './model';

export const SUPPLIES = ['food', 'water'] as const;
export type Supply = (typeof SUPPLIES)[number];

/** The items of one supply that share an expiry date. */
export interface Batch<T extends ItemDraft = ItemDraft> {
  expiryDate: IsoDate;
  /** Days from the start of today to the end of `expiryDate`; at least 1. */
  shelfLifeDays: number;
  amount: number;
  items: T[];
}

/** The unexpired stock of one supply. Amounts are kcal for food, litres for water. */
export interface Stock<T extends ItemDraft = ItemDraft> {
  /** Earliest expiry first. */
  batches: Batch<T>[];
  undatedAmount: number;
}

/** Groups by date, so that later steps sort and walk dates instead of items. */
export function collectStock<T extends ItemDraft>(
  items: readonly T[],
  supply: Supply,
  today: IsoDate,
): Stock<T> {
  const batchByDate = new Map<IsoDate, Batch<T>>();
  let undatedAmount = 0;

  for (const item of items) {
    if (item.category !== supply) {
      continue;
    }
    const { expiryDate } = item;
    const amountPerUnit =
      supply === 'food' ? item.kcalPerUnit : item.litresPerUnit;
    const amount = item.quantity * (amountPerUnit ?? 0);

    if (expiryDate === null) {
      undatedAmount += amount;
    } else if (amount > 0 && expiryDate >= today) {
      const batch = batchByDate.get(expiryDate);
      if (batch) {
        batch.amount += amount;
        batch.items.push(item);
      } else {
        batchByDate.set(expiryDate, {
          expiryDate,
          shelfLifeDays: countDaysBetween(today, expiryDate) + 1,
          amount,
          items: [item],
        });
      }
    }
  }

  const batches = [...batchByDate.values()].sort(
    (first, second) => first.shelfLifeDays - second.shelfLifeDays,
  );
  return { batches, undatedAmount };
}
