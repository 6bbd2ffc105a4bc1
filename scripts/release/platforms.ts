export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** It creates a native object on import, so iOS must neither link nor bundle it. */
export const ANDROID_ONLY_PACKAGE =
  'react-native-vision-camera-barcode-scanner';
