import {
  createItunesTrack,
  formatItunesLibrary,
} from '../dev/formatItunesLibrary';
import { generateSourceRecords } from '../dev/generateSourceRecords';
import {
  createPlayableRecords,
  downloadText,
  expect,
  getButton,
  getVisibleText,
  openAlbum,
  openApp,
  pickFile,
  pressButton,
  selectTab,
  test,
} from './support';
import { enableLock, enterPin, PIN } from './support/lock';

const RECORDS = [
  ...createPlayableRecords({
    artist: 'The Birches',
    album: 'Salt & Wire',
    year: 1997,
    tracks: [{ title: 'Thaw' }, { title: 'Ember' }],
  }),
  ...createPlayableRecords({
    artist: 'Björna',
    album: '4:23',
    year: 2014,
    tracks: [{ title: 'Wick' }, { title: 'Reprise' }, { title: 'Reprise' }],
  }),
];

const pickRatingFile = (page, name, text, buttonName = 'Import ratings') =>
  pickFile(page, buttonName, { name, text });

const expectCount = (page, name) =>
  expect(page.getByRole('group', { name, exact: true })).toBeVisible();

const selectOption = (page, name) =>
  page.getByRole('radio', { name, exact: true }).click();

async function applyImport(page, ...expectedCounts) {
  const applyBox = await getButton(page, 'Apply import').boundingBox();
  await pressButton(page, 'Apply import');
  await page.getByRole('heading', { name: 'Import complete' }).waitFor();
  // The second tap of a double tap on "Apply import" must miss "Undo import".
  const undoBox = await getButton(page, 'Undo import').boundingBox();
  expect(undoBox.y + undoBox.height).toBeLessThan(applyBox.y);
  for (const count of expectedCounts) {
    await expectCount(page, count);
  }
  await pressButton(page, 'Done');
}

test('imports from RateYourMusic, Album of the Year and iTunes, then offers the computed score', async ({
  page,
}) => {
  await openApp(page, { records: RECORDS });
  await pressButton(page, 'Settings');

  await pickRatingFile(
    page,
    'export.txt',
    `RYM Album, First Name,Last Name,First Name localized, Last Name localized,Title,Release_Date,Rating,Ownership,Purchase Date,Media Type,Review
"17","The","Birches","","","Salt &amp; Wire","1997","7","n","","",  "Cold, clear"`,
  );
  await applyImport(page, '1 album score', '1 note');

  await pickRatingFile(
    page,
    'aoty.csv',
    '\ufeffArtist,Album,Year,Type,Rating,Date Rated\r\nBjörna,4:23,2014,LP,83,3/4/22\r\n',
  );
  await applyImport(page, '1 album score');

  const library = formatItunesLibrary(
    RECORDS.slice(0, 2).map(record => ({
      ...createItunesTrack(record),
      Rating: 90,
    })),
  );
  await pickRatingFile(page, 'Library.xml', library.slice(0, -30));
  await expect(page.getByRole('alert')).toContainText('ends too early');
  await pickRatingFile(page, 'Library.xml', library, 'Choose a file');
  await applyImport(page, '2 track ratings');

  await selectTab(page, 'Timelines');
  await expect(getVisibleText(page, '4 March 2022')).toBeVisible();
  await expect(getVisibleText(page, 'Imported')).toHaveCount(1);

  await openAlbum(page, 'Salt & Wire');
  await expect(getVisibleText(page, 'overridden').first()).toBeVisible();
  await pressButton(page, 'Use computed score');
  await expect(getButton(page, 'Use computed score')).toBeHidden();
  await expect(getVisibleText(page, '9.00').first()).toBeVisible();
});

test('reviews a spreadsheet, exports the result, undoes it and imports the export', async ({
  page,
}) => {
  await openApp(page, { records: RECORDS });
  await pressButton(page, 'Settings');
  await pickRatingFile(
    page,
    'mine.csv',
    `My ratings

RATING;artist;Album;Track;Note;Date
4,5;The Birches;Salt & Wire;Thaw;=best;03/04/2021
3;Björna;4:23;Reprise
2,3;Björna;4:23;Wick
5;Grey Kiln;Flue;Soot`,
  );
  await expect(page.getByRole('radio', { name: 'Out of 5' })).toBeChecked();
  await expect(getButton(page, 'Apply import')).toBeDisabled();
  await selectOption(page, 'Out of 10');
  await selectOption(page, 'Day first');
  await selectOption(page, 'Invalid 1');
  await expect(getVisibleText(page, 'Row 6')).toBeVisible();
  await expectCount(page, '1 new album');
  await page.getByRole('switch', { name: 'Keep albums without files' }).click();
  await selectOption(page, 'Not found 1');
  await expect(getVisibleText(page, 'Soot')).toBeVisible();
  await selectOption(page, 'Ambiguous 1');
  await pressButton(page, /Reprise/);
  await pressButton(page.getByRole('dialog'), /track 3/);
  await expectCount(page, '2 track ratings');
  await applyImport(page, '2 track ratings', '1 note');

  expect(await downloadText(page, 'Export album rankings')).toContain(
    '1,"The Birches","Salt & Wire",1997,4.5,',
  );
  expect(await downloadText(page, 'Export notes')).toContain('*3 Apr 2021*');
  const exportedText = await downloadText(page, 'Export track ratings');
  expect(exportedText).toContain('"\'=best"');
  expect(exportedText).toContain('"Reprise",3,,,,2014,1,3,');

  await pressButton(page, 'Undo last import');
  await pressButton(page, 'Undo import');
  await expect(getButton(page, 'Undo last import')).toBeHidden();
  await expect(getVisibleText(page, 'Import undone')).toBeVisible();

  await pickRatingFile(page, 'verso.csv', exportedText);
  await applyImport(page, '2 track ratings', '1 note');
  expect(await downloadText(page, 'Export track ratings')).toBe(exportedText);

  await pickRatingFile(page, 'verso.csv', exportedText.replace(',4.5,', ',8,'));
  await expect(getVisibleText(page, 'file has 8.0')).toBeVisible();
  await expect(getButton(page, 'Apply import')).toBeDisabled();
  await page.getByRole('switch', { name: 'Replace my ratings' }).click();
  await applyImport(page, '1 track rating');

  await enableLock(page);
  await pressButton(page, 'Export notes');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    enterPin(page, PIN),
  ]);
  expect(download.suggestedFilename()).toMatch(/^verso-notes-.+\.md$/);
});

test('imports a 20,000-track iTunes library with progress', async ({
  page,
}) => {
  test.slow();
  const trackCount = 20_000;
  await openApp(page, { trackCount });
  // A bar can finish between two polls, so the page records each bar that advances.
  await page.evaluate(() => {
    window.progressLabels = new Set();
    new MutationObserver(mutations =>
      mutations.forEach(({ target }) =>
        window.progressLabels.add(target.getAttribute('aria-label')),
      ),
    ).observe(document.body, {
      subtree: true,
      attributeFilter: ['aria-valuenow'],
    });
  });
  const tracks = generateSourceRecords({ trackCount }).map((record, index) => ({
    ...createItunesTrack(record),
    Rating: 20 + (index % 5) * 20,
  }));

  await pressButton(page, 'Settings');
  await pickRatingFile(page, 'Library.xml', formatItunesLibrary(tracks));
  await applyImport(page, '20,000 track ratings');
  expect(await page.evaluate(() => Array.from(window.progressLabels))).toEqual([
    'Reading your file',
    'Importing ratings',
  ]);
});
