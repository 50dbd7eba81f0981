import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/ui/Button';
import { ErrorText } from '../../components/ui/TextField';
import { selectCurrentTrack } from '../../store/playback/selectors';
import { skipFailedTrack } from '../../store/playback/thunks';

export function PlaybackFailure() {
  const dispatch = useDispatch();
  const isMissing = useSelector(state => selectCurrentTrack(state)?.missing);
  return (
    <View style={styles.row}>
      <View style={styles.message}>
        <ErrorText>
          {isMissing
            ? 'This track is no longer on this device.'
            : 'This track can’t be played.'}
        </ErrorText>
      </View>
      <Button
        label="Skip"
        onPress={() => dispatch(skipFailedTrack())}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  message: { flex: 1 },
  button: { paddingHorizontal: 24 },
});
