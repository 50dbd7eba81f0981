/* global ErrorUtils, HermesInternal */

/** Calls `listener(error)` for each uncaught exception and unhandled rejection. */
export function addUncaughtErrorListener(listener) {
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    listener(error);
    handleError(error, isFatal);
  });
  // Hermes has one tracker, which LogBox uses in development.
  if (!__DEV__) {
    HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_id, error) => listener(error),
    });
  }
}
