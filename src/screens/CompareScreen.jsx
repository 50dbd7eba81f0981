import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ArtistPickerSheet } from '../components/library/ArtistPickerSheet';
import { CatalogChart } from '../components/library/CatalogChart';
import { PinGate } from '../components/lock/PinGate';
import { DetailScreen, PageTitle } from '../components/nav/Screen';
import { ShortPageList } from '../components/nav/ShortPageList';
import { Chip } from '../components/ui/Chip';
import { EmptyState } from '../components/ui/EmptyState';
import { useOverlay } from '../hooks/useOverlay';
import { LOCKED } from '../store/lock/guards';
import { selectComparison } from '../store/rankings/compareSelectors';
import { ArtistSuggestions } from './compare/ArtistSuggestions';
import { CatalogItem, createCatalogItems } from './compare/CatalogItem';
import { ComparisonSummary } from './compare/ComparisonSummary';
import { MAX_ARTIST_COUNT, MIN_ARTIST_COUNT } from './compare/limits';

const NO_ARTIST_IDS = [];

const getItemType = item => item.type;

const renderItem = ({ item }) => <CatalogItem item={item} />;

function ComparisonCharts({ artists }) {
  return artists.some(artist => artist.ratedAlbumCount > 0) ? (
    <>
      <ComparisonSummary artists={artists} />
      <CatalogChart artists={artists} />
    </>
  ) : (
    <EmptyState
      icon="ranking"
      title="No scores yet"
      message="Rate an album below to begin."
    />
  );
}

function Comparison({ artists, onChange }) {
  const { openSheet } = useOverlay();
  const artistIds = artists.map(({ id }) => id);
  const isComparable = artists.length >= MIN_ARTIST_COUNT;
  const addArtist = artistId => onChange([...artistIds, artistId]);

  async function pickArtist() {
    const artistId = await openSheet(ArtistPickerSheet, {
      title: 'Add artist',
      excludedIds: artistIds,
    });
    if (artistId !== undefined) {
      addArtist(artistId);
    }
  }

  const header = (
    <>
      <PageTitle
        title="Compare"
        action={
          artists.length < MAX_ARTIST_COUNT && (
            <Chip
              label="Add artist"
              icon="add"
              isSelected={!isComparable}
              onPress={pickArtist}
            />
          )
        }
      />
      <View style={styles.chips}>
        {artists.map(({ id, name }) => (
          <Chip
            key={id}
            aria-label={`Remove ${name}`}
            label={name}
            icon="close"
            onPress={() =>
              onChange(artistIds.filter(artistId => artistId !== id))
            }
          />
        ))}
      </View>
      {isComparable ? (
        <ComparisonCharts artists={artists} />
      ) : (
        <ArtistSuggestions selectedIds={artistIds} onSelect={addArtist} />
      )}
    </>
  );

  return (
    <ShortPageList
      data={isComparable ? createCatalogItems(artists) : []}
      renderItem={renderItem}
      getItemType={getItemType}
      ListHeaderComponent={header}
    />
  );
}

export function CompareScreen({ navigation, route }) {
  const artistIds = route.params?.artistIds ?? NO_ARTIST_IDS;
  const artists = useSelector(
    useCallback(state => selectComparison(state, artistIds), [artistIds]),
  );
  return (
    <DetailScreen title="Compare">
      {artists === LOCKED ? (
        <PinGate />
      ) : (
        <Comparison
          artists={artists}
          onChange={newIds => navigation.setParams({ artistIds: newIds })}
        />
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginTop: -6,
  },
});
