import { useEffect, useState } from 'react';

import { getNextBeatDelayMs } from '@/domain/guideMetronome';
import { useServices } from '@/hooks/useAppStore';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';

interface Metronome {
  isRunning: boolean;
  toggle(): void;
}

/**
 * Plays a haptic beat and calls `onBeat` at the CPR rate. Pauses while the
 * screen is covered or in the background. A new `onBeat` restarts the beat.
 */
export function useMetronome(onBeat: () => void): Metronome {
  const { haptics } = useServices();
  const isVisible = useIsScreenVisible();
  const [isRunning, setIsRunning] = useState(false);

  useEffect(() => {
    if (!isRunning || !isVisible) {
      return undefined;
    }
    const startTime = Date.now();
    let timer: ReturnType<typeof setTimeout>;
    const playBeat = (): void => {
      haptics.playBeat();
      onBeat();
      timer = setTimeout(playBeat, getNextBeatDelayMs(Date.now() - startTime));
    };
    playBeat();
    return () => clearTimeout(timer);
  }, [haptics, isRunning, isVisible, onBeat]);

  return { isRunning, toggle: () => setIsRunning(wasRunning => !wasRunning) };
}
