import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';

import { Screen } from '@/components/Screen';
import { useAppState } from '@/hooks/useAppStore';
import type { TabParamList } from '@/types/navigation';

import { AddItemButton } from '../components/AddItemButton';
import { EmptyInventory } from '../components/EmptyInventory';
import { InventoryHeader } from '../components/InventoryHeader';
import { InventoryList } from '../components/InventoryList';
import { useInventoryView } from '../hooks/useInventoryView';

export function InventoryScreen({
  route,
}: BottomTabScreenProps<TabParamList, 'Inventory'>) {
  const hasItems = useAppState(state => state.items.length > 0);
  const view = useInventoryView(route.params);
  return (
    <Screen header={<InventoryHeader canSort={hasItems} />}>
      {hasItems ? (
        <InventoryList {...view} params={route.params} />
      ) : (
        <EmptyInventory />
      )}
      <AddItemButton />
    </Screen>
  );
}
