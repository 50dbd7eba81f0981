import {
  createPlayableRecords,
  expect,
  getButton,
  pressButton,
  test,
} from './support';
import {
  expectPlayback,
  expectTrackData,
  finishTrack,
  getAlbumEndSheet,
  getPlayer,
  startAlbum,
} from './support/player';

const getNoteField = page => page.getByRole('textbox', { name: 'Note' });

test('a note stays with its track through a track change and the album end', async ({
  page,
}) => {
  await startAlbum(page, {
    records: createPlayableRecords({ tracks: ['First Frost', 'Hallway'] }),
  });
  await getButton(page, 'Flip artwork').tap();
  await expect(getNoteField(page)).toBeFocused();

  await page.keyboard.type('Cold ');
  await expect(getPlayer(page)).toContainText(/Saved · .*\d\d:\d\d/);
  await finishTrack(page);
  await expectPlayback(page, 'Hallway');
  await page.keyboard.type('and ');
  await finishTrack(page);
  await page.keyboard.type('clear 👩‍🎤');
  await expect(getAlbumEndSheet(page)).toBeHidden();
  await pressButton(page, 'Done');

  await expect(getAlbumEndSheet(page)).toBeVisible();
  await expectTrackData(page, {
    'First Frost': { notes: ['Cold and clear 👩‍🎤'], eventKinds: ['noted'] },
    Hallway: { notes: [] },
  });
});

test('a note fits above the keyboard of a small phone, and survives a reload while typing', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await startAlbum(page);
  await pressButton(page, 'Flip artwork');
  await getNoteField(page).fill('One\nTwo\nThree\nFour\nFive\nSix');

  // What a 253-point keyboard and the status bar leave of the screen.
  await page.setViewportSize({ width: 320, height: 295 });
  for (const element of [
    getButton(page, 'Done'),
    getNoteField(page),
    page.getByText('Saved ·'),
  ]) {
    await expect(element).toBeInViewport({ ratio: 0.99 });
  }

  await getNoteField(page).fill('Unsaved until the reload');
  await page.reload();
  await page.waitForFunction(() => window.verso);
  await expectTrackData(page, {
    'First Frost': { notes: ['Unsaved until the reload'] },
  });
});
