export function LockBoundary({ children }) {
  return children;
}
