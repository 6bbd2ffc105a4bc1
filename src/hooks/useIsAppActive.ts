import { useSyncExternalStore } from 'react';

import { useServices } from './useAppStore';

export function useIsAppActive(): boolean {
  const { lifecycle } = useServices();
  return useSyncExternalStore(lifecycle.subscribeToActive, lifecycle.isActive);
}
