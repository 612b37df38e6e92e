const preset = require('@react-native/jest-preset');

// Name prefixes of the packages that publish untranspiled code or ES modules.
const TRANSFORMED_PACKAGES = [
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'lucide-react-native',
  'marked',
  'react-error-boundary',
  'react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {...preset.haste, defaultPlatform: platform},
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/src/**/*.test.*', '<rootDir>/test/app/**/*.test.*'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
      '<rootDir>/test/native/mockNativeLibraries.js',
    ],
    transform: {
      '\\.(m?js|jsx|tsx?)$': '<rootDir>/test/native/cachingTransformer.cjs',
    },
    transformIgnorePatterns: [
      `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    ],
    clearMocks: true,
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: 2,
  // With a cold cache, the first render also transforms most of React Native.
  testTimeout: 120_000,
};
