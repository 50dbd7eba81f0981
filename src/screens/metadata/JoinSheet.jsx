import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Sheet } from '../../components/overlay/Sheet';
import { SheetActions } from '../../components/overlay/SheetButtons';
import { Button } from '../../components/ui/Button';
import { ChipField } from '../../components/ui/Chip';
import { Icon } from '../../components/ui/Icon';
import { ListHeading } from '../../components/ui/ListHeading';
import { Text } from '../../components/ui/Text';
import { formatRating } from '../../utils/format';
import { NamesakeRow } from './NamesakeRow';

const ALBUM_TEXTS = {
  message:
    'It has the same artist and title. The two become one, with every rating and note, until you separate them here.',
  numberWarning: 'The album you are editing plays last.',
  confirmLabel: 'Join albums',
  separateLabel: 'Save without joining',
};

const TRACK_TEXTS = {
  message:
    'The track moves there with its rating and notes. Revert to original brings it back.',
  numberWarning: 'Its track number is already on that album.',
  confirmLabel: 'Move track',
  separateLabel: 'Start a new album',
};

/** Shows a result of `proposeJoin`, and closes with the decision. */
export function JoinSheet({ proposal, albumId, isTrack, onClose }) {
  const options = [proposal, ...(proposal.alternatives ?? [])];
  const [selectedOption, setSelectedOption] = useState(proposal);
  const { targetId, ownScore, targetScore, hasNumberConflict } = selectedOption;
  const [scoreChoice, setScoreChoice] = useState(null);
  const usesOwnScore =
    scoreChoice ?? (ownScore !== null && targetScore === null);
  const texts = isTrack ? TRACK_TEXTS : ALBUM_TEXTS;

  return (
    <Sheet
      title={options.length > 1 ? 'Join which album?' : 'Join this album?'}
    >
      {options.map(option => (
        <NamesakeRow
          key={option.targetId}
          albumId={option.targetId}
          {...(options.length > 1 && {
            role: 'radio',
            'aria-checked': option === selectedOption,
            trailing: option === selectedOption && (
              <Icon name="check" size={18} />
            ),
            onPress: () => setSelectedOption(option),
          })}
        />
      ))}
      {!isTrack && (
        <>
          <ListHeading>The album you are editing</ListHeading>
          <NamesakeRow albumId={albumId} />
        </>
      )}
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
          onChange={setScoreChoice}
          style={styles.choice}
        />
      )}
      <SheetActions>
        <Button
          variant="primary"
          label={texts.confirmLabel}
          onPress={() => onClose({ targetId, usesOwnScore })}
        />
        {(!isTrack || proposal.isByOtherArtist) && (
          <Button
            label={texts.separateLabel}
            onPress={() => onClose({ targetId, staysSeparate: true })}
          />
        )}
        <Button
          variant={isTrack && !proposal.isByOtherArtist ? 'secondary' : 'plain'}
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
