import { test } from '@playwright/test';
import {
  closeSheet,
  downloadText,
  getButton,
  getRowButton,
  getSlider,
  openAlbum,
  openTrackSheet,
  pickFile,
  pressButton,
  pressRow,
  selectTab,
} from './actions';
import { waitForScan } from './app';
import { setClock } from './device';
import { enableLock } from './lock';
import {
  dragSlider,
  expectAudio,
  finishTrack,
  getAlbumEndSheet,
  preventDimming,
} from './player';

// The sample history ends at the current time, which decides what Your year shows.
const START_TIME = Date.parse('2025-12-28T21:00:00Z');
const SCREEN_TIMEOUT_MS = 15000;

const RATINGS_CSV = `Artist,Album,Track,Rating
Björna,Cold Lantern,Wick,9.5
Björna,Cold Lantern,Halo,7.3
Oslo Kid,...Fables,,8
Nobody,Nothing,,6`;

const PLAYLIST_M3U = `Björna/Cold Lantern/Wick.flac
Nobody/Nothing/01 Nowhere.flac`;

const createPressStep = name => page => pressButton(page, name);
const createRowStep = title => page => pressRow(page, title);
const createTabStep = name => page => selectTab(page, name);
const createScrollStep = name => page =>
  getButton(page, name).evaluate(button => button.scrollIntoView());

async function playToAlbumEnd(page) {
  await pressRow(page.getByRole('dialog', { name: 'Track list' }), '8 ');
  await expectAudio(page, 'Blue Flame');
  await getSlider(page, 'Rating').click({ trial: true });
  await dragSlider(getSlider(page, 'Rating'), 0.95);
  await finishTrack(page);
  await getAlbumEndSheet(page).waitFor();
}

async function linkMissingAlbum(page) {
  await page.evaluate(async () => {
    const { mediaLibrary } = window.verso.services;
    const records = await mediaLibrary.scan({ onProgress() {} });
    mediaLibrary.setRecords(
      records.map(record =>
        record.album === 'Tin Orchard' && record.trackNumber <= 3
          ? {
              ...record,
              title: `${record.title} (Live)`,
              duration: record.duration + 1,
            }
          : record,
      ),
    );
    mediaLibrary.emitChange();
  });
  await page.getByRole('searchbox').fill('tin orchard');
  await pressRow(page, 'Tin Orchard Mara Venn · 2019');
  await page.getByRole('button', { name: /^Similar music/ }).waitFor();
  await pressButton(page, 'Album options');
  await pressButton(page.getByRole('dialog'), 'Link to other files');
}

