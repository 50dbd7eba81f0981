import { expect } from '@playwright/test';
import { openAlbum, pressButton } from './actions';
import { getPlayerStatus, openApp } from './app';
import { createPlayableRecords } from './records';
import { getPoint, startTouch } from './touch';

const IDLE_TIMEOUT_MS = 4000;

export const getPlayer = page =>
  page.getByRole('dialog', { name: 'Now Playing' });

export const getAlbumEndSheet = page =>
  page.getByRole('dialog', { name: 'End of album' });

export const getPlayerControls = page => page.getByTestId('player-controls');

/** Needs `page.clock.install()`. */
export async function waitUntilDimmed(page) {
  await page.clock.fastForward(IDLE_TIMEOUT_MS);
  await expect(getPlayerControls(page)).toHaveCSS('opacity', '0.2');
}

/** Sends the open player a key event every second, so that its controls never dim. */
export const preventDimming = page =>
  getPlayer(page).evaluate(player => {
    const sendKeyEvent = () =>
      player.dispatchEvent(
        new KeyboardEvent('keydown', { key: 'Shift', bubbles: true }),
      );
    sendKeyEvent();
    setInterval(sendKeyEvent, 1000);
  });

/** Drags to `fraction` of the slider's width and returns the held touch. */
export async function startSliderDrag(slider, fraction) {
  const touch = await startTouch(
    slider.page(),
    await getPoint(slider, { x: 0.1 }),
  );
  await touch.moveTo(await getPoint(slider, { x: fraction }), { stepCount: 4 });
  return touch;
}

/** Unlike a tap, a drag acts whether or not the controls have dimmed. */
export const dragSlider = async (slider, fraction) =>
  (await startSliderDrag(slider, fraction)).release();

export const getPosition = async page => (await getPlayerStatus(page)).position;

export const expectAudio = (page, title, state = 'playing') =>
  expect
    .poll(() => getPlayerStatus(page))
    .toMatchObject({
      title,
      // The web build reports a loaded track that has not started as ready.
      state: state === 'paused' ? expect.stringMatching(/paused|ready/) : state,
    });

/** Asserts that the audio and the open player both hold `title` in `state`. */
export async function expectPlayback(page, title, state = 'playing') {
  const player = getPlayer(page);
  await expectAudio(page, title, state);
  await expect(player.getByRole('heading').last()).toHaveText(title);
  await expect(
    player.getByRole('button', {
      name: state === 'playing' ? 'Pause' : 'Play',
      exact: true,
    }),
  ).toBeVisible();
}

/** Opens a fresh install and plays Tin Orchard. Takes the options of `openApp`. */
export async function startAlbum(
  page,
  options = { records: createPlayableRecords() },
) {
  await openApp(page, options);
  await openAlbum(page, 'Tin Orchard');
  await pressButton(page, 'Play');
  await expectPlayback(page, 'First Frost');
}

/** Plays the end of the current track without touching the screen. */
export async function finishTrack(page) {
  const { title } = await getPlayerStatus(page);
  await expectAudio(page, title);
  await page.evaluate(async () => {
    const player = window.verso.services.trackPlayer.default;
    await player.seekTo((await player.getProgress()).duration - 0.1);
  });
  await expect.poll(() => getPlayerStatus(page)).not.toMatchObject({ title });
}

/** `visibilityState` 'hidden' is the browser's equivalent of the background. */
export const setVisibility = (page, visibilityState) =>
  page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);

/** Returns `{ rating, playCount, notes, eventKinds }` by track title. */
const getTrackData = page =>
  page.evaluate(() => {
    const { tables } = window.verso.store.getState();
    const getRows = name => tables[name].flat().filter(Boolean);
    return Object.fromEntries(
      getRows('tracks').map(({ id, title, rating, playCount }) => [
        title,
        {
          rating,
          playCount,
          notes: getRows('notes')
            .filter(note => note.trackId === id)
            .map(note => note.body),
          eventKinds: getRows('timelineEvents')
            .filter(event => event.entity === 'track' && event.entityId === id)
            .map(event => event.kind),
        },
      ]),
    );
  });

export const expectTrackData = (page, expectedData) =>
  expect.poll(() => getTrackData(page)).toMatchObject(expectedData);
