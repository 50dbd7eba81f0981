import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Artwork } from '../../components/library/Artwork';
import { ScoredTitle } from '../../components/library/ScoredTitle';
import { SuggestionLine } from '../../components/library/SuggestionLine';
import { useRestartAlbum } from '../../components/player/useRestartAlbum';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Label } from '../../components/ui/Text';
import { TouchableRow } from '../../components/ui/Touchable';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { selectAlbum } from '../../store/library/entitySelectors';
import { sizes } from '../../theme/tokens';
import {
  describeAvailability,
  describeOverride,
  describeRatedCount,
  formatAlbumScore,
  joinDetails,
} from '../../utils/format';
import { ManualAlbumActions } from '../manualAlbum/ManualAlbumActions';
import { HiddenNotice } from './HiddenNotice';
import { ImportedScoreOffer } from './ImportedScoreOffer';
import { ResumeButton } from './ResumeButton';

const ARTWORK_WIDTH_FRACTION = 0.69;
const ARTWORK_HEIGHT_FRACTION = 0.36;

export function useArtworkSize() {
  const { width, height } = useWindowDimensions();
  return Math.round(
    Math.min(width * ARTWORK_WIDTH_FRACTION, height * ARTWORK_HEIGHT_FRACTION),
  );
}

export function AlbumHeader({ albumId }) {
  const navigation = useNavigation();
  const restartAlbum = useRestartAlbum();
  const artworkSize = useArtworkSize();
  const isLargeText = useIsLargeText();
  const album = useSelector(state => selectAlbum(state, albumId));

  return (
    <View style={styles.header}>
      <View style={styles.artwork}>
        <Artwork
          artworkUri={album.artworkUri}
          title={album.title}
          artistName={album.artistName}
          size={artworkSize}
          isMissing={album.missing}
        />
      </View>
      <View style={isLargeText ? styles.stackedLabels : styles.labels}>
        <TouchableRow
          role="link"
          onPress={() =>
            navigation.navigate('Artist', { artistId: album.artistId })
          }
          style={[styles.artistLink, !isLargeText && styles.fill]}
        >
          <Label numberOfLines={2} style={styles.artistName}>
            {joinDetails(album.artistName, album.year, album.format)}
          </Label>
        </TouchableRow>
        {album.missing && <Badge label={describeAvailability(album)} />}
        {album.isOverridden ? (
          <Badge label={describeOverride(album)} />
        ) : (
          !album.isManual && <Label>{describeRatedCount(album)}</Label>
        )}
      </View>
      <ScoredTitle
        title={album.title}
        scoreText={album.score !== null && formatAlbumScore(album)}
      />
      {album.isManual ? (
        <ManualAlbumActions albumId={albumId} />
      ) : (
        <View style={styles.buttons}>
          {album.missing ? (
            <Button
              variant="primary"
              icon="link"
              label="Link to other files"
              disabled={album.trackIds.length === 0}
              onPress={() => navigation.navigate('LinkFiles', { albumId })}
              style={styles.linkButton}
            />
          ) : (
            <>
              <Button
                variant="primary"
                icon="play"
                label="Play"
                onPress={() => restartAlbum(albumId)}
                style={styles.playButton}
              />
              <ResumeButton albumId={albumId} style={styles.resumeButton} />
            </>
          )}
          <View style={[styles.buttons, styles.secondaryButtons]}>
            <Button
              label="Edit metadata"
              onPress={() => navigation.navigate('MetadataEditor', { albumId })}
              style={styles.button}
            />
            <Button
              label="Scoring"
              onPress={() => navigation.navigate('Scoring', { albumId })}
              style={styles.button}
            />
          </View>
        </View>
      )}
      <SuggestionLine albumId={albumId} />
      <HiddenNotice albumId={albumId} />
      <ImportedScoreOffer albumId={albumId} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 6 },
  artwork: { alignItems: 'center', marginBottom: -14 },
  labels: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  stackedLabels: { alignItems: 'flex-start', gap: 4 },
  fill: { flex: 1 },
  artistLink: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    paddingTop: 28,
  },
  artistName: { flexShrink: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  secondaryButtons: { flexGrow: 1, maxWidth: '100%' },
  button: { flexGrow: 1 },
  playButton: { flexGrow: 20 },
  resumeButton: { flexGrow: 20, flexBasis: '64%' },
  linkButton: { flexBasis: '100%' },
});
