import { strToU8, zipSync } from 'fflate';

import type { Backup } from '@/domain/backup';
import { DEFAULT_SETTINGS, type HouseholdData } from '@/domain/model';

export const EXPORTED_AT = '2027-01-02T12:00:00.000Z';

export function createHousehold(
  overrides: Partial<HouseholdData> = {},
): HouseholdData {
  return {
    squad: [],
    items: [],
    settings: { ...DEFAULT_SETTINGS, tourCompleted: true },
    ...overrides,
  };
}

export function createBackup(overrides: Partial<Backup> = {}): Backup {
  return {
    schemaVersion: 1,
    exportedAt: EXPORTED_AT,
    ...createHousehold(),
    ...overrides,
  };
}

/** Accepts invalid values, unlike createBackup. */
export function createBackupText(overrides: object = {}): string {
  return JSON.stringify({ ...createBackup(), ...overrides });
}

/** Zips text files, given by entry path. */
export function createZip(texts: Record<string, string>): Uint8Array {
  return zipSync(
    Object.fromEntries(
      Object.entries(texts).map(([path, text]) => [path, strToU8(text)]),
    ),
  );
}
