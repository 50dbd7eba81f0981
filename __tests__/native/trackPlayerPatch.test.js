import { dependencies } from '../../package.json';
import { readProjectFile } from './support/projectFiles';

const NAME = 'react-native-track-player';
const patch = readProjectFile(`patches/${NAME}+${dependencies[NAME]}.patch`);

it('replaces the wake lock of the headless task with one that is held only while playing', () => {
  expect(patch).toMatch(/^- +startTask\(/m);
  expect(patch).toMatch(/^\+ +wakeMode = WakeMode\.LOCAL,$/m);
});

it('makes the iOS headset button play from the ready state', () => {
  expect(patch).toMatch(
    /^\+.*playWhenReady == false\n +\? EventType\.RemotePlay$/m,
  );
});
