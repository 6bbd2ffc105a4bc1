import NativeClipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';

import { createNativeClipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

afterEach(() => jest.clearAllMocks());

it.each(['ios', 'android'] as const)('copies text on %s', os => {
  jest.replaceProperty(Platform, 'OS', os);

  createNativeClipboard().copyText('48.10000, -11.50000');

  expect(NativeClipboard.setString).toHaveBeenCalledWith('48.10000, -11.50000');
});
