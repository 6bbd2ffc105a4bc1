import { getNotificationIds } from './alertSchedule';
import type { Item, ItemDraft } from './model';
import { roundToDecimals } from './rounding';

const QUANTITY_DECIMAL_COUNT = 6;

/** Adds `delta`, which may be negative. The result is at least 0 and free of float error. */
export function adjustQuantity(quantity: number, delta: number): number {
  return Math.max(0, roundToDecimals(quantity + delta, QUANTITY_DECIMAL_COUNT));
}

/** Returns `item` with `changes` applied and its derived fields recomputed. */
export function reviseItem(
  item: Item,
  changes: Partial<ItemDraft & Pick<Item, 'photoUris'>>,
  now: Date,
): Item {
  const revised = { ...item, ...changes, updatedAt: now.toISOString() };
  return { ...revised, notificationIds: getNotificationIds(revised) };
}

export function createItemFromDraft(
  draft: ItemDraft,
  id: string,
  now: Date,
): Item {
  const timestamp = now.toISOString();
  return {
    ...draft,
    id,
    photoUris: [],
    notificationIds: getNotificationIds(draft),
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}
