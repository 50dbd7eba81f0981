import { test as baseTest, expect } from '@playwright/test';
import { startDevBackend } from '../../dev/firebase/startDevBackend';
import { startMusicServer } from './musicServer';

export const test = baseTest.extend({
  /**
   * Fails the test on any console error or uncaught error. A test that provokes
   * one calls `allowConsoleError(pattern)`.
   */
  allowConsoleError: [
    async ({ context }, provideFixture) => {
      const messages = [];
      const allowedPatterns = [];
      context.on('console', message => {
        if (message.type() === 'error') {
          messages.push(`${message.text()} (${message.location().url})`);
        }
      });
      context.on('weberror', webError => {
        const error = webError.error();
        messages.push(error.stack || error.message);
      });

      await provideFixture(pattern => allowedPatterns.push(pattern));

      const unexpectedMessages = messages.filter(
        message => !allowedPatterns.some(pattern => pattern.test(message)),
      );
      expect(unexpectedMessages, 'console errors and page errors').toEqual([]);
    },
    { auto: true },
  ],

  /** An empty temporary directory, served as `--music` serves it. */
  musicServer: async ({ baseURL, context }, provideFixture) => {
    const musicServer = await startMusicServer(baseURL);
    await provideFixture(musicServer);
    // An open page would report the closed connections as console errors.
    await Promise.all(context.pages().map(page => page.close()));
    await musicServer.stop();
  },

  /** Starts the Firebase emulators, or reuses those of `npm test` or `npm run dev`. */
  cloudBackend: [
    async ({}, provideFixture) => {
      const backend = startDevBackend();
      expect(await backend.ready, 'Firebase emulators ready').toBe(true);
      await provideFixture(backend);
      await backend.stop();
    },
    // startDevBackend has its own start-up timeout.
    { scope: 'worker', timeout: 0 },
  ],
});
