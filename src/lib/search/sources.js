// The indexed text of each table.
import { memoizeByIdentity } from '../../utils/collections';
import { LISTEN_LATER } from '../albumLists/items';
import { isAlbumHidden, isAlbumVisible } from '../library/albumStatus';
import { collectAppearances } from '../library/appearances';
import { getAlbumGenres } from '../library/genres';
import {
  getAlbumArtist,
  getAlbumTitle,
  getAlbumYear,
  getArtistName,
  getTrackAlbum,
  getTrackArtist,
  getTrackTitle,
  resolveAlbum,
} from '../library/overrides';
import { getRow, getRows } from '../tables/table';
import { encodeArtist, encodeContext, encodeTitle } from './query';

const encodeArtistRow = memoizeByIdentity(artist =>
  encodeArtist(getArtistName(artist)),
);

const encodeAlbumTitle = memoizeByIdentity(album =>
  encodeContext(getAlbumTitle(album)),
);

const encodeGenres = memoizeByIdentity(genres =>
  genres.map(({ key, name }) => `${encodeContext(name)} ${key}`).join(''),
);

const getVisibleArtistIds = memoizeByIdentity(
  tables =>
    new Set([
      ...getRows(tables.albums, isAlbumVisible).map(
        album => getAlbumArtist(tables, album).id,
      ),
      ...collectAppearances(tables).keys(),
    ]),
);

const createEntry = ({ id }, title, artist = null, context = '') => ({
  id,
  title: encodeTitle(title),
  artist: artist === null ? '' : encodeArtistRow(artist),
  context,
});

export const createListenLaterEntry = () =>
  createEntry(LISTEN_LATER, LISTEN_LATER.name);

function createTrackEntry(tables, track) {
  const album = getTrackAlbum(tables, track);
  return (
    !isAlbumHidden(album) &&
    createEntry(
      track,
      getTrackTitle(track),
      getTrackArtist(tables, track),
      encodeAlbumTitle(album),
    )
  );
}

function createNoteEntry(tables, note) {
  const track = getRow(tables.tracks, note.trackId);
  const album = track
    ? getTrackAlbum(tables, track)
    : resolveAlbum(tables, note.albumId);
  const trackContext = track ? encodeContext(getTrackTitle(track)) : '';
  return (
    !isAlbumHidden(album) &&
    createEntry(note, note.body, null, trackContext + encodeAlbumTitle(album))
  );
}

/**
 * `createRowEntry(tables, row)` returns an entry of `createTextPage`, or false for a
 * row that Search leaves out. It reads the `SHARED_FIELDS` of its `dependencies`.
 */
export const SOURCES = {
  artists: {
    dependencies: ['artists', 'albums', 'tracks'],
    // A new album or track can credit an artist who had none.
    dependsOnNewRows: true,
    createRowEntry: (tables, artist) =>
      getVisibleArtistIds(tables).has(artist.id) &&
      createEntry(artist, getArtistName(artist)),
  },
  albums: {
    dependencies: ['artists'],
    createRowEntry: (tables, album) =>
      isAlbumVisible(album) &&
      createEntry(
        album,
        getAlbumTitle(album),
        getAlbumArtist(tables, album),
        ` ${getAlbumYear(album) ?? ''}${encodeGenres(getAlbumGenres(album))}`,
      ),
  },
  tracks: {
    dependencies: ['artists', 'albums'],
    createRowEntry: createTrackEntry,
    needsTitleMatch: true,
  },
  notes: {
    dependencies: ['albums', 'tracks'],
    createRowEntry: createNoteEntry,
  },
  albumLists: {
    dependencies: [],
    createRowEntry: (_tables, albumList) =>
      createEntry(albumList, albumList.name),
  },
  playlists: {
    dependencies: [],
    createRowEntry: (_tables, playlist) => createEntry(playlist, playlist.name),
  },
};

/** The fields of each table that the entries of other rows depend on. */
export const SHARED_FIELDS = {
  artists: ['name', 'overrideName', 'joinedArtistId'],
  albums: [
    'title',
    'overrideTitle',
    'artistId',
    'overrideArtistId',
    'joinedAlbumId',
    'hidden',
    'inExcludedDirectory',
  ],
  tracks: [
    'title',
    'overrideTitle',
    'albumId',
    'overrideAlbumId',
    'artistId',
    'overrideArtistId',
  ],
};
