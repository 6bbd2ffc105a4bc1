import { shallow } from 'zustand/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BatteryReading } from '@/domain/battery';
import type { Battery } from '@/services/battery';
import type { Lifecycle } from '@/services/lifecycle';

import { runInForeground, shareTask, type StartTask } from './foregroundTask';

const POLL_INTERVAL_MS = 5000;

export interface BatteryState {
  hasRead: boolean;
  /** Null when the phone does not report a level. */
  reading: BatteryReading | null;
}

export interface BatteryStore {
  state: StoreApi<BatteryState>;
  startTracking: StartTask;
}

/** Polls, because Android's battery events can carry a false level. */
export function createBatteryStore(services: {
  battery: Battery;
  lifecycle: Lifecycle;
}): BatteryStore {
  const state = createStore<BatteryState>(() => ({
    hasRead: false,
    reading: null,
  }));

  async function refreshReading(): Promise<void> {
    const reading = await services.battery.read();
    const previous = state.getState();
    if (!previous.hasRead || !shallow(previous.reading, reading)) {
      state.setState({ hasRead: true, reading });
    }
  }

  function startPolling(): () => void {
    void refreshReading();
    const timer = setInterval(refreshReading, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  return {
    state,
    startTracking: shareTask(() =>
      runInForeground(services.lifecycle, startPolling),
    ),
  };
}
