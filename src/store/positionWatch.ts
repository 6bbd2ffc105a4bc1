import type { StoreApi } from 'zustand/vanilla';

import type { LocationFix } from '@/domain/model';
import {
  isFixRecent,
  MAX_LIVE_AGE_MS,
  type PositionState,
  SEARCH_TIMEOUT_MS,
} from '@/domain/position';
import type { Location, LocationListener } from '@/services/location';

const REFRESH_INTERVAL_MS = 5000;

export interface PositionWatch {
  restart(): void;
  stop(): void;
}

/**
 * Keeps one native watch alive, and publishes its newest fix every 5 s. A fix
 * that ends a search is published at once, and followed by `onFixAcquired`.
 */
export function startPositionWatch(
  location: Location,
  state: StoreApi<PositionState>,
  onFixAcquired: () => void,
): PositionWatch {
  let pendingFix: LocationFix | null = null;
  let isWatchDead = false;
  let restartAt = 0;
  let stopWatch = (): void => {};

  function publish(): void {
    state.setState(({ fix }) => ({
      fix: pendingFix ?? fix,
      refreshedAt: Date.now(),
    }));
    pendingFix = null;
  }

  const listener: LocationListener = {
    onPermission(permission) {
      if (permission !== state.getState().permission) {
        state.setState({ permission });
      }
    },
    onSwitchedOff() {
      isWatchDead = true;
      state.setState({ isSwitchedOff: true });
    },
    onFix(fix) {
      const now = Date.now();
      const { fix: shownFix, refreshedAt, isSwitchedOff } = state.getState();
      const isRecent = isFixRecent(fix, now);
      if (!isRecent && shownFix && fix.timestamp <= shownFix.timestamp) {
        // A cached fix must not replace a newer one.
        return;
      }
      pendingFix = fix;
      // Android says nothing when location is switched off during a watch.
      // Only a new watch finds out, so one starts when the fixes stop.
      restartAt = isRecent ? now + MAX_LIVE_AGE_MS : restartAt;
      if (isSwitchedOff) {
        state.setState({ isSwitchedOff: false });
      }
      if (!isFixRecent(shownFix, refreshedAt)) {
        publish();
        onFixAcquired();
      }
    },
  };

  function restartWatch(): void {
    stopWatch();
    isWatchDead = false;
    // A cold receiver needs about 30 s without interruption.
    restartAt = Date.now() + SEARCH_TIMEOUT_MS;
    stopWatch = location.watch(listener);
  }

  function beginSearch(): void {
    const now = Date.now();
    state.setState({
      isSwitchedOff: false,
      searchStartedAt: now,
      refreshedAt: now,
    });
  }

  function refresh(): void {
    if (isWatchDead || Date.now() >= restartAt) {
      restartWatch();
    } else if (state.getState().isSwitchedOff) {
      // The last watch has lasted a whole interval, so location is on again.
      beginSearch();
    }
    publish();
  }

  function restart(): void {
    // iOS does not report that the user has lifted a denial in the settings.
    if (state.getState().permission === 'denied') {
      state.setState({ permission: null });
    }
    beginSearch();
    restartWatch();
  }

  restart();
  const timer = setInterval(refresh, REFRESH_INTERVAL_MS);

  return {
    restart,
    stop() {
      clearInterval(timer);
      stopWatch();
      publish();
      state.setState({ searchStartedAt: null });
    },
  };
}
