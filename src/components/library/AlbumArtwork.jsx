import { useSelector } from 'react-redux';
import { selectAlbum } from '../../store/library/entitySelectors';
import { Artwork } from './Artwork';

/** The `Artwork` of `albumId`. Any of its props can be replaced. */
export function AlbumArtwork({ albumId, ...artworkProps }) {
  const album = useSelector(state => selectAlbum(state, albumId));
  return (
    album && (
      <Artwork
        artworkUri={album.artworkUri}
        title={album.title}
        isMissing={album.missing}
        {...artworkProps}
      />
    )
  );
}
