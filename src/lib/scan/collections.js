import { forEachInBatches } from '../../utils/tasks';

/** Caches `compute(value)` for as long as the returned function is reachable. */
export function memoizeByValue(compute) {
  const results = new Map();
  return value => {
    let result = results.get(value);
    if (result === undefined) {
      result = compute(value);
      results.set(value, result);
    }
    return result;
  };
}

/** Like `groupItems`, as a task. Items with a null key are left out. */
export function* groupInBatches(items, getKey) {
  const itemsByKey = new Map();
  let groupKey = null;
  let group;
  yield* forEachInBatches(items, item => {
    const key = getKey(item);
    if (key === null) {
      return;
    }
    // Consecutive items usually share a key, which saves the lookup.
    if (key !== groupKey) {
      groupKey = key;
      group = itemsByKey.get(key);
      if (group === undefined) {
        group = [];
        itemsByKey.set(key, group);
      }
    }
    group.push(item);
  });
  return itemsByKey;
}

export function incrementCount(countsByValue, value, increment = 1) {
  countsByValue.set(value, (countsByValue.get(value) ?? 0) + increment);
}

/** The value with the highest count, the smallest on a tie, or null without values. */
export function findHighestCount(countsByValue) {
  let commonestValue = null;
  let highestCount = 0;
  countsByValue.forEach((count, value) => {
    if (
      count > highestCount ||
      (count === highestCount && value < commonestValue)
    ) {
      commonestValue = value;
      highestCount = count;
    }
  });
  return commonestValue;
}

export function hasSingleValue(items, getValue) {
  const firstValue = getValue(items[0]);
  return items.every(item => getValue(item) === firstValue);
}

/** The commonest non-null value among non-empty `items`, whatever their order. */
export function findCommonest(items, getValue) {
  if (hasSingleValue(items, getValue)) {
    return getValue(items[0]);
  }
  const countsByValue = new Map();
  items.forEach(item => incrementCount(countsByValue, getValue(item)));
  countsByValue.delete(null);
  return findHighestCount(countsByValue);
}
