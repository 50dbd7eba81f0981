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

/** Returns an object with the keys of `object` and the values `mapValue(value, key)`. */
export const mapValues = (object, mapValue) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]),
  );

const memoizeInCache = (cache, compute) => key => {
  let result = cache.get(key);
  if (result === undefined) {
    result = compute(key);
    cache.set(key, result);
  }
  return result;
};

/** Caches `compute(object)` for as long as `object` is reachable. */
export const memoizeByIdentity = compute =>
  memoizeInCache(new WeakMap(), compute);

/** Caches `compute(value)` for as long as the returned function is reachable. */
export const memoizeByValue = compute => memoizeInCache(new Map(), compute);

/** Compares two arrays, or two objects, one level deep. */
export function isShallowEqual(left, right) {
  // `Object.keys` would create a string for each index.
  if (Array.isArray(left)) {
    return (
      left.length === right.length &&
      left.every((value, index) => value === right[index])
    );
  }
  const keys = Object.keys(left);
  return (
    keys.length === Object.keys(right).length &&
    keys.every(key => left[key] === right[key])
  );
}

export function incrementCount(countsByValue, value, increment = 1) {
  countsByValue.set(value, (countsByValue.get(value) ?? 0) + increment);
}

/** The value with the highest count, the smallest on a tie, or null without values. */
export function findHighestCount(countsByValue) {
  let mostFrequentValue = null;
  let highestCount = 0;
  countsByValue.forEach((count, value) => {
    if (
      count > highestCount ||
      (count === highestCount && value < mostFrequentValue)
    ) {
      mostFrequentValue = value;
      highestCount = count;
    }
  });
  return mostFrequentValue;
}

export function hasSingleValue(items, getValue) {
  const firstValue = getValue(items[0]);
  return items.every(item => getValue(item) === firstValue);
}

/** The most frequent non-null value among non-empty `items`, whatever their order. */
export function findMostFrequent(items, getValue) {
  if (hasSingleValue(items, getValue)) {
    return getValue(items[0]);
  }
  const countsByValue = new Map();
  items.forEach(item => incrementCount(countsByValue, getValue(item)));
  countsByValue.delete(null);
  return findHighestCount(countsByValue);
}

export const pickFields = (object, fields) =>
  Object.fromEntries(fields.map(field => [field, object[field]]));

/** Sorts `items` in place. The check is first because Hermes sorts ordered input no faster. */
export function sortIfUnordered(items, compareItems) {
  const isSorted = items.every(
    (item, index) => index === 0 || compareItems(items[index - 1], item) < 0,
  );
  return isSorted ? items : items.sort(compareItems);
}
