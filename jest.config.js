const ESM_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  'react-redux',
  'immer',
  '@reduxjs',
  'typebox',
  'yaml',
];

const sharedOptions = {
  transform: { '\\.[cm]?[jt]sx?$': '<rootDir>/test/support/transformSource.js' },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
  // Reading a global inside Jest's sandbox is slow. These become parameters of each module.
  sandboxInjectedGlobals: 'Array Error JSON Map Math Number Object Set String Symbol'.split(' '),
};

module.exports = {
  testTimeout: 30000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/clearTimersAfterAll.js'],
    },
    {
      ...sharedOptions,
      displayName: 'ui',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      setupFiles: ['<rootDir>/test/setUpUiLibraries.js'],
      setupFilesAfterEnv: [
        '<rootDir>/test/clearTimersAfterAll.js',
        '<rootDir>/test/setUpUiTests.js',
      ],
    },
  ],
};
