import {
  createDefaultDraft,
  toFormValues,
  type ItemFormValues,
} from '@/domain/itemForm/values';
import type { Item } from '@/domain/model';
import type { AppState } from '@/store/appStore';
import { findItem } from '@/store/itemActions';
import type { ItemEditorParams } from '@/types/navigation';

export interface EditorSubject {
  /** Undefined for a new item. */
  item?: Item;
  initialValues: ItemFormValues;
}

function createBatchValues(product: Item, quantity: number): ItemFormValues {
  return {
    ...toFormValues({ ...product, quantity, expiryDate: null }),
    isExpiryPending: product.expiryDate !== null,
  };
}

/** Returns null when `params.itemId` names an item that no longer exists. */
export function getEditorSubject(
  state: AppState,
  params: ItemEditorParams,
): EditorSubject | null {
  const item = findItem(state, params.itemId);
  const template = findItem(state, params.templateItemId);

  if (item && params.isRestocking) {
    return { item, initialValues: createBatchValues(item, item.quantity || 1) };
  }
  if (params.itemId !== undefined) {
    return item ? { item, initialValues: toFormValues(item) } : null;
  }
  if (template) {
    return { initialValues: createBatchValues(template, 1) };
  }
  const defaults = createDefaultDraft(
    params.initialValues?.category ?? 'food',
    state.settings.defaultReminderDays,
  );
  return {
    initialValues: toFormValues({ ...defaults, ...params.initialValues }),
  };
}
