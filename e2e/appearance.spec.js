import { PNG } from 'pngjs';
import { expect, expectAccessible, getButton, openApp, test } from './support';
import { visitEveryScreen } from './support/screenTour';

const HIDDEN_ARTWORK_STYLE = '[data-testid="artwork"] * { visibility: hidden }';

async function countColoredPixels(page) {
  const { data } = PNG.sync.read(
    await page.screenshot({ style: HIDDEN_ARTWORK_STYLE }),
  );
  let pixelCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    const red = data[offset];
    if (red !== data[offset + 1] || red !== data[offset + 2]) {
      pixelCount += 1;
    }
  }
  return pixelCount;
}

['light', 'dark'].forEach(colorScheme => {
  test(`every ${colorScheme} screen is grey outside artwork and has no serious axe violation`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await visitEveryScreen(page, async screenName => {
      await expectAccessible(page, screenName);
      expect.soft(await countColoredPixels(page), screenName).toBe(0);
    });
  });
});

test('the closed player gives the app no overflow that focus could scroll', async ({
  page,
}) => {
  await openApp(page);
  await page.getByLabel('Minimise player').waitFor({ state: 'attached' });

  const scrollOffset = await getButton(page, 'Search').evaluate(button => {
    let offset = 0;
    for (let element = button; element; element = element.parentElement) {
      element.scrollTop = 300;
      offset += element.scrollTop;
    }
    return offset;
  });

  expect(scrollOffset).toBe(0);
});
