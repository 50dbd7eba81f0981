import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { Thumbnail } from '../../components/library/Artwork';
import { useAlbumPressProps } from '../../components/library/useAlbumPressProps';
import { Caption, Label, Text } from '../../components/ui/Text';
import { TouchableRow } from '../../components/ui/Touchable';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { MAX_PICK_COUNT } from '../../lib/picks/pickAlbums';
import { selectAlbum } from '../../store/library/entitySelectors';
import { radii } from '../../theme/tokens';
import { clampNumber } from '../../utils/numbers';

// The height of everything on the screen but the covers.
const FIXED_CONTENT_HEIGHT = 326;
const MIN_COVER_SIZE = 84;
const MAX_COVER_SIZE = 132;

// A no-break space keeps each number on the line of its unit.
const bindUnits = text => text.replace(/(\d) /g, '$1\u00a0');

/** Takes one result of `pickAlbums`. The covers shrink so that all picks fit the window. */
export function PickRow({ albumId, albumListId, reason, detail }) {
  const { top, bottom } = useSafeAreaInsets();
  const availableHeight =
    useWindowDimensions().height - top - bottom - FIXED_CONTENT_HEIGHT;
  const coverSize = clampNumber(
    Math.floor(availableHeight / MAX_PICK_COUNT),
    MIN_COVER_SIZE,
    MAX_COVER_SIZE,
  );
  const isLargeText = useIsLargeText();
  const pressProps = useAlbumPressProps(albumId, albumListId);
  const album = useSelector(state => selectAlbum(state, albumId));
  return (
    album && (
      <TouchableRow
        {...pressProps}
        style={isLargeText ? styles.textOnlyRow : styles.row}
      >
        <Thumbnail
          artworkUri={album.artworkUri}
          title={album.title}
          artistName={album.artistName}
          radius={radii.artwork}
          size={coverSize}
        />
        <View style={styles.texts}>
          <Label numberOfLines={2}>{reason}</Label>
          <Text
            variant={coverSize > MIN_COVER_SIZE ? 'sectionTitle' : 'rowScore'}
            numberOfLines={2}
          >
            {album.title}
          </Text>
          <Caption numberOfLines={2}>{bindUnits(detail)}</Caption>
        </View>
      </TouchableRow>
    )
  );
}

const styles = StyleSheet.create({
  row: { gap: 16 },
  textOnlyRow: { paddingVertical: 8 },
  texts: { flex: 1, gap: 2 },
});
