import { hasTracks } from '../src/lib/library/albumStatus';
import { getRows } from '../src/lib/tables/table';
import { waitForHydration } from '../src/store/storage/thunks';
import { loadSampleAlbumLists } from './sampleAlbumLists';
import { loadSampleHistory } from './sampleHistory';
import { loadSampleManualAlbum } from './sampleManualAlbum';
import { loadSamplePlaylists } from './samplePlaylists';

/** Adds the sample history, playlists and manual album. Idempotent. Resolves to the library's album count. */
export const loadSampleData = () => async (dispatch, getState) => {
  await dispatch(waitForHydration());
  const albums = getRows(
    getState().tables.albums,
    album => hasTracks(album) && !album.manualAlbum,
  );
  if (albums.length > 0) {
    await dispatch(loadSampleHistory());
    await dispatch(loadSamplePlaylists(albums));
    await dispatch(loadSampleManualAlbum());
    await dispatch(loadSampleAlbumLists(albums));
  }
  return albums.length;
};
