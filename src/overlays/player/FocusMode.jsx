import { useEffect, useRef, useState } from 'react';
import {
  Pressable,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { Artwork } from '../../components/library/Artwork';
import { Label, Text } from '../../components/ui/Text';
import { useTabBarOffset } from '../../hooks/useBottomClearance';
import { fonts, sizes } from '../../theme/tokens';
import { FullScreenDialog } from './FullScreenDialog';

const ARTWORK_HEIGHT_FRACTION = 0.7;
const HINT_TIMEOUT_MS = 2000;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

export function FocusMode({ track, isOpen, onClose }) {
  const { width, height } = useWindowDimensions();
  const bottom = useTabBarOffset();
  const contentRef = useRef(null);
  const [isHintVisible, setIsHintVisible] = useState(false);

  // The Escape key reaches the dialog only from a focused element inside it.
  useEffect(() => {
    contentRef.current.focus();
  }, []);
  useEffect(() => {
    if (!isHintVisible) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => setIsHintVisible(false),
      HINT_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isHintVisible]);

  return (
    <FullScreenDialog
      fadesIn
      label="Focus mode"
      isOpen={isOpen}
      onClose={onClose}
    >
      <StatusBar animated hidden={isOpen} />
      <Pressable
        ref={contentRef}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        accessibilityHint="Leaves focus mode"
        onAccessibilityAction={onClose}
        onAccessibilityTap={onClose}
        onPress={() => setIsHintVisible(true)}
        style={styles.content}
      >
        <Artwork
          artworkUri={track.artworkUri}
          title={track.albumTitle}
          artistName={track.artistName}
          size={Math.min(width, height * ARTWORK_HEIGHT_FRACTION)}
          radius={0}
        />
        <Text variant="sectionTitle" numberOfLines={3} style={styles.title}>
          {track.title}
        </Text>
        {isHintVisible && (
          <Label style={[styles.hint, { bottom }]}>Swipe down to leave</Label>
        )}
      </Pressable>
    </FullScreenDialog>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 28,
    outlineWidth: 0,
  },
  // The height of three lines, so that a track change does not shift the artwork.
  title: {
    minHeight: 84,
    paddingHorizontal: sizes.gutter,
    fontFamily: fonts.regular,
    textAlign: 'center',
  },
  hint: { position: 'absolute' },
});
