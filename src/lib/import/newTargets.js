// The albums and tracks without files that an import adds for its unmatched records.
import { groupItems, memoizeByValue } from '../../utils/collections';
import { forEachInBatches, groupInBatches } from '../../utils/tasks';
import { deriveFields } from '../library/deriveFields';
import { resolveAlbum } from '../library/overrides';
import { insertManualAlbum, insertManualTrack } from '../manualAlbums/rows';
import { splitDiscLabel } from '../tags/discLabels';
import {
  cleanText,
  createAlbumMatchKey,
  joinKeys,
  UNKNOWN_ALBUM_KEY,
} from '../tags/names';
import { getEntryTitle } from './entries';
import { createKeyFunctions, createTitleKey } from './matching/matchKeys';

/** In `chosenIds`: the entry is none of its candidates. */
export const NEW_TARGET_ID = 'new';

export const hasAlbumName = entry =>
  !['', UNKNOWN_ALBUM_KEY].includes(createAlbumMatchKey(entry.album));

const listGroups = (records, getKey) =>
  Array.from(groupItems(records, ({ entry }) => getKey(entry)).values());

/** Records with equal names are one row, unless `keyRecords` have several non-null keys. */
function splitNamesakes(records, keyRecords, getKey) {
  const keys = new Set(keyRecords.map(({ entry }) => getKey(entry)));
  keys.delete(null);
  return keys.size > 1 ? listGroups(records, getKey) : [records];
}

const getDisc = entry =>
  Math.max(1, entry.disc, splitDiscLabel(entry.album).disc);

const getPositionKey = entry =>
  entry.number === 0 ? null : `${getDisc(entry)} ${entry.number}`;

function describeAlbum(records) {
  const { artists, album } = records[0].entry;
  return {
    artist: artists[0],
    title: splitDiscLabel(cleanText(album)).text || album,
    year: records.reduce(
      (year, { entry }) =>
        entry.year === null ? year : Math.min(entry.year, year ?? Infinity),
      null,
    ),
  };
}

const describeTrack = ({ entry }) => ({
  title: getEntryTitle(entry),
  artist: entry.artists.at(-1),
  disc: getDisc(entry),
  number: entry.number,
  durationSec: entry.durationSec,
});

const isAlbumRecord = record => record.entity === 'album';

function listAlbumTargets(albumRecords, albumId) {
  const album = albumId === null ? describeAlbum(albumRecords) : null;
  const trackTargets = listGroups(
    albumRecords.filter(record => !isAlbumRecord(record)),
    entry => createTitleKey(getEntryTitle(entry)),
  )
    .flatMap(records => splitNamesakes(records, records, getPositionKey))
    .map(records => {
      const track = describeTrack(
        records.find(({ entry }) => entry.number > 0) ?? records[0],
      );
      return { records, newTarget: { album, albumId, track } };
    });
  const records = albumRecords.filter(isAlbumRecord);
  return records.length === 0
    ? trackTargets
    : [
        { records, newTarget: { album, albumId, track: null } },
        ...trackTargets,
      ];
}

/**
 * A task that returns `{ records, newTarget }` for each album or track that `records`
 * name. `newTarget` is `{ album, albumId, track }`: the fields of a new album, which its
 * tracks share, or else the id of an existing one; and the fields of a track, or null.
 */
export function* groupNewTargets(records, { isOwnExport, hasPressingYears }) {
  const { getAlbumKey, getArtistKey } = createKeyFunctions();
  // A track or a pressing can have another year than its album.
  const hasAlbumYear = record =>
    isOwnExport ||
    (isAlbumRecord(record) && !hasPressingYears) ||
    getArtistKey(record.entry.album) === getArtistKey(record.entry.artists[0]);

  const recordsByAlbum = yield* groupInBatches(
    records,
    ({ albumId, entry }) =>
      albumId ??
      joinKeys(getAlbumKey(entry.album), getArtistKey(entry.artists[0])),
  );
  const targets = [];
  yield* forEachInBatches(Array.from(recordsByAlbum.values()), namesakes => {
    const { albumId } = namesakes[0];
    const groups =
      albumId === null && namesakes.length > 1
        ? splitNamesakes(
            namesakes,
            namesakes.filter(hasAlbumYear),
            entry => entry.year,
          )
        : [namesakes];
    groups.forEach(group =>
      listAlbumTargets(group, albumId).forEach(target => targets.push(target)),
    );
  });
  return targets;
}

/** A task that inserts the `newTarget` of each of `changes`, and returns them with their `entityId`. */
export function* insertNewTargets(transaction, changes) {
  const insertAlbum = memoizeByValue(fields =>
    transaction.updateRow('albums', insertManualAlbum(transaction, fields).id, {
      importedArtist: cleanText(fields.artist),
      importedTitle: cleanText(fields.title),
    }),
  );
  const insertedChanges = [];
  yield* forEachInBatches(changes, change => {
    const { album, albumId, track } = change.newTarget;
    const albumRow = album
      ? insertAlbum(album)
      : resolveAlbum(transaction.tables, albumId);
    if (albumRow !== null) {
      const row = track
        ? insertManualTrack(transaction, albumRow.id, track)
        : albumRow;
      insertedChanges.push({ ...change, entityId: row.id });
    }
  });
  // The score events of the import need the new tracks in `trackIds`.
  if (changes.some(change => change.entity === 'track')) {
    yield* deriveFields(transaction, null);
  }
  return insertedChanges;
}
