import type { StoreApi } from 'zustand/vanilla';

import type { FakeServices } from '../fakes';

const OBJECT_STORE_NAME = 'fakes';

function awaitRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function openDatabase(): Promise<IDBDatabase> {
  const request = indexedDB.open('stockdays-preview');
  request.onupgradeneeded = () =>
    request.result.createObjectStore(OBJECT_STORE_NAME);
  return awaitRequest(request);
}

/** Mirrors the fakes' stored data and permissions to IndexedDB, so that they survive a reload. */
export async function persistFakes(
  services: FakeServices,
  restoresData: boolean,
): Promise<void> {
  const database = await openDatabase();

  async function persistField<State>(
    key: string,
    state: StoreApi<State>,
    field: keyof State,
  ): Promise<void> {
    function saveField(): void {
      const transaction = database.transaction(OBJECT_STORE_NAME, 'readwrite');
      transaction
        .objectStore(OBJECT_STORE_NAME)
        .put(state.getState()[field], key);
      transaction.commit();
    }

    const savedValue = await awaitRequest(
      database
        .transaction(OBJECT_STORE_NAME)
        .objectStore(OBJECT_STORE_NAME)
        .get(key),
    );
    if (restoresData && savedValue !== undefined) {
      state.setState(current => ({ ...current, [field]: savedValue }));
    }
    saveField();
    state.subscribe((current, previous) => {
      if (current[field] !== previous[field]) {
        saveField();
      }
    });
  }

  await persistField('storage', services.storage.state, 'values');
  await persistField('files', services.files.state, 'files');
  await persistField('camera', services.camera.state, 'permission');
  await persistField('location', services.location.state, 'permission');
  await persistField(
    'notifications',
    services.notifications.state,
    'permission',
  );
}
