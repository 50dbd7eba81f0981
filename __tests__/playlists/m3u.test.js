import { planPlaylist } from '../../src/lib/m3u/planPlaylist';
import { selectTrack } from '../../src/store/library/entitySelectors';
import {
  exportPlaylist,
  importPlaylist,
  pickPlaylistFile,
} from '../../src/store/m3u/thunks';
import { mapValues } from '../../src/utils/collections';
import { createTestStore } from '../support/createTestStore';
import { createAlbumRecords, getTableRows } from '../support/library';

const ANDROID_RECORDS = [
  { tracks: ['Intro', 'Étang', 'Salt, Wire - Part 1'] },
  {
    album: 'Live at Dusk',
    tracks: ['Intro', { title: 'Étang', duration: 300 }],
  },
  { artist: 'Oslo Kid', album: 'Dune', tracks: ['100% Sand'] },
]
  .flatMap(album => createAlbumRecords(album))
  .map(record => ({
    ...record,
    path: `/storage/emulated/0/Music/${record.artist}/${record.album}/0${record.trackNumber} ${record.title}.flac`,
  }));
const IOS_RECORDS = ANDROID_RECORDS.map(record => ({ ...record, path: null }));

async function readPlan({ store, services }, file) {
  services.fileSystem.queuePickedFile({ name: 'Mix.m3u', ...file });
  return planPlaylist((await store.dispatch(pickPlaylistFile())).records);
}

describe.each([
  ['with paths', ANDROID_RECORDS],
  ['without paths', IOS_RECORDS],
])('a library %s', (_name, records) => {
  let app;

  beforeAll(async () => {
    app = await createTestStore({ records });
  });

  it.each([
    [
      'D:\\Music\\Mara Venn\\Tin Orchard\\02 Étang.mp3\r\n',
      'Tin Orchard/Étang',
    ],
    [
      '\r\r../mara venn/live at dusk/02 E\u0301tang.flac\r',
      'Live at Dusk/Étang',
    ],
    [
      'file:///Users/a/Oslo%20Kid/Dune/01%20100%25%20Sand.flac',
      'Dune/100% Sand',
    ],
    [
      '\ufeff#EXTM3U\r#EXTINF:301,Mara Venn - Étang\rx.mp3',
      'Live at Dusk/Étang',
    ],
    [
      '#EXTINF:194,Salt, Wire - Part 1 - Mara Venn\n\nx.mp3',
      'Tin Orchard/Salt, Wire - Part 1',
    ],
    ['#EXTINF:-1 group="a,b",Oslo Kid - 100% Sand\nx.mp3', 'Dune/100% Sand'],
  ])('matches %j', async (text, expectedTrack) => {
    const { matched } = await readPlan(app, { text });
    const { albumTitle, title } = selectTrack(
      app.store.getState(),
      matched[0].trackId,
    );
    expect(`${albumTitle}/${title}`).toBe(expectedTrack);
  });

  it('assigns each entry to one list, and accepts no ambiguous match', async () => {
    const plan = await readPlan(app, {
      text: [
        'Oslo Kid/Dune/01 100% Sand.flac',
        'Oslo Kid/Dune/01 100% Sand.flac',
        'Grey Kiln/Afterglaze/01 100% Sand.flac',
        '#EXTINF:400,Oslo Kid - 100% Sand',
        'x.mp3',
        '#EXTINF:180,Mara Venn - Intro',
        'y.mp3',
        'Grey Kiln/Afterglaze/02 Slip.flac',
      ].join('\n'),
    });
    expect(
      mapValues(plan, list => list.map(({ entry }) => entry.lineNumber)),
    ).toEqual({
      matched: [1],
      repeated: [2],
      ambiguous: [3, 5, 7],
      unmatched: [8],
    });
  });

  it('imports its own export in the same order', async () => {
    const trackIds = getTableRows(app.store, 'tracks')
      .map(track => track.id)
      .reverse();
    const playlistId = await app.store.dispatch(
      importPlaylist({ name: '../A/B', trackIds }),
    );
    await app.store.dispatch(exportPlaylist(playlistId));
    const [file] = app.services.fileSystem.getSavedFiles();
    expect(file.name).toBe('_._A_B.m3u8');
    expect(
      (await readPlan(app, file)).matched.map(record => record.trackId),
    ).toEqual(trackIds);
  });
});

it.each([
  [{ text: '#EXTM3U\n' }, 'lists no songs'],
  [{ text: 'Artist,Album,Rating\nA,B,8' }, 'lists no songs'],
  [{ bytes: Uint8Array.of(0xc9, 0x74) }, 'lists no songs'],
  [{ text: 'a.mp3', byteCount: 2 ** 30 }, 'at most 32 MB'],
])('refuses invalid file %#', async (file, expectedMessage) => {
  await expect(
    readPlan(await createTestStore({ records: [] }), file),
  ).rejects.toThrow(expectedMessage);
});

it('matches the entries of a Windows-1252 file whose names are readable', async () => {
  const text = ['01 Intro', '02 Étang']
    .map(stem => `C:\\Zoë\\Mara Venn\\Tin Orchard\\${stem}.mp3`)
    .join('\r\n');
  expect(
    await readPlan(await createTestStore({ records: ANDROID_RECORDS }), {
      bytes: Uint8Array.from(text, character => character.charCodeAt(0)),
    }),
  ).toMatchObject({ matched: [{ trackId: 0 }], unmatched: [{ id: 1 }] });
});
