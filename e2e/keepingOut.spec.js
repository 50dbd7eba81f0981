import {
  createPlayableRecords,
  expect,
  getRowButton,
  openAlbum,
  openApp,
  pressButton,
  pressRow,
  selectTab,
  setRecords,
  test,
} from './support';
import { restartApp } from './support/device';

const albumRecords = createPlayableRecords({
  artist: 'Mara Venn',
  album: 'Coastline',
  tracks: ['Oak', 'Yew'],
});
const voiceRecords = [1, 2, 3].map(number => ({
  sourceId: `voice ${number}`,
  duration: 10 + number,
  path: `Chat/Voice Notes/PTT-${number}.opus`,
}));

test('leaves a folder out across a restart, and removes a missing album', async ({
  page,
}) => {
  await openApp(page, { records: [...albumRecords, ...voiceRecords] });
  await expect(getRowButton(page, 'Voice Notes')).toBeVisible();
  await pressButton(page, 'Settings');
  await pressRow(page, 'Folders');
  await page.getByRole('switch', { name: 'Voice Notes 3 files' }).click();
  await selectTab(page, 'Library');

  await setRecords(page, voiceRecords);
  await restartApp(page);
  await expect(getRowButton(page, 'Coastline')).toBeVisible();
  await expect(getRowButton(page, 'Voice Notes')).toBeHidden();

  await openAlbum(page, 'Coastline');
  await pressButton(page, 'Album options');
  await pressButton(page, 'Remove for good');
  const sheet = page.getByRole('dialog', {
    name: 'Remove “Coastline” for good?',
  });
  await expect(sheet).toContainText('Tracks2');
  await pressButton(sheet, 'Remove for good');
  await expect(
    page.getByRole('heading', { name: 'No music on this device' }),
  ).toBeVisible();
});
