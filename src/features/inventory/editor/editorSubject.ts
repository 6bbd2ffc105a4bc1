import { createDefaultDraft } from '@/domain/itemForm/values';
import type { Item, ItemDraft } from '@/domain/model';
import type { AppState } from '@/store/appStore';
import { findItem } from '@/store/itemActions';
import type { ItemEditorParams } from '@/types/navigation';

export interface EditorSubject {
  /** Undefined for a new item. */
  item?: Item;
  initialDraft: ItemDraft;
  /** The source item had an expiry date, which `initialDraft` omits. */
  expectsExpiryDate: boolean;
}

/** Returns null when `params.itemId` names an item that no longer exists. */
export function getEditorSubject(
  state: AppState,
  params: ItemEditorParams,
): EditorSubject | null {
  const item = findItem(state, params.itemId);
  const template = findItem(state, params.templateItemId);

  if (item && params.isRestocking) {
    const initialDraft = {
      ...item,
      expiryDate: null,
      quantity: item.quantity || 1,
    };
    return { item, initialDraft, expectsExpiryDate: item.expiryDate !== null };
  }
  if (params.itemId !== undefined) {
    return item ? { item, initialDraft: item, expectsExpiryDate: false } : null;
  }
  if (template) {
    const initialDraft = { ...template, expiryDate: null, quantity: 1 };
    return { initialDraft, expectsExpiryDate: template.expiryDate !== null };
  }
  const defaults = createDefaultDraft(
    params.initialValues?.category ?? 'food',
    state.settings.defaultReminderDays,
  );
  return {
    initialDraft: { ...defaults, ...params.initialValues },
    expectsExpiryDate: false,
  };
}
