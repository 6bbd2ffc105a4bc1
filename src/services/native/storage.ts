import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../storage';

/** Part of the stored format. */
const DATABASE_NAME = 'stockdays';

// The package's default export is the legacy store, whose batches are not atomic on iOS.
export function createNativeStorage(): KeyValueStorage {
  return createAsyncStorage(DATABASE_NAME);
}
