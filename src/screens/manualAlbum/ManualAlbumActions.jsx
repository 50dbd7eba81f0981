import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useRunProtectedAction } from '../../components/lock/useRunProtectedAction';
import { Button } from '../../components/ui/Button';
import { useOverlay } from '../../hooks/useOverlay';
import { selectAlbum } from '../../store/library/entitySelectors';
import { overrideAlbumScore } from '../../store/ratings/thunks';
import { OverrideSheet } from '../scoring/OverrideSection';
import { LogListenSheet } from './LogListenSheet';

/** The buttons of the Album page, where there is nothing to play. */
export function ManualAlbumActions({ albumId }) {
  const navigation = useNavigation();
  const runProtectedAction = useRunProtectedAction();
  const { openSheet } = useOverlay();
  const album = useSelector(state => selectAlbum(state, albumId));

  async function handleScorePress() {
    const manualScore = await openSheet(OverrideSheet, {
      album,
      confirmLabel: 'Save score',
    });
    if (manualScore !== undefined) {
      runProtectedAction(overrideAlbumScore({ albumId, manualScore }));
    }
  }

  return (
    <View style={styles.buttons}>
      <Button
        variant="primary"
        label={album.isOverridden ? 'Change score' : 'Score album'}
        onPress={handleScorePress}
        style={styles.mainButton}
      />
      <Button
        label="Log a listen"
        onPress={() => openSheet(LogListenSheet, { albumId })}
        style={styles.button}
      />
      <Button
        label="Edit album"
        onPress={() => navigation.navigate('ManualAlbum', { albumId })}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  mainButton: { flexBasis: '100%' },
  button: { flexGrow: 1 },
});
