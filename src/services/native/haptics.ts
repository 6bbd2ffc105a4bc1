import { Platform, Vibration } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';

import type { Haptics } from '../haptics';

/** `Vibration` ignores the duration on iOS, so dots would feel like dashes. */
function vibrateOnIos(durationMs: number): void {
  HapticFeedback.triggerPattern(
    [
      {
        time: 0,
        type: 'continuous',
        duration: durationMs,
        intensity: 1,
        sharpness: 0.5,
      },
    ],
    { enableVibrateFallback: true },
  );
}

export function createNativeHaptics(): Haptics {
  const isIos = Platform.OS === 'ios';
  return {
    playTap: () => HapticFeedback.trigger('impactLight'),
    // The user started the metronome, so it also beats in silent mode.
    playBeat: () =>
      HapticFeedback.trigger('impactHeavy', {
        ignoreAndroidSystemSettings: true,
      }),
    vibrate: durationMs =>
      isIos ? vibrateOnIos(durationMs) : Vibration.vibrate(durationMs),
    cancelVibration: () => (isIos ? HapticFeedback.stop() : Vibration.cancel()),
  };
}
