import { StyleSheet, View } from 'react-native';

import { AlertsOffBanner } from '@/components/AlertsOffBanner';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { SearchField } from '@/components/SearchField';
import { formatNumber } from '@/domain/formatting';
import type { InventoryView } from '@/domain/inventoryList';
import { CATEGORY_LABELS, STOCK_STATUS_LABELS } from '@/domain/labels';
import { CATEGORIES, type StockStatus } from '@/domain/model';
import { spacing } from '@/theme';

import type { FilterState } from '../hooks/useInventoryView';
import { LocationChip } from './LocationChip';

const EXPIRY_STATUSES: StockStatus[] = ['ok', 'soon', 'expired'];

export function InventoryFilters({
  filter,
  updateFilter,
  statusCounts,
}: FilterState & Pick<InventoryView, 'statusCounts'>) {
  function renderStatusChip(status: StockStatus) {
    const isSelected = filter.status === status;
    return (
      <Chip
        key={status}
        label={`${STOCK_STATUS_LABELS[status]} ${formatNumber(statusCounts[status])}`}
        isSelected={isSelected}
        onPress={() => updateFilter({ status: isSelected ? null : status })}
      />
    );
  }

  return (
    <View style={styles.filters}>
      <AlertsOffBanner />
      <SearchField
        label="Search supplies"
        value={filter.query}
        onChangeText={query => updateFilter({ query })}
      />
      <View>
        <ChipRow>
          {filter.selection && (
            <Chip
              label={filter.selection.label}
              isSelected
              trailingIcon="close"
              onPress={() => updateFilter({ selection: null })}
            />
          )}
          <Chip
            label="All"
            isSelected={!filter.category && !filter.selection}
            onPress={() => updateFilter({ category: null, selection: null })}
          />
          {CATEGORIES.map(category => (
            <Chip
              key={category}
              label={CATEGORY_LABELS[category]}
              isSelected={filter.category === category}
              onPress={() =>
                updateFilter({
                  category: filter.category === category ? null : category,
                })
              }
            />
          ))}
        </ChipRow>
        <ChipRow>
          {EXPIRY_STATUSES.map(renderStatusChip)}
          <LocationChip
            location={filter.storageLocation}
            onChange={storageLocation => updateFilter({ storageLocation })}
          />
          {(statusCounts.usedUp > 0 || filter.status === 'usedUp') &&
            renderStatusChip('usedUp')}
        </ChipRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: 6, paddingTop: spacing.md, marginBottom: -spacing.xs },
});
