/**
 * Spies on each `[service, methodName]` of `methods`. A call throws if
 * `shouldFail(callIndex, ...parameters)` is true; all methods share `callIndex`.
 */
export function injectFailures(methods, shouldFail = () => true) {
  let callCount = 0;
  let failureCount = 0;
  const spies = methods.map(([service, methodName]) => {
    const method = service[methodName];
    return jest
      .spyOn(service, methodName)
      .mockImplementation((...parameters) => {
        if (shouldFail(callCount++, ...parameters)) {
          failureCount++;
          throw new Error(`injected failure of ${methodName}`);
        }
        return method(...parameters);
      });
  });
  return {
    hasFailed: () => failureCount > 0,
    restoreMethods: () => spies.forEach(spy => spy.mockRestore()),
  };
}
