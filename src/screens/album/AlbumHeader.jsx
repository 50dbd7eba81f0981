import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ScoredTitle } from '../../components/library/ScoredTitle';
import { SuggestionLine } from '../../components/library/SuggestionLine';
import { AlbumScoreButton } from '../../components/scoring/AlbumScoreButton';
import { Badge } from '../../components/ui/Badge';
import { Label } from '../../components/ui/Text';
import { TouchableRow } from '../../components/ui/Touchable';
import { useAlbumMetadata } from '../../hooks/useAlbumMetadata';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { splitGenres } from '../../lib/tags/genres';
import { selectAlbum } from '../../store/library/entitySelectors';
import { sizes } from '../../theme/tokens';
import {
  describeAvailability,
  describeOverride,
  joinDetails,
} from '../../utils/format';
import { ManualAlbumActions } from '../manualAlbum/ManualAlbumActions';
import { AlbumActions } from './AlbumActions';
import { AlbumCover } from './AlbumCover';
import { AlbumFacts, AlbumRank } from './AlbumFacts';
import { HiddenNotice } from './HiddenNotice';
import { ImportedScoreOffer } from './ImportedScoreOffer';

function OverrideBadge({ albumId }) {
  const label = useSelector(state => {
    const album = selectAlbum(state, albumId);
    return album.isOverridden && describeOverride(album);
  });
  return label && <Badge label={label} />;
}

export function AlbumHeader({ albumId, isFresh }) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const album = useAlbumMetadata(albumId);

  return (
    <View>
      <AlbumCover album={album} isFresh={isFresh} />
      <View style={isLargeText ? styles.stackedLabels : styles.labels}>
        <TouchableRow
          role="link"
          onPress={() =>
            navigation.navigate('Artist', { artistId: album.artistId })
          }
          style={[styles.artistLink, !isLargeText && styles.fill]}
        >
          <Label numberOfLines={2} style={styles.artistName}>
            {joinDetails(
              album.artistName,
              album.year,
              splitGenres(album.genre)
                .map(genre => genre.name)
                .join(', '),
              album.format,
            )}
          </Label>
        </TouchableRow>
        {isFresh ? (
          <Label>Listening fresh</Label>
        ) : (
          <AlbumRank albumId={albumId} />
        )}
      </View>
      <ScoredTitle title={album.title} style={styles.title}>
        {!isFresh && <AlbumScoreButton albumId={albumId} variant="pageScore" />}
      </ScoredTitle>
      <View style={isLargeText ? styles.stackedFacts : styles.facts}>
        <View style={!isLargeText && styles.fill}>
          <AlbumFacts albumId={albumId} isFresh={isFresh} />
        </View>
        {!isFresh && <OverrideBadge albumId={albumId} />}
      </View>
      {album.missing && (
        <View style={styles.availability}>
          <Badge label={describeAvailability(album)} />
        </View>
      )}
      <View style={styles.actions}>
        {album.isManual ? (
          <ManualAlbumActions albumId={albumId} />
        ) : (
          <AlbumActions album={album} isFresh={isFresh} />
        )}
      </View>
      <SuggestionLine albumId={albumId} />
      <HiddenNotice albumId={albumId} />
      {!isFresh && <ImportedScoreOffer albumId={albumId} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The artist link's touch target reaches up beside the cover.
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: 8,
    rowGap: 4,
    marginTop: -14,
  },
  stackedLabels: { alignItems: 'flex-start', gap: 4 },
  fill: { flexGrow: 1, flexShrink: 1, flexBasis: '40%' },
  artistLink: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    paddingTop: 28,
  },
  artistName: { flexShrink: 1 },
  title: { marginBottom: 0 },
  facts: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  stackedFacts: {
    flexDirection: 'column-reverse',
    alignItems: 'flex-start',
    gap: 4,
  },
  availability: { alignSelf: 'flex-start', marginTop: 6 },
  actions: { marginTop: 14 },
});
