import { act } from '@testing-library/react-native';

import type { LocationFix } from '@/domain/model';
import { LAST_FIX_KEY } from '@/store/positionStore';

import type { FakeServices } from '../dev/fakes';
import { createFix } from './createFix';
import { createSeededServices } from './loadStore';
import { advanceTime } from './renderApp';
import type { SeedData } from './seedStorage';

/** A phone with a satellite fix and camera permission. */
export function createFieldServices(data: SeedData = {}): FakeServices {
  const services = createSeededServices(data);
  services.location.state.setState({ permission: 'precise' });
  services.camera.state.setState({ permission: 'granted' });
  return services;
}

/** A phone without a signal, whose stored fix is `ageMs` old. */
export function createServicesWithOldFix(
  ageMs: number,
  overrides: Partial<LocationFix> = {},
): FakeServices {
  const services = createFieldServices();
  const fix = createFix({
    timestamp: new Date(Date.now() - ageMs).toISOString(),
    ...overrides,
  });
  services.storage.state.setState(({ values }) => ({
    values: { ...values, [LAST_FIX_KEY]: JSON.stringify(fix) },
  }));
  services.location.state.setState({ position: null });
  return services;
}

export async function setAppActive(
  { lifecycle }: FakeServices,
  isActive: boolean,
): Promise<void> {
  act(() => lifecycle.state.setState({ isActive }));
  await advanceTime();
}
