import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createNativeStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

it('writes to the named database, not the legacy store', async () => {
  await createNativeStorage().setMany({ squad: '[]' });

  expect(await createAsyncStorage('stockdays').getItem('squad')).toBe('[]');
});

it('maps a missing key to null', async () => {
  expect(await createNativeStorage().getMany(['missing'])).toEqual({
    missing: null,
  });
});
