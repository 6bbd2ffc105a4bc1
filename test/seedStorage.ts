import {
  DEFAULT_DEVICE_STATE,
  DEFAULT_SETTINGS,
  type DeviceState,
  type Item,
  type Settings,
  type SquadMember,
} from '@/domain/model';
import { serializeStoredData, toStoredData } from '@/store/persistence';

import type { InMemoryStorage } from './inMemoryStorage';

export interface SeedData {
  squad?: readonly SquadMember[];
  items?: readonly Item[];
  settings?: Partial<Settings>;
  deviceState?: Partial<DeviceState>;
}

/** Stores `data` as an installation that has completed the tour. */
export function seedStorage(
  storage: InMemoryStorage,
  { squad = [], items = [], settings, deviceState }: SeedData,
): void {
  const storedData = toStoredData(
    {
      squad,
      items,
      settings: { ...DEFAULT_SETTINGS, tourCompleted: true, ...settings },
    },
    { ...DEFAULT_DEVICE_STATE, ...deviceState },
  );
  storage.state.setState({ values: serializeStoredData(storedData) });
}
