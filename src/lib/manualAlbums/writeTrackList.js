import { groupItems } from '../../utils/collections';
import { runToCompletion } from '../../utils/tasks';
import {
  getAlbumTracks,
  getTrackDisc,
  getTrackNumber,
  getTrackTitle,
} from '../library/overrides';
import { collectRemovedRows, removeRows } from '../library/removal';
import { FieldError } from '../metadata/fields';
import { getTitleKey, pairManualTracks } from './pairTracks';
import { insertManualTrack } from './rows';

/** A track row as an item of `parseTrackList`. */
export const describeTrack = track => ({
  disc: getTrackDisc(track),
  number: getTrackNumber(track),
  title: getTrackTitle(track),
  durationSec: track.durationSec,
});

/** Returns a Map from each of `items` that continues one of `tracks` to that row. */
function matchItems(tracks, items) {
  const itemsByTitle = groupItems(items, getTitleKey);
  const tracksByItem = new Map();
  groupItems(tracks, getTitleKey).forEach((namesakes, titleKey) => {
    const namesakeItems = itemsByTitle.get(titleKey);
    if (namesakeItems?.length === namesakes.length) {
      namesakeItems.forEach((item, index) =>
        tracksByItem.set(item, namesakes[index]),
      );
    }
  });
  pairManualTracks(tracks, items)
    .filter(({ file }) => !tracksByItem.has(file))
    .forEach(({ track, file }) => tracksByItem.set(file, track));
  return tracksByItem;
}

function removeTracks(transaction, tracks) {
  const trackIds = tracks.map(({ id }) => id);
  const removedRows = runToCompletion(
    collectRemovedRows(transaction.tables, trackIds),
  );
  const usedTrack = tracks.find(
    ({ id, rating }) =>
      rating !== null || removedRows.notes.some(note => note.trackId === id),
  );
  if (usedTrack !== undefined) {
    throw new FieldError(
      'trackList',
      `“${getTrackTitle(usedTrack)}” has a rating or a note, so keep it in this list. You can rename or remove it from its own menu.`,
    );
  }
  runToCompletion(removeRows(transaction, removedRows));
}

/** Makes the album's tracks those of `items`. A rating or a note stays with its title. */
export function writeTrackList(transaction, albumId, items) {
  const tracks = getAlbumTracks(
    transaction.tables,
    transaction.requireRow('albums', albumId),
  );
  const tracksByItem = matchItems(tracks, items);
  const retainedTracks = new Set(tracksByItem.values());
  if (retainedTracks.size < tracks.length) {
    removeTracks(
      transaction,
      tracks.filter(track => !retainedTracks.has(track)),
    );
  }
  items.forEach(item =>
    tracksByItem.has(item)
      ? transaction.updateRow('tracks', tracksByItem.get(item).id, {
          ...item,
          overrideDisc: null,
          overrideNumber: null,
          overrideTitle: null,
        })
      : insertManualTrack(transaction, albumId, item),
  );
}
