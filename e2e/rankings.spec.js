import { readFile } from 'node:fs/promises';
import { PNG } from 'pngjs';
import {
  createPlayableRecords,
  doubleTap,
  expect,
  getButton,
  getPoint,
  openApp,
  pressButton,
  selectTab,
  test,
} from './support';

/** Whether the rectangle, given in fractions of the image, has a pixel that is not grey. */
function hasColor({ width, height, data }, left, top, size) {
  for (let y = Math.floor(top * height); y < (top + size) * height; y++) {
    for (let x = Math.floor(left * width); x < (left + size) * width; x++) {
      const offset = 4 * (y * width + x);
      if (Math.abs(data[offset] - data[offset + 2]) > 8) {
        return true;
      }
    }
  }
  return false;
}

test('downloads a ranking as a PNG with every cover', async ({ page }) => {
  const records = Array.from({ length: 9 }, (_item, index) =>
    createPlayableRecords({
      album: `Album ${index}`,
      tracks: [`Song ${index}`],
    }),
  ).flat();
  await openApp(page, { records });
  await selectTab(page, 'Artists');
  await pressButton(page, /^Mara Venn/);
  await pressButton(page, 'Share as image');
  await page.getByRole('checkbox', { name: 'Titles' }).click();
  await page.getByRole('checkbox', { name: 'Scores' }).click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Share'),
  ]);

  const image = PNG.sync.read(await readFile(await download.path()));
  expect(download.suggestedFilename()).toBe('Mara Venn.png');
  expect(image.width).toBeGreaterThanOrEqual(1080);
  expect(
    [0.17, 0.45, 0.73].flatMap(top =>
      [0.1, 0.4, 0.7].map(left => hasColor(image, left, top, 0.2)),
    ),
  ).toEqual(Array(9).fill(true));
});

test('counts a double tap on a tie as one answer', async ({ page }) => {
  await openApp(page, { history: 'sample' });
  await selectTab(page, 'Rankings');
  await selectTab(page, 'Songs');
  await pressButton(page, 'Settle ties');
  const option = page.getByRole('button', { name: /From/ }).first();
  await option.click({ trial: true });

  await doubleTap(
    page,
    await getPoint(option),
    page.getByRole('button', { name: 'Undo', disabled: false }),
  );
  await pressButton(page, 'Undo');

  await expect(getButton(page, 'Undo')).toBeDisabled();
});
