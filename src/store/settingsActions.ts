import type { DeviceState, Settings } from '@/domain/model';

import type { AppStore } from './appStore';

export function updateSettings(
  store: AppStore,
  settings: Partial<Settings>,
): Promise<void> {
  return store.runTransaction(({ commit }) => commit({ settings }));
}

export function updateDeviceState(
  store: AppStore,
  deviceState: Partial<DeviceState>,
): Promise<void> {
  return store.runTransaction(({ commit }) => commit({ deviceState }));
}
