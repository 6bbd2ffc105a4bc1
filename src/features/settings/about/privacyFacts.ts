import type { IconName } from '@/components/Icon';

interface PrivacyFact {
  icon: IconName;
  title: string;
  text: string;
}

export const PRIVACY_FACTS: readonly PrivacyFact[] = [
  {
    icon: 'phone-portrait-outline',
    title: 'Your data stays on this phone',
    text: 'No account, adverts or analytics. Stockdays collects nothing and makes no network calls.',
  },
  {
    icon: 'cloud-offline-outline',
    title: 'No cloud backup',
    text: 'Your data is left out of the phone’s own backups. Export a backup and keep it off the phone. It is not encrypted, so store it somewhere private.',
  },
  {
    icon: 'location-outline',
    title: 'Location only while you look',
    text: 'It is read while the Dashboard or SOS is open, and only the last fix is kept. It leaves the app only when you copy it or open a map app.',
  },
  {
    icon: 'camera-outline',
    title: 'Camera for three jobs',
    text: 'Scanning barcodes, photographing items and the SOS flashlight. Photos are kept in the app’s private storage.',
  },
  {
    icon: 'logo-android',
    title: 'Google code on Android',
    text: 'The scanner and location libraries include Google’s ML Kit and Play services. ML Kit sends usage data when it can, so Stockdays has no permission to use the internet.',
  },
];
