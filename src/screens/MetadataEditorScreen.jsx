import { useSelector } from 'react-redux';
import { DetailScreen } from '../components/nav/Screen';
import { Spinner } from '../components/ui/Spinner';
import {
  selectAlbumMetadata,
  selectTrackMetadata,
} from '../store/metadata/selectors';
import { selectMergedTrackId } from '../store/scan/scanSlice';
import { selectIsHydrated } from '../store/storage/storageSlice';
import { AlbumEditor } from './metadata/AlbumEditor';
import { TrackEditor } from './metadata/TrackEditor';

/** Params: `{ albumId }` or `{ trackId }`. */
export function MetadataEditorScreen({ route }) {
  const { albumId, trackId: openedTrackId } = route.params;
  const trackId = useSelector(state =>
    selectMergedTrackId(state, openedTrackId),
  );
  const isAlbum = trackId === undefined;
  const metadata = useSelector(
    state =>
      selectIsHydrated(state) &&
      (isAlbum
        ? selectAlbumMetadata(state, albumId)
        : selectTrackMetadata(state, trackId)),
  );
  if (!metadata) {
    return (
      <DetailScreen>
        <Spinner />
      </DetailScreen>
    );
  }
  return isAlbum ? (
    <AlbumEditor key={albumId} albumId={albumId} metadata={metadata} />
  ) : (
    <TrackEditor key={openedTrackId} trackId={trackId} metadata={metadata} />
  );
}
