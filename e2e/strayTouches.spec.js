import {
  createPlayableRecords,
  doubleTap,
  dragTouch,
  expect,
  getButton,
  getPoint,
  getSlider,
  openAlbum,
  openApp,
  pressButton,
  pressRow,
  selectTab,
  tapRating,
  test,
} from './support';
import {
  dragSlider,
  expectPlayback,
  expectTrackData,
  finishTrack,
  getAlbumEndSheet,
  getPlayer,
  getPlayerControls,
  getPosition,
  startAlbum,
  waitUntilDimmed,
} from './support/player';

const tapPoint = (page, { x, y }) => page.touchscreen.tap(x, y);

const pauseClock = async page =>
  page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);

async function finishAlbum(page, titles) {
  await startAlbum(page, {
    records: createPlayableRecords({ tracks: titles }),
  });
  for (let index = 0; index < titles.length; index++) {
    await pressButton(page, 'Next track');
  }
  await getButton(page, 'Pick album').click({ trial: true });
}

async function setOverride(page, score) {
  await pressButton(page, 'Override score');
  await tapRating(getSlider(page, 'Your score'), score);
  await pressButton(page, 'Save override');
  await expect(
    page.getByRole('dialog', { includeHidden: true, name: 'Tin Orchard' }),
  ).toHaveCount(0);
}

async function openOverriddenAlbum(page) {
  await openApp(page, { records: createPlayableRecords() });
  await openAlbum(page, 'Tin Orchard');
  await pressButton(page, 'Scoring');
  await setOverride(page, 9);
}

test('a slipped tap only restores dimmed controls, and a second tap 300 ms later rates', async ({
  page,
}) => {
  const slider = getSlider(page, 'Rating');
  await page.clock.install();
  await startAlbum(page);
  await dragSlider(slider, 0.8);

  for (const [control, x, slip] of [
    [slider, 0.3, 5],
    [slider, 0.3, 18],
    [getSlider(page, 'Position'), 0.9, 5],
    [getButton(page, 'Clear rating'), 0.5, 5],
  ]) {
    await waitUntilDimmed(page);
    const from = await getPoint(control, { x });
    await dragTouch(page, {
      from,
      to: { ...from, x: from.x + slip },
      stepCount: 3,
    });
    await expect(getPlayerControls(page)).toHaveCSS('opacity', '1');
  }
  await waitUntilDimmed(page);
  expect(await getPosition(page)).toBeLessThan(150);
  await expectTrackData(page, {
    'First Frost': { rating: 8, eventKinds: ['rated'] },
  });

  const point = await getPoint(slider, { x: 0.3 });
  await pauseClock(page);
  await tapPoint(page, point);
  await page.clock.runFor(300);
  await tapPoint(page, point);
  await expectTrackData(page, { 'First Frost': { rating: 3 } });
});

test('a swipe from the scale, 22° off vertical, minimises the player and rates nothing', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 1000 });
  await startAlbum(page);
  await dragSlider(getSlider(page, 'Rating'), 0.9);

  const from = await getPoint(getSlider(page, 'Rating'), { x: 0.1 });
  const to = {
    x: from.x + 200 * Math.tan((22 * Math.PI) / 180),
    y: from.y + 200,
  };
  await dragTouch(page, { from, to, stepCount: 18 });

  await expect(getPlayer(page)).toBeHidden();
  await expectTrackData(page, {
    'First Frost': { rating: 9, eventKinds: ['rated'] },
  });
});

