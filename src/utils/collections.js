/** Returns a Map from each key to its items, both in first-seen order. */
export function groupItems(items, getKey) {
  const itemsByKey = new Map();
  items.forEach(item => {
    const key = getKey(item);
    const group = itemsByKey.get(key);
    if (group === undefined) {
      itemsByKey.set(key, [item]);
    } else {
      group.push(item);
    }
  });
  return itemsByKey;
}

/** Caches `compute(object)` for as long as `object` is reachable. */
export function memoizeByIdentity(compute) {
  const results = new WeakMap();
  return object => {
    let result = results.get(object);
    if (result === undefined) {
      result = compute(object);
      results.set(object, result);
    }
    return result;
  };
}

/** Compares two arrays, or two objects, one level deep. */
export function isShallowEqual(left, right) {
  const keys = Object.keys(left);
  return (
    keys.length === Object.keys(right).length &&
    keys.every(key => left[key] === right[key])
  );
}
