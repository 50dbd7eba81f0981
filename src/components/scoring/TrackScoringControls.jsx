import { StyleSheet, View } from 'react-native';
import { useTrackMetadata } from '../../hooks/useTrackMetadata';
import { updateTrackScoring } from '../../store/ratings/thunks';
import { useRunProtectedAction } from '../lock/useRunProtectedAction';
import { ChipGroup } from '../ui/Chip';
import { SwitchRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { TRACK_KIND_OPTIONS } from './trackKinds';

export function TrackScoringFields({ trackId }) {
  const runProtectedAction = useRunProtectedAction();
  const track = useTrackMetadata(trackId);

  const saveChanges = changes =>
    runProtectedAction(updateTrackScoring({ trackId, ...changes }));

  return (
    track && (
      <>
        <View style={styles.kind}>
          <Text variant="rowTitle" aria-hidden>
            Kind
          </Text>
          <ChipGroup
            label="Kind"
            options={TRACK_KIND_OPTIONS}
            value={track.kind}
            onChange={kind => saveChanges({ kind })}
          />
        </View>
        <SwitchRow
          title="Exclude from score"
          detail="It won’t count as unrated either"
          value={track.excluded}
          onChange={excluded => saveChanges({ excluded })}
        />
      </>
    )
  );
}

export function TrackScoringControls({ trackId }) {
  return (
    <Section title="Scoring">
      <TrackScoringFields trackId={trackId} />
    </Section>
  );
}

const styles = StyleSheet.create({
  kind: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
