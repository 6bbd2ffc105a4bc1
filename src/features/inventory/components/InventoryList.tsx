import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import {
  EMPTY_FILTER,
  type InventoryView,
  type ItemGroup,
} from '@/domain/inventoryList';
import type { Item } from '@/domain/model';
import { sizes } from '@/theme';
import type { InventoryParams } from '@/types/navigation';

import type { FilterState } from '../hooks/useInventoryView';
import { ADD_BUTTON_CLEARANCE } from './AddItemButton';
import { CategoryHeader } from './CategoryHeader';
import { InventoryFilters } from './InventoryFilters';
import { SwipeableItemRow } from './SwipeableItemRow';

type Row = ItemGroup | Item;

// FlashList would otherwise follow the first visible row when the order changes.
const NO_SCROLL_ANCHORING = { disabled: true };

function isItem(row: Row | undefined): row is Item {
  return row !== undefined && 'id' in row;
}

const getRowKey = (row: Row): string =>
  isItem(row) ? `item:${row.id}` : row.category;
const getRowType = (row: Row): string => (isItem(row) ? 'item' : 'header');

interface InventoryListProps extends FilterState, InventoryView {
  /** A change scrolls the list to the top. */
  params: InventoryParams | undefined;
}

export function InventoryList({
  groups,
  statusCounts,
  filter,
  updateFilter,
  params,
}: InventoryListProps) {
  const listRef = useRef<FlashListRef<Row>>(null);
  const rows = useMemo(
    () =>
      groups.reduce<Row[]>(
        (previous, group) => previous.concat(group, group.items),
        [],
      ),
    [groups],
  );

  useEffect(() => listRef.current?.scrollToTop(), [params]);

  const renderRow = useCallback(
    ({ item: row, index }: ListRenderItemInfo<Row>) =>
      isItem(row) ? (
        <SwipeableItemRow
          item={row}
          isFirst={!isItem(rows[index - 1])}
          isLast={!isItem(rows[index + 1])}
        />
      ) : (
        <CategoryHeader group={row} />
      ),
    [rows],
  );

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <InventoryFilters
          filter={filter}
          updateFilter={updateFilter}
          statusCounts={statusCounts}
        />
      }
      ListEmptyComponent={
        <EmptyState
          icon="search-outline"
          title="Nothing matches"
          message="Try another name, or clear the filters."
        >
          <Button
            variant="text"
            label="Show everything"
            onPress={() => updateFilter(EMPTY_FILTER)}
          />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: sizes.gutter,
    paddingBottom: ADD_BUTTON_CLEARANCE,
  },
});
