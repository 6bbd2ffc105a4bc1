import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationFix } from '@/domain/model';
import type { LocationPermission } from '@/domain/position';
import type { Location, LocationListener } from '@/services/location';

const FIX_INTERVAL_MS = 1000;
const APPROXIMATE_ACCURACY_M = 2000;

export type FakePosition = Omit<LocationFix, 'timestamp'>;

export const MOUNT_RAINIER: FakePosition = {
  latitude: 46.85287,
  longitude: -121.76042,
  altitudeM: 1647,
  accuracyM: 4,
};

export interface FakeLocationState {
  permission: LocationPermission;
  /** What the user picks in the permission dialog. */
  dialogAnswer: LocationPermission;
  isSwitchedOn: boolean;
  /** Null while the receiver has no signal. */
  position: FakePosition | null;
  watchCount: number;
  requestCount: number;
  renewCount: number;
}

export interface FakeLocation extends Location {
  state: StoreApi<FakeLocationState>;
}

/**
 * Behaves like Android: a watch reports the permission and the location switch
 * only when it starts, and one that started without them never delivers a fix.
 */
export function createFakeLocation(): FakeLocation {
  const state = createStore<FakeLocationState>(() => ({
    permission: 'notGranted',
    dialogAnswer: 'precise',
    isSwitchedOn: true,
    position: MOUNT_RAINIER,
    watchCount: 0,
    requestCount: 0,
    renewCount: 0,
  }));

  function addToCounter(
    counter: 'watchCount' | 'requestCount' | 'renewCount',
    amount: number,
  ): void {
    state.setState(current => ({ [counter]: current[counter] + amount }));
  }

  function emitFix(listener: LocationListener): void {
    const { position, permission, isSwitchedOn } = state.getState();
    if (position === null || !isSwitchedOn) {
      return;
    }
    const fix = { ...position, timestamp: new Date().toISOString() };
    listener.onFix(
      permission === 'approximate'
        ? { ...fix, altitudeM: null, accuracyM: APPROXIMATE_ACCURACY_M }
        : fix,
    );
  }

  function watch(listener: LocationListener): () => void {
    const { permission, isSwitchedOn } = state.getState();
    listener.onPermission(permission);
    if (permission === 'notGranted' || permission === 'denied') {
      return () => {};
    }
    if (!isSwitchedOn) {
      listener.onSwitchedOff();
      return () => {};
    }
    addToCounter('watchCount', 1);
    emitFix(listener);
    const timer = setInterval(() => emitFix(listener), FIX_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      addToCounter('watchCount', -1);
    };
  }

  return {
    state,
    watch,
    renewPermission: () => addToCounter('renewCount', 1),
    async requestPermission() {
      addToCounter('requestCount', 1);
      const { permission, dialogAnswer } = state.getState();
      if (permission === 'notGranted') {
        state.setState({ permission: dialogAnswer });
      }
    },
  };
}
