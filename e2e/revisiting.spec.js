import { expect, test } from './support';
import {
  downloadText,
  getButton,
  getSlider,
  getVisibleText,
  openAlbum,
  pressButton,
  pressRow,
  tapRating,
} from './support/actions';
import { openApp } from './support/app';
import { enableLock, enterPin, PIN } from './support/lock';
import {
  dragSlider,
  expectAudio,
  expectPlayback,
  expectTrackData,
  finishTrack,
  getAlbumEndSheet,
} from './support/player';
import { createPlayableRecords } from './support/records';

test.beforeEach(async ({ page }) => {
  await openApp(page, {
    records: createPlayableRecords({ tracks: ['First Frost', 'Hallway'] }),
  });
  await pressButton(page, 'Settings');
  await enableLock(page);
  await openAlbum(page, 'Tin Orchard');
});

test('under the lock, a fresh listen survives a restart and ends with the score comparison', async ({
  page,
}) => {
  await pressButton(page, 'Rate tracks');
  await tapRating(getSlider(page, 'Rating for First Frost'), 8);
  await tapRating(getSlider(page, 'Rating for Hallway'), 4);
  await pressButton(page, 'Done');
  await pressButton(page, 'Listen fresh');
  const slider = getSlider(page, 'Rating');
  await expect(slider).toHaveAttribute('aria-valuetext', 'Not rated');
  await slider.click({ trial: true });
  await dragSlider(slider, 0.8);
  await expectTrackData(page, {
    'First Frost': { rating: 8, eventKinds: ['rated', 'rerated'] },
  });
  await finishTrack(page);
  await expectPlayback(page, 'Hallway');

  await page.reload();
  await pressButton(page, 'Continue listening');
  await pressButton(page, 'Open current track');
  await expect(slider).toHaveAttribute('aria-valuetext', 'Not rated');
  await expectPlayback(page, 'Hallway');
  await finishTrack(page);

  const sheet = getAlbumEndSheet(page);
  await expect(getButton(sheet, 'First Frost, still 8.0')).toBeVisible();
  await pressButton(sheet, 'Hallway, kept 4.0');
  await tapRating(getSlider(sheet, 'Rating for Hallway'), 9);
  await expect(
    sheet.getByLabel('6.00, earlier today. 8.50 today.'),
  ).toBeVisible();
  await expect(sheet).not.toContainText('No. 1');

  await pressButton(sheet, 'Write about this listen');
  await enterPin(page, PIN);
  await page.getByRole('textbox', { name: 'Note' }).fill('It opened up.');
  await pressButton(page, 'Done');
  await openAlbum(page, 'Tin Orchard');
  await expect(getVisibleText(page, 'No. 1 of 1')).toBeVisible();
  await pressRow(page, 'Liner notes');
  expect(await downloadText(page, 'Share')).toContain('8.50\nIt opened up.');
});

test('under the lock, playback resumes after a preview and after the sleep timer', async ({
  page,
}) => {
  await pressButton(page, 'Play');
  await expectPlayback(page, 'First Frost');
  await pressButton(page, 'Minimise player');
  await pressButton(page, 'Rate tracks');
  await pressButton(page, 'Hear a reminder of Hallway');
  await expectAudio(page, 'Hallway');
  await pressButton(page, 'Done');
  await expectAudio(page, 'First Frost');
  await expectTrackData(page, { Hallway: { playCount: 0 } });

  await pressButton(page, 'Open current track');
  await pressButton(page, 'Sleep timer');
  await pressButton(page, 'End of this track');
  await finishTrack(page);
  await pressButton(page, /Resume where the timer was set/);
  await expectPlayback(page, 'First Frost');
});
