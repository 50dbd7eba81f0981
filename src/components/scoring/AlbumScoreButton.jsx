import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectAlbum } from '../../store/library/entitySelectors';
import { sizes } from '../../theme/tokens';
import { formatAlbumScore } from '../../utils/format';
import { Text } from '../ui/Text';
import { TouchableRow } from '../ui/Touchable';
import { useOverrideActions } from './useOverrideActions';

function selectScoreText(state, albumId) {
  const album = selectAlbum(state, albumId);
  return album === null || album.score === null
    ? null
    : formatAlbumScore(album);
}

/** The album's score, if it has one, which opens its override. */
export function AlbumScoreButton({ albumId, ...textProps }) {
  const scoreText = useSelector(state => selectScoreText(state, albumId));
  const { editOverride } = useOverrideActions(albumId);
  return (
    scoreText !== null && (
      <TouchableRow
        aria-label={`Album score ${scoreText}`}
        accessibilityHint="Overrides the score"
        onPress={() => editOverride({ offersClear: true })}
        style={styles.button}
      >
        <Text {...textProps}>{scoreText}</Text>
      </TouchableRow>
    )
  );
}

const styles = StyleSheet.create({
  // The touch target is taller than the text, and adds no height to its row.
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -4,
    paddingVertical: 4,
  },
});
