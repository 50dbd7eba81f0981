import { StyleSheet, View } from 'react-native';
import { ConfirmationSheet } from '../../components/overlay/ConfirmationSheet';
import { ListRow } from '../../components/ui/ListRow';
import { formatCount } from '../../utils/format';
import { FIELD_LABELS, formatFieldText } from './MetadataField';

const EFFECT_LABELS = { ...FIELD_LABELS, year: 'Year of the whole album' };

function listEffects({
  values,
  originals,
  joinedAlbums = [],
  movedTrackCount = 0,
}) {
  return [
    ...Object.keys(values)
      .filter(name => values[name] !== originals[name])
      .map(name => ({
        title: formatFieldText(name, originals[name]),
        detail: `${EFFECT_LABELS[name]}, instead of ${formatFieldText(name, values[name])}`,
      })),
    ...joinedAlbums.map(({ title }) => ({
      title,
      detail: 'Its own album again',
    })),
    movedTrackCount > 0 && {
      title: `${formatCount(movedTrackCount, 'track')} you moved here`,
      detail: 'Back on the original album',
    },
  ].filter(Boolean);
}

/** Lists what a revert changes. Closes with true when confirmed. */
export function RevertSheet({ metadata, onClose }) {
  return (
    <ConfirmationSheet
      title="Revert to original?"
      message="Ratings and notes are kept."
      details={
        <View style={styles.effects}>
          {listEffects(metadata).map((effect, index) => (
            <ListRow key={index} numberOfLines={2} {...effect} />
          ))}
        </View>
      }
      confirmLabel="Revert"
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  effects: { marginTop: 10 },
});
