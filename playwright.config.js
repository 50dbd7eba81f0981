const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./scripts/findExecutable');

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: require.resolve('./e2e/support/globalSetup'),
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 1,
  reporter: 'list',
  timeout: 90000,
  expect: { timeout: 15000 },
  use: {
    // Unless it is already set, globalSetup sets this for the workers.
    baseURL: process.env.E2E_BASE_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 30000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--autoplay-policy=no-user-gesture-required',
        '--disable-gpu',
        '--disable-lcd-text',
        '--disable-quic',
      ],
    },
  },
});
