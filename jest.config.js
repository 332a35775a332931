const androidPreset = require('jest-expo/android/jest-preset');

const SOURCE_FILE = '\\.(mjs|[jt]sx?)$';
const FILE_WITHOUT_REACT = '^(?!.*/(node_modules|src/(ui|screens|shell))/).*\\.ts$';
const ESBUILD = '<rootDir>/test/support/esbuild-transformer.js';
const BABEL = '<rootDir>/test/support/babel-transformer.js';
const ESM_ONLY_PACKAGES =
  '@eloqnt|@formatjs|@react-navigation|@scure/base|intl-messageformat|lucide-react-native|react-error-boundary|use-intl';

const ENVIRONMENT = '<rootDir>/test/support/environment.js';
const COMMON_SETUP = '<rootDir>/test/support/common-setup.ts';

function createCoreProject(displayName, timeZone, pattern) {
  return {
    displayName,
    testEnvironment: ENVIRONMENT,
    testEnvironmentOptions: { timeZone },
    setupFilesAfterEnv: [COMMON_SETUP],
    testMatch: [`<rootDir>/test/${pattern}`],
    transform: { [SOURCE_FILE]: ESBUILD },
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY_PACKAGES}))`],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createCoreProject('core', 'Asia/Kolkata', '**/*.test.ts'),
    createCoreProject('new-york', 'America/New_York', '{books/**/*,domain/**/*,**/*.tz}.test.ts'),
    {
      displayName: 'android',
      preset: 'jest-expo/android',
      testEnvironment: ENVIRONMENT,
      testEnvironmentOptions: { timeZone: 'Asia/Kolkata', customExportConditions: ['require', 'react-native'] },
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      // StatusBar keeps its last immediate. Node's timers stop if the real clearImmediate is given a fake one.
      fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate'] },
      setupFilesAfterEnv: [COMMON_SETUP, '<rootDir>/test/support/android-setup.ts'],
      moduleNameMapper: { '^lucide-react-native/icons/': '<rootDir>/test/support/icon-stub.ts' },
      transform: {
        [`/node_modules/(${ESM_ONLY_PACKAGES})/.*${SOURCE_FILE}`]: ESBUILD,
        [FILE_WITHOUT_REACT]: ESBUILD,
        [SOURCE_FILE]: BABEL,
      },
      transformIgnorePatterns: androidPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${ESM_ONLY_PACKAGES}|`),
      ),
    },
  ],
};
