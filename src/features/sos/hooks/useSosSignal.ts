import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '@/hooks/useAppStore';
import { runInForeground } from '@/store/foregroundTask';

import { createSosSignal, type SosSignal } from '../sosSignal';

/** Signals, and keeps the screen awake, while the calling screen is visible. */
export function useSosSignal(): SosSignal {
  const { haptics, keepAwake, lifecycle } = useServices();
  const [signal] = useState(() => createSosSignal(haptics));

  useFocusEffect(
    useCallback(
      () => runInForeground(lifecycle, signal.start),
      [lifecycle, signal],
    ),
  );
  useFocusEffect(
    useCallback(
      () => runInForeground(lifecycle, () => keepAwake.acquire()),
      [keepAwake, lifecycle],
    ),
  );

  return signal;
}
