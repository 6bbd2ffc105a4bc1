import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Platform } from 'react-native';

import { createNativeKeepAwake } from './keepAwake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

describe.each(['ios', 'android'] as const)('on %s', os => {
  beforeEach(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', os);
  });

  it('keeps the screen on once acquired', () => {
    createNativeKeepAwake().acquire();

    expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  });

  it('lets the screen sleep after the last release', () => {
    const release = createNativeKeepAwake().acquire();

    release();

    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });

  it('stays on for a second holder when the first releases twice', () => {
    const keepAwake = createNativeKeepAwake();
    const releaseFirst = keepAwake.acquire();
    keepAwake.acquire();

    releaseFirst();
    releaseFirst();

    expect(deactivateKeepAwake).not.toHaveBeenCalled();
  });
});
