import { AppState, BackHandler } from 'react-native';

import type { Lifecycle } from '../lifecycle';

// iOS reports 'inactive' under Control Centre or a system dialog, while the app
// is still visible and its timers run. Only 'background' stops the app's work.
export function isForeground(status: string | null | undefined): boolean {
  return status !== 'background';
}

export function createNativeLifecycle(): Lifecycle {
  return {
    isActive: () => isForeground(AppState.currentState),
    subscribeToActive(listener) {
      let wasActive = isForeground(AppState.currentState);
      const subscription = AppState.addEventListener('change', status => {
        const isActive = isForeground(status);
        if (isActive !== wasActive) {
          wasActive = isActive;
          listener(isActive);
        }
      });
      return () => subscription.remove();
    },
    interceptBack(listener) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          listener();
          return true;
        },
      );
      return () => subscription.remove();
    },
  };
}
