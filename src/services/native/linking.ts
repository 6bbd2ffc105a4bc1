import { Linking as NativeLinking, Platform } from 'react-native';

import { buildGeoLink, buildIosMapLinks } from '@/domain/mapLinks';

import type { Linking } from '../linking';

const ANDROID_LOCATION_SETTINGS = 'android.settings.LOCATION_SOURCE_SETTINGS';

/** Every `Linking` call rejects when no installed app handles it. */
function checkOpened(attempt: Promise<unknown>): Promise<boolean> {
  return attempt.then(
    () => true,
    () => false,
  );
}

async function openSettings(): Promise<void> {
  await checkOpened(NativeLinking.openSettings());
}

async function openLocationSettings(): Promise<void> {
  // iOS has no public link to the Location Services switch.
  const isOpened =
    Platform.OS === 'android' &&
    (await checkOpened(NativeLinking.sendIntent(ANDROID_LOCATION_SETTINGS)));
  if (!isOpened) {
    await openSettings();
  }
}

async function openMap(latitude: number, longitude: number): Promise<boolean> {
  const links =
    Platform.OS === 'ios'
      ? buildIosMapLinks(latitude, longitude)
      : [buildGeoLink(latitude, longitude)];
  for (const link of links) {
    if (await checkOpened(NativeLinking.openURL(link))) {
      return true;
    }
  }
  return false;
}

export function createNativeLinking(): Linking {
  return { openSettings, openLocationSettings, openMap };
}
