export function useLockLifecycle() {}
