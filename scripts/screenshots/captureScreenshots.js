import path from 'node:path';
import { test } from '../../e2e/support';
import { visitEveryScreen } from '../../e2e/support/screenTour';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../docs/images');
const SCREEN_NAMES = ['album', 'linerNotes', 'albumEnd', 'year'];
const ANIMATION_DELAY_MS = 1500;

test('captures the images of the README', async ({ page }) => {
  await visitEveryScreen(page, async screenName => {
    if (SCREEN_NAMES.includes(screenName)) {
      await page.waitForTimeout(ANIMATION_DELAY_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${screenName}.png`),
      });
    }
  });
});
