const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/**
 * Adds `setTimeZone`, and starts every test file in UTC. A test sees only a
 * copy of process.env, so assigning TZ there has no effect.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeZone('UTC');
  }
};
