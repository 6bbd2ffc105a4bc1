import { useEffect, useRef, useState } from 'react';
import { useForm, type FieldErrors, type UseFormReturn } from 'react-hook-form';

import {
  hideToast,
  reportSaveFailure,
  showErrorToast,
  showToast,
} from '@/components/toast';
import { formatShortName } from '@/domain/formatting';
import { toDraft, type ItemFormValues } from '@/domain/itemForm/values';
import type { ItemDraft } from '@/domain/model';
import { useAppStore } from '@/hooks/useAppStore';
import { useItemActions } from '@/hooks/useItemActions';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { saveItem } from '@/store/itemActions';
import type { PhotoDraft } from '@/store/photoFiles';

import type { EditorSubject } from './editorSubject';
import { resolveItemForm } from './itemForm';
import { useDiscardGuard } from './useDiscardGuard';

export type SaveDestination = 'previousScreen' | 'inventory';

interface ItemEditorState {
  form: UseFormReturn<ItemFormValues, unknown, ItemDraft>;
  photos: PhotoDraft[];
  setPhotos(photos: PhotoDraft[]): void;
  submit(destination: SaveDestination): Promise<void>;
  requestDelete(): Promise<void>;
}

/** The form scrolls to an invalid text field, but the date is a button and can be off screen. */
function reportExpiryError({ expiryDate }: FieldErrors<ItemFormValues>): void {
  if (expiryDate?.message) {
    showErrorToast(expiryDate.message);
  }
}

export function useItemEditor(
  { item, initialValues }: EditorSubject,
  scannedBarcode: string | undefined,
): ItemEditorState {
  const store = useAppStore();
  const navigation = useRootNavigation();
  const { confirmDelete } = useItemActions();
  const [initialPhotos] = useState(() =>
    (item?.photoUris ?? []).map((fileName): PhotoDraft => ({
      kind: 'stored',
      fileName,
    })),
  );
  const [photos, setPhotos] = useState(initialPhotos);
  const form = useForm({
    defaultValues: initialValues,
    resolver: resolveItemForm,
  });
  // A ref, because a second tap can arrive before the next render.
  const isSaving = useRef(false);

  const disableGuard = useDiscardGuard(
    () =>
      JSON.stringify([toDraft(form.getValues()), photos]) !==
      JSON.stringify([toDraft(initialValues), initialPhotos]),
  );

  // Save would overwrite an Undo that is tapped while the form is open.
  useEffect(hideToast, []);

  useEffect(() => {
    if (scannedBarcode !== undefined) {
      form.setValue('barcode', scannedBarcode, { shouldValidate: true });
      navigation.setParams({ scannedBarcode: undefined });
    }
  }, [form, navigation, scannedBarcode]);

  function closeEditor(destination: SaveDestination): void {
    disableGuard();
    if (destination === 'inventory') {
      navigation.popTo('Tabs', { screen: 'Inventory' });
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function saveDraft(
    draft: ItemDraft,
    destination: SaveDestination,
  ): Promise<void> {
    if (isSaving.current) {
      return;
    }
    isSaving.current = true;
    try {
      await saveItem(store, { itemId: item?.id, draft, photos });
    } catch (error) {
      isSaving.current = false;
      reportSaveFailure(error);
      return;
    }
    store.services.haptics.playTap();
    showToast(`Saved ${formatShortName(draft.name)}`);
    closeEditor(destination);
  }

  return {
    form,
    photos,
    setPhotos,
    submit: destination =>
      form.handleSubmit(
        draft => saveDraft(draft, destination),
        reportExpiryError,
      )(),
    async requestDelete() {
      if (item && (await confirmDelete(item))) {
        closeEditor('previousScreen');
      }
    },
  };
}
