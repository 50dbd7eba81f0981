import {
  closeSheet,
  dragTouch,
  expect,
  getButton,
  getPoint,
  getVisibleText,
  openAlbum,
  openApp,
  openTrackSheet,
  rateTracks,
  selectTab,
  test,
} from './support';

test('acceptance check 1: denied access shows "Music access needed"', async ({
  page,
}) => {
  await page.goto('/?permission=denied');

  await expect(page.getByText('Music access needed')).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
});

test('rates by tap, drag and keyboard, and keeps the ratings across a reload', async ({
  page,
}) => {
  await openApp(page);
  await openAlbum(page, 'Cold Lantern');
  await rateTracks(page, { Wick: 8 });

  const slider = (await openTrackSheet(page, 'Norrsken')).getByRole('slider');
  await slider.tap();
  await dragTouch(page, {
    from: await getPoint(slider, { x: 0.2 }),
    to: await getPoint(slider, { x: 0.61 }),
  });
  await expect(slider).toHaveAttribute('aria-valuenow', '6');
  await slider.press('ArrowRight');
  await closeSheet(page);
  await page.reload();

  await expect(
    page.getByRole('button', { name: 'Cold Lantern' }),
  ).toContainText('7.25');
});

test('leaves a rating unchanged when a drag over the slider is vertical', async ({
  page,
}) => {
  await openApp(page);
  await openAlbum(page, 'Cold Lantern');
  const slider = (await openTrackSheet(page, 'Wick')).getByRole('slider');
  await slider.tap();

  const from = await getPoint(slider, { x: 0.9 });
  await dragTouch(page, { from, to: { x: from.x, y: from.y - 80 } });

  await expect(slider).toHaveAttribute('aria-valuenow', '5');
});

test('jumps through a large library with the A–Z index', async ({ page }) => {
  await openApp(page, { trackCount: 5000 });
  await selectTab(page, 'Artists');
  const artistsUnderS = getVisibleText(page, /^(The )?S\w+ /);
  await expect(artistsUnderS).toHaveCount(0);

  await page
    .getByRole('slider', { name: 'Jump to letter' })
    .getByText('S')
    // The index, not its letter, is the target of the touch.
    .tap({ force: true });

  await expect(artistsUnderS.first()).toBeInViewport();
});
