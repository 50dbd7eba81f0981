import { pressButton } from './actions';

export const PIN = '2580';

export async function enterPin(page, pin, submitLabel = 'Unlock') {
  for (const name of [...pin, submitLabel]) {
    await pressButton(page, name);
  }
}

/** Sets `PIN` on the open Settings screen, which locks the app. */
export async function enableLock(page) {
  await page.getByRole('switch', { name: 'PIN lock' }).click();
  await enterPin(page, PIN, 'Continue');
  await enterPin(page, PIN, 'Save PIN');
  await page.getByText('PIN lock is on').waitFor();
}
