import { useOverlays } from '@/components/overlay/useOverlays';
import { findItemsByBarcode } from '@/domain/barcode';
import { useAppStore } from '@/hooks/useAppStore';
import { useItemActions } from '@/hooks/useItemActions';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { ItemEditorParams } from '@/types/navigation';

import {
  KnownItemSheet,
  type KnownItemChoice,
} from '../components/KnownItemSheet';

/** Returns the function that acts on a code. It resolves once the user has chosen. */
export function useBarcodeRouting(
  returnsToEditor: boolean,
): (barcode: string) => Promise<void> {
  const store = useAppStore();
  const navigation = useRootNavigation();
  const overlays = useOverlays();
  const { consumeOne } = useItemActions();

  function openEditor(params: ItemEditorParams): void {
    navigation.navigate('ItemEditor', { ...params, isFromScanner: true });
  }

  return async function routeBarcode(barcode) {
    if (returnsToEditor) {
      navigation.popTo(
        'ItemEditor',
        { scannedBarcode: barcode },
        { merge: true },
      );
      return;
    }
    const batches = findItemsByBarcode(store.getState().items, barcode);
    if (batches.length === 0) {
      openEditor({ initialValues: { barcode } });
      return;
    }
    const choice = await overlays.open<KnownItemChoice>(close => (
      <KnownItemSheet batches={batches} onClose={close} />
    ));
    switch (choice?.action) {
      case 'addAnother':
        return openEditor({ templateItemId: choice.item.id });
      case 'edit':
        return openEditor({ itemId: choice.item.id });
      case 'consume':
        return consumeOne(choice.item);
      case 'showAll':
        return navigation.popTo('Tabs', {
          screen: 'Inventory',
          params: {
            selection: {
              label: choice.item.name,
              itemIds: batches.map(batch => batch.id),
            },
          },
        });
    }
  };
}
