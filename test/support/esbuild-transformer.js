const { createHash } = require('node:crypto');
const { transformSync, version } = require('esbuild');

const OPTIONS = {
  loader: 'default',
  format: 'cjs',
  target: 'node20',
  jsx: 'automatic',
  sourcemap: 'external',
  sourcesContent: false,
  // Jest's module registry supports only require().
  supported: { 'dynamic-import': false },
};

/** A Jest transformer for code that needs neither Flow nor the React Compiler. It does not hoist jest.mock(). */
module.exports = {
  getCacheKey: (source, filePath) =>
    createHash('sha1')
      .update(JSON.stringify([version, OPTIONS, filePath]))
      .update(source)
      .digest('hex'),
  process: (source, filePath) => transformSync(source, { ...OPTIONS, sourcefile: filePath }),
};
