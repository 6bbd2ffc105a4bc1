import { useMemo, useState } from 'react';

import {
  buildInventoryIndex,
  EMPTY_FILTER,
  filterInventory,
  type InventoryFilter,
  type InventoryView,
} from '@/domain/inventoryList';
import type { Item } from '@/domain/model';
import { useAppState } from '@/hooks/useAppStore';
import { useItemsWhileFocused } from '@/hooks/useItemsWhileFocused';
import { useToday } from '@/hooks/useToday';
import type { InventoryParams } from '@/types/navigation';

export interface FilterState {
  filter: InventoryFilter;
  updateFilter(change: Partial<InventoryFilter>): void;
}

function toFilter(params: InventoryParams | undefined): InventoryFilter {
  return {
    ...EMPTY_FILTER,
    status: params?.status ?? null,
    selection: params?.selection ?? null,
  };
}

function listsNewestItem(
  { groups }: InventoryView,
  items: readonly Item[],
): boolean {
  const newestItem = items.reduce((newest, item) =>
    item.createdAt > newest.createdAt ? item : newest,
  );
  return groups.some(group => group.items.includes(newestItem));
}

/** New route `params` replace the filter, and a new item clears a filter that would hide it. */
export function useInventoryView(
  params: InventoryParams | undefined,
): FilterState & InventoryView {
  const today = useToday();
  const items = useItemsWhileFocused();
  const sortOrder = useAppState(state => state.deviceState.sortOrder);
  const [filter, setFilter] = useState(() => toFilter(params));
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== undefined && params !== appliedParams) {
    setAppliedParams(params);
    setFilter(toFilter(params));
  }

  const index = useMemo(
    () => buildInventoryIndex(items, sortOrder),
    [items, sortOrder],
  );
  const view = useMemo(
    () => filterInventory(index, filter, today),
    [index, filter, today],
  );

  const [itemCount, setItemCount] = useState(items.length);
  if (items.length !== itemCount) {
    setItemCount(items.length);
    if (items.length > itemCount && !listsNewestItem(view, items)) {
      setFilter(EMPTY_FILTER);
    }
  }

  return {
    ...view,
    filter,
    updateFilter: change => setFilter(current => ({ ...current, ...change })),
  };
}
