import type { DeviceState, Item, Settings, SquadMember } from '@/domain/model';

import { updateShards } from './itemShards';
import type { StoredData } from './persistence';

export interface DataChange {
  /** Each item is added, or replaces the stored item with its id. */
  savedItems?: readonly Item[];
  deletedItemIds?: readonly string[];
  squad?: readonly SquadMember[];
  settings?: Partial<Settings>;
  deviceState?: Partial<DeviceState>;
}

/** Every part that `change` does not touch keeps its identity. */
export function applyDataChange(
  data: StoredData,
  change: DataChange,
  now: Date,
): StoredData {
  const { savedItems = [], deletedItemIds = [] } = change;
  const changesItems = savedItems.length > 0 || deletedItemIds.length > 0;
  const isFirstChangeSinceBackup =
    (changesItems || change.squad !== undefined) &&
    data.deviceState.firstChangeSinceBackupAt === null;
  const deviceStateChange = isFirstChangeSinceBackup
    ? { firstChangeSinceBackupAt: now.toISOString(), ...change.deviceState }
    : change.deviceState;

  return {
    squad: change.squad ?? data.squad,
    itemShards: changesItems
      ? updateShards(data.itemShards, savedItems, deletedItemIds)
      : data.itemShards,
    settings: change.settings
      ? { ...data.settings, ...change.settings }
      : data.settings,
    deviceState: deviceStateChange
      ? { ...data.deviceState, ...deviceStateChange }
      : data.deviceState,
  };
}
