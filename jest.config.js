const androidPreset = require('jest-expo/android/jest-preset');

const SOURCE_FILE = '\\.(mjs|[jt]sx?)$';
const FILE_WITHOUT_REACT = '^(?!.*/(node_modules|src/(ui|screens|shell))/).*\\.ts$';
const ESBUILD = '<rootDir>/test/support/esbuild-transformer.js';
/** The phone's own transform, with the React Compiler. */
const BABEL = [
  'babel-jest',
  {
    presets: ['expo/internal/babel-preset'],
    caller: { name: 'metro', bundler: 'jest', platform: 'android', supportsReactCompiler: true },
  },
];
const ESM_ONLY_PACKAGES =
  '@eloqnt|@formatjs|@react-navigation|@scure/base|intl-messageformat|lucide-react-native|react-error-boundary|use-intl';

const ENVIRONMENT = '<rootDir>/test/support/environment.js';
const DATABASE_SETUP = '<rootDir>/test/support/database-setup.ts';

function createCoreProject(displayName, timeZone, pattern) {
  return {
    displayName,
    testEnvironment: ENVIRONMENT,
    testEnvironmentOptions: { timeZone },
    setupFilesAfterEnv: [DATABASE_SETUP],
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
      setupFilesAfterEnv: [DATABASE_SETUP, '<rootDir>/test/support/android-setup.ts'],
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
