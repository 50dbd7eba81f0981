import { createNextState } from '@reduxjs/toolkit';
import { tablesChanged } from '../tables/tablesSlice';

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

/**
 * Extends the playback slice, so that the queue follows the `replacedTrackIds` of a
 * link, its Undo or a scan in the same action, and the audio continues.
 */
export const withLinkedTracks = ({ reducerPath, reducer }) => ({
  reducerPath,
  reducer(state, action) {
    const playback = reducer(state, action);
    const replacedTrackIds =
      tablesChanged.match(action) && action.payload.result?.replacedTrackIds;
    return replacedTrackIds?.size > 0
      ? replaceTrackIds(playback, replacedTrackIds)
      : playback;
  },
});
