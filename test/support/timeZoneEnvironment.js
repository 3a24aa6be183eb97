const { TestEnvironment } = require('jest-environment-node');

/** Adds the global `setTimeZone(name)`. Tests cannot set TZ, since their `process.env` is a copy. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (name) => {
      process.env.TZ = name;
    };
  }
};
