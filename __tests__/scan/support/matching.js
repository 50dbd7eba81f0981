import { createRecords, createScanHarness } from './scanHarness';

export const TIN_ORCHARD = { artist: 'Mara Venn', album: 'Tin Orchard' };
export const RECORDS = createRecords(
  TIN_ORCHARD,
  ['First Frost', 'Hallway', 'Glas Road'].map((title, index) => ({
    sourceId: String(39 + index),
    title,
    trackNumber: index + 1,
    path: `Music/Tin/${title}.mp3`,
  })),
);
export const [FIRST, SECOND, THIRD] = RECORDS;
export const OTHER_SONG = {
  artist: 'Grey Kiln',
  album: 'Brine',
  title: 'Pylons',
  path: 'Music/Brine/Pylons.mp3',
};

/** Rates `records` 1, 2, 3…, scans `nextRecords` and returns their ratings. */
export async function getRatingsAfterScan(
  records,
  nextRecords,
  { isRestored = false } = {},
) {
  const { rateAllTracks, restoreTables, scanRecords, getRatings } =
    await createScanHarness(records);
  await rateAllTracks();
  if (isRestored) {
    await restoreTables();
  }
  await scanRecords(nextRecords);
  return getRatings(nextRecords);
}
