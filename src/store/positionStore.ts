import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoordinateFormat, LocationFix } from '@/domain/model';
import { parseStoredFix, type PositionState } from '@/domain/position';

import type { AppStore } from './appStore';
import { runInForeground, shareTask, type StartTask } from './foregroundTask';
import { type PositionWatch, startPositionWatch } from './positionWatch';
import { updateDeviceState, updateSettings } from './settingsActions';

export const LAST_FIX_KEY = 'lastFix';

/** Choices that take effect at once, whether or not they can be stored. */
export interface PositionChoices {
  hasRequestedPermission: boolean;
  /** Overrides the stored format until it has been saved. */
  unsavedFormat: CoordinateFormat | null;
}

const NO_CHOICES: PositionChoices = {
  hasRequestedPermission: false,
  unsavedFormat: null,
};

export interface PositionStore {
  state: StoreApi<PositionState>;
  choices: StoreApi<PositionChoices>;
  startTracking: StartTask;
  /** Never rejects. */
  requestPermission(): Promise<void>;
  /** A rejection means that `format` applies only until the app restarts. */
  selectFormat(format: CoordinateFormat): Promise<void>;
}

/** Stays outside the write queue, so that no storage failure can freeze it. */
export function createPositionStore(appStore: AppStore): PositionStore {
  const { location, lifecycle, storage } = appStore.services;
  const state = createStore<PositionState>(() => ({
    permission: null,
    isSwitchedOff: false,
    fix: null,
    searchStartedAt: null,
    refreshedAt: Date.now(),
  }));
  const choices = createStore<PositionChoices>(() => NO_CHOICES);
  let watch: PositionWatch | null = null;
  let savedFix: LocationFix | null = null;

  appStore.subscribe((current, previous) => {
    if (current.eraseCount !== previous.eraseCount) {
      state.setState({ fix: null });
      choices.setState(NO_CHOICES);
    }
  });

  /** Nothing is written to storage that failed to load. */
  function isStorageWritable(): boolean {
    return appStore.getState().status === 'ready';
  }

  async function restoreFix(): Promise<void> {
    const values = await storage.getMany([LAST_FIX_KEY]).catch(() => null);
    const fix = parseStoredFix(values?.[LAST_FIX_KEY] ?? 'null');
    if (fix !== null && state.getState().fix === null) {
      savedFix = fix;
      state.setState({ fix });
    }
  }

  async function saveFix(): Promise<void> {
    const { fix } = state.getState();
    if (fix === null || fix === savedFix || !isStorageWritable()) {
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

  async function requestPermission(): Promise<void> {
    await location.requestPermission();
    state.setState({ permission: null });
    choices.setState({ hasRequestedPermission: true });
    watch?.restart();
    try {
      await updateDeviceState(appStore, { hasRequestedLocation: true });
    } catch {
      // Without the stored flag, the next launch only offers the dialog again.
    }
  }

  async function selectFormat(format: CoordinateFormat): Promise<void> {
    choices.setState({ unsavedFormat: format });
    if (!isStorageWritable()) {
      return;
    }
    await updateSettings(appStore, { coordinateFormat: format });
    if (choices.getState().unsavedFormat === format) {
      choices.setState({ unsavedFormat: null });
    }
  }

  return {
    state,
    choices,
    startTracking: shareTask(() => runInForeground(lifecycle, startWatch)),
    requestPermission,
    selectFormat,
  };
}
