import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { useOverlay } from '../../hooks/useOverlay';
import { useRunAction } from '../../hooks/useRunAction';
import { selectAlbum } from '../../store/library/entitySelectors';
import { playerMinimized } from '../../store/playback/playbackSlice';
import { playAlbum } from '../../store/playback/thunks';
import { useTheme } from '../../theme/ThemeContext';

export function AlbumEndActions({ albumId, style }) {
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const playId = useSelector(state => state.playback.playId);
  const navigation = useNavigation();
  const runAction = useRunAction();
  // The sheet can open above others, which would cover the destination.
  const { closeSheets } = useOverlay();
  const artistId = useSelector(state => selectAlbum(state, albumId)?.artistId);

  function navigateTo(...route) {
    closeSheets();
    dispatch(playerMinimized());
    navigation.navigate(...route);
  }

  function handlePickPress() {
    navigateTo('PickAlbum', { playId }, { pop: true });
  }

  function handleReplayPress() {
    closeSheets();
    runAction(playAlbum({ albumId }));
  }

  return (
    <View style={[styles.actions, { borderColor: colors.border }, style]}>
      <ListRow
        hasChevron
        icon="note"
        title="Write about this listen"
        onPress={() => navigateTo('Note', { albumId })}
      />
      <Button variant="primary" label="Pick album" onPress={handlePickPress} />
      <View style={styles.buttonRow}>
        <Button
          label="Go to artist"
          onPress={() => navigateTo('Artist', { artistId })}
          style={styles.button}
        />
        <Button
          label="Replay"
          onPress={handleReplayPress}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { borderTopWidth: 1 },
  buttonRow: { flexDirection: 'row', gap: 8, marginTop: 8 },
  button: { flex: 1 },
});
