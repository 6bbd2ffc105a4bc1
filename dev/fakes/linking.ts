import { createStore, type StoreApi } from 'zustand/vanilla';

import { buildGeoLink } from '@/domain/mapLinks';
import type { Linking } from '@/services/linking';

export interface FakeLinkingState {
  hasMapApp: boolean;
  /** Links that a map app accepted, oldest first. */
  openedMapLinks: string[];
  openSettingsCount: number;
  openLocationSettingsCount: number;
}

export interface FakeLinking extends Linking {
  state: StoreApi<FakeLinkingState>;
}

export function createFakeLinking(): FakeLinking {
  const state = createStore<FakeLinkingState>(() => ({
    hasMapApp: true,
    openedMapLinks: [],
    openSettingsCount: 0,
    openLocationSettingsCount: 0,
  }));

  return {
    state,
    async openSettings() {
      state.setState(({ openSettingsCount }) => ({
        openSettingsCount: openSettingsCount + 1,
      }));
    },
    async openLocationSettings() {
      state.setState(({ openLocationSettingsCount }) => ({
        openLocationSettingsCount: openLocationSettingsCount + 1,
      }));
    },
    async openMap(latitude, longitude) {
      const { hasMapApp, openedMapLinks } = state.getState();
      if (hasMapApp) {
        const link = buildGeoLink(latitude, longitude);
        state.setState({ openedMapLinks: [...openedMapLinks, link] });
      }
      return hasMapApp;
    },
  };
}
