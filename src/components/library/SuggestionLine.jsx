import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSuggestions } from '../../hooks/useSuggestions';
import { sizes } from '../../theme/tokens';
import { formatCount } from '../../utils/format';
import { Icon } from '../ui/Icon';
import { Caption } from '../ui/Text';
import { TouchableRow } from '../ui/Touchable';

function getMessage(suggestions, albumId) {
  if (albumId === undefined) {
    return suggestions.length > 0
      ? `${formatCount(suggestions.length, 'change')} to review`
      : null;
  }
  if (suggestions.some(suggestion => suggestion.albumId === albumId)) {
    return 'Similar music is on this device';
  }
  return suggestions.some(suggestion => suggestion.newAlbumId === albumId)
    ? 'This may be music you rated before'
    : null;
}

/** A link to Review changes while the library, or the album `albumId`, has a suggestion; else `fallback`. */
export function SuggestionLine({ albumId, fallback = null, style }) {
  const navigation = useNavigation();
  const message = getMessage(useSuggestions() ?? [], albumId);
  return message === null ? (
    fallback
  ) : (
    <TouchableRow
      aria-label={`${message}. Review changes`}
      onPress={() => navigation.navigate('ReviewChanges', { albumId })}
      style={[styles.line, style]}
    >
      <Icon name="link" size={16} color="textSecondary" />
      <Caption style={styles.message}>{message}</Caption>
      <Icon name="chevronRight" size={16} color="control" />
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: sizes.touchTarget, gap: 8 },
  message: { flex: 1 },
});
