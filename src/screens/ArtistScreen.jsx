import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  CatalogChart,
  isAlbumCharted,
} from '../components/library/CatalogChart';
import { AlbumRow } from '../components/library/MediaRows';
import { RankNumber } from '../components/library/RankNumber';
import { ScoredTitle } from '../components/library/ScoredTitle';
import { PageList } from '../components/nav/PageScroll';
import { DetailScreen } from '../components/nav/Screen';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Label } from '../components/ui/Text';
import { useFocusedSelector } from '../hooks/useFocusedSelector';
import { isAlbumRanked } from '../lib/library/albumStatus';
import { getAlbumYear } from '../lib/library/overrides';
import {
  selectArtistAlbums,
  selectCatalog,
  sortByYear,
} from '../store/library/artistSelectors';
import { selectArtist } from '../store/library/entitySelectors';
import { selectIsLocked } from '../store/lock/lockSlice';
import { formatCount, formatScore, joinDetails } from '../utils/format';
import { useRenameArtist } from './metadata/useRenameArtist';

function ArtistHeader({ artist, onCompare }) {
  const catalog = useFocusedSelector(state => selectCatalog(state, artist.id));
  const renameArtist = useRenameArtist(artist.id);
  const isLocked = useSelector(selectIsLocked);
  const averageScore = isLocked ? null : (catalog?.averageScore ?? null);
  const noScoreLabel = isLocked ? 'Scores are locked' : 'Not rated yet';
  return (
    <View style={styles.header}>
      <View style={styles.labels}>
        <Label>{formatCount(catalog?.albums.length ?? 0, 'album')}</Label>
        <Label>
          {averageScore === null
            ? noScoreLabel
            : `Average of ${formatCount(catalog.ratedAlbumCount, 'album')}`}
        </Label>
      </View>
      <ScoredTitle
        title={artist.name}
        scoreText={averageScore !== null && formatScore(averageScore)}
      />
      <View style={styles.buttons}>
        <Button
          variant="primary"
          icon="ranking"
          label="Compare"
          onPress={() => onCompare(artist.id)}
          style={styles.button}
        />
        <Button label="Rename" onPress={renameArtist} style={styles.button} />
      </View>
    </View>
  );
}

export function ArtistScreen({ navigation, route }) {
  const { artistId } = route.params;
  const artist = useSelector(state => selectArtist(state, artistId));
  const albums = useFocusedSelector(state =>
    selectArtistAlbums(state, artistId),
  );
  const hasRanks = !useSelector(selectIsLocked) && albums.some(isAlbumRanked);
  return (
    <DetailScreen title={artist.name}>
      <PageList
        data={albums}
        renderItem={({ item: album, index }) => (
          <AlbumRow
            albumId={album.id}
            leading={
              hasRanks && (
                <RankNumber rank={isAlbumRanked(album) ? index + 1 : null} />
              )
            }
            detail={joinDetails(
              getAlbumYear(album),
              formatCount(album.trackIds.length, 'track'),
            )}
          />
        )}
        ListHeaderComponent={
          <ArtistHeader
            artist={artist}
            onCompare={id =>
              navigation.navigate('Compare', { artistIds: [id] })
            }
          />
        }
        ListFooterComponent={
          hasRanks && albums.filter(isAlbumCharted).length > 1 ? (
            <CatalogChart
              artists={[{ id: artistId, albums: sortByYear(albums) }]}
            />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="album"
            title="No albums here"
            message="This artist’s albums are now under another name. Find them in Library."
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
});
