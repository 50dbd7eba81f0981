import { downloadText, pickFile, pressButton } from './actions';

/** Returns the JSON value of the saved file. */
export const saveBackupFile = async page =>
  JSON.parse(await downloadText(page, 'Save backup file'));

export const pickBackupFile = (page, text) =>
  pickFile(page, 'Restore from file', { name: 'backup.json', text });

export async function confirmRestore(page) {
  await pressButton(page, 'Replace my data');
  await page.getByText(/^(Backup|Earlier data) restored$/).waitFor();
}

export async function restoreBackupFile(page, backup) {
  await pickBackupFile(page, JSON.stringify(backup));
  await confirmRestore(page);
}
