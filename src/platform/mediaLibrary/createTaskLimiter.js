/**
 * Returns a function that runs at most `maxRunningCount` async tasks at once.
 * The newest waiting task starts first, so that after a fast scroll the visible
 * artwork does not wait for artwork that has left the screen.
 */
export function createTaskLimiter(maxRunningCount) {
  const waitingResolvers = [];
  let runningCount = 0;

  return async function runTask(task) {
    if (runningCount < maxRunningCount) {
      runningCount += 1;
    } else {
      await new Promise(resolve => waitingResolvers.push(resolve));
    }
    try {
      return await task();
    } finally {
      if (waitingResolvers.length > 0) {
        waitingResolvers.pop()();
      } else {
        runningCount -= 1;
      }
    }
  };
}
