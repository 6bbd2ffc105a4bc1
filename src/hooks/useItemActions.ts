import { useMemo } from 'react';

import { useOverlays } from '@/components/overlay/useOverlays';
import { reportSaveFailure, showToast } from '@/components/toast';
import { formatShortName } from '@/domain/formatting';
import type { Item } from '@/domain/model';
import { formatQuantity } from '@/domain/units';
import { changeItemQuantity, deleteItem } from '@/store/itemActions';

import { useAppStore } from './useAppStore';

export interface ItemActions {
  /** Uses one unit, or what is left of one, and offers Undo. Never rejects. */
  consumeOne(item: Item): Promise<void>;
  /** Asks first. Resolves true when the item was deleted. Never rejects. */
  confirmDelete(item: Item): Promise<boolean>;
}

export function useItemActions(): ItemActions {
  const store = useAppStore();
  const overlays = useOverlays();

  return useMemo(
    () => ({
      async consumeOne({ id, name }) {
        store.services.haptics.playTap();
        const change = await changeItemQuantity(store, id, -1).catch(
          reportSaveFailure,
        );
        if (!change) {
          return;
        }
        const { quantity, unit } = change.item;
        const remainder =
          quantity === 0 ? 'used up' : `${formatQuantity(quantity, unit)} left`;
        showToast(`${formatShortName(name)}: ${remainder}`, {
          label: 'Undo',
          onPress: () =>
            changeItemQuantity(store, id, -change.appliedDelta).catch(
              reportSaveFailure,
            ),
        });
      },

      async confirmDelete({ id, name, photoUris }) {
        const isConfirmed = await overlays.confirm({
          icon: 'trash-outline',
          title: `Delete ${name}?`,
          message:
            photoUris.length > 0
              ? 'The item and its photos will be gone for good.'
              : 'The item will be gone for good.',
          confirmLabel: 'Delete',
          isDestructive: true,
        });
        if (!isConfirmed) {
          return false;
        }
        try {
          await deleteItem(store, id);
          showToast(`Deleted ${formatShortName(name)}`);
          return true;
        } catch (error) {
          reportSaveFailure(error);
          return false;
        }
      },
    }),
    [store, overlays],
  );
}
