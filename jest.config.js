const ESM_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'react-redux',
  'immer',
  '@reduxjs',
  'yaml',
];

// The worklets plugin in babel.config.js is for Metro only.
const transform = {
  '\\.[cm]?[jt]sx?$': [
    'babel-jest',
    { configFile: false, presets: ['module:@react-native/babel-preset'] },
  ],
};
const transformIgnorePatterns = [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`];

module.exports = {
  testTimeout: 30000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      transform,
      transformIgnorePatterns,
    },
    {
      displayName: 'ui',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      setupFiles: ['<rootDir>/test/setUpUiLibraries.js'],
      transform,
      transformIgnorePatterns,
    },
  ],
};
