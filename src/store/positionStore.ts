import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoordinateFormat, LocationFix } from '@/domain/model';
import { parseStoredFix, type PositionState } from '@/domain/position';
import type { Lifecycle } from '@/services/lifecycle';
import type { Location } from '@/services/location';
import type { KeyValueStorage } from '@/services/storage';

import { runInForeground, shareTask, type StartTask } from './foregroundTask';
import { type PositionWatch, startPositionWatch } from './positionWatch';

export const LAST_FIX_KEY = 'lastFix';

/** Choices that take effect at once, whether or not they can be stored. */
export interface PositionChoices {
  hasRequestedPermission: boolean;
  /** Overrides the stored format until that is saved. */
  unsavedFormat: CoordinateFormat | null;
}

export interface PositionStore {
  state: StoreApi<PositionState>;
  choices: StoreApi<PositionChoices>;
  startTracking: StartTask;
  requestPermission(): Promise<void>;
  /** Drops the fix from memory, for when its stored copy has been erased. */
  forgetFix(): void;
}

/** Lives outside the app store, so that no storage failure can freeze it. */
export function createPositionStore(services: {
  location: Location;
  lifecycle: Lifecycle;
  storage: KeyValueStorage;
}): PositionStore {
  const { location, lifecycle, storage } = services;
  const state = createStore<PositionState>(() => ({
    permission: null,
    isSwitchedOff: false,
    fix: null,
    searchStartedAt: null,
    refreshedAt: Date.now(),
  }));
  const choices = createStore<PositionChoices>(() => ({
    hasRequestedPermission: false,
    unsavedFormat: null,
  }));
  let watch: PositionWatch | null = null;
  let savedFix: LocationFix | null = null;

  async function restoreFix(): Promise<void> {
    const values = await storage.getMany([LAST_FIX_KEY]).catch(() => null);
    const fix = parseStoredFix(values?.[LAST_FIX_KEY] ?? 'null');
    const shownFix = state.getState().fix;
    if (fix !== null && shownFix === null) {
      savedFix = fix;
      state.setState({ fix });
    }
  }

  async function saveFix(): Promise<void> {
    const { fix } = state.getState();
    if (fix === null || fix === savedFix) {
      return;
    }
    try {
      await storage.setMany({ [LAST_FIX_KEY]: JSON.stringify(fix) });
      savedFix = fix;
    } catch {
      // Best effort: the fix stays in memory, and the next stop tries again.
    }
  }

  function startWatch(): () => void {
    if (state.getState().fix === null) {
      void restoreFix();
    }
    watch = startPositionWatch(location, state, saveFix);
    return () => {
      watch?.stop();
      watch = null;
      void saveFix();
    };
  }

  return {
    state,
    choices,
    startTracking: shareTask(() => runInForeground(lifecycle, startWatch)),
    async requestPermission() {
      try {
        await location.requestPermission();
      } catch {
        // Android rejects when it cannot show the dialog, which is a refusal.
      }
      state.setState({ permission: null });
      choices.setState({ hasRequestedPermission: true });
      watch?.restart();
    },
    forgetFix: () => state.setState({ fix: null }),
  };
}
