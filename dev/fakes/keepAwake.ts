import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeepAwake } from '@/services/keepAwake';

export interface FakeKeepAwakeState {
  /** The screen stays on while this is above 0. */
  holderCount: number;
}

export interface FakeKeepAwake extends KeepAwake {
  state: StoreApi<FakeKeepAwakeState>;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const state = createStore<FakeKeepAwakeState>(() => ({ holderCount: 0 }));
  const holders = new Set<symbol>();

  return {
    state,
    acquire() {
      const holder = Symbol('keepAwake');
      holders.add(holder);
      state.setState({ holderCount: holders.size });
      return () => {
        holders.delete(holder);
        state.setState({ holderCount: holders.size });
      };
    },
  };
}
