// Records the recordings that each rating, note and override belongs to.
import { hasTracks } from '../../../src/lib/library/albumStatus';
import {
  getAlbumTracks,
  resolveAlbum,
} from '../../../src/lib/library/overrides';
import { getRow, getRows } from '../../../src/lib/tables/table';

/** Returns `{ value, names }` for all user data that shows, with the names of its recordings. */
function listUserData(tables, getRecording) {
  const createEntry = (value, tracks) => ({
    value,
    names: tracks.map(track => getRecording(track).name),
  });
  return [
    ...getRows(tables.tracks).flatMap(track =>
      [
        track.rating !== null && `rating ${track.rating}`,
        track.overrideTitle,
      ].map(value => createEntry(value, [track])),
    ),
    ...getRows(tables.albums, hasTracks).flatMap(album =>
      [
        album.manualScore !== null && `score ${album.manualScore}`,
        album.overrideYear,
      ].map(value => createEntry(value, getAlbumTracks(tables, album))),
    ),
    ...getRows(tables.notes).map(({ body, trackId, albumId }) =>
      createEntry(
        body,
        trackId === null
          ? getAlbumTracks(tables, resolveAlbum(tables, albumId))
          : [getRow(tables.tracks, trackId)],
      ),
    ),
  ].filter(({ value }) => value);
}

export function createOracle(getRecording) {
  const allowedKeys = new Set();
  const allowEntry = ({ value, names }) =>
    names.forEach(name => allowedKeys.add(`${value} on ${name}`));

  return {
    /** Call after the user has written data: its current recordings become the expected ones. */
    acceptUserData: tables =>
      listUserData(tables, getRecording).forEach(allowEntry),

    /** An album may gain and lose tracks, but must keep one that its data was seen with. */
    findMisplacedData(tables) {
      const entries = listUserData(tables, getRecording);
      const misplacedEntries = entries.filter(
        ({ value, names }) =>
          !names.some(name => allowedKeys.has(`${value} on ${name}`)),
      );
      entries.forEach(allowEntry);
      return misplacedEntries;
    },

    /** The values that no scan, edit, link or Undo of a link may remove. */
    listIrreplaceableData: tables => [
      ...getRows(tables.notes).map(note => note.body),
      ...getRows(tables.tracks, track => track.rating !== null).map(
        track => `a rating of ${getRecording(track).name}`,
      ),
    ],
  };
}
