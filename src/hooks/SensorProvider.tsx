import {
  createContext,
  type PropsWithChildren,
  useContext,
  useState,
} from 'react';

import { type BatteryStore, createBatteryStore } from '@/store/batteryStore';
import { createPositionStore, type PositionStore } from '@/store/positionStore';

import { useAppStore } from './useAppStore';

interface Sensors {
  position: PositionStore;
  battery: BatteryStore;
}

const SensorContext = createContext<Sensors | null>(null);

/** Holds the in-memory position and battery state. Neither needs loaded data. */
export function SensorProvider({ children }: PropsWithChildren) {
  const appStore = useAppStore();
  const [sensors] = useState<Sensors>(() => ({
    position: createPositionStore(appStore),
    battery: createBatteryStore(appStore.services),
  }));
  return <SensorContext value={sensors}>{children}</SensorContext>;
}

export function useSensors(): Sensors {
  const sensors = useContext(SensorContext);
  if (sensors === null) {
    throw new Error('useSensors requires a SensorProvider');
  }
  return sensors;
}
