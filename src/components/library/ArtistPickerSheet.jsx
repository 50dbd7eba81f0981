import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { foldText } from '../../lib/text';
import {
  selectArtistOptions,
  selectPerformerOptions,
} from '../../store/rankings/compareSelectors';
import { formatCount, joinDetails } from '../../utils/format';
import { Sheet } from '../overlay/Sheet';
import { SheetList } from '../overlay/SheetList';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SearchField } from '../ui/SearchField';
import { MediaRow } from './MediaRows';

/** `artist` is an item of `selectArtistOptions`. */
export function ArtistOptionRow({ artist, ...rowProps }) {
  return (
    <MediaRow
      artworkUri={artist.artworkUri}
      title={artist.name}
      detail={
        artist.albums.length === 0
          ? 'Appears on other albums'
          : joinDetails(
              formatCount(artist.albums.length, 'album'),
              `${artist.ratedAlbumCount || 'none'} rated`,
            )
      }
      {...rowProps}
    />
  );
}

/** Closes with an artist id. With a `selectedId` it also offers "All artists", which is null. */
export function ArtistPickerSheet({
  title,
  selectedId,
  excludedIds = [],
  includesGuests = false,
  onClose,
}) {
  const [query, setQuery] = useState('');
  const foldedQuery = foldText(query.trim());
  const artists = useSelector(
    includesGuests ? selectPerformerOptions : selectArtistOptions,
  ).filter(
    ({ id, foldedName }) =>
      foldedName.includes(foldedQuery) && !excludedIds.includes(id),
  );
  const getRowProps = artistId => ({
    trailing: artistId === selectedId && <Icon name="check" size={18} />,
    onPress: () => onClose(artistId),
  });

  return (
    <Sheet title={title} isFullHeight>
      <SearchField
        label="Find an artist"
        value={query}
        onChangeText={setQuery}
        style={styles.field}
      />
      <SheetList
        data={artists}
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => (
          <ArtistOptionRow artist={item} {...getRowProps(item.id)} />
        )}
        ListHeaderComponent={
          selectedId !== undefined && foldedQuery === '' ? (
            <ListRow title="All artists" {...getRowProps(null)} />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="No artists found"
            message={
              foldedQuery === ''
                ? 'Add more music to this device, then re-scan in Settings.'
                : 'Check the spelling, or try part of the name.'
            }
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { marginBottom: 8 },
});
