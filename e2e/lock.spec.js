import {
  expect,
  expectAccessible,
  getButton,
  getVisibleText,
  openApp,
  pressButton,
  selectTab,
  test,
} from './support';
import { advanceClock, restartApp } from './support/device';
import { enableLock, enterPin, PIN } from './support/lock';

/** Sets `PIN` on the sample history, and opens the albums in score order. */
async function openLockedLibrary(page) {
  await openApp(page, { history: 'sample' });
  await pressButton(page, 'Settings');
  await enableLock(page);
  await selectTab(page, 'Library');
  await page.getByRole('button', { name: /^Order/ }).click();
  await page.getByRole('radio', { name: 'Score' }).click();
}

const getAlbumTile = page => page.getByRole('button', { name: 'Tin Orchard' });

test('acceptance check 10: five wrong PINs disable entry for 60 s', async ({
  page,
}) => {
  await openLockedLibrary(page);
  await expectAccessible(page);

  for (const attemptCount of [4, 3, 2, 1]) {
    await enterPin(page, '1111');
    await expect(
      page.getByText(`Wrong PIN. ${attemptCount} attempt`),
    ).toBeVisible();
  }
  await enterPin(page, '1111');
  await expect(page.getByRole('timer')).toHaveText(/Try again in (60|5\d) s/);
  await expect(getButton(page, '2')).toBeDisabled();

  await restartApp(page);
  await expect(page.getByRole('timer')).toBeVisible();
  await expect(getButton(page, '2')).toBeDisabled();

  await advanceClock(page, 60000);
  await expect(getButton(page, '2')).toBeEnabled();
  await page.keyboard.type(`${PIN}\n`);
  await expect(getAlbumTile(page)).toBeVisible();

  await advanceClock(page, 300000);
  await expect(getVisibleText(page, 'Enter your PIN')).toBeVisible();
  await expect(getAlbumTile(page)).toHaveCount(0);

  // The keypad of a tab that is already mounted takes the keyboard focus.
  await selectTab(page, 'Playlists');
  await selectTab(page, 'Library');
  await page.keyboard.type(`${PIN}\n`);
  await expect(getAlbumTile(page)).toBeVisible();
});

test('removes a forgotten PIN only after the typed confirmation', async ({
  page,
}) => {
  await openLockedLibrary(page);
  await pressButton(page, 'Forgot PIN');
  await expect(page.getByLabel(/^Notes: [1-9]/)).toBeVisible();
  await expect(page.getByText('No backup was made')).toBeVisible();

  await pressButton(page, 'Erase and remove PIN');
  await expect(page.getByRole('alert')).toHaveText(
    'Type the word ERASE first.',
  );
  await expectAccessible(page);
  await page.getByLabel('Type ERASE to confirm').fill('erase');
  await pressButton(page, 'Erase and remove PIN');
  await expect(page.getByText('The PIN lock is off.')).toBeVisible();

  await restartApp(page);
  await expect(
    page.getByRole('button', { name: 'Cold Lantern' }),
  ).toBeVisible();
  await expect(getVisibleText(page, /^\d+\.\d+$/)).toHaveCount(0);
});
