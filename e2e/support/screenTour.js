import {
  closeSheet,
  downloadText,
  getButton,
  openAlbum,
  openTrackSheet,
  pickFile,
  pressButton,
  selectTab,
} from './actions';
import { waitForScan } from './app';
import { enableLock } from './lock';
import { expectAudio, finishTrack, getAlbumEndSheet } from './player';
import { pressRow } from './playlists';

const RATINGS_CSV = `Artist,Album,Track,Rating
Björna,Cold Lantern,Wick,9.5
Björna,Cold Lantern,Halo,7.3
Oslo Kid,...Fables,,8
Nobody,Nothing,,6`;

const press = name => page => pressButton(page, name);
const pressPrefix = title => page => pressRow(page, title);
const select = name => page => selectTab(page, name);
const scrollTo = name => page =>
  getButton(page, name).evaluate(button => button.scrollIntoView());

async function playToAlbumEnd(page) {
  await pressRow(page.getByRole('dialog', { name: 'Track list' }), '8 ');
  await expectAudio(page, 'Blue Flame');
  await finishTrack(page);
  await getAlbumEndSheet(page).waitFor();
}

async function linkMissingAlbum(page) {
  await page.evaluate(() => {
    const { mediaLibrary } = window.verso.services;
    mediaLibrary.dropRecords(3);
    mediaLibrary.emitChange();
  });
  await page.getByRole('searchbox').fill('tin orchard');
  await pressRow(page, 'Tin Orchard Mara Venn · 2019');
  await page.getByText('Missing').first().waitFor();
  await pressButton(page, 'Album options');
  await pressButton(page.getByRole('dialog'), 'Link to other files');
}

/**
 * Visits every screen of a fresh install opened with `history=sample`. Each
 * entry lists the actions that lead to it from the previous one.
 */
const ACTIONS_BY_SCREEN = {
  onboarding: [page => getButton(page, 'Allow music access').waitFor()],
  library: [press('Allow music access'), waitForScan],
  artists: [select('Artists')],
  album: [select('Albums'), page => openAlbum(page, 'Cold Lantern')],
  trackSheet: [page => openTrackSheet(page, 'Norrsken')],
  playlistPicker: [press('Add to playlist')],
  scoring: [closeSheet, press('Scoring')],
  metadataEditor: [press('Back'), press('Edit metadata')],
  albumHistory: [press('Back'), scrollTo('Write about this album')],
  albumNote: [press('Write about this album')],
  nowPlaying: [press('Done'), pressPrefix('2 Norrsken')],
  trackNote: [press('Flip artwork')],
  focusMode: [press('Done'), press('Focus mode')],
  trackList: [page => page.keyboard.press('Escape'), press('Track list')],
  albumEnd: [playToAlbumEnd],
  artist: [press('Go to artist')],
  compare: [press('Compare'), pressPrefix('Grey Kiln')],
  rankings: [select('Rankings')],
  artistPicker: [press('All artists')],
  timelines: [closeSheet, select('Timelines')],
  playlists: [select('Playlists')],
  playlist: [pressPrefix('Night train')],
  smartPlaylistEditor: [press('Back'), pressPrefix('Loved but not heard')],
  search: [
    press('Back'),
    press('Search'),
    page => page.getByRole('searchbox').fill('night'),
  ],
  linkFiles: [linkMissingAlbum],
  settings: [press('Back'), select('Library'), press('Settings')],
  account: [pressPrefix('Account')],
  licenses: [press('Back'), press('Licences')],
  restore: [
    press('Back'),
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
  pinGate: [press('Back'), enableLock, select('Rankings')],
  forgotPin: [pressPrefix('Forgot PIN')],
};

/** Calls `inspectScreen(name)` on each screen. */
export async function visitEveryScreen(page, inspectScreen) {
  await page.goto('/?history=sample');
  for (const [name, actions] of Object.entries(ACTIONS_BY_SCREEN)) {
    for (const runAction of actions) {
      await runAction(page);
    }
    await inspectScreen(name);
  }
}
