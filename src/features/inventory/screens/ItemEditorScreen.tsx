import { useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { CloseButton, ScreenHeader } from '@/components/ScreenHeader';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useAppStore } from '@/hooks/useAppStore';
import type { RootScreenProps } from '@/types/navigation';

import { getEditorSubject } from '../editor/editorSubject';
import { ItemEditor } from '../editor/ItemEditor';

export function ItemEditorScreen({
  route: { params = {} },
  navigation,
}: RootScreenProps<'ItemEditor'>) {
  const store = useAppStore();
  const [subject] = useState(() => getEditorSubject(store.getState(), params));

  if (subject === null) {
    return (
      <ScrollScreen
        header={<ScreenHeader title="Edit item" left={<CloseButton />} />}
      >
        <EmptyState
          icon="cube-outline"
          title="This item is gone"
          message="It has been deleted from your inventory."
        >
          <Button label="Go back" onPress={navigation.goBack} />
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <ItemEditor
      subject={subject}
      isFromScanner={params.isFromScanner ?? false}
      scannedBarcode={params.scannedBarcode}
    />
  );
}
