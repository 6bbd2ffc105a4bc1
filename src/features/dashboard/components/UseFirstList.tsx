import { useMemo } from 'react';

import { ItemRow } from '@/components/ItemRow';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { getExpiryOverview } from '@/domain/expiryOverview';
import { formatCount, formatDaysUntil } from '@/domain/formatting';
import { useItemsWhileFocused } from '@/hooks/useItemsWhileFocused';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useToday } from '@/hooks/useToday';
import type { InventoryParams } from '@/types/navigation';

export function UseFirstList() {
  const navigation = useRootNavigation();
  const today = useToday();
  const items = useItemsWhileFocused();
  const { soonestItems, expiredCount } = useMemo(
    () => getExpiryOverview(items, today),
    [items, today],
  );

  function openInventory(params: InventoryParams): void {
    navigation.navigate('Tabs', { screen: 'Inventory', params });
  }

  if (soonestItems.length === 0 && expiredCount === 0) {
    return null;
  }
  return (
    <ListSection
      title="Use first"
      action={{ label: 'See all', onPress: () => openInventory({}) }}
    >
      {soonestItems.map(item => (
        <ItemRow
          key={item.id}
          item={item}
          today={today}
          showsIcon
          detail={formatDaysUntil(item.expiryDate, today)}
          onPress={() => navigation.navigate('ItemEditor', { itemId: item.id })}
        />
      ))}
      {expiredCount > 0 && (
        <ListRow
          icon="alert-circle-outline"
          tone="danger"
          title={`${formatCount(expiredCount, 'item')} already expired`}
          subtitle="Expired supplies are not counted"
          onPress={() => openInventory({ status: 'expired' })}
        />
      )}
    </ListSection>
  );
}
