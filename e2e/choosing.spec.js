import {
  dragTouchBy,
  expect,
  getPoint,
  getRowButton,
  openApp,
  pressButton,
  pressRow,
  selectTab,
  startTouch,
  test,
} from './support';

test('long presses fill Listen later, and a drag chooses its first pick', async ({
  page,
}) => {
  await openApp(page);
  for (const title of ['Afterglaze', 'Cold Lantern']) {
    const tile = getRowButton(page, title);
    await tile.click({ trial: true });
    const touch = await startTouch(page, await getPoint(tile));
    const sheet = page.getByRole('dialog', { name: title });
    await sheet.waitFor();
    await touch.release();
    await pressButton(sheet, 'Listen later');
    await sheet.waitFor({ state: 'detached' });
  }

  await selectTab(page, 'Playlists');
  await pressRow(page, 'Listen later 2 albums');
  await dragTouchBy(getRowButton(page, 'Reorder Afterglaze'), { y: 100 });
  await expect(getRowButton(page, 'Reorder Afterglaze, 2 of 2')).toBeVisible();

  await selectTab(page, 'Library');
  await pressButton(page, 'Pick an album');
  await pressRow(page, 'First in Listen later');
  await expect(
    page.getByRole('heading', { name: 'Cold Lantern' }),
  ).toBeVisible();
});
