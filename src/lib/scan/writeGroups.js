import { findHighestCount } from '../../utils/collections';
import { forEachInBatches } from '../../utils/tasks';
import { getEarliestTime } from '../../utils/times';
import { clearAlbumJoin, joinRetaggedAlbum } from '../library/albumJoins';
import { isAlbumMissing } from '../library/albumStatus';
import {
  assignManualAlbums,
  preserveManualArtists,
} from '../manualAlbums/arrivingFiles';
import { getRow, getRows } from '../tables/table';
import { UNKNOWN_ALBUM_KEY } from '../tags/names';
import { assignRows } from './assignRows';
import { countVotes } from './countVotes';
import { SCAN_VERSION, keepRegroupedEdits } from './regrouping';

export const upsertRow = (transaction, tableName, id, fields) =>
  id === undefined
    ? transaction.insertRow(tableName, fields)
    : transaction.updateRow(tableName, id, fields);

function* writeArtists(transaction, storedLibrary, artists, getVotes) {
  const rowIdsByArtist = yield* assignRows({
    rows: getRows(transaction.baseTables.artists),
    groups: artists,
    getVotes,
    getKey: row => storedLibrary.getArtistKey(row.id),
    isContinuedBy: (row, artist) =>
      storedLibrary.getArtistKey(row.id) === artist.key,
    isNameUnique: true,
  });
  const artistIdsByKey = new Map();
  yield* forEachInBatches(artists, artist => {
    const row = upsertRow(transaction, 'artists', rowIdsByArtist.get(artist), {
      name: artist.name,
    });
    artistIdsByKey.set(artist.key, row.id);
  });
  return artistIdsByKey;
}

const hasEdits = album =>
  (album.overrideTitle ??
    album.overrideArtistId ??
    album.overrideYear ??
    album.joinedAlbumId) !== null;

// Scans can see an album re-tagged one file at a time. Each part that splits off
// inherits its sourceId, so that the parts merge into the original row.
const isOriginOf = (album, otherAlbum) =>
  album.sourceId === otherAlbum.sourceId &&
  album.id < otherAlbum.id &&
  !hasEdits(otherAlbum);

// Two compilations of one name can share a song and be different albums.
function isAlbumContinued({ storedLibrary, tracksByFile }, row, album) {
  const ownFiles = album.files.filter(
    file => tracksByFile.get(file)?.albumId === row.id,
  );
  return (
    storedLibrary.getAlbumTags(row.id).titleKey === album.titleKey &&
    (ownFiles.length * 2 >= album.files.length ||
      ownFiles.some(file => tracksByFile.get(file).sourceId === file.sourceId))
  );
}

// A row without files keeps its notes, override and history, so an equal key alone
// never reuses it. It must hold tracks that the user moved to it, or match its former tracks.
const isUserCreatedAlbum = (row, votes) =>
  votes.size === 0 && !isAlbumMissing(row);

const hasReturningTrack = ({ tracksByFile }, row, album) =>
  album.files.some(file => tracksByFile.get(file)?.formerAlbumId === row.id);

function getNewSourceId({ storedLibrary, tracksByFile }, album) {
  const track = tracksByFile.get(album.files[0]);
  const origin = track && storedLibrary.getAlbumTags(track.albumId);
  return origin && origin.titleKey !== UNKNOWN_ALBUM_KEY
    ? origin.sourceId
    : album.key;
}

// A move or a new phone gives files a later date, so the stored albums' dates count too.
function getFirstAddedTime(tables, { tracksByFile }, { addedAt, files }) {
  let previousAlbumId;
  return files.reduce((time, file) => {
    const albumId = tracksByFile.get(file)?.albumId ?? previousAlbumId;
    if (albumId === previousAlbumId) {
      return time;
    }
    previousAlbumId = albumId;
    return getEarliestTime(time, getRow(tables.albums, albumId).addedAt);
  }, addedAt);
}

