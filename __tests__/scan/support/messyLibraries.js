// Source records of libraries with incomplete or inconsistent tags.
import { createRecords, updateRecords } from './scanHarness';

export const COASTLINE = { artist: 'Mara Venn', album: 'Coastline' };
export const ARTISTS = ['Mara Venn', 'Grey Kiln', 'Oslo Kid'];

export const BOX_SET = createRecords(
  { album: 'Complete Works' },
  [
    ['Symphonies', 'North Orchestra'],
    ['Quartets', 'Alder Quartet'],
  ].flatMap(([directory, artist], discIndex) =>
    [1, 2].map(trackNumber => ({
      artist,
      discNumber: discIndex + 1,
      trackNumber,
      path: `Box/${directory}/${trackNumber}.flac`,
    })),
  ),
);

export const UNTAGGED_DIRECTORIES = createRecords(
  { title: undefined },
  ['Demos', 'Field Tapes', 'Rehearsal'].flatMap(directory =>
    ['01', '02'].map(number => ({
      path: `Music/${directory}/Track ${number}.mp3`,
    })),
  ),
);

export const createGapRecords = untaggedFields =>
  createRecords({}, [
    ...[1, 2, 4].map(trackNumber => ({
      ...COASTLINE,
      trackNumber,
      path: `Music/2019 Coast/0${trackNumber}.mp3`,
    })),
    {
      title: undefined,
      path: 'Music/2019 Coast/03 Lighthouse.mp3',
      ...untaggedFields,
    },
  ]);

export const FILED_BY_ARTIST = createRecords(
  { album: 'Now 42', year: 1999 },
  ARTISTS.map((artist, index) => ({
    artist,
    trackNumber: index + 1,
    path: `${artist}/Now 42/song.mp3`,
  })),
);

export const TWO_FORMATS = createRecords(
  COASTLINE,
  ['mp3', 'flac'].flatMap(extension =>
    ['Oak', 'Yew'].map((title, index) => ({
      title,
      duration: 200 + index * 30,
      trackNumber: index + 1,
      path: `Music/Coastline/${title}.${extension}`,
    })),
  ),
);

/** The files of fixtures/version1Groups.json. */
export const REGROUPED_RECORDS = updateRecords(
  [
    ...BOX_SET,
    ...FILED_BY_ARTIST,
    ...UNTAGGED_DIRECTORIES,
    ...createGapRecords({}),
    ...updateRecords(TWO_FORMATS, { album: 'Twins' }),
  ],
  ({ path }) => ({ sourceId: path }),
);
