import { createAppStore, type AppStore } from '@/store/appStore';

import { createFakeServices, type FakeServices } from '../dev/fakes';
import { seedStorage, type SeedData } from './seedStorage';

export function createSeededServices(data: SeedData = {}): FakeServices {
  const services = createFakeServices();
  seedStorage(services.storage, data);
  return services;
}

/** Loads a new store from `services`, as a restart of the app does. */
export async function loadStore(services: FakeServices): Promise<AppStore> {
  const store = createAppStore(services);
  await store.load();
  return store;
}
