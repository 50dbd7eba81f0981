import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import {
  CatalogChart,
  isAlbumCharted,
} from '../components/library/CatalogChart';
import {
  AlbumRow,
  MEDIA_ROW_MIN_HEIGHT,
} from '../components/library/MediaRows';
import { RankNumber } from '../components/library/RankNumber';
import { ScoredTitle } from '../components/library/ScoredTitle';
import { DetailScreen } from '../components/nav/Screen';
import { ShortPageList } from '../components/nav/ShortPageList';
import { ShareImageButton } from '../components/share/ShareImageButton';
import { Button } from '../components/ui/Button';
import { ChipGroup } from '../components/ui/Chip';
import { EmptyState } from '../components/ui/EmptyState';
import { ListHeading } from '../components/ui/ListHeading';
import { Label } from '../components/ui/Text';
import { usePreference } from '../hooks/usePreference';
import { isAlbumRanked } from '../lib/library/albumStatus';
import { getAlbumYear } from '../lib/library/overrides';
import {
  selectArtistAlbums,
  selectArtistAppearances,
  selectCatalog,
  sortByYear,
} from '../store/library/artistSelectors';
import { selectArtist } from '../store/library/entitySelectors';
import { selectIsLocked } from '../store/lock/lockSlice';
import { formatCount, formatScore, joinDetails } from '../utils/format';
import { AppearanceRow } from './artist/AppearanceRow';
import { AddAlbumButton } from './manualAlbum/AddAlbumButton';
import { useRenameArtist } from './metadata/useRenameArtist';

const SORT_OPTIONS = [
  { value: 'rank', label: 'Ranked' },
  { value: 'year', label: 'Release order' },
];

function ArtistHeader({ artist, onCompare }) {
  const catalog = useSelector(state => selectCatalog(state, artist.id));
  const renameArtist = useRenameArtist(artist.id);
  const isLocked = useSelector(selectIsLocked);
  const averageScore = isLocked ? null : (catalog?.averageScore ?? null);
  const noScoreLabel = isLocked ? 'Scores are locked' : 'Not rated yet';
  return (
    <View style={styles.header}>
      {catalog !== null && (
        <View style={styles.labels}>
          <Label>{formatCount(catalog.albums.length, 'album')}</Label>
          <Label>
            {averageScore === null
              ? noScoreLabel
              : `Average of ${formatCount(catalog.ratedAlbumCount, 'album')}`}
          </Label>
        </View>
      )}
      <ScoredTitle
        title={artist.name}
        scoreText={averageScore !== null && formatScore(averageScore)}
      />
      <View style={styles.buttons}>
        {catalog !== null && (
          <Button
            variant="primary"
            icon="ranking"
            label="Compare"
            onPress={() => onCompare(artist.id)}
            style={styles.button}
          />
        )}
        <Button label="Rename" onPress={renameArtist} style={styles.button} />
      </View>
    </View>
  );
}

const createItems = (type, albums) =>
  albums.map(album => ({ id: album.id, type, album }));

const getItemType = item => item.type;

export function ArtistScreen({ navigation, route }) {
  const { artistId } = route.params;
  const artist = useSelector(state => selectArtist(state, artistId));
  const albums = useSelector(state => selectArtistAlbums(state, artistId));
  const hasRanks = !useSelector(selectIsLocked) && albums.some(isAlbumRanked);
  const appearances = useSelector(
    state => selectArtistAppearances(state, artistId),
    shallowEqual,
  );
  const [sort, setSort] = usePreference('artistAlbumSort');
  const hasChart = hasRanks && albums.filter(isAlbumCharted).length > 1;
  const items = [
    ...createItems('album', sort === 'year' ? sortByYear(albums) : albums),
    hasChart && { id: 'chart', type: 'chart' },
    appearances.length > 0 && { id: 'heading', type: 'heading' },
    ...createItems('appearance', appearances),
  ].filter(Boolean);

  function renderItem({ item: { type, album } }) {
    switch (type) {
      case 'chart':
        return (
          <CatalogChart
            artists={[{ id: artistId, albums: sortByYear(albums) }]}
          />
        );
      case 'heading':
        return <ListHeading>Appears on</ListHeading>;
      case 'appearance':
        return <AppearanceRow albumId={album.id} artistId={artistId} />;
      default:
        return (
          <AlbumRow
            albumId={album.id}
            leading={
              hasRanks && (
                <RankNumber
                  rank={isAlbumRanked(album) ? albums.indexOf(album) + 1 : null}
                />
              )
            }
            detail={joinDetails(
              album.format,
              getAlbumYear(album),
              album.trackIds.length > 0 &&
                formatCount(album.trackIds.length, 'track'),
            )}
          />
        );
    }
  }

  return (
    <DetailScreen
      title={artist.name}
      toolbar={
        albums.length > 0 && (
          <ShareImageButton
            heading={artist.name}
            selectAlbums={state => selectArtistAlbums(state, artistId)}
          />
        )
      }
    >
      <ShortPageList
        data={items}
        minItemHeight={MEDIA_ROW_MIN_HEIGHT}
        getItemType={getItemType}
        renderItem={renderItem}
        ListHeaderComponent={
          <>
            <ArtistHeader
              artist={artist}
              onCompare={id =>
                navigation.navigate('Compare', { artistIds: [id] })
              }
            />
            {hasRanks && albums.length > 1 && (
              <ChipGroup
                label="Order"
                options={SORT_OPTIONS}
                value={sort}
                onChange={setSort}
              />
            )}
          </>
        }
        ListFooterComponent={
          <AddAlbumButton artist={artist.name} style={styles.addButton} />
        }
        ListEmptyComponent={
          <EmptyState
            icon="album"
            title="No albums here"
            message="This artist’s albums are hidden, or now under another name."
          />
        }
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 12, paddingBottom: 14 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
  addButton: { alignSelf: 'flex-start', marginTop: 14 },
});
