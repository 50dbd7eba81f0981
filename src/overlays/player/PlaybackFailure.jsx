import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/ui/Button';
import { ErrorText } from '../../components/ui/TextField';
import { skipFailedTrack } from '../../store/playback/thunks';

export function PlaybackFailure({ isMissing }) {
  const dispatch = useDispatch();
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
