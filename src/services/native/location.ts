import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';

import type { Location } from '../location';
import { androidLocation } from './locationAndroid';
import { iosLocation } from './locationIos';

export function createNativeLocation(): Location {
  Geolocation.setRNConfiguration({
    // Otherwise every watch prompts, including the one on the SOS screen.
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    locationProvider: 'android',
    enableBackgroundLocationUpdates: false,
  });
  return Platform.OS === 'ios' ? iosLocation : androidLocation;
}
