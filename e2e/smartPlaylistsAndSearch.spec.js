import {
  createPlayableRecords,
  expect,
  getButton,
  getPlayerStatus,
  getRowButton,
  getVisibleText,
  openAlbum,
  openApp,
  openTrackSheet,
  pressButton,
  pressRow,
  rateTracks,
  selectTab,
  tapRating,
  test,
} from './support';
import { enableLock, enterPin, PIN } from './support/lock';
import { getTrackTitles } from './support/playlists';

const NOTE_TEXT = 'The cello enters under the last verse.';

const records = createPlayableRecords({
  artist: 'Björna',
  album: 'Cold Lantern',
  tracks: ['Wick', 'Taper', 'Ember', 'Soot'].map(title => ({ title })),
});

test('acceptance check 7: a note written behind the artwork appears in Search and on the Songs timeline', async ({
  page,
}) => {
  await openApp(page, { records });
  await openAlbum(page, 'Cold Lantern');
  await pressButton(page, 'Play');
  await pressButton(page, 'Flip artwork');
  const noteField = page.getByRole('textbox', { name: 'Note' });
  await noteField.fill(NOTE_TEXT);
  await expect(page.getByText(/^Saved/)).toBeVisible();
  await pressButton(page, 'Minimise player');

  await selectTab(page, 'Timelines');
  await selectTab(page, 'Songs');
  await expect(page.getByRole('button', { name: NOTE_TEXT })).toBeVisible();

  await pressButton(page, 'Search');
  const searchField = page.getByRole('searchbox');
  await searchField.pressSequentially('BJORNA');
  await expect(getRowButton(page, 'Cold Lantern')).toBeVisible();
  await expect.poll(() => getTrackTitles(page)).toHaveLength(3);
  await pressButton(page, 'Show all songs');
  await expect.poll(() => getTrackTitles(page)).toHaveLength(4);

  await searchField.fill('CELLO');
  const noteRow = page.getByRole('button', { name: NOTE_TEXT });
  await expect(noteRow.getByText('cello', { exact: true })).toHaveCSS(
    'font-family',
    /SemiBold/,
  );
  await noteRow.click();
  await expect(noteField).toHaveValue(NOTE_TEXT);
});

test('acceptance check 9: "rating ≥ 8 and has note" lists only the noted track, and the lock hides it', async ({
  page,
}) => {
  await openApp(page, { records });
  await openAlbum(page, 'Cold Lantern');
  await rateTracks(page, { Taper: 9 });
  const sheet = await openTrackSheet(page, 'Wick');
  await tapRating(sheet.getByRole('slider', { name: 'Rating' }), 9);
  await pressButton(sheet, 'Write a note');
  await page.getByRole('textbox', { name: 'Note' }).fill(NOTE_TEXT);
  await pressButton(page, 'Done');

  await selectTab(page, 'Playlists');
  await pressButton(page, 'New playlist');
  await pressRow(page, 'Smart playlist');
  await expect(page.getByText('2 tracks match')).toBeVisible();
  await pressButton(page, 'Add rule');
  await pressButton(page, 'Note');
  await expect(page.getByText('1 track matches')).toBeVisible();
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('This can’t be empty.');
  await page.getByLabel('Name').fill('Keepers');
  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save');
  await expect(
    getVisibleText(page, 'Tracks that are rated at least 8 and have a note'),
  ).toBeVisible();
  await expect.poll(() => getTrackTitles(page)).toEqual(['Wick']);

  await pressButton(page, 'Back');
  await pressButton(page, 'Settings');
  await enableLock(page);
  await selectTab(page, 'Playlists');
  await expect(getRowButton(page, 'Keepers')).toHaveText('KeepersLockedSmart');
  await expect(getRowButton(page, 'Keepers').locator('img')).toHaveCount(0);

  await pressRow(page, 'Best tracks');
  await expect(getButton(page, 'Unlock to count matches')).toBeVisible();
  await pressButton(page, 'Back');

  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('cello');
  await expect(getButton(page, 'Unlock to search notes')).toBeVisible();
  await expect(page.getByText('last verse')).toHaveCount(0);
  await pressButton(page, 'Back');

  await pressRow(page, 'Keepers');
  await expect(getVisibleText(page, 'Enter your PIN')).toBeVisible();
  expect(await getTrackTitles(page)).toEqual([]);
  await enterPin(page, PIN);
  await expect.poll(() => getTrackTitles(page)).toEqual(['Wick']);
});

test('a smart playlist is evaluated on opening, and not while it is open', async ({
  page,
}) => {
  await openApp(page, { history: 'sample' });
  await selectTab(page, 'Playlists');
  await pressRow(page, 'Best tracks');
  await expect.poll(() => getTrackTitles(page)).not.toEqual([]);
  const [firstTitle, secondTitle] = await getTrackTitles(page);
  const expectPlaying = title =>
    expect
      .poll(() => getPlayerStatus(page))
      .toMatchObject({ state: 'playing', title });

  await pressButton(page, 'Play');
  await expectPlaying(firstTitle);
  await tapRating(page.getByRole('slider', { name: 'Rating' }), 2);
  await pressButton(page, 'Next track');
  await expectPlaying(secondTitle);
  await pressButton(page, 'Minimise player');
  await expect(
    getButton(page, `Options for ${firstTitle}, rated 2.0`),
  ).toBeVisible();

  await pressButton(page, 'Back');
  await pressRow(page, 'Best tracks');
  await expect
    .poll(async () => (await getTrackTitles(page))[0])
    .toBe(secondTitle);
});
