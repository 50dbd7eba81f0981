import { act } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { describeBoot, expectOnePlaybackService } from './support/describeBoot';
import { createAndroidRow } from './support/fakeMediaModule';

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

describeBoot({ os: 'android', version: 34, createRow: createAndroidRow });

it('keeps the headless playback task pending, so that timers run', async () => {
  require('../../index');
  const [[taskKey, getTask]] = registerHeadlessTask.mock.calls;
  const handleSettled = jest.fn();

  await act(async () => {
    getTask()({}).then(handleSettled, handleSettled);
    await new Promise(resolve => setImmediate(resolve));
  });

  expect(taskKey).toBe('TrackPlayer');
  expect(handleSettled).not.toHaveBeenCalled();
  expectOnePlaybackService();
});
