import { createStore, type StoreApi } from 'zustand/vanilla';

import { getSignalPhase, type SignalPhase } from '@/domain/morse';
import type { TorchControl } from '@/services/camera';
import type { Haptics } from '@/services/haptics';
import type { StartTask } from '@/store/foregroundTask';

export type TorchStatus = 'starting' | 'ready' | 'unavailable';

export interface SignalState {
  symbolIndex: number;
  isOn: boolean;
  /** Time spent signalling, without pauses. */
  elapsedSeconds: number;
  torchStatus: TorchStatus;
}

export interface SosSignal {
  state: StoreApi<SignalState>;
  /** Starts from the first dot. Stopping turns the torch and the vibration off. */
  start: StartTask;
  /** The torch joins in the current phase. */
  attachTorch(torch: TorchControl): void;
  detachTorch(torchStatus: Exclude<TorchStatus, 'ready'>): void;
}

/** Drives the torch, the vibration and the screen from one clock. */
export function createSosSignal(haptics: Haptics): SosSignal {
  const state = createStore<SignalState>(() => ({
    symbolIndex: 0,
    isOn: false,
    elapsedSeconds: 0,
    torchStatus: 'starting',
  }));
  let torch: TorchControl | null = null;

  function enterPhase(
    { symbolIndex, isOn, endMs }: SignalPhase,
    elapsedMs: number,
  ): void {
    torch?.setLit(isOn);
    if (isOn) {
      haptics.vibrate(Math.ceil(endMs - elapsedMs));
    }
    state.setState({ symbolIndex, isOn });
  }

  function start(): () => void {
    // Monotonic, so that a clock correction does not disturb the rhythm.
    const startedAt = performance.now();
    const earlierSeconds = state.getState().elapsedSeconds;
    let phaseEndMs = 0;
    let timer: ReturnType<typeof setTimeout>;

    // Each delay is measured from `startedAt`, so late timers do not add up,
    // and after a stall the signal skips to the current phase.
    function tick(): void {
      const elapsedMs = performance.now() - startedAt;
      if (elapsedMs >= phaseEndMs) {
        const phase = getSignalPhase(elapsedMs);
        phaseEndMs = phase.endMs;
        enterPhase(phase, elapsedMs);
      }
      const wholeSeconds = Math.floor(elapsedMs / 1000);
      state.setState({ elapsedSeconds: earlierSeconds + wholeSeconds });
      const nextTickMs = Math.min(phaseEndMs, (wholeSeconds + 1) * 1000);
      timer = setTimeout(tick, Math.ceil(nextTickMs - elapsedMs));
    }

    tick();
    return () => {
      clearTimeout(timer);
      torch?.setLit(false);
      haptics.cancelVibration();
      state.setState({ isOn: false });
    };
  }

  return {
    state,
    start,
    attachTorch(readyTorch) {
      torch = readyTorch;
      torch.setLit(state.getState().isOn);
      state.setState({ torchStatus: 'ready' });
    },
    detachTorch(torchStatus) {
      torch?.setLit(false);
      torch = null;
      state.setState({ torchStatus });
    },
  };
}
