// Packages that publish ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@exodus/bytes',
  '@gorhom',
  '@shopify/flash-list',
  '@reduxjs',
  'react-redux',
  'react-error-boundary',
  'immer',
  '@noble',
  'd3-[^/]*',
  'internmap',
  'entities',
  'saxen',
];

const sharedConfig = {
  transform: { '^.+\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
};

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.js'],
    },
    {
      ...sharedConfig,
      displayName: 'react-native',
      preset: 'react-native',
      testMatch: ['<rootDir>/__tests__/**/*.test.jsx'],
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/setupReactNative.js'],
    },
  ],
};
