import { getStockStatus, NO_EXPIRY_SORT_KEY } from './expiry';
import {
  CATEGORIES,
  type Category,
  type IsoDate,
  type Item,
  type SortOrder,
  type StockStatus,
} from './model';
import { compareText, normalizeText, splitQuery } from './searchText';
import { getLocationKey } from './storageLocations';

interface IndexEntry {
  item: Item;
  nameKey: string;
  sortKey: string;
}

/** Each category's items, sorted. Built once per change, and filtered on every keystroke. */
export type InventoryIndex = Record<Category, IndexEntry[]>;

export interface InventoryFilter {
  query: string;
  category: Category | null;
  status: StockStatus | null;
  storageLocation: string | null;
  selection: { label: string; itemIds: readonly string[] } | null;
}

export const EMPTY_FILTER: InventoryFilter = {
  query: '',
  category: null,
  status: null,
  storageLocation: null,
  selection: null,
};

export interface ItemGroup {
  category: Category;
  items: Item[];
}

export interface InventoryView {
  /** Only the categories that have a match. */
  groups: ItemGroup[];
  /** Counts the items that pass every filter except `status`. */
  statusCounts: Record<StockStatus, number>;
}

const SORT_KEY_GETTERS: Record<
  SortOrder,
  (item: Item, nameKey: string) => string
> = {
  expiry: item => item.expiryDate ?? NO_EXPIRY_SORT_KEY,
  name: (_item, nameKey) => nameKey,
  newest: item => item.createdAt,
};

export function buildInventoryIndex(
  items: readonly Item[],
  sortOrder: SortOrder,
): InventoryIndex {
  const index: InventoryIndex = {
    food: [],
    water: [],
    medicine: [],
    ammunition: [],
    fuel: [],
  };
  const getSortKey = SORT_KEY_GETTERS[sortOrder];
  for (const item of items) {
    const nameKey = normalizeText(item.name);
    index[item.category].push({
      item,
      nameKey,
      sortKey: getSortKey(item, nameKey),
    });
  }

  const direction = sortOrder === 'newest' ? -1 : 1;
  function compareEntries(first: IndexEntry, second: IndexEntry): number {
    if (first.sortKey !== second.sortKey) {
      return first.sortKey < second.sortKey ? -direction : direction;
    }
    // The id keeps equal rows in position when one of them is saved.
    return (
      compareText(first.nameKey, second.nameKey) ||
      compareText(first.item.id, second.item.id)
    );
  }
  CATEGORIES.forEach(category => index[category].sort(compareEntries));
  return index;
}

/** Applies every filter except `category` and `status`. */
function filterEntries(
  entries: IndexEntry[],
  { query, storageLocation, selection }: InventoryFilter,
): IndexEntry[] {
  let matches = entries;
  for (const word of splitQuery(query)) {
    matches = matches.filter(entry => entry.nameKey.includes(word));
  }
  if (storageLocation !== null) {
    const locationKey = getLocationKey(storageLocation);
    matches = matches.filter(
      ({ item }) => getLocationKey(item.storageLocation ?? '') === locationKey,
    );
  }
  if (selection !== null) {
    const selectedIds = new Set(selection.itemIds);
    matches = matches.filter(({ item }) => selectedIds.has(item.id));
  }
  return matches;
}

export function filterInventory(
  index: InventoryIndex,
  filter: InventoryFilter,
  today: IsoDate,
): InventoryView {
  const statusCounts = { ok: 0, soon: 0, expired: 0, usedUp: 0 };
  const groups: ItemGroup[] = [];
  for (const category of filter.category ? [filter.category] : CATEGORIES) {
    const items: Item[] = [];
    for (const { item } of filterEntries(index[category], filter)) {
      const status = getStockStatus(item, today);
      statusCounts[status]++;
      if (filter.status === null || filter.status === status) {
        items.push(item);
      }
    }
    if (items.length > 0) {
      groups.push({ category, items });
    }
  }
  return { groups, statusCounts };
}
