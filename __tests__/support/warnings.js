/** Replaces `console.warn` with a new mock for each test of a file that causes failures. */
export function mockWarnings() {
  beforeEach(() => {
    jest.spyOn(console, 'warn').mockClear().mockImplementation();
  });
}
