import { fireEvent, screen } from '@testing-library/react-native';
import { AlbumEndSheet } from '../../../src/overlays/AlbumEndSheet';
import { PlayerTracksSheet } from '../../../src/overlays/PlayerTracksSheet';
import { PlaylistPickerSheet } from '../../../src/overlays/PlaylistPickerSheet';
import { TrackSheet } from '../../../src/overlays/TrackSheet';
import { playAlbum, playPlaylist } from '../../../src/store/playback/thunks';
import { getTableRows } from '../../support/library';
import { pressButton, pressByRole } from '../../support/renderApp';

// Each function returns a step of a visit.
const selectTab = name => () => pressByRole('tab', name);
const selectOrder = name => async () => {
  await pressButton(/^Order/);
  await pressByRole('radio', name);
};
const pressNamedButton = name => () => pressButton(name);

const enterQuery = text => async () => {
  fireEvent.changeText(screen.getByLabelText('Search'), text);
  await screen.findAllByText(/Album/);
};

// It starts at track 0, so that the player shows the same track in both libraries.
function playRankedPlaylist(dispatch, getState) {
  const trackIds = getTableRows({ getState }, 'tracks')
    .sort((first, second) => second.rating - first.rating)
    .map(track => track.id);
  return dispatch(
    playPlaylist({
      playlistId: 1,
      name: 'Smart',
      trackIds,
      startIndex: trackIds.indexOf(0),
    }),
  );
}

/**
 * The states of each route, where every id is a row of `createRankedApp`. `steps`
 * run while locked, and `unlockedSteps` after the unlock. `reveals` lists what the
 * unlocked state shows ('notes', 'order', 'scores'), which proves that a leak would
 * be found. A visit with `params.albumId` or `isSingleAlbum` may show scores.
 */
export const ROUTE_VISITS = {
  Library: [
    { steps: [selectTab('Unrated')] },
    { steps: [selectTab('Albums')], reveals: ['scores'] },
    { steps: [selectTab('Albums'), selectOrder('Score')], reveals: ['order'] },
    { steps: [selectTab('Artists')], reveals: ['scores'] },
    {
      steps: [selectTab('Artists'), selectOrder('Score')],
      reveals: ['order'],
    },
  ],
  Rankings: [
    { reveals: ['order'] },
    { unlockedSteps: [selectTab('Songs')], reveals: ['order'] },
  ],
  Timelines: [
    { reveals: ['notes'] },
    { unlockedSteps: [selectTab('Songs')], reveals: ['notes'] },
  ],
  Ties: [{ params: { entity: 'album' } }],
  ShareImage: [
    {
      params: { heading: 'Top', albumCount: 1, entries: [{ albumId: 0 }] },
      reveals: ['scores'],
    },
  ],
  Year: [{}],
  YearAlbums: [
    {
      params: { year: 2027, listName: 'ratings', rating: 7 },
      reveals: ['order'],
    },
  ],
  Diary: [{ params: { year: 2027, monthIndex: 0 } }],
  Playlists: [{}],
  Artist: [{ params: { artistId: 0 }, reveals: ['order'] }],
  Album: [{ params: { albumId: 0 }, reveals: ['notes'] }],
  LinerNotes: [{ params: { albumId: 0 }, reveals: ['notes'] }],
  RateTracks: [{ params: { albumId: 0 } }],
  Note: [
    { params: { trackId: 0 }, reveals: ['notes'] },
    { params: { albumId: 0 }, reveals: ['notes'] },
  ],
  Scoring: [{}, { params: { albumId: 0 } }],
  Compare: [{}, { params: { artistIds: [0, 1] }, reveals: ['order'] }],
  MetadataEditor: [{ params: { albumId: 0 } }, { params: { trackId: 0 } }],
  LinkFiles: [{ params: { albumId: 0 } }],
  ManualAlbum: [{}],
  ImportPlaylist: [{}],
  ReviewChanges: [{}],
  Playlist: [
    { params: { playlistId: 0 }, reveals: ['scores'] },
    { params: { playlistId: 1 }, reveals: ['order'] },
    { params: { playlistId: 2 }, reveals: ['order'] },
  ],
  AlbumList: [
    { params: { albumListId: 0 }, reveals: ['scores'] },
    { params: { albumListId: 1 }, reveals: ['order'] },
  ],
  PickAlbum: [{}],
  SmartPlaylistEditor: [
    { params: { playlistId: 1 } },
    { params: { playlistId: 2 } },
  ],
  Search: [
    { steps: [enterQuery('album')], reveals: ['notes', 'scores'] },
    { steps: [enterQuery('song')], reveals: ['scores'] },
  ],
  Settings: [{}],
  Directories: [{}],
  HiddenAlbums: [{}],
  Snapshots: [{}],
  Account: [{}],
  ImportRatings: [{}],
  Licenses: [{}],
};

/** The same for each file of src/overlays. `sheet` holds the arguments of `openSheet`. */
export const OVERLAY_VISITS = {
  TrackSheet: [{ sheet: [TrackSheet, { trackId: 0 }], isSingleAlbum: true }],
  PlaylistPickerSheet: [{ sheet: [PlaylistPickerSheet, { trackIds: [0] }] }],
  AlbumEndSheet: [
    { sheet: [AlbumEndSheet, { albumId: 0 }], isSingleAlbum: true },
  ],
  PlayerTracksSheet: [
    {
      action: playAlbum({ albumId: 0 }),
      isSingleAlbum: true,
      sheet: [PlayerTracksSheet],
    },
    {
      action: playRankedPlaylist,
      sheet: [PlayerTracksSheet],
      reveals: ['order', 'scores'],
    },
  ],
  PlayerOverlay: [
    { action: playAlbum({ albumId: 0 }), isSingleAlbum: true },
    {
      action: playAlbum({ albumId: 0 }),
      isSingleAlbum: true,
      steps: [pressNamedButton('Focus mode')],
    },
    {
      action: playAlbum({ albumId: 0 }),
      isSingleAlbum: true,
      steps: [pressNamedButton('Flip artwork')],
      reveals: ['notes'],
    },
  ],
};
