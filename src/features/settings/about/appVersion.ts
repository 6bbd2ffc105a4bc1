/** Equals `version` in package.json, which is not bundled into the app. */
export const APP_VERSION = '1.0.0';