test('the End of album sheet takes no tap in its first half second', async ({
  page,
}) => {
  await page.clock.install();
  await startAlbum(page, {
    records: createPlayableRecords({ tracks: ['First Frost', 'Hallway'] }),
  });
  await pressButton(page, 'Next track');
  await expectPlayback(page, 'Hallway');
  const point = await getPoint(getSlider(page, 'Rating'), { x: 0.8 });
  const sheet = getAlbumEndSheet(page);

  await pauseClock(page);
  await finishTrack(page);
  await expect(async () => {
    await page.clock.runFor(16);
    await expect(sheet).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  for (const delayMs of [100, 200, 120]) {
    await page.clock.runFor(delayMs);
    await tapPoint(page, point);
  }
  await tapPoint(page, { x: 195, y: 20 });
  await page.clock.resume();

  await tapRating(getSlider(sheet, 'Rating for Hallway'), 2);
  await expectTrackData(page, {
    'First Frost': { eventKinds: [] },
    Hallway: { eventKinds: ['rated'] },
  });
});

test('a tap within a second of a track’s end rates that track, and names it', async ({
  page,
}) => {
  await page.clock.install();
  await startAlbum(page);
  await waitUntilDimmed(page);
  const point = await getPoint(getSlider(page, 'Rating'), { x: 0.8 });
  await pauseClock(page);

  await tapPoint(page, point);
  await finishTrack(page);
  await page.clock.runFor(600);
  await expectPlayback(page, 'Hallway');
  await tapPoint(page, point);
  await expect(page.getByRole('status')).toContainText(
    '“First Frost” rated 8.0',
  );
  await expectTrackData(page, {
    'First Frost': { rating: 8 },
    Hallway: { rating: null },
  });

  await page.clock.runFor(1100);
  await tapPoint(page, point);
  await expectTrackData(page, { Hallway: { rating: 8 } });
});

test('in a list of scales, a slanted scroll rates nothing and quick taps each count', async ({
  page,
}) => {
  const titles = [
    'First Frost',
    ...Array.from('234567', digit => `Part ${digit}`),
  ];
  const getScale = title => getSlider(page, `Rating for ${title}`);
  await finishAlbum(page, titles);

  const points = await Promise.all(
    titles.slice(0, 3).map(title => getPoint(getScale(title), { x: 0.7 })),
  );
  for (const point of points) {
    await tapPoint(page, point);
  }
  const from = await getPoint(getScale('Part 4'));
  await dragTouch(page, {
    from,
    to: { x: from.x + 100, y: from.y - 250 },
    stepCount: 24,
  });

  await expect(getScale('Part 7')).toBeInViewport();
  await expectTrackData(
    page,
    Object.fromEntries(
      titles.map((title, index) => [title, { rating: index < 3 ? 7 : null }]),
    ),
  );
});

test('the Undo of a cleared override is dismissed when a new one is set', async ({
  page,
}) => {
  await page.clock.install();
  await openOverriddenAlbum(page);
  // The toast's own timeout must not end it.
  await pauseClock(page);

  await getButton(page, 'Clear override').press('Enter');
  await getButton(page, 'Override score').press('Enter');
  await page.clock.runFor(500);
  await expect(getButton(page, 'Undo')).toBeVisible();
  await getButton(page, 'Save override').press('Enter');

  await expect(getButton(page, 'Change override')).toBeVisible();
  await expect(getButton(page, 'Undo')).toBeHidden();
});

test.describe('a double tap acts once', () => {
  test('on the cover’s lower right corner', async ({ page }) => {
    const deleteButton = getButton(page, 'Delete note');
    const noteField = page.getByRole('textbox', { name: 'Note' });
    await startAlbum(page);
    await pressButton(page, 'Flip artwork');
    await noteField.fill('Cold and clear');
    const point = await getPoint(deleteButton);
    await pressButton(page, 'Done');
    await getButton(page, 'Flip artwork').click({ trial: true });

    await doubleTap(page, point, deleteButton);

    await expect(noteField).toHaveValue('Cold and clear');
    await expectTrackData(page, {
      'First Frost': { notes: ['Cold and clear'] },
    });
  });

  test('on a row above the scale', async ({ page }) => {
    await startAlbum(page);
    const point = await getPoint(getSlider(page, 'Rating'), { x: 0.3 });
    await pressButton(page, 'Track list');
    // A trial click would scroll the container of a rising sheet, moving its rows off `point`.
    const sheet = page.getByRole('dialog', { name: 'Track list' });
    await expect(sheet).toBeInViewport({ ratio: 0.99 });
    await expect(sheet).toHaveCSS('pointer-events', 'auto');

    await doubleTap(page, point, getSlider(page, 'Rating'));

    const unrated = { rating: null };
    await expectTrackData(page, {
      'First Frost': unrated,
      Hallway: unrated,
      'Glass Road': unrated,
    });
  });

  test('on Pick album', async ({ page }) => {
    const records = ['Tin Orchard', 'U', 'V', 'W', 'X', 'Y'].flatMap(album =>
      createPlayableRecords({ album, tracks: ['First Frost'] }),
    );
    const pickHeading = page.getByRole('heading', { name: 'Pick an album' });
    await startAlbum(page, { records });
    await pressButton(page, 'Next track');
    await getButton(page, 'Pick album').click({ trial: true });

    await doubleTap(
      page,
      await getPoint(getButton(page, 'Pick album'), { x: 0.25, y: 0.2 }),
      pickHeading,
    );

    await expect(pickHeading).toBeVisible();
  });

  test('on Clear override', async ({ page }) => {
    await openOverriddenAlbum(page);

    await doubleTap(
      page,
      await getPoint(getButton(page, 'Clear override')),
      getButton(page, 'Override score'),
    );

    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('on a smart playlist’s Save', async ({ page }) => {
    await openApp(page);
    await selectTab(page, 'Playlists');
    await pressRow(page, 'Best tracks');
    const heading = page.getByRole('heading', { name: 'Best tracks' });

    await doubleTap(page, await getPoint(getButton(page, 'Save')), heading);

    await expect(heading).toBeVisible();
  });

  test('on a menu above a text field', async ({ page }) => {
    const nameField = page.getByRole('textbox', { name: 'Name' });
    await openApp(page);
    await selectTab(page, 'Playlists');
    await pressRow(page, 'Best tracks');
    const point = await getPoint(nameField);
    await pressButton(page, 'Add rule');
    await page.getByRole('dialog').getByRole('heading').click({ trial: true });

    await doubleTap(page, point, nameField);
    await expect(nameField).not.toBeFocused();

    await nameField.tap();
    await expect(nameField).toBeFocused();
  });

  test('on a chip in Compare', async ({ page }) => {
    const chips = getButton(page, /^Remove /);
    const records = ['Aster', 'Birch'].flatMap(artist =>
      createPlayableRecords({ artist }),
    );
    await openApp(page, { records });
    await selectTab(page, 'Rankings');
    await pressRow(page, 'Compare');
    await pressButton(page, /Aster/);
    await pressButton(page, /Birch/);

    await doubleTap(
      page,
      await getPoint(chips.first()),
      page.getByText('Suggestions'),
    );

    await expect(chips).toHaveText(['Birch']);
  });
});
