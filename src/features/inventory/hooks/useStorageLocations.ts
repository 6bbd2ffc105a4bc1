import { useMemo } from 'react';

import { listStorageLocations } from '@/domain/storageLocations';
import { useAppState } from '@/hooks/useAppStore';

export function useStorageLocations(): string[] {
  const items = useAppState(state => state.items);
  return useMemo(() => listStorageLocations(items), [items]);
}
