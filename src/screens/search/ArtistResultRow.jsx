import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { MediaRow } from '../../components/library/MediaRows';
import {
  selectArtistAppearances,
  selectCatalog,
} from '../../store/library/artistSelectors';
import { selectArtist } from '../../store/library/entitySelectors';
import { formatCount, joinDetails } from '../../utils/format';

/** Opens the artist. */
export const ArtistResultRow = memo(function ArtistResultRow({ artistId }) {
  const navigation = useNavigation();
  const artist = useSelector(state => selectArtist(state, artistId));
  const catalog = useSelector(state => selectCatalog(state, artistId));
  const appearances = useSelector(
    state => selectArtistAppearances(state, artistId),
    shallowEqual,
  );
  return (
    artist && (
      <MediaRow
        artworkUri={(catalog ?? appearances[0])?.artworkUri ?? null}
        title={artist.name}
        detail={joinDetails(
          catalog && formatCount(catalog.albums.length, 'album'),
          appearances.length > 0 &&
            `Appears on ${formatCount(appearances.length, 'album')}`,
        )}
        onPress={() => navigation.navigate('Artist', { artistId })}
      />
    )
  );
});
