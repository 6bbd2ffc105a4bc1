import { adjustQuantity, createItemFromDraft, reviseItem } from '@/domain/item';
import { MAX_QUANTITY } from '@/domain/limits';
import type { Item, ItemDraft } from '@/domain/model';

import type { AppState, AppStore } from './appStore';
import { findItemInShards } from './itemShards';
import { copyPhoto, removePhotos, type PhotoDraft } from './photoFiles';

export interface ItemSubmission {
  /** Omitted for a new item. */
  itemId?: string;
  draft: ItemDraft;
  photos: readonly PhotoDraft[];
}

export function findItem(
  state: AppState,
  itemId: string | undefined,
): Item | undefined {
  return itemId === undefined
    ? undefined
    : findItemInShards(state.itemShards, itemId);
}

/** Copies new photos, commits, then removes replaced photos, so no stored name ever dangles. */
export function saveItem(
  store: AppStore,
  { itemId, draft, photos }: ItemSubmission,
): Promise<Item> {
  const { services } = store;
  return store.runTransaction(async ({ commit }) => {
    const now = new Date();
    const previous =
      findItem(store.getState(), itemId) ??
      createItemFromDraft(draft, services.createId(), now);
    const photoUris: string[] = [];
    try {
      for (const photo of photos) {
        if (photo.kind === 'temporary') {
          photoUris.push(await copyPhoto(services, photo.path));
        } else if (previous.photoUris.includes(photo.fileName)) {
          photoUris.push(photo.fileName);
        }
      }
      const item = reviseItem(previous, { ...draft, photoUris }, now);
      await commit({ savedItems: [item] });
      await removePhotos(
        services.files,
        previous.photoUris.filter(name => !photoUris.includes(name)),
      );
      return item;
    } catch (error) {
      await removePhotos(
        services.files,
        photoUris.filter(name => !previous.photoUris.includes(name)),
      );
      throw error;
    }
  });
}

export function deleteItem(store: AppStore, itemId: string): Promise<void> {
  return store.runTransaction(async ({ commit }) => {
    const item = findItem(store.getState(), itemId);
    if (item) {
      await commit({ deletedItemIds: [itemId] });
      await removePhotos(store.services.files, item.photoUris);
    }
  });
}

export interface QuantityChange {
  item: Item;
  /** Smaller in magnitude than the requested delta when the quantity reached a limit. */
  appliedDelta: number;
}

/** Resolves null when the item no longer exists or its quantity is already at the limit. */
export function changeItemQuantity(
  store: AppStore,
  itemId: string,
  delta: number,
): Promise<QuantityChange | null> {
  return store.runTransaction(async ({ commit }) => {
    const previous = findItem(store.getState(), itemId);
    if (!previous) {
      return null;
    }
    const quantity = Math.min(
      adjustQuantity(previous.quantity, delta),
      MAX_QUANTITY,
    );
    if (quantity === previous.quantity) {
      return null;
    }
    const item = reviseItem(previous, { quantity }, new Date());
    await commit({ savedItems: [item] });
    return { item, appliedDelta: quantity - previous.quantity };
  });
}
