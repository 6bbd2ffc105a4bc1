import { useFocusEffect } from '@react-navigation/native';
import { useStore } from 'zustand';

import type { BatteryState } from '@/store/batteryStore';

import { useSensors } from './SensorProvider';

/** Reads the battery while the calling screen is visible. */
export function useBattery(): BatteryState {
  const { battery } = useSensors();
  useFocusEffect(battery.startTracking);
  return useStore(battery.state);
}
