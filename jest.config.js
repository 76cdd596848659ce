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

function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test/acceptance}/**/*.test.{ts,tsx}'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setUpPhoneTests.ts'],
  };
}

// Jest workers inherit the time zone, so that expected clock times are the same on every machine.
process.env.TZ = 'Europe/Berlin';

module.exports = {
  testTimeout: 60_000,
  projects: [
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {
      // The phone presets replace fetch with a stub, so tests over a real socket run here.
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{dev,test/socket}/**/*.test.ts'],
      transformIgnorePatterns: ['/node_modules/(?!expo/virtual)'],
    },
  ],
};
