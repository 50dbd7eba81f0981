import { AppRegistry, NativeModules } from 'react-native';

// BackgroundTaskModule.kt starts this task, and also finishes it.
const HEADLESS_TASK_KEY = 'VersoBackgroundTask';

export function createBackgroundTasks() {
  AppRegistry.registerHeadlessTask(
    HEADLESS_TASK_KEY,
    () => () => new Promise(() => {}),
  );

  return {
    async runTask(operation) {
      const taskId = await NativeModules.VersoBackgroundTask.startTask();
      try {
        return await operation();
      } finally {
        NativeModules.VersoBackgroundTask.finishTask(taskId);
      }
    },
  };
}
