const { TestEnvironment } = require('jest-environment-node');

/** Test code sees only a copy of process.env, so the time zone has to be set here, outside the sandbox. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
    super(config, context);
  }
};
