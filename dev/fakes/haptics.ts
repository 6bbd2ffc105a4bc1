import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Haptics } from '@/services/haptics';

export interface FakeHapticsState {
  tapCount: number;
  beatCount: number;
  isVibrating: boolean;
  /** Every `vibrate` call, oldest first. `timestamp` is in epoch milliseconds. */
  vibrations: { timestamp: number; durationMs: number }[];
}

export interface FakeHaptics extends Haptics {
  state: StoreApi<FakeHapticsState>;
}

export function createFakeHaptics(): FakeHaptics {
  const state = createStore<FakeHapticsState>(() => ({
    tapCount: 0,
    beatCount: 0,
    isVibrating: false,
    vibrations: [],
  }));
  let endTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelVibration(): void {
    clearTimeout(endTimer);
    state.setState({ isVibrating: false });
  }

  return {
    state,
    playTap: () =>
      state.setState(({ tapCount }) => ({ tapCount: tapCount + 1 })),
    playBeat: () =>
      state.setState(({ beatCount }) => ({ beatCount: beatCount + 1 })),
    vibrate(durationMs) {
      clearTimeout(endTimer);
      endTimer = setTimeout(cancelVibration, durationMs);
      state.setState(({ vibrations }) => ({
        isVibrating: true,
        vibrations: [...vibrations, { timestamp: Date.now(), durationMs }],
      }));
    },
    cancelVibration,
  };
}
