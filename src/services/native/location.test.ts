import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';

import { createNativeLocation } from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const ERROR_CODES = {
  PERMISSION_DENIED: 1,
  POSITION_UNAVAILABLE: 2,
  TIMEOUT: 3,
};

const library = jest.mocked(Geolocation);
const listener = {
  onPermission: jest.fn(),
  onFix: jest.fn(),
  onSwitchedOff: jest.fn(),
};

async function startWatch(): Promise<() => void> {
  const stopWatch = createNativeLocation().watch(listener);
  await jest.advanceTimersByTimeAsync(0);
  return stopWatch;
}

function emitPosition(
  coords: Partial<GeolocationResponse['coords']> = {},
): void {
  library.watchPosition.mock.lastCall?.[0]({
    coords: {
      latitude: 48.1,
      longitude: -11.5,
      altitude: 520,
      accuracy: 8,
      altitudeAccuracy: 5,
      heading: 0,
      speed: 0,
      ...coords,
    },
    timestamp: Date.parse('2027-03-10T11:55:00Z'),
  });
}

function emitError(
  source: 'watchPosition' | 'getCurrentPosition',
  code: number,
  message: string = '',
): void {
  library[source].mock.lastCall?.[1]?.({ ...ERROR_CODES, code, message });
}

function grantPermissions(...permissions: string[]): void {
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async permission => permissions.includes(permission));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: Date.parse('2027-03-10T12:00:00Z') });
  grantPermissions(FINE, COARSE);
});

describe.each(['ios', 'android'] as const)('on %s', os => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
  });

  it('configures foreground use, no prompts and no Play Services', () => {
    createNativeLocation();

    expect(library.setRNConfiguration).toHaveBeenCalledWith({
      skipPermissionRequests: true,
      authorizationLevel: 'whenInUse',
      locationProvider: 'android',
      enableBackgroundLocationUpdates: false,
    });
  });

  it('watches with high accuracy and no distance filter', async () => {
    await startWatch();

    expect(library.watchPosition.mock.lastCall?.[2]).toEqual({
      enableHighAccuracy: true,
      distanceFilter: 0,
    });
  });

  it('clears the watch on stop', async () => {
    const stopWatch = await startWatch();

    stopWatch();

    expect(library.clearWatch).toHaveBeenCalledWith(1000);
  });

  it('reports error 1 as a denial', async () => {
    await startWatch();

    emitError('watchPosition', 1);

    expect(listener.onPermission).toHaveBeenLastCalledWith('denied');
  });
});

describe('on Android only', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('requests fine and coarse location together', async () => {
    const requestMultiple = jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockImplementation();

    await createNativeLocation().requestPermission();

    expect(requestMultiple).toHaveBeenCalledWith([FINE, COARSE]);
  });

  it('reports a missing permission and starts no watch', async () => {
    grantPermissions();

    await startWatch();

    expect(listener.onPermission).toHaveBeenCalledWith('notGranted');
    expect(library.watchPosition).not.toHaveBeenCalled();
  });

  it('watches with low accuracy when only coarse location is granted', async () => {
    grantPermissions(COARSE);

    await startWatch();

    expect(listener.onPermission).toHaveBeenCalledWith('approximate');
    expect(library.watchPosition.mock.lastCall?.[2]?.enableHighAccuracy).toBe(
      false,
    );
  });

  it('starts no watch when stopped during the permission check', async () => {
    const stopWatch = createNativeLocation().watch(listener);

    stopWatch();
    await jest.advanceTimersByTimeAsync(0);

    expect(library.watchPosition).not.toHaveBeenCalled();
  });

  it('reports error 2 as location switched off', async () => {
    await startWatch();

    emitError('watchPosition', 2);

    expect(listener.onSwitchedOff).toHaveBeenCalledTimes(1);
  });

  it("dates a satellite fix by the phone's clock", async () => {
    await startWatch();

    emitPosition();

    expect(listener.onFix).toHaveBeenCalledWith({
      latitude: 48.1,
      longitude: -11.5,
      altitudeM: 520,
      accuracyM: 8,
      timestamp: '2027-03-10T12:00:00.000Z',
    });
  });

  it('keeps the time of a coarse fix, which can be cached', async () => {
    grantPermissions(COARSE);
    await startWatch();

    emitPosition();

    expect(listener.onFix.mock.lastCall[0].timestamp).toBe(
      '2027-03-10T11:55:00.000Z',
    );
  });

  it('maps altitude 0 to null', async () => {
    await startWatch();

    emitPosition({ altitude: 0 });

    expect(listener.onFix.mock.lastCall[0].altitudeM).toBeNull();
  });
});

describe('on iOS only', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('does not wait for the authorization callbacks', async () => {
    await createNativeLocation().requestPermission();

    expect(library.requestAuthorization).toHaveBeenCalledTimes(1);
  });

  it('probes before it watches', async () => {
    await startWatch();

    const [probeOrder = Infinity] =
      library.getCurrentPosition.mock.invocationCallOrder;
    const [watchOrder = 0] = library.watchPosition.mock.invocationCallOrder;
    expect(probeOrder).toBeLessThan(watchOrder);
  });

  it.each([
    [1, 'User denied access to location services.'],
    [2, 'This application is not authorized to use location services'],
  ])('reports probe error %d (%s) as a denial', async (code, message) => {
    await startWatch();

    emitError('getCurrentPosition', code, message);

    expect(listener.onPermission).toHaveBeenCalledWith('denied');
  });

  it.each([
    [2, 'Unable to retrieve location.'],
    [3, 'Unable to fetch location within 1.0s.'],
  ])('ignores the transient error %d', async (code, message) => {
    await startWatch();

    emitError('getCurrentPosition', code, message);

    expect(listener.onPermission).not.toHaveBeenCalled();
    expect(listener.onSwitchedOff).not.toHaveBeenCalled();
  });

  it('ignores a probe that fails after the stop', async () => {
    const stopWatch = await startWatch();

    stopWatch();
    emitError('getCurrentPosition', 1);

    expect(listener.onPermission).not.toHaveBeenCalled();
  });

  it('keeps the time of a fix, which can be cached', async () => {
    await startWatch();

    emitPosition();

    expect(listener.onFix).toHaveBeenCalledWith({
      latitude: 48.1,
      longitude: -11.5,
      altitudeM: 520,
      accuracyM: 8,
      timestamp: '2027-03-10T11:55:00.000Z',
    });
  });

  it('maps an altitude without accuracy to null', async () => {
    await startWatch();

    emitPosition({ altitudeAccuracy: -1 });

    expect(listener.onFix.mock.lastCall[0].altitudeM).toBeNull();
  });

  it('drops a fix with a negative accuracy', async () => {
    await startWatch();

    emitPosition({ accuracy: -1 });

    expect(listener.onFix).not.toHaveBeenCalled();
  });

  it.each([
    [1414, 'precise'],
    [5000, 'approximate'],
  ])(
    'takes an accuracy of %d m for %s permission',
    async (accuracy, expected) => {
      await startWatch();

      emitPosition({ accuracy });

      expect(listener.onPermission).toHaveBeenCalledWith(expected);
    },
  );
});
