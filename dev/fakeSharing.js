/** Implements the `sharing` service. `sharedItems` holds the argument of each call. */
export function createFakeSharing() {
  const sharedItems = [];
  return {
    sharedItems,
    async shareText(item) {
      sharedItems.push(item);
    },
    async shareImage(item) {
      sharedItems.push(item);
    },
  };
}
