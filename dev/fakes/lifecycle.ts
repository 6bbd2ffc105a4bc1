import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Lifecycle } from '@/services/lifecycle';

export interface FakeLifecycle extends Lifecycle {
  state: StoreApi<{ isActive: boolean }>;
  /** Delivers Android's Back to the newest interceptor, if there is one. */
  pressBack(): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const state = createStore<{ isActive: boolean }>(() => ({ isActive: true }));
  let backListeners: (() => void)[] = [];

  return {
    state,
    isActive: () => state.getState().isActive,
    subscribeToActive: listener =>
      state.subscribe((current, previous) => {
        if (current.isActive !== previous.isActive) {
          listener(current.isActive);
        }
      }),
    interceptBack(listener) {
      backListeners = [listener, ...backListeners];
      return () => {
        backListeners = backListeners.filter(other => other !== listener);
      };
    },
    pressBack: () => backListeners[0]?.(),
  };
}
