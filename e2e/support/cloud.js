import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { pressButton, selectTab } from './actions';

export const PASSWORD = 'correct-password';

export async function openSettings(page) {
  await selectTab(page, 'Library');
  await pressButton(page, 'Settings');
}

export async function submitLogin(page, mode, email, password = PASSWORD) {
  await selectTab(page, mode);
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await pressButton(page, mode);
}

/** Returns the email of a new account, and stays on the Account screen. */
export async function createAccount(page) {
  const email = `${randomUUID()}@verso.test`;
  await openSettings(page);
  await pressButton(page, /^Account/);
  await submitLogin(page, 'Create account', email);
  await expect(page.getByText('No backup yet')).toBeVisible();
  return email;
}

export async function backUpToCloud(page) {
  await pressButton(page, 'Back up now');
  await expect(page.getByText('Backed up to your account')).toBeVisible();
}
