import { StyleSheet, View } from 'react-native';
import {
  describeComputedScore,
  useOverrideActions,
} from '../../components/scoring/useOverrideActions';
import { Button } from '../../components/ui/Button';
import { Section } from '../../components/ui/Section';
import { Caption } from '../../components/ui/Text';

export function OverrideSection({ album }) {
  const { editOverride, clearOverride } = useOverrideActions(album.id);
  return (
    <Section title="Override" isFirst>
      <Caption>
        {album.isOverridden
          ? `Your own score is used everywhere. ${describeComputedScore(album)}.`
          : 'When an album is more, or less, than its tracks, give it a score of your own.'}
      </Caption>
      <View style={styles.buttons}>
        <Button
          label={album.isOverridden ? 'Change override' : 'Override score'}
          onPress={() => editOverride()}
          style={styles.button}
        />
        {album.isOverridden && (
          <Button
            label="Clear override"
            onPress={clearOverride}
            style={styles.button}
          />
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    marginTop: 12,
    marginBottom: 6,
  },
  button: { flexGrow: 1 },
});
