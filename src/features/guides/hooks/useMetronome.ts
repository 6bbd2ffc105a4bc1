import { useEffect, useState } from 'react';

import { getNextBeatDelayMs } from '@/domain/guideMetronome';
import { useServices } from '@/hooks/useAppStore';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';

interface Metronome {
  isRunning: boolean;
  toggle(): void;
}

/**
 * Plays a haptic beat and calls `onBeat` at the CPR rate. Stops when the screen
 * loses focus or the app leaves the foreground. A new `onBeat` restarts the beat.
 */
export function useMetronome(onBeat: () => void): Metronome {
  const { haptics } = useServices();
  const isVisible = useIsScreenVisible();
  const [isRunning, setIsRunning] = useState(false);

  useEffect(() => {
    if (!isVisible) {
      setIsRunning(false);
    }
  }, [isVisible]);

  useEffect(() => {
    if (!isRunning) {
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
  }, [haptics, isRunning, onBeat]);

  return { isRunning, toggle: () => setIsRunning(wasRunning => !wasRunning) };
}
