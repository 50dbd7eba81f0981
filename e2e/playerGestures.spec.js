import {
  createPlayableRecords,
  dragTouch,
  dragTouchBy,
  expect,
  getButton,
  getPoint,
  getSlider,
  openTrackSheet,
  pressButton,
  startTouch,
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
  startSliderDrag,
  waitUntilDimmed,
} from './support/player';

test('acceptance check 2: a playing track takes 7.5, and 7.3 cannot be chosen', async ({
  page,
}) => {
  await startAlbum(page);
  const slider = getSlider(page, 'Rating');

  await dragSlider(slider, 0.73);
  await expectTrackData(page, {
    'First Frost': { rating: 7.5, eventKinds: ['rated'] },
  });
  await slider.press('ArrowLeft');
  await expectTrackData(page, { 'First Frost': { rating: 7 } });
  // A tap on dimmed controls only restores them.
  await expect(async () => {
    await pressButton(page, 'Clear rating');
    await expect(slider).toHaveAttribute('aria-valuetext', 'Not rated', {
      timeout: 2000,
    });
  }).toPass();
  await expectTrackData(page, { 'First Frost': { rating: null } });
});

test('a rating drag stays with its track through a track change and the album end', async ({
  page,
}) => {
  await startAlbum(page, {
    records: createPlayableRecords({ tracks: ['First Frost', 'Hallway'] }),
  });

  const playerTouch = await startSliderDrag(getSlider(page, 'Rating'), 0.9);
  await finishTrack(page);
  await expect(getPlayer(page)).toContainText('Rating First Frost');
  await playerTouch.release();
  await expectTrackData(page, {
    'First Frost': { rating: 9 },
    Hallway: { rating: null },
  });

  await pressButton(page, 'Minimise player');
  const slider = getSlider(await openTrackSheet(page, 'Hallway'), 'Rating');
  await slider.tap({ trial: true });
  const sheetTouch = await startSliderDrag(slider, 0.3);
  await finishTrack(page);
  await sheetTouch.moveTo(await getPoint(slider, { x: 0.6 }));
  await expect(getAlbumEndSheet(page)).toBeHidden();
  await sheetTouch.release();

  await expect(getAlbumEndSheet(page)).toContainText('7.50');
});

test('controls dim when idle; a tap only restores them, and a drag also acts', async ({
  page,
}) => {
  const controls = getPlayerControls(page);
  const slider = getSlider(page, 'Rating');
  await page.clock.install();
  await startAlbum(page);

  for (const inputMethod of ['tap', 'click']) {
    await waitUntilDimmed(page);
    await slider[inputMethod]();
    await expect(controls).toHaveCSS('opacity', '1');
  }
  await waitUntilDimmed(page);
  const slowTap = await startTouch(
    page,
    await getPoint(getSlider(page, 'Position'), { x: 0.9 }),
  );
  await expect(controls).toHaveCSS('opacity', '1');
  await slowTap.release();

  await waitUntilDimmed(page);
  expect(await getPosition(page)).toBeLessThan(150);
  await dragSlider(slider, 0.8);
  await expect(controls).toHaveCSS('opacity', '1');
  await expectTrackData(page, {
    'First Frost': { rating: 8, eventKinds: ['rated'] },
  });

  await pressButton(page, 'Flip artwork');
  await page.getByRole('textbox', { name: 'Note' }).waitFor();
  await page.clock.fastForward(10_000);
  await slider.tap();
  await expectTrackData(page, { 'First Frost': { rating: 5 } });
});

test('swipes leave focus mode, then minimise to the same scroll position', async ({
  page,
}) => {
  const titles = Array.from(
    { length: 14 },
    (_item, index) => `Part ${index + 1}`,
  );
  const focusMode = page.getByRole('dialog', { name: 'Focus mode' });
  const trackRow = page.getByRole('button', { name: /Part 12\b/ }).first();
  await startAlbum(page, {
    records: createPlayableRecords({ tracks: ['First Frost', ...titles] }),
  });
  await pressButton(page, 'Minimise player');
  await page.getByRole('heading', { name: 'Tin Orchard' }).hover();
  await page.mouse.wheel(0, 2000);
  await expect(page.getByText('Part 14')).toBeInViewport();
  const rowPoint = await getPoint(trackRow);
  await trackRow.click();
  await expectPlayback(page, 'Part 12');

  await pressButton(page, 'Focus mode');
  await expect(focusMode).toHaveText('Part 12');
  await expect(page.getByRole('button')).toHaveCount(0);
  await dragTouchBy(focusMode, { y: 250 });
  await expect(focusMode).toBeHidden();
  const from = await getPoint(getButton(page, 'Flip artwork'));
  await dragTouch(page, { from, to: { x: from.x, y: from.y + 250 } });

  await expect(getPlayer(page)).toBeHidden();
  await expect(trackRow).toBeInViewport();
  expect(await getPoint(trackRow)).toEqual(rowPoint);
});

test('the player reopens with its controls scrolled to the top', async ({
  page,
}) => {
  await startAlbum(page);
  await page.setViewportSize({ width: 740, height: 360 });
  const title = getPlayer(page).getByRole('heading', { name: 'First Frost' });
  await getSlider(page, 'Rating').scrollIntoViewIfNeeded();
  await expect(title).not.toBeInViewport();

  await pressButton(page, 'Minimise player');
  await pressButton(page, 'Open current track');

  await expect(title).toBeInViewport();
});
