import { Platform, Vibration } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';

import { createNativeHaptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({
  __esModule: true,
  default: { trigger: jest.fn(), triggerPattern: jest.fn(), stop: jest.fn() },
}));

function createHaptics(os: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', os);
  return createNativeHaptics();
}

afterEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  it('plays a symbol as one continuous event of its duration', () => {
    createHaptics('ios').vibrate(750);

    expect(HapticFeedback.triggerPattern).toHaveBeenCalledWith(
      [
        {
          time: 0,
          type: 'continuous',
          duration: 750,
          intensity: 1,
          sharpness: 0.5,
        },
      ],
      { enableVibrateFallback: true },
    );
  });

  it('cancels through the haptic engine', () => {
    createHaptics('ios').cancelVibration();

    expect(HapticFeedback.stop).toHaveBeenCalledTimes(1);
  });
});

describe('on Android', () => {
  it('plays a symbol as one vibration of its duration', () => {
    createHaptics('android').vibrate(750);

    expect(Vibration.vibrate).toHaveBeenCalledWith(750);
  });

  it('cancels through Vibration', () => {
    createHaptics('android').cancelVibration();

    expect(Vibration.cancel).toHaveBeenCalledTimes(1);
  });
});

describe.each(['ios', 'android'] as const)('feedback on %s', os => {
  it('plays a tap as a light impact', () => {
    createHaptics(os).playTap();

    expect(HapticFeedback.trigger).toHaveBeenCalledWith('impactLight');
  });

  it('plays a beat as a heavy impact, also in silent mode', () => {
    createHaptics(os).playBeat();

    expect(HapticFeedback.trigger).toHaveBeenCalledWith('impactHeavy', {
      ignoreAndroidSystemSettings: true,
    });
  });
});
