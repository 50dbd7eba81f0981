import { shallowEqual, useSelector } from 'react-redux';
import { selectAlbum } from '../store/library/entitySelectors';

const NO_RATING_FIELDS = {
  score: undefined,
  computedScore: undefined,
  ratedTrackCount: undefined,
};

function selectAlbumMetadata(state, albumId) {
  const album = selectAlbum(state, albumId);
  return album && { ...album, ...NO_RATING_FIELDS };
}

/** The result of `selectAlbum` without the fields that a rating changes. */
export const useAlbumMetadata = albumId =>
  useSelector(state => selectAlbumMetadata(state, albumId), shallowEqual);
