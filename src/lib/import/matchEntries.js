import { forEachInBatches, scaleProgress } from '../../utils/tasks';
import { getFileId } from '../export/csvFormat';
import {
  getAlbumTracks,
  getAlbumYear,
  getTrackAlbum,
  getTrackNumber,
} from '../library/overrides';
import { splitDiscLabel } from '../scan/discLabels';
import {
  createMatchKey,
  isGenericTitleKey,
  UNKNOWN_ALBUM_KEY,
} from '../scan/names';
import { getEntryEntity } from './entries';
import { createLibraryIndex } from './libraryIndex';

// Encoders and players measure one recording differently by up to this much.
const DURATION_TOLERANCE_SEC = 3;
// Thousands of untagged files can share their names.
const MAX_CANDIDATE_COUNT = 20;

// Each comparison returns whether an entry and a row agree, or null when either
// lacks the value.
const compareYears = (entry, album) =>
  entry.year === null || getAlbumYear(album) === null
    ? null
    : entry.year === album.year || entry.year === album.overrideYear;

const compareDurations = (entry, track) =>
  entry.durationSec === 0 || track.durationSec === 0
    ? null
    : Math.abs(entry.durationSec - track.durationSec) <= DURATION_TOLERANCE_SEC;

const compareNumbers = (entry, track) =>
  entry.number === 0 || getTrackNumber(track) === 0
    ? null
    : entry.number === track.number || entry.number === track.overrideNumber;

function compareDiscs(entry, track) {
  const disc = Math.max(entry.disc, splitDiscLabel(entry.album).disc);
  return disc === 0 ? null : disc === track.disc;
}

const hasUnknownAlbum = entry =>
  createMatchKey(entry.album) === UNKNOWN_ALBUM_KEY;

/**
 * For each entity: `findRows` returns the rows with an entry's names, `hasFile` tests
 * for the file that an export names, `isConsistent` tests that no other value
 * differs, and `findDoubt` says why the only row with those names may be another one.
 */
const createRules = (tables, index) => ({
  album: {
    findRows: index.findAlbums,
    hasFile: (entry, album) =>
      getAlbumTracks(tables, album).some(
        track => getFileId(track) === entry.fileId,
      ),
    isConsistent: (entry, album) => compareYears(entry, album) !== false,
    // A reissue has another year too, but an artist can have several self-titled albums.
    findDoubt: (entry, album) =>
      compareYears(entry, album) === false &&
      index.hasArtist(album, { artists: [entry.album] })
        ? 'year'
        : null,
  },
  track: {
    findRows: index.findTracks,
    hasFile: (entry, track) =>
      getFileId(track) === entry.fileId &&
      compareDurations(entry, track) !== false,
    isConsistent: (entry, track) =>
      compareDurations(entry, track) !== false &&
      compareNumbers(entry, track) !== false &&
      compareDiscs(entry, track) !== false,
    findDoubt(entry, track) {
      const hasSameDuration = compareDurations(entry, track);
      if (hasSameDuration === false) {
        return 'duration';
      }
      const isGeneric = isGenericTitleKey(createMatchKey(entry.title));
      if (isGeneric && hasUnknownAlbum(entry)) {
        return 'untagged';
      }
      const hasOtherPosition =
        compareNumbers(entry, track) === false ||
        compareDiscs(entry, track) === false;
      return hasOtherPosition && (isGeneric || !hasSameDuration)
        ? 'position'
        : null;
    },
    // A track's year and artist can differ from its album's, so they only break ties.
    tieBreakers: [
      (entry, track) =>
        compareYears(entry, getTrackAlbum(tables, track)) !== false,
      (entry, track) =>
        track.artistId === null || index.hasArtist(track, entry),
    ],
  },
});

function matchEntry(entry, rules) {
  const {
    findRows,
    hasFile,
    isConsistent,
    findDoubt,
    tieBreakers = [],
  } = rules;
  const rows = findRows(entry);
  const createMatch = (row, doubt, isExact = true) => ({
    entityId: doubt === null ? (row?.id ?? null) : null,
    candidateIds: rows.slice(0, MAX_CANDIDATE_COUNT).map(({ id }) => id),
    doubt,
    isExact,
  });

  const fileRows =
    entry.fileId === '' ? [] : rows.filter(row => hasFile(entry, row));
  if (rows.length === 0 || fileRows.length === 1) {
    return createMatch(fileRows[0], null);
  }
  const consistentRows = tieBreakers.reduce(
    (tiedRows, isPossible) =>
      tiedRows.length > 1
        ? tiedRows.filter(row => isPossible(entry, row))
        : tiedRows,
    rows.filter(row => isConsistent(entry, row)),
  );
  const isExact = consistentRows.length === 1;
  if (!isExact && rows.length > 1) {
    return createMatch(null, 'several');
  }
  const row = consistentRows[0] ?? rows[0];
  return createMatch(row, findDoubt(entry, row), isExact);
}

/**
 * A task that returns `{ entityId, candidateIds, doubt }` for each of `entries`.
 * `entityId` is null unless exactly one row fits. `doubt` is then null without
 * candidates, or else 'several', 'duration', 'position', 'year' or 'untagged'.
 */
export function* matchEntries(tables, entries) {
  const index = yield* scaleProgress(createLibraryIndex(tables), 0, 0.2);
  const rules = createRules(tables, index);
  const exactIds = { album: new Set(), track: new Set() };
  const matches = [];

  const addMatch = entry => {
    const entity = getEntryEntity(entry);
    const match = matchEntry(entry, rules[entity]);
    if (match.isExact && match.entityId !== null) {
      exactIds[entity].add(match.entityId);
    }
    matches.push(match);
  };
  yield* scaleProgress(forEachInBatches(entries, addMatch), 0.2, 0.98);

  // Beside an entry that fits a row exactly, one that differs is a namesake.
  const rejectNamesake = (match, entryIndex) => {
    const entity = getEntryEntity(entries[entryIndex]);
    if (!match.isExact && exactIds[entity].has(match.entityId)) {
      match.entityId = null;
      match.doubt = entity === 'album' ? 'year' : 'position';
    }
  };
  yield* scaleProgress(forEachInBatches(matches, rejectNamesake), 0.98, 1);
  return matches;
}
