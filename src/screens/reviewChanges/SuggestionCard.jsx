import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Thumbnail } from '../../components/library/Artwork';
import { useRunProtectedAction } from '../../components/lock/useRunProtectedAction';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Caption, Label, Text } from '../../components/ui/Text';
import { TouchableRow } from '../../components/ui/Touchable';
import { useOverlay } from '../../hooks/useOverlay';
import { getAlbumTitle, getTrackTitle } from '../../lib/library/overrides';
import { selectAlbum } from '../../store/library/entitySelectors';
import { selectSuggestionDetails } from '../../store/link/selectors';
import { rejectSuggestion, undoRejection } from '../../store/link/thunks';
import { LOCKED } from '../../store/lock/guards';
import { useTheme } from '../../theme/ThemeContext';
import { describeAvailability, joinDetails } from '../../utils/format';
import { useLinkFiles } from '../linkFiles/useLinkFiles';
import {
  formatAlbumFacts,
  formatCarryOver,
  formatEvidence,
  formatSongFacts,
} from './suggestionText';

function MusicSummary({ label, isAlbum, album, track, hasNamesake }) {
  const { artistName, year } =
    useSelector(state => selectAlbum(state, album.id)) ?? {};
  const albumTitle = getAlbumTitle(album);
  return (
    <View style={styles.summary}>
      <Thumbnail
        artworkUri={album.artworkUri}
        title={albumTitle}
        size={56}
        isMissing={track?.missing}
      />
      <View style={styles.texts}>
        <Label>{label}</Label>
        <Text variant="rowTitle" numberOfLines={2}>
          {isAlbum ? albumTitle : getTrackTitle(track)}
        </Text>
        {isAlbum && (
          <Caption numberOfLines={1}>{joinDetails(artistName, year)}</Caption>
        )}
        <Caption numberOfLines={2}>
          {isAlbum
            ? formatAlbumFacts(album, track, hasNamesake)
            : formatSongFacts(albumTitle, track)}
        </Caption>
      </View>
    </View>
  );
}

export function SuggestionCard({ suggestion }) {
  const navigation = useNavigation();
  const runAction = useRunProtectedAction();
  const linkFiles = useLinkFiles();
  const { showToast } = useOverlay();
  const [isLinking, setIsLinking] = useState(false);
  const { colors } = useTheme();
  const details = useSelector(state =>
    selectSuggestionDetails(state, suggestion),
  );
  if (details === null || details === LOCKED) {
    return null;
  }
  const { isAlbum, pairs } = suggestion;
  const { album, newAlbum, track, newTrack } = details;
  const hasNamesake = album.sortKey === newAlbum.sortKey;
  const buttonStyle = [styles.button, { backgroundColor: colors.background }];

  const openPairs = () =>
    navigation.navigate(
      'LinkFiles',
      isAlbum
        ? { albumId: album.id, newId: newAlbum.id, isSuggestion: true }
        : { trackId: track.id, newId: newTrack.id, isSuggestion: true },
    );

  async function handleAcceptPress() {
    setIsLinking(true);
    await linkFiles(isAlbum ? suggestion : { pairs });
    setIsLinking(false);
  }

  async function handleRejectPress() {
    const { isSuccess, result } = await runAction(rejectSuggestion(suggestion));
    if (isSuccess) {
      showToast('Kept apart', {
        label: 'Undo',
        onPress: () => runAction(undoRejection(result)),
      });
    }
  }

  return (
    <Card style={styles.card}>
      <MusicSummary
        label={describeAvailability({
          missing: true,
          isManual: track?.manualTrack ?? true,
        })}
        isAlbum={isAlbum}
        album={album}
        track={track}
        hasNamesake={hasNamesake}
      />
      <MusicSummary
        label="New"
        isAlbum={isAlbum}
        album={newAlbum}
        track={newTrack}
        hasNamesake={hasNamesake}
      />
      <TouchableRow
        accessibilityHint="Check the pairs"
        onPress={openPairs}
        style={styles.evidence}
      >
        <View style={styles.texts}>
          <Caption>{formatEvidence(suggestion, details)}</Caption>
          <Caption>{formatCarryOver(details)}</Caption>
        </View>
        <Icon name="chevronRight" size={16} color="control" />
      </TouchableRow>
      <View style={styles.buttons}>
        <Button
          label={isAlbum ? 'Same album' : 'Same song'}
          isBusy={isLinking}
          onPress={details.hasConflict ? openPairs : handleAcceptPress}
          style={buttonStyle}
        />
        <Button
          label="Keep apart"
          disabled={isLinking}
          onPress={handleRejectPress}
          style={buttonStyle}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, marginTop: 12 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 1 },
  evidence: { minHeight: 44 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
