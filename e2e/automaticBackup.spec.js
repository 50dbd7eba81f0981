import {
  expect,
  getButton,
  getVisibleText,
  openAlbum,
  openApp,
  pressButton,
  rateTracks,
  selectTab,
  test,
} from './support';
import { confirmRestore } from './support/backup';
import {
  backUpToCloud,
  createAccount,
  openSettings,
  submitLogin,
} from './support/cloud';
import { advanceClock } from './support/device';
import { enableLock, enterPin, PIN } from './support/lock';

const DAY_MS = 24 * 60 * 60 * 1000;

test.beforeEach(({ cloudBackend }) => cloudBackend.ready);

async function rateWick(page, rating) {
  await selectTab(page, 'Library');
  await openAlbum(page, 'Cold Lantern');
  await rateTracks(page, { Wick: rating });
  await pressButton(page, 'Back');
}

test('backs up automatically while locked, but never over another phone’s backup', async ({
  browser,
  page,
}) => {
  test.slow();
  let uploadCount = 0;
  page.on('response', response => {
    uploadCount += response.request().method() === 'PUT' ? 1 : 0;
  });
  await openApp(page);
  const email = await createAccount(page);
  await backUpToCloud(page);
  await pressButton(page, 'Back');
  await expect(
    page.getByRole('switch', { name: 'Automatic backup' }),
  ).toBeChecked();
  await enableLock(page);

  await advanceClock(page, DAY_MS);
  await rateWick(page, 7.5);
  await expect(getButton(page, /Cold Lantern/)).not.toContainText('7.5');
  await expect.poll(() => uploadCount).toBe(2);

  const otherPage = await browser.newPage();
  await openApp(otherPage);
  await openSettings(otherPage);
  await pressButton(otherPage, /^Account/);
  await submitLogin(otherPage, 'Sign in', email);
  await pressButton(otherPage, 'Restore this backup');
  await confirmRestore(otherPage);
  await backUpToCloud(otherPage);
  await openAlbum(otherPage, 'Cold Lantern');
  await expect(
    getButton(otherPage, 'Options for Wick, rated 7.5'),
  ).toBeVisible();
  await otherPage.close();

  await advanceClock(page, DAY_MS);
  await rateWick(page, 3);
  await expect(getVisibleText(page, 'Backup needs attention')).toBeVisible();
  expect(uploadCount).toBe(2);

  await pressButton(page, 'Review');
  await enterPin(page, PIN);
  await pressButton(page, 'Restore it first');
  await expect(
    page.getByText('This device has the newer rating or note'),
  ).toBeVisible();
});

test('starts a due backup as soon as the app is left', async ({ page }) => {
  await openApp(page);
  await createAccount(page);
  await backUpToCloud(page);
  await pressButton(page, 'Back');
  await advanceClock(page, DAY_MS);
  await rateWick(page, 7.5);
  const upload = page.waitForResponse(
    response => response.request().method() === 'PUT',
  );

  const taskCount = await page.evaluate(async () => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
    await new Promise(resolve => setTimeout(resolve, 0));
    return window.verso.services.backgroundTasks.getTaskCount();
  });

  expect(taskCount).toBe(1);
  expect((await upload).ok()).toBe(true);
});
