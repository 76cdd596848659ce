/* global __dirname */
const path = require('node:path');

const { createBabelTransformer, SWC_TRANSFORMERS } = require('./test/jestTransformers');

/** Packages that are published as ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'd3-',
  'internmap',
  'lucide-react-native',
  'mobx',
  'react-error-boundary',
  'standard-navigation',
];

const transformIgnorePatterns = [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`];

const ESCAPED_SOURCE_PATH = path.join(__dirname, 'src').replace(/\W/g, '\\$&');

// These need Expo's Babel plugins, for worklets and `process.env.EXPO_OS`.
const APP_SOURCE_PATTERN = `^${ESCAPED_SOURCE_PATH}.*\\.tsx?$`;
const EXPO_SOURCE_PATTERN = /node_modules.expo[\w-]*.(src|build)\b.*\.[jt]sx?$/.source;

/** These flows and the native adapters run under both presets; other flows run on Android only. */
const CORE_FLOWS = [
  'connection',
  'discovery',
  'parameterWrite',
  'setpointInput',
  'signIn',
  'viewerLimits',
];

/** Tests that need no React Native, or that need a real fetch, which the phone presets replace. */
const NODE_TEST_DIRECTORIES = ['dev', 'src/domain', 'test/socket'];

function createPhoneProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    // The first match applies.
    transform: {
      [APP_SOURCE_PATTERN]: createBabelTransformer(platform),
      [EXPO_SOURCE_PATTERN]: createBabelTransformer(platform),
      ...SWC_TRANSFORMERS,
    },
    transformIgnorePatterns,
    moduleNameMapper: { '^lucide-react-native/icons/': '<rootDir>/test/fakes/fakeIcon.ts' },
    // A lookup of a global is many times slower in Jest's sandbox than one of a local variable.
    sandboxInjectedGlobals: [
      'Array',
      'Boolean',
      'Error',
      'Infinity',
      'JSON',
      'Map',
      'Math',
      'Number',
      'Object',
      'Reflect',
      'Set',
      'String',
    ],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/reduceMockOverhead.ts',
      '<rootDir>/test/setUpPhoneTests.ts',
    ],
  };
}

// Jest workers inherit the time zone, so that expected clock times are the same on every machine.
process.env.TZ = 'Europe/Berlin';

module.exports = {
  // The default leaves one core idle, which halves the speed on two.
  maxWorkers: '100%',
  testTimeout: 60_000,
  // A worker with a larger heap can take longer to exit than the 500 ms that Jest allows.
  workerIdleMemoryLimit: '800MB',
  projects: [
    {
      ...createPhoneProject('android', ['<rootDir>/{src,test}/**/*.test.{ts,tsx}']),
      testPathIgnorePatterns: [
        ...NODE_TEST_DIRECTORIES.map((directory) => `<rootDir>/${directory}/`),
        '\\.ios\\.test\\.',
      ],
    },
    {
      ...createPhoneProject('ios', [
        '<rootDir>/src/native/*.test.ts',
        `<rootDir>/test/acceptance/{${CORE_FLOWS.join()}}.test.{ts,tsx}`,
      ]),
      testPathIgnorePatterns: ['\\.android\\.test\\.'],
    },
    {
      displayName: 'node',
      testEnvironment: 'node',
      transform: SWC_TRANSFORMERS,
      testMatch: [`<rootDir>/{${NODE_TEST_DIRECTORIES.join()}}/**/*.test.{ts,tsx}`],
      transformIgnorePatterns,
    },
  ],
};
