const { runInContext } = require('node:vm');
const { TestEnvironment } = require('jest-environment-node');

/** Built-ins that no test or polyfill replaces. Date is absent because fake timers replace it. */
const CONSTANT_GLOBALS =
  'Array, ArrayBuffer, BigInt, Boolean, Error, JSON, Map, Math, Number, Object, Promise, Reflect, RegExp, Set, ' +
  'String, Symbol, Uint8Array, WeakMap, isFinite, isNaN, parseFloat, parseInt';

module.exports = class Environment extends TestEnvironment {
  constructor(config, context) {
    // Test code sees only a copy of process.env, so the time zone has to be set outside the sandbox.
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
    super(config, context);
    // Each read of the sandbox's global object calls a native interceptor. A read of a lexical binding does not.
    runInContext(`const { ${CONSTANT_GLOBALS} } = globalThis;`, this.getVmContext());
  }
};
