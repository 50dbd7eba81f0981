import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { ArtistOptionRow } from '../../components/library/ArtistPickerSheet';
import { EmptyState } from '../../components/ui/EmptyState';
import { Icon } from '../../components/ui/Icon';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { selectArtistOptions } from '../../store/rankings/compareSelectors';
import { MIN_ARTIST_COUNT } from './limits';

const SUGGESTION_COUNT = 6;

/** Offers the artists with the most rated albums, until two are chosen. */
export function ArtistSuggestions({ selectedIds, onSelect }) {
  const artists = useSelector(selectArtistOptions);
  if (artists.length < MIN_ARTIST_COUNT) {
    return (
      <EmptyState
        icon="ranking"
        title="It takes two artists"
        message="Add more music to this device, then re-scan in Settings."
      />
    );
  }
  const suggestions = artists
    .filter(({ id }) => !selectedIds.includes(id))
    .sort((left, right) => right.ratedAlbumCount - left.ratedAlbumCount)
    .slice(0, SUGGESTION_COUNT);
  return (
    <>
      <Text color="textSecondary" style={styles.prompt}>
        {selectedIds.length === 0
          ? 'Choose two to four artists to see their catalogues side by side.'
          : 'Choose another artist to see their catalogues side by side.'}
      </Text>
      <Section title="Suggestions">
        {suggestions.map(artist => (
          <ArtistOptionRow
            key={artist.id}
            artist={artist}
            trailing={<Icon name="add" size={18} />}
            onPress={() => onSelect(artist.id)}
          />
        ))}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { marginVertical: 8 },
});
