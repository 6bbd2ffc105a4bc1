import { createStore, type StoreApi } from 'zustand/vanilla';

import { type ChargingState, createBatteryReading } from '@/domain/battery';
import type { Battery } from '@/services/battery';

export interface FakeBatteryState {
  /** From 0 to 1, or -1 when the phone does not report it. */
  level: number;
  chargingState: ChargingState;
  readCount: number;
}

export interface FakeBattery extends Battery {
  state: StoreApi<FakeBatteryState>;
}

export function createFakeBattery(): FakeBattery {
  const state = createStore<FakeBatteryState>(() => ({
    level: 0.82,
    chargingState: 'unplugged',
    readCount: 0,
  }));

  return {
    state,
    async read() {
      const { level, chargingState, readCount } = state.getState();
      state.setState({ readCount: readCount + 1 });
      return createBatteryReading(level, chargingState);
    },
  };
}
