const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const NOT_IN_HERMES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // Expo replaces `fetch` with one that needs a phone.
    this.global.nodeFetch = fetch;
    // The app's timers, such as its cache's, run for as long as it does. They must not keep Jest alive.
    for (const start of [setTimeout, setInterval]) {
      this.global[start.name] = (...timer) => start(...timer).unref();
    }
    // A library that relies on any of these fails here, as it would there.
    for (const name of NOT_IN_HERMES) delete this.global.Intl[name];
    delete this.global.Array.prototype.toSorted;
  }
};
