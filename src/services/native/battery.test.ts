import { getPowerState } from 'react-native-device-info';

import { createNativeBattery } from './battery';

jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);

const getPowerStateMock = getPowerState as jest.Mock;

describe('on iOS', () => {
  it('rounds the single-precision level', async () => {
    getPowerStateMock.mockResolvedValue({
      batteryLevel: 0.20000000298023224,
      batteryState: 'unplugged',
    });

    expect(await createNativeBattery().read()).toEqual({
      percent: 20,
      chargingState: 'unplugged',
    });
  });

  it('maps the level -1 to unknown', async () => {
    getPowerStateMock.mockResolvedValue({
      batteryLevel: -1,
      batteryState: 'unknown',
    });

    expect(await createNativeBattery().read()).toBeNull();
  });
});

describe('on Android', () => {
  it('reports the charging state', async () => {
    getPowerStateMock.mockResolvedValue({
      batteryLevel: 0.82,
      batteryState: 'charging',
    });

    expect(await createNativeBattery().read()).toEqual({
      percent: 82,
      chargingState: 'charging',
    });
  });

  it('maps a missing battery broadcast to unknown', async () => {
    getPowerStateMock.mockResolvedValue(null);

    expect(await createNativeBattery().read()).toBeNull();
  });
});

it('maps a rejection to unknown', async () => {
  getPowerStateMock.mockRejectedValue(new Error('Receiver not registered'));

  expect(await createNativeBattery().read()).toBeNull();
});
