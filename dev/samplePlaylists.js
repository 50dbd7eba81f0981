import { SMART_TEMPLATES } from '../src/lib/playlists/templates';
import { selectPlaylists } from '../src/store/playlists/selectors';
import {
  addPlaylistTracks,
  createPlaylist,
  saveSmartPlaylist,
} from '../src/store/playlists/thunks';

// Each takes the track at `trackIndex` of the last `albumCount` albums.
const MANUAL_PLAYLISTS = [
  { name: 'Night train', trackIndex: -1, albumCount: 8 },
  { name: 'Side one, track one', trackIndex: 0, albumCount: 2000 },
];

/** Adds two manual playlists and a smart one to a library that has none. */
export const loadSamplePlaylists = albums => async (dispatch, getState) => {
  if (selectPlaylists(getState()).length > 0) {
    return;
  }
  for (const { name, trackIndex, albumCount } of MANUAL_PLAYLISTS) {
    const playlistId = await dispatch(createPlaylist(name));
    const trackIds = albums
      .slice(-albumCount)
      .map(album => album.trackIds.at(trackIndex));
    await dispatch(addPlaylistTracks({ playlistId, trackIds }));
  }
  await dispatch(saveSmartPlaylist(SMART_TEMPLATES[0]));
};
