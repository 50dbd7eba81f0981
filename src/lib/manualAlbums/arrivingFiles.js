// The steps of a scan that give new files to albums and tracks that never had any.
// An unmatched album can still get a suggestion: see suggestAlbums.js.
import { groupItems } from '../../utils/collections';
import { forEachInBatches, groupInBatches } from '../../utils/tasks';
import { isManualAlbum } from '../library/albumStatus';
import {
  getAlbumArtistName,
  getAlbumTitle,
  getAlbumTracks,
  getAlbumYear,
  resolveAlbum,
} from '../library/overrides';
import { hasYearConflict } from '../scan/editions';
import { getRow, getRows } from '../tables/table';
import {
  createAlbumMatchKey,
  UNKNOWN_ALBUM_KEY,
  UNKNOWN_ARTIST_KEY,
} from '../tags/names';
import { createArtistKey, upsertArtist } from './artists';
import { hasNumberAsTitle, pairManualTracks } from './pairTracks';
import { areReusedNames } from './reusedNames';

// A track list this long that shares no song with the files describes another album.
const MIN_CONTRADICTING_TRACK_COUNT = 3;

const hasSameArtist = (tables, row, { artist }) =>
  artist.key !== UNKNOWN_ARTIST_KEY &&
  [getRow(tables.artists, row.artistId).name, getAlbumArtistName(tables, row)]
    .map(createArtistKey)
    .includes(createArtistKey(artist.name));

/** A reissue has another year, so years are compared only for ambiguous names. */
const requiresSameYear = (tables, { row, album: { artist, titleKey } }) =>
  titleKey === artist.key ||
  areReusedNames(artist.name, titleKey) ||
  getAlbumTracks(tables, row).some(hasNumberAsTitle);

function keepUniquePairs(pairs) {
  const pairsByRow = groupItems(pairs, pair => pair.row);
  const pairsByAlbum = groupItems(pairs, pair => pair.album);
  return pairs.filter(
    ({ row, album }) =>
      pairsByRow.get(row).length + pairsByAlbum.get(album).length === 2,
  );
}

/** `rows` and the scanned `albums` share a title. */
function pairNamesakes(tables, rows, albums) {
  const pairs = rows.flatMap(row =>
    albums
      .filter(album => hasSameArtist(tables, row, album))
      .map(album => ({ row, album })),
  );
  const uniquePairs = new Set(keepUniquePairs(pairs));
  return keepUniquePairs(
    pairs.filter(
      pair =>
        !hasYearConflict({ year: getAlbumYear(pair.row) }, pair.album) ||
        (uniquePairs.has(pair) && !requiresSameYear(tables, pair)),
    ),
  );
}

const hasOtherTracks = (tables, row, album) =>
  row.trackIds.length >= MIN_CONTRADICTING_TRACK_COUNT &&
  pairManualTracks(getAlbumTracks(tables, row), album.files).length === 0;

/** Keeps the year of `manualAlbum` as an override if the files have no `year`. */
export const getYearOverride = (manualAlbum, { year, overrideYear = null }) =>
  manualAlbum.overrideYear ??
  overrideYear ??
  (year === null ? manualAlbum.year : null);

/** A task that gives each wholly new one of the scanned `albums` the manual album of its names. */
export function* assignManualAlbums(
  transaction,
  albums,
  rowIdsByAlbum,
  tracksByFile,
) {
  const { baseTables } = transaction;
  const rowsByTitle = yield* groupInBatches(
    albums.length > rowIdsByAlbum.size
      ? getRows(baseTables.albums, isManualAlbum)
      : [],
    row => createAlbumMatchKey(getAlbumTitle(row)),
  );
  rowsByTitle.delete(UNKNOWN_ALBUM_KEY);
  const albumsByTitle = yield* groupInBatches(albums, album =>
    rowsByTitle.has(album.titleKey) && !album.inExcludedDirectory
      ? album.titleKey
      : null,
  );
  const isNew = album =>
    !rowIdsByAlbum.has(album) &&
    !album.files.some(file => tracksByFile.has(file));

  for (const [titleKey, namesakes] of albumsByTitle) {
    yield;
    pairNamesakes(baseTables, rowsByTitle.get(titleKey), namesakes)
      .filter(
        ({ row, album }) =>
          isNew(album) && !hasOtherTracks(baseTables, row, album),
      )
      .forEach(({ row, album }) => {
        rowIdsByAlbum.set(album, row.id);
        transaction.updateRow('albums', row.id, {
          manualAlbum: false,
          overrideYear: getYearOverride(row, album),
        });
      });
  }
}

/** A task that adds to `tracksByFile` each new file that is a manual track of its album. */
export const assignManualTracks = (tables, rowIdsByAlbum, tracksByFile) => {
  const assignedTracks = new Set();
  return forEachInBatches(Array.from(rowIdsByAlbum), ([{ files }, rowId]) => {
    const row = resolveAlbum(tables, rowId);
    const tracks =
      row?.missingTrackCount > 0
        ? getAlbumTracks(tables, row).filter(track => track.manualTrack)
        : [];
    if (tracks.length === 0) {
      return;
    }
    pairManualTracks(tracks, files).forEach(({ track, file }) => {
      // Two joined albums list the same tracks.
      if (!tracksByFile.has(file) && !assignedTracks.has(track)) {
        assignedTracks.add(track);
        tracksByFile.set(file, track);
      }
    });
  });
};

/** A task that keeps the typed artist of manual albums when re-tagged files rename that row. */
export function preserveManualArtists(transaction) {
  const { baseTables, tables } = transaction;
  const albums =
    tables.artists === baseTables.artists
      ? []
      : getRows(tables.albums, isManualAlbum);
  return forEachInBatches(albums, album => {
    const name = getAlbumArtistName(baseTables, album);
    const newName = getAlbumArtistName(tables, album);
    if (
      name !== newName &&
      createArtistKey(name) !== createArtistKey(newName)
    ) {
      transaction.updateRow('albums', album.id, {
        artistId: upsertArtist(transaction, name),
      });
    }
  });
}
