// Tasks that sort arrays too long to sort within one frame.
import { groupInBatches } from './tasks';

const MAX_NATIVE_SORT_LENGTH = 512;
const MERGE_BATCH_SIZE = 1024;

/** A task that returns the items of two sorted arrays in one sorted array. */
export function* mergeInBatches(leftItems, rightItems, compareItems) {
  const leftCount = leftItems.length;
  const rightCount = rightItems.length;
  const items = new Array(leftCount + rightCount);
  let leftIndex = 0;
  let rightIndex = 0;

  function mergeBatch(startIndex) {
    const endIndex = Math.min(startIndex + MERGE_BATCH_SIZE, items.length);
    for (let index = startIndex; index < endIndex; index++) {
      const isRightNext =
        leftIndex === leftCount ||
        (rightIndex < rightCount &&
          compareItems(rightItems[rightIndex], leftItems[leftIndex]) < 0);
      items[index] = isRightNext
        ? rightItems[rightIndex++]
        : leftItems[leftIndex++];
    }
  }

  for (let index = 0; index < items.length; index += MERGE_BATCH_SIZE) {
    yield;
    mergeBatch(index);
  }
  return items;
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

/**
 * Like `sortInBatches`, for an order that starts with a non-null `getBucketKey(item)`
 * of few distinct values. It saves the longest merges, which miss the CPU cache.
 */
export function* sortBucketsInBatches(items, compareItems, getBucketKey) {
  const bucketsByKey = yield* groupInBatches(items, getBucketKey);
  const buckets = Array.from(bucketsByKey.values()).sort((left, right) =>
    compareItems(left[0], right[0]),
  );
  const sortedBuckets = [];
  for (const bucket of buckets) {
    sortedBuckets.push(yield* sortInBatches(bucket, compareItems));
  }
  return [].concat(...sortedBuckets);
}
