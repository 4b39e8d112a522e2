const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'd3-',
  'internmap',
  'firebase',
  '@firebase',
];

function createBabelTransform(platform) {
  const options = {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  return { '\\.[jt]sx?$': ['babel-jest', options], '\\.mjs$': ['babel-jest', options] };
}

/** Tests that need React Native: rendered screens and native adapters. */
function createPhoneProject(platform, { watchPlugins, snapshotResolver, ...preset }) {
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/{src,test,dev}/**/*.test.tsx', '<rootDir>/src/platform/**/*.test.ts'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { ...preset.transform, ...createBabelTransform(platform) },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpReactNative.ts'],
  };
}

const nodeProject = {
  testEnvironment: 'node',
  transform: createBabelTransform('ios'),
  transformIgnorePatterns: ['/node_modules/(?!(d3-|internmap))'],
};

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,test,dev,functions/src}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/platform/', '<rootDir>/test/server/'],
    },
    { ...nodeProject, displayName: 'server', testMatch: ['<rootDir>/test/server/**/*.test.ts'] },
    createPhoneProject('ios', iosPreset),
    createPhoneProject('android', androidPreset),
  ],
};