function* writeAlbums(transaction, matches, albums, getVotes, artistIdsByKey) {
  const { getAlbumTags } = matches.storedLibrary;
  const rowIdsByAlbum = yield* assignRows({
    rows: getRows(transaction.baseTables.albums),
    groups: albums,
    getVotes,
    getKey: row => getAlbumTags(row.id).key,
    isContinuedBy: (row, album) => isAlbumContinued(matches, row, album),
    canReuse: (row, album) =>
      isUserCreatedAlbum(row, getVotes(row.id)) ||
      hasReturningTrack(matches, row, album),
    isNameUnique: false,
    isOriginOf,
  });
  yield* assignManualAlbums(
    transaction,
    albums,
    rowIdsByAlbum,
    matches.tracksByFile,
  );
  yield* forEachInBatches(albums, album => {
    const id = rowIdsByAlbum.get(album);
    // A restored album can lack a sourceId too.
    const storedSourceId = id === undefined ? '' : getAlbumTags(id).sourceId;
    const row = upsertRow(transaction, 'albums', id, {
      sourceId: storedSourceId || getNewSourceId(matches, album),
      artistId: artistIdsByKey.get(album.artist.key),
      title: album.title,
      year: album.year,
      artworkUri: album.artworkUri,
      genre: album.genre,
      addedAt: getFirstAddedTime(transaction.baseTables, matches, album),
      format: album.format,
      namedAfterDirectory: album.namedAfterDirectory,
      inExcludedDirectory: album.inExcludedDirectory,
      scanVersion: SCAN_VERSION,
    });
    rowIdsByAlbum.set(album, row.id);
  });
  return rowIdsByAlbum;
}

/**
 * A task that writes the scanned artists and albums. It returns `artistIdsByKey`,
 * `rowIdsByAlbum`, and `remapArtistId`, which gives the row that now has a stored
 * artist's name.
 */
export function* writeGroups(
  transaction,
  { artists, albums },
  matches,
  timestamp,
) {
  const { storedLibrary } = matches;
  const { getArtistVotes, getAlbumVotes } = yield* countVotes(albums, matches);
  const artistIdsByKey = yield* writeArtists(
    transaction,
    storedLibrary,
    artists,
    getArtistVotes,
  );
  const rowIdsByAlbum = yield* writeAlbums(
    transaction,
    matches,
    albums,
    getAlbumVotes,
    artistIdsByKey,
  );
  const separateAlbumIds = yield* keepRegroupedEdits(
    transaction,
    matches,
    getAlbumVotes,
    rowIdsByAlbum,
  );
  const remapArtistId = artistId =>
    artistIdsByKey.get(storedLibrary.getArtistKey(artistId)) ?? artistId;

  const scannedAlbumIds = new Set(rowIdsByAlbum.values());
  getRows(
    transaction.baseTables.albums,
    row => row.joinedByScan && scannedAlbumIds.has(row.id),
  ).forEach(row => clearAlbumJoin(transaction, row.id, timestamp));
  // An album without votes has no files of its own, so tags do not decide its artist.
  const unscannedAlbums = getRows(
    transaction.baseTables.albums,
    row => !scannedAlbumIds.has(row.id) && getAlbumVotes(row.id).size > 0,
  );
  yield* forEachInBatches(unscannedAlbums, ({ id, artistId }) => {
    const votes = getAlbumVotes(id);
    transaction.updateRow('albums', id, { artistId: remapArtistId(artistId) });
    if (!votes.has(null) && !separateAlbumIds.has(id)) {
      const countsByAlbumId = new Map(
        Array.from(votes, ([album, count]) => [
          rowIdsByAlbum.get(album),
          count,
        ]),
      );
      joinRetaggedAlbum(transaction, id, findHighestCount(countsByAlbumId));
    }
  });
  yield* preserveManualArtists(transaction);
  return { artistIdsByKey, rowIdsByAlbum, remapArtistId };
}
