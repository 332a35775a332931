const { createTransformer } = require('babel-jest');

const transformer = createTransformer({
  caller: { name: 'metro', bundler: 'jest', platform: 'android', engine: 'hermes', supportsReactCompiler: true },
});

/** The phone's own transform, with the React Compiler. Runs that differ in `testMatch` share its cache. */
module.exports = {
  process: transformer.process,
  getCacheKey: (source, filePath, options) =>
    transformer.getCacheKey(source, filePath, { ...options, configString: '' }),
};
