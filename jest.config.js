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

const projects = [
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
];

// The fake track player behaves as Android by default.
const createIosProject = project => ({
  ...project,
  displayName: `${project.displayName}-ios`,
  globals: { PLAYER_PLATFORM: 'ios' },
  testMatch: project.testMatch.map(pattern =>
    pattern.replace('**', 'playback'),
  ),
});

module.exports = {
  testTimeout: 60000,
  projects: [...projects, ...projects.map(createIosProject)],
};
