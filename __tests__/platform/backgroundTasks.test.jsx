import { NativeModules } from 'react-native';
import { createBackgroundTasks } from '../../src/platform/createBackgroundTasks';

it('finishes the native task once the operation has settled, also by rejecting', async () => {
  const finishTask = jest.fn();
  NativeModules.VersoBackgroundTask = { startTask: async () => 7, finishTask };

  const result = createBackgroundTasks().runTask(async () => {
    await Promise.resolve();
    throw new Error(`finishTask had ${finishTask.mock.calls.length} calls`);
  });

  await expect(result).rejects.toThrow('had 0 calls');
  expect(finishTask.mock.calls).toEqual([[7]]);
});
