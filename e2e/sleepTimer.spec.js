import {
  createPlayableRecords,
  expect,
  openAlbum,
  openApp,
  pressButton,
  test,
} from './support';
import { enableLock } from './support/lock';
import { expectPlayback, finishTrack, getPosition } from './support/player';

const getVolume = page =>
  page.evaluate(() => window.verso.services.trackPlayer.default.getVolume());

const advanceClock = (page, durationSec) =>
  page.evaluate(durationMs => {
    const { clock } = window.verso.services;
    const { getMonotonicTime } = clock;
    clock.getMonotonicTime = () => getMonotonicTime() + durationMs;
  }, durationSec * 1000);

test('under the lock, the sleep timer fades, stops and offers both positions', async ({
  page,
}) => {
  await openApp(page, { records: createPlayableRecords() });
  await pressButton(page, 'Settings');
  await enableLock(page);
  await openAlbum(page, 'Tin Orchard');
  await pressButton(page, 'Play');
  await expectPlayback(page, 'First Frost');
  await pressButton(page, 'Sleep timer');
  await pressButton(page, '15 minutes');

  await advanceClock(page, 880);
  await expect.poll(() => getVolume(page)).toBeLessThan(0.5);
  await advanceClock(page, 20);
  await pressButton(page, /Resume where it stopped/);
  await expectPlayback(page, 'First Frost');
  expect(await getVolume(page)).toBe(1);

  const positionSec = await getPosition(page);
  await pressButton(page, 'Sleep timer');
  await pressButton(page, 'End of this track');
  await finishTrack(page);
  await pressButton(page, /Resume where the timer was set/);
  await expectPlayback(page, 'First Frost');
  expect(await getPosition(page)).toBeGreaterThan(positionSec - 0.6);
});
