import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmationSheet } from '../../components/overlay/ConfirmationSheet';
import { ListRow, SwitchRow } from '../../components/ui/ListRow';
import { formatCount, formatRating } from '../../utils/format';
import { FIELD_LABELS, formatFieldText } from './MetadataField';

function listEffects(
  { values, originals, discardedScore, joinedAlbums = [], movedTrackCount = 0 },
  isTrack,
) {
  return [
    ...Object.keys(values)
      // A track's year belongs to its album.
      .filter(name => !(isTrack && name === 'year'))
      .filter(name => values[name] !== originals[name])
      .map(name => ({
        title: formatFieldText(name, originals[name]),
        detail: `${FIELD_LABELS[name]}, instead of ${formatFieldText(name, values[name])}`,
      })),
    ...joinedAlbums.map(({ title }) => ({
      title,
      detail: 'Its own album again',
    })),
    movedTrackCount > 0 && {
      title: `${formatCount(movedTrackCount, 'track')} you moved here`,
      detail: 'Back on the original album',
    },
    discardedScore !== null && {
      title: `Your album score of ${formatRating(discardedScore)} is dropped`,
      detail: `“${values.album ?? values.title}” will have no tracks left`,
    },
  ].filter(Boolean);
}

/** Lists what a revert changes. Closes with `{ includesTracks }` when confirmed. */
export function RevertSheet({ metadata, isTrack, onClose }) {
  const { editedTrackCount = 0, isEdited } = metadata;
  const [includesTracks, setIncludesTracks] = useState(!isEdited);
  return (
    <ConfirmationSheet
      title="Revert to original?"
      message="Ratings and notes are kept."
      details={
        <View style={styles.effects}>
          {listEffects(metadata, isTrack).map((effect, index) => (
            <ListRow key={index} numberOfLines={2} {...effect} />
          ))}
          {editedTrackCount > 0 && (
            <SwitchRow
              title={`Revert ${formatCount(editedTrackCount, 'edited track')}${isEdited ? ' too' : ''}`}
              detail="Titles, artists, numbers and kinds"
              value={includesTracks}
              onChange={setIncludesTracks}
            />
          )}
        </View>
      }
      confirmLabel="Revert"
      onClose={isConfirmed => onClose(isConfirmed && { includesTracks })}
    />
  );
}

const styles = StyleSheet.create({
  effects: { marginTop: 10 },
});