/** Each entry lists the actions that lead to its screen from the previous one. */
const ACTIONS_BY_SCREEN = {
  onboarding: [],
  library: [createPressStep('Allow music access'), waitForScan],
  albumFilter: [createPressStep('Filter')],
  pickAlbum: [closeSheet, createPressStep('Pick an album')],
  artists: [createPressStep('Back'), createTabStep('Artists')],
  album: [createTabStep('Albums'), page => openAlbum(page, 'Cold Lantern')],
  albumOptions: [createPressStep('Album options')],
  linerNotes: [
    closeSheet,
    createRowStep('Liner notes'),
    page => getButton(page, 'Share').waitFor(),
  ],
  rateTracks: [createPressStep('Back'), createPressStep('Rate tracks')],
  trackSheet: [
    createPressStep('Done'),
    page => openTrackSheet(page, 'Norrsken'),
  ],
  playlistPicker: [createPressStep('Add to playlist')],
  scoring: [closeSheet, createPressStep('Scoring')],
  metadataEditor: [createPressStep('Back'), createPressStep('Edit metadata')],
  albumHistory: [
    createPressStep('Back'),
    createScrollStep('Write about this album'),
  ],
  albumNote: [createPressStep('Write about this album')],
  nowPlaying: [
    createPressStep('Done'),
    createRowStep('2 Norrsken'),
    preventDimming,
  ],
  sleepTimer: [createPressStep('Sleep timer')],
  trackNote: [closeSheet, createPressStep('Flip artwork')],
  focusMode: [createPressStep('Done'), createPressStep('Focus mode')],
  trackList: [
    page => page.keyboard.press('Escape'),
    createPressStep('Track list'),
  ],
  albumEnd: [playToAlbumEnd],
  artist: [createPressStep('Go to artist')],
  compare: [createPressStep('Compare'), createRowStep('Grey Kiln')],
  rankings: [createTabStep('Rankings')],
  shareImage: [createPressStep('Share as image')],
  ties: [
    createPressStep('Back'),
    createTabStep('Songs'),
    createPressStep('Settle ties'),
  ],
  artistPicker: [
    createPressStep('Done'),
    createTabStep('Albums'),
    createPressStep('All artists'),
  ],
  addAlbum: [
    closeSheet,
    createPressStep('Ranking options'),
    createPressStep('Add an album'),
  ],
  manualAlbum: [
    createPressStep('Back'),
    page => page.getByRole('button', { name: 'Quarry Songs' }).click(),
  ],
  logListen: [createPressStep('Log a listen')],
  timelines: [closeSheet, createTabStep('Timelines')],
  songTimeline: [createTabStep('Songs')],
  monthPicker: [createPressStep('Jump to a month')],
  year: [
    closeSheet,
    createPressStep('Your year'),
    page => page.getByText('Albums heard').waitFor(),
  ],
  yearAlbums: [createRowStep('Albums heard')],
  diary: [createPressStep('Back'), createPressStep('Diary')],
  playlists: [createTabStep('Playlists')],
  importPlaylist: [
    createPressStep('New playlist'),
    createRowStep('Import playlist'),
  ],
  playlistPreview: [
    page =>
      pickFile(page, 'Choose a file', {
        name: 'Winter.m3u8',
        text: PLAYLIST_M3U,
      }),
    page => getButton(page, 'Apply import').waitFor(),
  ],
  albumList: [createPressStep('Back'), createRowStep('Desert island')],
  albumActions: [page => getRowButton(page, '1 ').click({ delay: 800 })],
  albumListPicker: [
    createPressStep('Add to list'),
    page => getButton(page, 'New list').waitFor(),
  ],
  playlist: [closeSheet, createPressStep('Back'), createRowStep('Night train')],
  smartPlaylistEditor: [
    createPressStep('Back'),
    createRowStep('Loved but not heard'),
  ],
  search: [
    createPressStep('Back'),
    createPressStep('Search'),
    page => page.getByRole('searchbox').fill('night'),
  ],
  linkFiles: [linkMissingAlbum],
  reviewChanges: [
    createPressStep('Back'),
    createRowStep('Similar music'),
    page => getButton(page, 'Same song').first().waitFor(),
  ],
  settings: [
    createPressStep('Back'),
    createTabStep('Library'),
    createPressStep('Settings'),
  ],
  account: [createRowStep('Account')],
  directories: [createPressStep('Back'), createRowStep('Folders')],
  hiddenAlbums: [createPressStep('Back'), createRowStep('Hidden albums')],
  snapshots: [createPressStep('Back'), createRowStep('Automatic copies')],
  licenses: [createPressStep('Back'), createPressStep('Licences')],
  restore: [
    createPressStep('Back'),
    async page =>
      pickFile(page, 'Restore from file', {
        name: 'backup.json',
        text: await downloadText(page, 'Save backup file'),
      }),
    page => getButton(page, 'Replace my data').waitFor(),
  ],
  importRatings: [
    closeSheet,
    page =>
      pickFile(page, 'Import ratings', {
        name: 'ratings.csv',
        text: RATINGS_CSV,
      }),
    page => getButton(page, 'Apply import').waitFor(),
  ],
  importColumns: [createPressStep(/^Columns/)],
  pinGate: [
    createPressStep('Continue'),
    createPressStep('Back'),
    enableLock,
    createTabStep('Rankings'),
  ],
  forgotPin: [createRowStep('Forgot PIN')],
};

/** Opens the onboarding of a fresh install, whose first scan adds the sample history. */
export async function openSampleApp(page) {
  await page.goto('/?history=sample');
  await getButton(page, 'Allow music access').waitFor();
  await setClock(page, START_TIME);
}

/** Calls `inspectScreen(name)` on each screen, and extends the test's timeout for each. */
export async function visitEveryScreen(page, inspectScreen) {
  await openSampleApp(page);
  for (const [name, actions] of Object.entries(ACTIONS_BY_SCREEN)) {
    test.setTimeout(test.info().timeout + SCREEN_TIMEOUT_MS);
    await test.step(name, async () => {
      for (const runAction of actions) {
        await runAction(page);
      }
      await inspectScreen(name);
    });
  }
}
