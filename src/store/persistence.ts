import {
  DEFAULT_DEVICE_STATE,
  DEFAULT_SETTINGS,
  SCHEMA_VERSION,
  type DeviceState,
  type HouseholdData,
  type Settings,
  type SquadMember,
} from '@/domain/model';
import { hasItemShape, hasMemberShape, isRecord } from '@/domain/recordShape';
import type { KeyValueStorage } from '@/services/storage';

import { LoadError } from './errors';
import { SHARD_COUNT, splitIntoShards, type ItemShards } from './itemShards';

export interface StoredData {
  squad: readonly SquadMember[];
  itemShards: ItemShards;
  settings: Settings;
  deviceState: DeviceState;
}

type StoredValues = Record<string, string | null>;

const getShardKey = (shardIndex: number): string => `items.${shardIndex}`;
const SHARD_KEYS = Array.from({ length: SHARD_COUNT }, (_, index) =>
  getShardKey(index),
);

export const STORAGE_KEYS = ['settings', 'deviceState', 'squad', ...SHARD_KEYS];

/** At three UTF-8 bytes per code unit, this stays below Android's 2 MB read limit. */
const MAX_VALUE_LENGTH = 650_000;

export function toStoredData(
  data: HouseholdData,
  deviceState: DeviceState = DEFAULT_DEVICE_STATE,
): StoredData {
  return {
    squad: data.squad,
    itemShards: splitIntoShards(data.items),
    settings: data.settings,
    deviceState,
  };
}

export const EMPTY_STORED_DATA = toStoredData({
  squad: [],
  items: [],
  settings: DEFAULT_SETTINGS,
});

function parseValue(key: string, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new LoadError(
      'corrupt',
      `Key ${key} is not valid JSON: ${String(error)}`,
    );
  }
}

function parseList<Element>(
  values: StoredValues,
  key: string,
  hasShape: (value: unknown) => value is Element,
): Element[] {
  const value = parseValue(key, values[key] ?? '[]');
  if (!Array.isArray(value) || !value.every(hasShape)) {
    throw new LoadError('corrupt', `Key ${key} is not an array of records`);
  }
  return value;
}

function parseRecord<Shape>(
  values: StoredValues,
  key: string,
  defaults: Shape,
): Shape {
  const value = parseValue(key, values[key] ?? '{}');
  if (!isRecord(value)) {
    throw new LoadError('corrupt', `Key ${key} is not an object`);
  }
  return { ...defaults, ...value };
}

/** Rejects with LoadError for unusable data, and with the storage's error for a failed read. */
export async function readStoredData(
  storage: KeyValueStorage,
): Promise<StoredData> {
  const values = await storage.getMany(STORAGE_KEYS);
  const settings = parseRecord(values, 'settings', DEFAULT_SETTINGS);
  if (settings.schemaVersion !== SCHEMA_VERSION) {
    throw new LoadError(
      'unsupportedVersion',
      `Unsupported schemaVersion ${settings.schemaVersion}; expected ${SCHEMA_VERSION}`,
    );
  }
  return {
    settings,
    deviceState: parseRecord(values, 'deviceState', DEFAULT_DEVICE_STATE),
    squad: parseList(values, 'squad', hasMemberShape),
    itemShards: SHARD_KEYS.map(key => parseList(values, key, hasItemShape)),
  };
}

function serializeValue(key: string, value: unknown): string {
  const text = JSON.stringify(value);
  if (text.length > MAX_VALUE_LENGTH) {
    throw new RangeError(
      `Key ${key} has length ${text.length}; the maximum is ${MAX_VALUE_LENGTH}`,
    );
  }
  return text;
}

/** Serializes the keys that differ from `previous`, or every key when it is omitted. */
export function serializeStoredData(
  next: StoredData,
  previous?: StoredData,
): Record<string, string> {
  // Settings carry schemaVersion, so no write may omit them.
  const entries: Record<string, string> = {
    settings: serializeValue('settings', next.settings),
  };
  for (const key of ['deviceState', 'squad'] as const) {
    if (next[key] !== previous?.[key]) {
      entries[key] = serializeValue(key, next[key]);
    }
  }
  next.itemShards.forEach((shard, index) => {
    if (shard !== previous?.itemShards[index]) {
      const key = getShardKey(index);
      entries[key] = serializeValue(key, shard);
    }
  });
  return entries;
}
