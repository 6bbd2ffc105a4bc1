import type {
  NavigationContainerRef,
  ParamListBase,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useOverlays } from '@/components/overlay/useOverlays';
import { showToast } from '@/components/toast';
import { findItemsByAlertId } from '@/domain/alertSchedule';
import { useAppStore } from '@/hooks/useAppStore';
import type { InventoryParams } from '@/types/navigation';

import {
  useNavigationContainer,
  useTopRouteName,
} from './useNavigationContainer';

/**
 * Opens the editor for one item, and the Inventory otherwise. A single action
 * lets a changed editor hold back the whole navigation until the user answers.
 */
function openItems(
  container: NavigationContainerRef<ParamListBase>,
  itemIds: string[],
): void {
  const params: InventoryParams =
    itemIds.length > 1
      ? { selection: { label: 'From the alert', itemIds } }
      : {};
  const tabsRoute = {
    name: 'Tabs',
    params: { screen: 'Inventory', params },
  };
  const editorRoutes =
    itemIds.length === 1
      ? [{ name: 'ItemEditor', params: { itemId: itemIds[0] } }]
      : [];
  container.resetRoot({ routes: [tabsRoute, ...editorRoutes] });
}

/** Shows the items of a pressed alert, as soon as the stored data has loaded. */
export function useAlertPressRouting(): void {
  const store = useAppStore();
  const overlays = useOverlays();
  const container = useNavigationContainer();
  const topRouteName = useTopRouteName();
  const [pressedAlertId, setPressedAlertId] = useState<string | null>(null);
  // Leaving the SOS screen would stop the signal.
  const canNavigate = topRouteName !== null && topRouteName !== 'Sos';

  useEffect(
    () => store.services.notifications.subscribeToPress(setPressedAlertId),
    [store],
  );

  useEffect(() => {
    if (pressedAlertId === null || !canNavigate) {
      return;
    }
    setPressedAlertId(null);
    const items = findItemsByAlertId(store.getState().items, pressedAlertId);
    overlays.dismissAll();
    openItems(
      container,
      items.map(item => item.id),
    );
    if (items.length === 0) {
      showToast('That alert no longer applies');
    }
  }, [pressedAlertId, canNavigate, store, overlays, container]);
}
