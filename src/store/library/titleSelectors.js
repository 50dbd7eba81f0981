import { abbreviateTitle } from '../../lib/library/abbreviateTitle';
import { selectMergedTrackId } from '../scan/scanSlice';
import { selectAlbumTracks, selectTrack } from './entitySelectors';

/** A track's title, which stays distinct within its album when it is truncated. */
export function selectAbbreviatedTitle(state, trackId) {
  const track = selectTrack(state, selectMergedTrackId(state, trackId));
  return (
    track &&
    abbreviateTitle(
      track.title,
      selectAlbumTracks(state, track.albumId).map(({ title }) => title),
    )
  );
}
