import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_ITEM_COUNT } from '@/domain/limits';
import type { DeviceState, HouseholdData, Item } from '@/domain/model';
import type { Services } from '@/services';

import { applyDataChange, type DataChange } from './dataChange';
import { ItemLimitError, LoadError, type LoadFailure } from './errors';
import { joinShards } from './itemShards';
import {
  EMPTY_STORED_DATA,
  readStoredData,
  serializeStoredData,
  toStoredData,
  type StoredData,
} from './persistence';
import { removeUnreferencedPhotos } from './photoFiles';
import { createSerialQueue } from './serialQueue';
import { removeTemporaryFiles } from './temporaryFiles';

export interface AppState extends StoredData {
  status: 'loading' | 'ready' | 'failed';
  loadFailure: LoadFailure | null;
  /** The contents of `itemShards`, in no meaningful order. */
  items: readonly Item[];
  /** Increments on every erase, so that in-memory state elsewhere can reset. */
  eraseCount: number;
}

/** Each method writes atomically and then publishes. A rejection changes nothing. */
export interface Transaction {
  /** Rejects unless `status` is 'ready'. */
  commit(change: DataChange): Promise<void>;
  /** Overwrites all data, also after a failed load. */
  replace(
    data: HouseholdData,
    deviceState?: Partial<DeviceState>,
  ): Promise<void>;
  /** Removes every stored key, also after a failed load. */
  clear(): Promise<void>;
}

export interface AppStore extends Omit<StoreApi<AppState>, 'setState'> {
  readonly services: Services;
  /** Never rejects: a failure sets `status` to 'failed'. */
  load(): Promise<void>;
  /** Runs `task` after every earlier task. A task must not await another transaction. */
  runTransaction<Result>(
    task: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result>;
}

export function createAppStore(services: Services): AppStore {
  const enqueue = createSerialQueue();
  const { setState, ...reader } = createStore<AppState>(() => ({
    ...EMPTY_STORED_DATA,
    status: 'loading',
    loadFailure: null,
    items: [],
    eraseCount: 0,
  }));
  const { getState } = reader;

  function toReadyState(data: StoredData): AppState {
    const state = getState();
    const items =
      data.itemShards === state.itemShards
        ? state.items
        : joinShards(data.itemShards);
    return { ...state, ...data, items, status: 'ready', loadFailure: null };
  }

  async function writeAndPublish(
    next: StoredData,
    previous?: StoredData,
  ): Promise<void> {
    const nextState = toReadyState(next);
    if (nextState.items.length > MAX_ITEM_COUNT) {
      throw new ItemLimitError(nextState.items.length, MAX_ITEM_COUNT);
    }
    await services.storage.setMany(serializeStoredData(next, previous));
    setState(nextState);
  }

  const transaction: Transaction = {
    async commit(change) {
      const state = getState();
      if (state.status !== 'ready') {
        throw new Error(`Cannot commit while status is ${state.status}`);
      }
      await writeAndPublish(applyDataChange(state, change, new Date()), state);
    },
    async replace(data, deviceState) {
      await writeAndPublish(
        toStoredData(data, { ...getState().deviceState, ...deviceState }),
      );
    },
    async clear() {
      await services.storage.clear();
      setState({
        ...toReadyState(EMPTY_STORED_DATA),
        eraseCount: getState().eraseCount + 1,
      });
    },
  };

  async function loadData(): Promise<void> {
    let data: StoredData;
    try {
      data = await readStoredData(services.storage);
    } catch (error) {
      const loadFailure =
        error instanceof LoadError ? error.failure : 'unreadable';
      setState({ status: 'failed', loadFailure });
      return;
    }
    setState(toReadyState(data));
    // Temporary files go first, before the user can have created a new one.
    await removeTemporaryFiles(services.files);
    await removeUnreferencedPhotos(services.files, getState().items);
  }

  return {
    ...reader,
    services,
    load: () => enqueue(loadData),
    runTransaction: task => enqueue(() => task(transaction)),
  };
}
