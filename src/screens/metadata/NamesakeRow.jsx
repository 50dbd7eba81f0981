import { useSelector } from 'react-redux';
import { Thumbnail } from '../../components/library/Artwork';
import { ListRow } from '../../components/ui/ListRow';
import { selectAlbum } from '../../store/library/entitySelectors';
import { selectAlbumFiles } from '../../store/metadata/selectors';
import { formatCount, joinDetails } from '../../utils/format';

const MAX_DIRECTORY_COUNT = 2;

/** An album with the details that tell it from others of its name. Takes the props of `ListRow`. */
export function NamesakeRow({ albumId, ...rowProps }) {
  const album = useSelector(state => selectAlbum(state, albumId));
  const { directories, formats } = useSelector(state =>
    selectAlbumFiles(state, albumId),
  );
  const otherDirectoryCount = directories.length - MAX_DIRECTORY_COUNT;
  const lines = [
    joinDetails(album.missing && 'Missing', album.artistName, album.year),
    joinDetails(
      formats.join(', '),
      formatCount(album.trackIds.length, 'track'),
    ),
    ...directories.slice(0, MAX_DIRECTORY_COUNT),
    otherDirectoryCount > 0 &&
      `and ${formatCount(otherDirectoryCount, 'more folder')}`,
  ];
  return (
    <ListRow
      leading={
        <Thumbnail
          artworkUri={album.artworkUri}
          title={album.title}
          size={58}
          isMissing={album.missing}
        />
      }
      title={album.title}
      detail={lines.filter(Boolean).join('\n')}
      {...rowProps}
    />
  );
}
