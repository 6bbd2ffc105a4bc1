import type { LocationFix } from '@/domain/model';

export function createFix(overrides: Partial<LocationFix> = {}): LocationFix {
  return {
    latitude: 48.1,
    longitude: -11.5,
    altitudeM: 520,
    accuracyM: 8,
    timestamp: '2027-03-10T09:41:05.000Z',
    ...overrides,
  };
}
