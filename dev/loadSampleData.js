import { hasTracks } from '../src/lib/library/albumStatus';
import { getRows } from '../src/lib/tables/table';
import { waitForHydration } from '../src/store/storage/thunks';
import { loadSampleHistory } from './sampleHistory';
import { loadSamplePlaylists } from './samplePlaylists';

/** Adds the sample history and playlists. Idempotent. Resolves to the library's album count. */
export const loadSampleData = () => async (dispatch, getState) => {
  await dispatch(waitForHydration());
  const albums = getRows(getState().tables.albums, hasTracks);
  if (albums.length > 0) {
    await dispatch(loadSampleHistory());
    await dispatch(loadSamplePlaylists(albums));
  }
  return albums.length;
};
