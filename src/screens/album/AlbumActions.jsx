import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useRestartAlbum } from '../../components/player/useRestartAlbum';
import { Button } from '../../components/ui/Button';
import { useOverlay } from '../../hooks/useOverlay';
import { selectAlbum } from '../../store/library/entitySelectors';
import { freshListenEnded } from '../../store/ratings/ratingsSlice';
import { AlbumLinks } from './AlbumLinks';
import { ResumeButton } from './ResumeButton';

const LINKS = [
  { label: 'Rate tracks', routeName: 'RateTracks' },
  { label: 'Scoring', routeName: 'Scoring' },
  { label: 'Edit metadata', routeName: 'MetadataEditor' },
];

function selectHasRatings(state, albumId) {
  const album = selectAlbum(state, albumId);
  return album.score !== null || album.ratedTrackCount > 0;
}

function PlayButtons({ albumId, isFresh }) {
  const hasRatings = useSelector(state => selectHasRatings(state, albumId));
  const restartAlbum = useRestartAlbum();
  const { dismissToast } = useOverlay();

  function handleFreshPress() {
    // A toast can name an earlier rating.
    dismissToast();
    restartAlbum(albumId, { isFresh: true });
  }

  return (
    <>
      <Button
        variant="primary"
        icon="play"
        label="Play"
        onPress={() => restartAlbum(albumId)}
        style={styles.button}
      />
      {hasRatings && !isFresh && (
        <Button
          label="Listen fresh"
          accessibilityHint="Plays the album with your earlier ratings and notes hidden"
          onPress={handleFreshPress}
          style={styles.button}
        />
      )}
    </>
  );
}

export function AlbumActions({ album, isFresh }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const albumId = album.id;
  return (
    <>
      <View style={styles.buttons}>
        {album.missing ? (
          <Button
            variant="primary"
            icon="link"
            label="Link to other files"
            disabled={album.trackIds.length === 0}
            onPress={() => navigation.navigate('LinkFiles', { albumId })}
            style={styles.fullWidthButton}
          />
        ) : (
          <PlayButtons albumId={albumId} isFresh={isFresh} />
        )}
        {isFresh && (
          <Button
            label="End fresh listen"
            onPress={() => dispatch(freshListenEnded(albumId))}
            style={styles.button}
          />
        )}
        <ResumeButton albumId={albumId} style={styles.fullWidthButton} />
      </View>
      <AlbumLinks
        links={LINKS.map(({ label, routeName }) => ({
          label,
          onPress: () => navigation.navigate(routeName, { albumId }),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { minWidth: '48%', flexGrow: 1, paddingHorizontal: 10 },
  fullWidthButton: { width: '100%' },
});
