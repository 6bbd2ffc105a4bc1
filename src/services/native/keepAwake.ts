import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

import type { KeepAwake } from '../keepAwake';

export function createNativeKeepAwake(): KeepAwake {
  // The library has one flag for the whole app and does not count its callers.
  const holders = new Set<symbol>();

  return {
    acquire() {
      const holder = Symbol('keepAwake');
      holders.add(holder);
      activateKeepAwake();
      return () => {
        holders.delete(holder);
        if (holders.size === 0) {
          deactivateKeepAwake();
        }
      };
    },
  };
}
