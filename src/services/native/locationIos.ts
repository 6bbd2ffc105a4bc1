import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';

import type { Location, LocationListener } from '../location';

/** The library hides the Precise Location switch; off, it gives radii of kilometres. */
const MIN_APPROXIMATE_ACCURACY_M = 2000;

const WATCH_OPTIONS = { enableHighAccuracy: true, distanceFilter: 0 };
/** A pending probe keeps the receiver on after the watch stops, so it is short. */
const PROBE_OPTIONS = { ...WATCH_OPTIONS, timeout: 1000, maximumAge: 0 };

function ignoreResult(): void {}

/** Never awaited: with the answer already given, neither callback is called. */
function requestAuthorization(): void {
  Geolocation.requestAuthorization(ignoreResult, ignoreResult);
}

function reportPosition(
  { coords, timestamp }: GeolocationResponse,
  listener: LocationListener,
): void {
  // Core Location marks an invalid value with a negative accuracy.
  if (coords.accuracy < 0) {
    return;
  }
  listener.onPermission(
    coords.accuracy >= MIN_APPROXIMATE_ACCURACY_M ? 'approximate' : 'precise',
  );
  listener.onFix({
    latitude: coords.latitude,
    longitude: coords.longitude,
    altitudeM: (coords.altitudeAccuracy ?? 0) > 0 ? coords.altitude : null,
    accuracyM: coords.accuracy,
    timestamp: new Date(timestamp).toISOString(),
  });
}

/** Location Services off also reports a denial. Other errors are transient. */
function isRefusal(error: GeolocationError): boolean {
  // Screen Time and device management restrictions have no code of their own.
  return (
    error.code === error.PERMISSION_DENIED ||
    error.message.includes('not authorized')
  );
}

function watch(listener: LocationListener): () => void {
  let isStopped = false;

  function reportError(error: GeolocationError): void {
    if (!isStopped && isRefusal(error)) {
      listener.onPermission('denied');
    }
  }

  // A watch stays silent about an earlier denial, and the probe reports it.
  // The probe goes first, because it would end a running watch.
  Geolocation.getCurrentPosition(ignoreResult, reportError, PROBE_OPTIONS);
  const watchId = Geolocation.watchPosition(
    position => reportPosition(position, listener),
    reportError,
    WATCH_OPTIONS,
  );

  return () => {
    isStopped = true;
    Geolocation.clearWatch(watchId);
  };
}

export const iosLocation: Location = {
  requestPermission: async () => requestAuthorization(),
  renewPermission: requestAuthorization,
  watch,
};
