import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import type { Item } from '@/domain/model';

import { useAppState } from './useAppStore';

/**
 * Returns the items, and keeps returning the same array while the calling
 * screen is covered, so that a save does not recompute hidden screens.
 */
export function useItemsWhileFocused(): readonly Item[] {
  const isFocused = useIsFocused();
  const storedItems = useAppState(state => state.items);
  const [items, setItems] = useState(storedItems);
  if (isFocused && items !== storedItems) {
    setItems(storedItems);
  }
  return isFocused ? storedItems : items;
}
