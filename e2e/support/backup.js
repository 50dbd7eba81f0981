import { Buffer } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import { pressButton } from './actions';

/** Presses "Save backup file" and returns the JSON value of the download. */
export async function saveBackupFile(page) {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Save backup file');
  return JSON.parse(await readFile(await (await download).path(), 'utf8'));
}

/** Presses "Restore from file" and picks a file that holds `text`. */
export async function pickBackupFile(page, text) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Restore from file');
  const file = {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  };
  await (await fileChooser).setFiles(file);
}

export async function confirmRestore(page) {
  await pressButton(page, 'Replace my data');
  await page.getByText(/^(Backup|Earlier data) restored$/).waitFor();
}

export async function restoreBackupFile(page, backup) {
  await pickBackupFile(page, JSON.stringify(backup));
  await confirmRestore(page);
}
