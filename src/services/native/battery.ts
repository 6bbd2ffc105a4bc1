import { getPowerState } from 'react-native-device-info';

import { createBatteryReading } from '@/domain/battery';

import type { Battery } from '../battery';

export function createNativeBattery(): Battery {
  return {
    async read() {
      // Android resolves null when it has no battery broadcast.
      const powerState = await getPowerState().catch(() => null);
      return createBatteryReading(
        powerState?.batteryLevel,
        powerState?.batteryState,
      );
    },
  };
}
