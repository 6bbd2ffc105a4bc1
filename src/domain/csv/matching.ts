import type { ItemDraft } from '../model';
import { splitQuery } from '../searchText';
import type { AcceptedRow } from './types';

type KeyFunction = (item: ItemDraft) => string | null;

const getNameKey = (item: ItemDraft): string =>
  `${item.category}|${item.expiryDate}|${splitQuery(item.name).join(' ')}`;

/** From the closest match to the loosest. Another expiry date is another batch. */
const KEY_FUNCTIONS: readonly KeyFunction[] = [
  item => `${item.quantity}|${item.storageLocation}|${getNameKey(item)}`,
  getNameKey,
  // UPC-A and EAN-13 differ only in a leading zero.
  item =>
    item.barcode && `${item.expiryDate}|${item.barcode.replace(/^0+/, '')}`,
];

/** Returns the matched item by line number. Each of `items` matches one row at most. */
export function matchExistingItems<Entry extends ItemDraft>(
  rows: readonly AcceptedRow[],
  items: readonly Entry[],
): Map<number, Entry> {
  const matches = new Map<number, Entry>();
  const unmatchedItems = new Set(items);

  for (const getKey of KEY_FUNCTIONS) {
    const itemsByKey = new Map<string | null, Entry[]>();
    unmatchedItems.forEach(item => {
      const key = getKey(item);
      const group = itemsByKey.get(key) ?? [];
      group.push(item);
      itemsByKey.set(key, group);
    });
    itemsByKey.delete(null);
    if (itemsByKey.size === 0) {
      continue;
    }

    for (const { lineNumber, draft } of rows) {
      const item = matches.has(lineNumber)
        ? undefined
        : itemsByKey.get(getKey(draft))?.pop();
      if (item) {
        matches.set(lineNumber, item);
        unmatchedItems.delete(item);
      }
    }
  }
  return matches;
}
