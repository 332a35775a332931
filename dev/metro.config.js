const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const wasmPath = require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm');

config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.assetExts.push('wasm');
// sqlite-wasm refers to a sibling file without "./".
config.resolver.nodeModulesPaths.push(path.dirname(wasmPath));

// op-sqlite's worker loads the binary relative to its own URL, which differs between the dev server and an export.
for (const workerDirectory of ['node_modules/@op-engineering/op-sqlite/lib/module', '_expo/static/js/web']) {
  fs.cpSync(wasmPath, path.join(__dirname, 'public', workerDirectory, 'sqlite3.wasm'));
}

module.exports = config;
