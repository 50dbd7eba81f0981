import { useSelector } from 'react-redux';
import { DetailScreen } from '../components/nav/Screen';
import { Spinner } from '../components/ui/Spinner';
import { selectIsHydrated } from '../store/storage/storageSlice';
import { ManualAlbumForm } from './manualAlbum/ManualAlbumForm';

/** Params: `{ albumId }` to edit a manual album, or optionally the `{ artist }` of a new one. */
export function ManualAlbumScreen({ route }) {
  const { albumId, artist } = route.params ?? {};
  return useSelector(selectIsHydrated) ? (
    <ManualAlbumForm key={albumId} albumId={albumId} artist={artist} />
  ) : (
    <DetailScreen>
      <Spinner />
    </DetailScreen>
  );
}
