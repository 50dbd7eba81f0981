import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Thumbnail } from '../../components/library/Artwork';
import { Sheet } from '../../components/overlay/Sheet';
import { SheetActions } from '../../components/overlay/SheetButtons';
import { Button } from '../../components/ui/Button';
import { ChipField } from '../../components/ui/Chip';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { selectAlbum } from '../../store/library/entitySelectors';
import { formatCount, formatRating, joinDetails } from '../../utils/format';

const ALBUM_TEXTS = {
  message:
    'It has the same artist and title. The two become one, with every rating and note, until you separate them here.',
  numberWarning: 'The album above plays first.',
  confirmLabel: 'Join albums',
};

const TRACK_TEXTS = {
  message:
    'The track moves there with its rating and notes. Revert to original brings it back.',
  numberWarning: 'Its track number is already on that album.',
  confirmLabel: 'Move track',
};

/** Shows a result of `proposeJoin`, and closes with the decision. */
export function JoinSheet({ proposal, isTrack, onClose }) {
  const { targetId, ownScore, targetScore, hasNumberConflict } = proposal;
  const target = useSelector(state => selectAlbum(state, targetId));
  const [usesOwnScore, setUsesOwnScore] = useState(
    ownScore !== null && targetScore === null,
  );
  const texts = isTrack ? TRACK_TEXTS : ALBUM_TEXTS;

  return (
    <Sheet title="Join this album?">
      <ListRow
        leading={
          <Thumbnail
            artworkUri={target.artworkUri}
            title={target.title}
            size={58}
            isMissing={target.missing}
          />
        }
        title={target.title}
        detail={joinDetails(
          target.missing && 'Missing',
          target.artistName,
          target.year,
          formatCount(target.trackIds.length, 'track'),
        )}
        numberOfLines={2}
      />
      <Text color="textSecondary" style={styles.message}>
        {texts.message}
        {hasNumberConflict && ` ${texts.numberWarning}`}
      </Text>
      {ownScore !== null && ownScore !== targetScore && (
        <ChipField
          label="Album score to use"
          options={[
            {
              value: true,
              label: `${formatRating(ownScore)} from the edited album`,
            },
            {
              value: false,
              label:
                targetScore === null
                  ? 'Calculated from ratings'
                  : `${formatRating(targetScore)} from the album above`,
            },
          ]}
          value={usesOwnScore}
          onChange={setUsesOwnScore}
          style={styles.choice}
        />
      )}
      <SheetActions>
        <Button
          variant="primary"
          label={texts.confirmLabel}
          onPress={() => onClose({ targetId, usesOwnScore })}
        />
        {!isTrack && (
          <Button
            label="Save without joining"
            onPress={() => onClose({ targetId, staysSeparate: true })}
          />
        )}
        <Button
          variant={isTrack ? 'secondary' : 'plain'}
          label="Cancel"
          onPress={() => onClose()}
        />
      </SheetActions>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: 8 },
  choice: { marginTop: 18 },
});
