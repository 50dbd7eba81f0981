// A task is a generator object that yields wherever it may be interrupted. A
// yielded number is the progress of its current loop, in [0, 1].
const TIME_SLICE_MS = 12;
const BATCH_SIZE = 128;
const MIN_PROGRESS_STEP = 0.02;

export const yieldToEventLoop = () =>
  new Promise(resolve => setTimeout(resolve, 0));

/** Runs `task` in time slices that leave room for rendering and input. Progress never decreases. */
export async function runInSlices(task, onProgress) {
  let sliceStartTime = Date.now();
  let progress = 0;
  let step = task.next();
  while (!step.done) {
    if (Math.abs(Date.now() - sliceStartTime) >= TIME_SLICE_MS) {
      if (step.value >= progress) {
        progress = step.value;
        onProgress?.(progress);
      }
      await yieldToEventLoop();
      sliceStartTime = Date.now();
    }
    step = task.next();
  }
  return step.value;
}

export function runToCompletion(task) {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}

// Hermes runs a loop several times faster outside a generator body.
function visitRange(items, startIndex, visitItem) {
  const endIndex = Math.min(startIndex + BATCH_SIZE, items.length);
  for (let index = startIndex; index < endIndex; index++) {
    visitItem(items[index], index);
  }
}

/** A task that calls `visitItem(item, index)` for each of `items`. */
export function* forEachInBatches(items, visitItem) {
  for (let index = 0; index < items.length; index += BATCH_SIZE) {
    yield index / items.length;
    visitRange(items, index, visitItem);
  }
}

/** Wraps `task` so that its progress runs from `start` to `end`. */
export function* scaleProgress(task, start, end) {
  let step = task.next();
  while (!step.done) {
    yield step.value === undefined
      ? undefined
      : start + step.value * (end - start);
    step = task.next();
  }
  return step.value;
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

/** Wraps `onProgress` so that it receives only advances of at least `MIN_PROGRESS_STEP`. */
export function throttleProgress(onProgress) {
  let reportedProgress = 0;
  return progress => {
    if (progress >= reportedProgress + MIN_PROGRESS_STEP) {
      reportedProgress = progress;
      onProgress(progress);
    }
  };
}
