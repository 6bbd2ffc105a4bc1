import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Services } from '@/services';
import type { AppState, AppStore } from '@/store/appStore';

export const AppStoreContext = createContext<AppStore | null>(null);

/** Returns the store that actions take as their first argument. */
export function useAppStore(): AppStore {
  const store = useContext(AppStoreContext);
  if (store === null) {
    throw new Error('useAppStore requires an AppStoreContext provider');
  }
  return store;
}

/** `selector` must return a primitive or an existing reference. */
export function useAppState<Selection>(
  selector: (state: AppState) => Selection,
): Selection {
  return useStore(useAppStore(), selector);
}

export function useServices(): Services {
  return useAppStore().services;
}
