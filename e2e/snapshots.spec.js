import {
  createPlayableRecords,
  expect,
  getButton,
  openAlbum,
  openApp,
  pressButton,
  pressRow,
  rateTracks,
  selectTab,
  test,
} from './support';
import { confirmRestore } from './support/backup';

const records = createPlayableRecords({
  tracks: [{ title: 'Hallway', duration: 187 }],
});

test('recovers from an automatic copy when both replicas are lost, and restores one on request', async ({
  page,
}) => {
  await openApp(page, { records });
  await openAlbum(page, 'Tin Orchard');
  await rateTracks(page, { Hallway: 9.5 });
  await selectTab(page, 'Library');
  await pressButton(page, 'Settings');
  await pressRow(page, 'Automatic copies');
  await page.getByText('1 rating · 0 notes').click();
  await confirmRestore(page);

  await page.evaluate(() => {
    const { services, storage } = window.verso;
    services.replicaStorages.forEach(replica => replica.discardAllKeys());
    return storage.close();
  });
  await page.reload();

  await expect(page.getByText('Your data was recovered')).toBeVisible();
  await pressButton(page, 'OK');
  await openAlbum(page, 'Tin Orchard');
  await expect(getButton(page, 'Options for Hallway, rated 9.5')).toBeVisible();
});
