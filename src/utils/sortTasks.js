// Tasks that sort arrays too long to sort within one frame.
import { forEachInBatches } from './tasks';

const MAX_NATIVE_SORT_LENGTH = 512;

/** A task that returns the items of two sorted arrays in one sorted array. */
export function* mergeInBatches(leftItems, rightItems, compareItems) {
  const items = [];
  let rightIndex = 0;
  yield* forEachInBatches(leftItems, leftItem => {
    while (
      rightIndex < rightItems.length &&
      compareItems(rightItems[rightIndex], leftItem) < 0
    ) {
      items.push(rightItems[rightIndex++]);
    }
    items.push(leftItem);
  });
  return items.concat(rightItems.slice(rightIndex));
}

/** A task that returns a sorted copy of `items`. */
export function* sortInBatches(items, compareItems) {
  if (items.length <= MAX_NATIVE_SORT_LENGTH) {
    yield;
    return items.slice().sort(compareItems);
  }
  const middleIndex = Math.floor(items.length / 2);
  const leftItems = yield* sortInBatches(
    items.slice(0, middleIndex),
    compareItems,
  );
  const rightItems = yield* sortInBatches(
    items.slice(middleIndex),
    compareItems,
  );
  return yield* mergeInBatches(leftItems, rightItems, compareItems);
}
