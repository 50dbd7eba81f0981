import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { TouchableRow } from '../../components/ui/Touchable';
import { useOverlay } from '../../hooks/useOverlay';
import { useRunAction } from '../../hooks/useRunAction';
import { selectAlbum } from '../../store/library/entitySelectors';
import { playerMinimized } from '../../store/playback/playbackSlice';
import { playAlbum } from '../../store/playback/thunks';
import { useTheme } from '../../theme/ThemeContext';
import { CONTROL_MAX_FONT_SCALE } from '../../theme/tokens';

// The actions do not scroll, so larger text would leave the tracks no height.
const TEXT_PROPS = { maxFontSizeMultiplier: CONTROL_MAX_FONT_SCALE };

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
      <TouchableRow
        onPress={() => navigateTo('Note', { albumId })}
        style={styles.noteRow}
      >
        <Icon name="note" />
        <Text {...TEXT_PROPS} variant="rowTitle" style={styles.fill}>
          Write about this listen
        </Text>
        <Icon name="chevronRight" size={16} color="control" />
      </TouchableRow>
      <Button
        {...TEXT_PROPS}
        variant="primary"
        label="Pick album"
        onPress={handlePickPress}
      />
      <View style={styles.buttonRow}>
        <Button
          {...TEXT_PROPS}
          label="Go to artist"
          onPress={() => navigateTo('Artist', { artistId })}
          style={styles.fill}
        />
        <Button
          {...TEXT_PROPS}
          label="Replay"
          onPress={handleReplayPress}
          style={styles.fill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { borderTopWidth: 1 },
  buttonRow: { flexDirection: 'row', gap: 8, marginTop: 8 },
  noteRow: { minHeight: 52 },
  fill: { flex: 1 },
});
