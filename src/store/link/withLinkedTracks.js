import { createNextState, original } from '@reduxjs/toolkit';
import { getTrackAlbum } from '../../lib/library/overrides';
import { getRow } from '../../lib/tables/table';
import { tablesChanged, WriteCause } from '../tables/tablesSlice';

const replaceTrackIds = createNextState((playback, idsByNewId) => {
  const getTrackId = trackId => idsByNewId.get(trackId) ?? trackId;
  const { playlist, bookmarksByAlbumId, sleepOrigin } = playback.persisted;
  [
    playback,
    playback.sleepTimer?.origin,
    sleepOrigin,
    ...Object.values(bookmarksByAlbumId),
  ]
    .filter(Boolean)
    .forEach(cursor => {
      cursor.trackId = getTrackId(cursor.trackId);
    });
  if (playlist !== null) {
    playlist.trackIds = playlist.trackIds.map(getTrackId);
  }
});

const rekeyBookmarks = createNextState((playback, tables) => {
  const bookmarks = playback.persisted.bookmarksByAlbumId;
  Object.entries(original(bookmarks)).forEach(([key, bookmark]) => {
    const track = getRow(tables.tracks, bookmark.trackId);
    const album = track && getTrackAlbum(tables, track);
    if (album !== null && album.id !== Number(key)) {
      delete bookmarks[key];
      bookmarks[album.id] ??= bookmark;
    }
  });
});

/**
 * Extends the playback slice, so that the queue follows the `replacedTrackIds` of a
 * link, its Undo or a scan in the same action, and the audio continues. A bookmark
 * follows its track to another album.
 */
export const withLinkedTracks = ({ reducerPath, reducer }) => ({
  reducerPath,
  reducer(state, action) {
    const playback = reducer(state, action);
    if (
      !tablesChanged.match(action) ||
      action.payload.cause === WriteCause.RATE_TRACK
    ) {
      return playback;
    }
    const { result, tables } = action.payload;
    return rekeyBookmarks(
      result?.replacedTrackIds?.size > 0
        ? replaceTrackIds(playback, result.replacedTrackIds)
        : playback,
      tables,
    );
  },
});
