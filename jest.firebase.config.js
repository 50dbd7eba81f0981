const { projects, testTimeout } = require('./jest.config');

// Tests that need the emulators: `npx jest --config jest.firebase.config.js`.
module.exports = {
  ...projects.find(({ displayName }) => displayName === 'node'),
  displayName: 'firebase',
  testMatch: ['<rootDir>/__tests__/firebase/*.emulator.js'],
  globalSetup: '<rootDir>/__tests__/firebase/support/globalSetup.js',
  globalTeardown: '<rootDir>/__tests__/firebase/support/globalTeardown.js',
  testTimeout,
};
