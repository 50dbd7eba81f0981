import { createNextState } from '@reduxjs/toolkit';
import { tablesChanged, WriteCause } from '../tables/tablesSlice';

const replaceTrackIds = createNextState((playback, idsByNewId) => {
  const getTrackId = trackId => idsByNewId.get(trackId) ?? trackId;
  const { playlist, bookmarksByAlbumId } = playback.persisted;
  [playback, ...Object.values(bookmarksByAlbumId)].forEach(cursor => {
    cursor.trackId = getTrackId(cursor.trackId);
  });
  if (playlist !== null) {
    playlist.trackIds = playlist.trackIds.map(getTrackId);
  }
});

/**
 * Extends the playback slice, so that the queue follows linked tracks in the same
 * action that deletes their rows, and the audio continues.
 */
export const withLinkedTracks = ({ reducerPath, reducer }) => ({
  reducerPath,
  reducer(state, action) {
    const playback = reducer(state, action);
    return tablesChanged.match(action) &&
      action.payload.cause === WriteCause.LINK_FILES
      ? replaceTrackIds(playback, action.payload.result)
      : playback;
  },
});
