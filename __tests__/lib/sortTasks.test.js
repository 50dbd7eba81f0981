import fc from 'fast-check';
import { sortBucketsInBatches, sortInBatches } from '../../src/utils/sortTasks';
import { runToCompletion } from '../../src/utils/tasks';

const compareDescending = (left, right) => right - left;

it.each([0, 1, 513, 2049, 5000])(
  'sorts %i items like the native sort',
  itemCount => {
    const items = fc.sample(fc.nat(2999), { numRuns: itemCount, seed: 1 });
    const getBucketKey = item => Math.floor(item / 1000);
    const expectedItems = items.slice().sort(compareDescending);

    expect(runToCompletion(sortInBatches(items, compareDescending))).toEqual(
      expectedItems,
    );
    expect(
      runToCompletion(
        sortBucketsInBatches(items, compareDescending, getBucketKey),
      ),
    ).toEqual(expectedItems);
  },
);
