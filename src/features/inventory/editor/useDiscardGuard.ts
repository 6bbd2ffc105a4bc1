import { useEffect, useRef } from 'react';

import { useOverlays } from '@/components/overlay/useOverlays';
import { useRootNavigation } from '@/hooks/useRootNavigation';

/** Asks before the screen is removed with changes. The returned function turns the guard off. */
export function useDiscardGuard(hasChanges: () => boolean): () => void {
  const navigation = useRootNavigation();
  const overlays = useOverlays();
  const isEnabled = useRef(true);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', async event => {
        if (!isEnabled.current || !hasChanges()) {
          return;
        }
        event.preventDefault();
        const isConfirmed = await overlays.confirm({
          icon: 'create-outline',
          title: 'Discard your changes?',
          message: 'They have not been saved.',
          cancelLabel: 'Keep editing',
          confirmLabel: 'Discard',
          isDestructive: true,
        });
        if (isConfirmed) {
          isEnabled.current = false;
          navigation.dispatch(event.data.action);
        }
      }),
    [navigation, overlays, hasChanges],
  );

  return () => {
    isEnabled.current = false;
  };
}
