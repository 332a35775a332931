const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { transformSync, version } = require('esbuild');

const CACHE_SALT = version + readFileSync(module.filename, 'utf8');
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
    createHash('sha1').update(CACHE_SALT).update(filePath).update(source).digest('hex'),
  // In an .mjs file, esbuild would bind a default import to the whole `exports` object, as Node does.
  process: (source, filePath) => transformSync(source, { ...OPTIONS, sourcefile: filePath.replace(/\.mjs$/, '.js') }),
};
