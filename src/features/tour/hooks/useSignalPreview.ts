import { useEffect, useState } from 'react';

import { getSignalPhase, type SignalPhase, SOS_LETTERS } from '@/domain/morse';
import { useServices } from '@/hooks/useAppStore';

const LAST_SYMBOL_INDEX = SOS_LETTERS.flat().length - 1;

export interface SignalPreview {
  /** Null while the preview is stopped. */
  phase: SignalPhase | null;
  togglePlayback(): void;
}

/** Plays SOS once by vibration, without the torch. It stops when `isEnabled` turns false. */
export function useSignalPreview(isEnabled: boolean): SignalPreview {
  const { haptics } = useServices();
  const [phaseStartMs, setPhaseStartMs] = useState<number | null>(null);

  useEffect(() => {
    if (phaseStartMs === null || !isEnabled) {
      setPhaseStartMs(null);
      return undefined;
    }
    const { symbolIndex, isOn, endMs } = getSignalPhase(phaseStartMs);
    const durationMs = endMs - phaseStartMs;
    if (isOn) {
      haptics.vibrate(durationMs);
    }
    const nextStartMs = symbolIndex === LAST_SYMBOL_INDEX ? null : endMs;
    const timer = setTimeout(() => setPhaseStartMs(nextStartMs), durationMs);
    return () => {
      clearTimeout(timer);
      haptics.cancelVibration();
    };
  }, [phaseStartMs, isEnabled, haptics]);

  return {
    phase: phaseStartMs === null ? null : getSignalPhase(phaseStartMs),
    togglePlayback: () => setPhaseStartMs(phaseStartMs === null ? 0 : null),
  };
}
