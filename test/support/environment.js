const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** A test's own `process.env` is a copy, so the time zone has to be set from out here. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => (process.env.TZ = zone);
  }
};
