import { useRef, useState } from 'react';
import {
  Keyboard,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import Animated from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { TrackRating } from '../../components/library/TrackRating';
import { useRequestUnlock } from '../../components/lock/useRequestUnlock';
import { KeyboardSafeView } from '../../components/ui/KeyboardSafeView';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useOverlay } from '../../hooks/useOverlay';
import { useValueChange } from '../../hooks/useValueChange';
import {
  selectCurrentTrackId,
  selectEndedAlbumId,
  selectPlaybackStatus,
} from '../../store/playback/selectors';
import { sizes } from '../../theme/tokens';
import { PlayerTracksSheet } from '../PlayerTracksSheet';
import { TrackSheet } from '../TrackSheet';
import { ArtworkCard } from './ArtworkCard';
import { FullScreenDialog } from './FullScreenDialog';
import { PlaybackFailure } from './PlaybackFailure';
import { PlayerHeader } from './PlayerHeader';
import { RatingLabel } from './RatingLabel';
import { SeekBar } from './SeekBar';
import { TrackHeading } from './TrackHeading';
import { TransportControls } from './TransportControls';
import { useDimming } from './useDimming';
import { CARD_MARGIN, usePlayerLayout } from './usePlayerLayout';

/** Each part selects its own data, so a rating renders only the rating slider. */
export function NowPlaying({
  isOpen,
  isCovered,
  noteScheme,
  onClose,
  onFocusModePress,
}) {
  const { openSheet } = useOverlay();
  const requestUnlock = useRequestUnlock();
  const trackId = useSelector(selectCurrentTrackId);
  // A failure that mounted in the closed player would be announced over its toast.
  const hasFailed = useSelector(
    state => isOpen && selectPlaybackStatus(state) === 'failed',
  );
  const isAlbumEndPending = useSelector(selectEndedAlbumId) !== null;
  // The note keeps the track that it was opened on.
  const [note, setNote] = useState({ isOpen: false, trackId: null });
  if (note.isOpen && !isOpen) {
    setNote({ ...note, isOpen: false });
  }
  const layout = usePlayerLayout(note.isOpen);
  const { dimmer, dimStyle } = useDimming(
    isOpen && !(isCovered || note.isOpen || hasFailed || isAlbumEndPending),
  );
  const { registerInput, setIsTouched, shouldIgnoreTap } = dimmer;
  useAppStateChange(registerInput);

  // The closed player stays mounted, and would keep its scroll offset.
  const scrollViewRef = useRef(null);
  useValueChange(isOpen, () => {
    if (isOpen && layout.isOverflowing) {
      scrollViewRef.current.scrollTo({ y: 0, animated: false });
    }
  });

  async function openNote() {
    if (await requestUnlock()) {
      setNote({ isOpen: true, trackId });
    }
  }

  function closeNote() {
    Keyboard.dismiss();
    setNote({ ...note, isOpen: false });
  }

  const closeNoteBefore = callback => () => {
    closeNote();
    callback();
  };

  const openQueue = () => openSheet(PlayerTracksSheet).then(registerInput);
  const openTrackOptions = () =>
    openSheet(TrackSheet, { trackId, hasAlbumLinks: true }).then(registerInput);

  function handleTouchStart() {
    registerInput();
    return false;
  }

  return (
    <FullScreenDialog
      label="Now Playing"
      isOpen={isOpen}
      isInert={isCovered}
      isSwipeEnabled={!note.isOpen}
      onBack={note.isOpen ? closeNote : onClose}
      onClose={onClose}
      onKeyDown={registerInput}
      onStartShouldSetResponderCapture={handleTouchStart}
    >
      {isOpen && <StatusBar barStyle="light-content" />}
      <KeyboardSafeView
        style={[styles.page, { paddingTop: layout.paddingTop }]}
      >
        <Animated.View style={dimStyle}>
          <PlayerHeader
            onMinimizePress={closeNoteBefore(onClose)}
            onFocusModePress={closeNoteBefore(onFocusModePress)}
          />
        </Animated.View>
        <View style={[styles.card, { height: layout.cardHeight }]}>
          <ArtworkCard
            trackId={trackId}
            artworkSize={layout.artworkSize}
            noteTrackId={note.trackId}
            noteScheme={noteScheme}
            isNoteOpen={note.isOpen}
            onNoteOpen={openNote}
            onNoteClose={closeNote}
          />
        </View>
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          scrollEnabled={layout.isOverflowing}
          contentContainerStyle={{ paddingBottom: layout.paddingBottom }}
          style={styles.fill}
        >
          <View onLayout={layout.handleControlsLayout} style={styles.controls}>
            <TrackHeading
              trackId={trackId}
              width={layout.contentWidth}
              dimStyle={dimStyle}
              onOptionsPress={closeNoteBefore(openTrackOptions)}
            />
            <Animated.View testID="player-controls" style={dimStyle}>
              {hasFailed ? (
                <PlaybackFailure />
              ) : (
                <SeekBar
                  trackId={trackId}
                  shouldIgnoreTap={shouldIgnoreTap}
                  onTouchChange={setIsTouched}
                />
              )}
              <TransportControls
                trackId={trackId}
                isNoteOpen={note.isOpen}
                onNotePress={note.isOpen ? closeNote : openNote}
                onQueuePress={closeNoteBefore(openQueue)}
              />
              <View style={styles.rating}>
                <TrackRating
                  trackId={trackId}
                  heading={<RatingLabel trackId={trackId} />}
                  followsPlayback
                  shouldIgnoreTap={shouldIgnoreTap}
                  onTouchChange={setIsTouched}
                />
              </View>
            </Animated.View>
          </View>
        </ScrollView>
      </KeyboardSafeView>
    </FullScreenDialog>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
  },
  // With the keyboard open, the controls shrink before the card does.
  card: {
    flexShrink: 1,
    marginTop: CARD_MARGIN,
    marginHorizontal: sizes.gutter,
    zIndex: 1,
  },
  controls: { paddingHorizontal: sizes.gutter },
  rating: { marginTop: 4 },
});
