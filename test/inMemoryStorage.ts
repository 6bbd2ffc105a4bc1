import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/storage';

/** Android writes a larger value, and then fails to read it. */
const MAX_READABLE_BYTES = 2 * 1024 ** 2;
const MAX_BYTES_PER_CODE_UNIT = 3;

export interface InMemoryStorageState {
  values: Record<string, string>;
  isReadFailing: boolean;
  isWriteFailing: boolean;
  writeCount: number;
}

export interface InMemoryStorage extends KeyValueStorage {
  state: StoreApi<InMemoryStorageState>;
}

function isReadable(value: string): boolean {
  return (
    value.length * MAX_BYTES_PER_CODE_UNIT <= MAX_READABLE_BYTES ||
    new TextEncoder().encode(value).length <= MAX_READABLE_BYTES
  );
}

export function createInMemoryStorage(): InMemoryStorage {
  const state = createStore<InMemoryStorageState>(() => ({
    values: {},
    isReadFailing: false,
    isWriteFailing: false,
    writeCount: 0,
  }));

  function readValue(key: string): string | null {
    const value = state.getState().values[key] ?? null;
    if (value !== null && !isReadable(value)) {
      throw new Error(`Row too big to fit into CursorWindow: key ${key}`);
    }
    return value;
  }

  function writeValues(values: Record<string, string>): void {
    const { isWriteFailing, writeCount } = state.getState();
    if (isWriteFailing) {
      throw new Error('SQLITE_FULL: database or disk is full');
    }
    state.setState({ values, writeCount: writeCount + 1 });
  }

  return {
    state,
    async getMany(keys) {
      if (state.getState().isReadFailing) {
        throw new Error('SQLITE_IOERR: disk I/O error');
      }
      return Object.fromEntries(keys.map(key => [key, readValue(key)]));
    },
    setMany: async entries =>
      writeValues({ ...state.getState().values, ...entries }),
    clear: async () => writeValues({}),
  };
}
