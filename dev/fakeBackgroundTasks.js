/** Implements the `backgroundTasks` service. `getTaskCount` counts the running tasks. */
export function createFakeBackgroundTasks() {
  let taskCount = 0;

  return {
    getTaskCount: () => taskCount,
    async runTask(operation) {
      taskCount += 1;
      try {
        return await operation();
      } finally {
        taskCount -= 1;
      }
    },
  };
}
