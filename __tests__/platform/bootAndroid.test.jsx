import { AppRegistry } from 'react-native';
import { describeBoot } from './support/describeBoot';
import { createAndroidRow } from './support/fakeMediaModule';

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

describeBoot({ os: 'android', version: 34, createRow: createAndroidRow });

it('registers no headless task, which would keep timers running in the background', () => {
  require('../../index');

  expect(registerHeadlessTask).not.toHaveBeenCalled();
});
