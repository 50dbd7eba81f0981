import {
  createPlayableRecords,
  expect,
  getButton,
  getPlayerStatus,
  getPoint,
  getRowButton,
  getVisibleText,
  openAlbum,
  openApp,
  openTrackSheet,
  pressButton,
  pressRow,
  selectTab,
  setRecords,
  startTouch,
  test,
} from './support';
import { restartApp } from './support/device';
import { getTrackTitles, openLongPlaylist } from './support/playlists';

const ROW_HEIGHT = 64;

const getHandle = (page, rowNumber) =>
  page.getByRole('button', {
    name: new RegExp(`^Reorder .*, ${rowNumber} of \\d+$`),
  });

async function dropRow(page, touch, point) {
  await touch.moveTo(point);
  await touch.release();
  await expect(page.getByTestId('drag-preview')).toHaveCount(0);
}

const expectTitles = (page, expectedTitles) =>
  expect.poll(() => getTrackTitles(page)).toEqual(expectedTitles);

const getScrollOffset = page =>
  page.getByRole('heading', { name: 'Long haul' }).evaluate(heading => {
    let element = heading;
    while (getComputedStyle(element).overflowY !== 'auto') {
      element = element.parentElement;
    }
    return element.scrollTop;
  });

test('builds, reorders, renames, plays and deletes a playlist', async ({
  page,
}) => {
  const records = createPlayableRecords({
    tracks: ['Ash', 'Birch', 'Cedar', 'Yew'].map(title => ({
      title,
      duration: 1,
    })),
  });
  await openApp(page, { records });
  await openAlbum(page, 'Tin Orchard');
  await pressButton(await openTrackSheet(page, 'Yew'), 'Add to playlist');
  await pressButton(page, 'New playlist');
  await page.getByLabel('Name').fill('Trees');
  await pressButton(page, 'Create');
  await expect(page.getByText('Added 1 track to “Trees”')).toBeVisible();
  await pressButton(page, 'Album options');
  await pressButton(page, 'Add to playlist');
  await pressRow(page, 'Trees');
  await expect(page.getByText('Added 3 tracks to “Trees”')).toBeVisible();

  await selectTab(page, 'Playlists');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await pressRow(page, 'Trees 4 tracks');
  await expectTitles(page, ['Yew', 'Ash', 'Birch', 'Cedar']);

  await test.step('reorders by touch and by the move menu', async () => {
    const { x, y } = await getPoint(getHandle(page, 1));
    const touch = await startTouch(page, { x, y });
    await dropRow(page, touch, { x, y: y + 2 * ROW_HEIGHT });
    await expectTitles(page, ['Ash', 'Birch', 'Yew', 'Cedar']);
    await getHandle(page, 4).tap();
    await pressButton(page, 'Move to top');
    await expectTitles(page, ['Cedar', 'Ash', 'Birch', 'Yew']);
  });

  await test.step('undoes a removal and a deletion', async () => {
    await pressButton(
      await openTrackSheet(page, 'Ash'),
      'Remove from playlist',
    );
    await expectTitles(page, ['Cedar', 'Birch', 'Yew']);
    await pressButton(page, 'Undo');
    await pressButton(page, 'Playlist options');
    await pressButton(page, 'Rename');
    await page.getByLabel('Name', { exact: true }).fill('Woodland');
    await pressButton(page, 'Save');
    await pressButton(page, 'Playlist options');
    await pressButton(page, 'Delete playlist');
    await expect(page.getByText('No playlists yet')).toBeVisible();
    await pressButton(page, 'Undo');
  });

  await test.step('skips a missing track and stops at the end', async () => {
    await setRecords(
      page,
      records.filter(({ title }) => title !== 'Birch'),
    );
    await restartApp(page);
    await selectTab(page, 'Playlists');
    await pressRow(page, 'Woodland');
    await expectTitles(page, ['Cedar', 'Ash', 'Birch', 'Yew']);
    await expect(getRowButton(page, 'Birch Missing')).toBeVisible();

    await page.evaluate(() => {
      const { default: player, Event } = window.verso.services.trackPlayer;
      window.playedTitles = new Set();
      player.addEventListener(
        Event.PlaybackActiveTrackChanged,
        ({ track }) => track && window.playedTitles.add(track.title),
      );
    });
    await pressButton(page, 'Play');
    await page.waitForFunction(
      () => window.verso.store.getState().playback.status === 'ended',
    );
    expect(await page.evaluate(() => [...window.playedTitles])).toEqual([
      'Cedar',
      'Ash',
      'Yew',
    ]);
    expect((await getPlayerStatus(page)).state).not.toBe('playing');
  });
});

test('reorders 2,000 tracks with auto-scroll, and returns there from the player', async ({
  page,
}) => {
  await openApp(page, { trackCount: 2000 });
  await openLongPlaylist(page, 2000);
  await expect(getVisibleText(page, /^2,000 tracks/)).toBeVisible();
  const startPoint = await getPoint(getHandle(page, 1));
  const [title] = await getTrackTitles(page);

  const touch = await startTouch(page, startPoint);
  await touch.moveTo({ x: startPoint.x, y: 800 });
  await expect
    .poll(() => getScrollOffset(page), { timeout: 60000 })
    .toBeGreaterThan(30 * ROW_HEIGHT);
  const dropPoint = { x: startPoint.x, y: 400 };
  await dropRow(page, touch, dropPoint);

  const handle = getRowButton(page, `Reorder ${title},`);
  const { y: rowTop } = await handle.boundingBox();
  expect(Math.abs(rowTop + ROW_HEIGHT / 2 - dropPoint.y)).toBeLessThan(
    ROW_HEIGHT,
  );
  const label = await handle.getAttribute('aria-label');
  expect(Number(label.match(/(\d+) of 2000$/)[1])).toBeGreaterThan(25);
  expect((await getTrackTitles(page)).length).toBeLessThan(60);

  const expectedOffset = await getScrollOffset(page);
  await pressRow(page, title);
  await expect
    .poll(() => getPlayerStatus(page))
    .toMatchObject({ state: 'playing', title });
  await pressButton(page, 'Minimise player');
  await expect(getButton(page, 'Minimise player')).toHaveCount(0);
  await expect(
    page.getByRole('img', { name: 'Current track' }),
  ).toBeInViewport();
  expect(await getScrollOffset(page)).toBe(expectedOffset);
});
