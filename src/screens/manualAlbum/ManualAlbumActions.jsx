import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useOverrideActions } from '../../components/scoring/useOverrideActions';
import { Button } from '../../components/ui/Button';
import { useOverlay } from '../../hooks/useOverlay';
import { selectAlbum } from '../../store/library/entitySelectors';
import { LogListenSheet } from './LogListenSheet';

/** The buttons of the Album page for a manual album. */
export function ManualAlbumActions({ albumId }) {
  const navigation = useNavigation();
  const { openSheet } = useOverlay();
  const album = useSelector(state => selectAlbum(state, albumId));
  const { editOverride } = useOverrideActions(albumId);

  return (
    <View style={styles.buttons}>
      <Button
        variant="primary"
        label={album.isOverridden ? 'Change score' : 'Score album'}
        onPress={() => editOverride({ confirmLabel: 'Save score' })}
        style={styles.mainButton}
      />
      {album.trackIds.length > 0 && (
        <Button
          label="Rate tracks"
          onPress={() => navigation.navigate('RateTracks', { albumId })}
          style={styles.button}
        />
      )}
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
