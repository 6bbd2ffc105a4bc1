import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { PermissionsAndroid } from 'react-native';

import type { LocationFix } from '@/domain/model';
import type { LocationPermission } from '@/domain/position';

import type { Location, LocationListener } from '../location';

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

async function checkPermission(): Promise<LocationPermission> {
  if (await PermissionsAndroid.check(FINE_LOCATION)) {
    return 'precise';
  }
  return (await PermissionsAndroid.check(COARSE_LOCATION))
    ? 'approximate'
    : 'notGranted';
}

function convertPosition(
  { coords, timestamp }: GeolocationResponse,
  isPrecise: boolean,
): LocationFix {
  // A satellite fix is always new, and carries satellite time, from which an
  // offline phone's clock can be minutes away. A coarse fix can be cached.
  const fixTime = isPrecise ? Date.now() : timestamp;
  return {
    latitude: coords.latitude,
    longitude: coords.longitude,
    // Android reports exactly 0 when it has no altitude.
    altitudeM: coords.altitude === 0 ? null : coords.altitude,
    accuracyM: coords.accuracy,
    timestamp: new Date(fixTime).toISOString(),
  };
}

function reportError(
  error: GeolocationError,
  listener: LocationListener,
): void {
  if (error.code === error.PERMISSION_DENIED) {
    listener.onPermission('denied');
  } else if (error.code === error.POSITION_UNAVAILABLE) {
    listener.onSwitchedOff();
  }
}

function watch(listener: LocationListener): () => void {
  let watchId: number | null = null;
  let isStopped = false;

  function startWatch(permission: LocationPermission): void {
    if (isStopped) {
      return;
    }
    listener.onPermission(permission);
    if (permission === 'notGranted') {
      return;
    }
    const isPrecise = permission === 'precise';
    watchId = Geolocation.watchPosition(
      position => listener.onFix(convertPosition(position, isPrecise)),
      error => reportError(error, listener),
      // High accuracy with coarse permission fails as if location were off.
      { enableHighAccuracy: isPrecise, distanceFilter: 0 },
    );
  }

  checkPermission().then(startWatch, () => startWatch('notGranted'));

  return () => {
    isStopped = true;
    if (watchId !== null) {
      Geolocation.clearWatch(watchId);
    }
  };
}

export const androidLocation: Location = {
  async requestPermission() {
    try {
      // Android 12 ignores a request for fine location alone.
      await PermissionsAndroid.requestMultiple([
        FINE_LOCATION,
        COARSE_LOCATION,
      ]);
    } catch {
      // No activity could show the dialog. The next watch reports no permission.
    }
  },
  renewPermission() {
    // A dialog restarts the watch on Android, so asking unprompted would loop.
  },
  watch,
};
