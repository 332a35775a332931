const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'bench', 'scripts'];

/** Fails the phone's build if it imports a file that is only for development. */
function resolvePhoneModule(context, moduleName, platform) {
  const resolution = context.resolveRequest(context, moduleName, platform);
  if (resolution.type !== 'sourceFile') return resolution;
  const relativePath = path.relative(__dirname, resolution.filePath);
  if (DEVELOPMENT_DIRECTORIES.includes(relativePath.split(path.sep)[0])) {
    throw new Error(`The ${platform} bundle must not contain ${relativePath}, imported by ${context.originModulePath}`);
  }
  return resolution;
}

const config = getDefaultConfig(__dirname);
config.resolver.resolveRequest = resolvePhoneModule;

module.exports = config;
