import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useRunAction } from '../../hooks/useRunAction';
import { useTrackMetadata } from '../../hooks/useTrackMetadata';
import {
  selectHasMultipleDiscs,
  selectIsTrackUnavailable,
} from '../../store/library/entitySelectors';
import { selectAbbreviatedTitle } from '../../store/library/titleSelectors';
import {
  selectPreviewTrackId,
  togglePreview,
} from '../../store/playback/preview';
import { selectLastRatedTrackId } from '../../store/ratings/selectors';
import { useTheme } from '../../theme/ThemeContext';
import { radii, typography } from '../../theme/tokens';
import { describeAvailability, formatTrackNumber } from '../../utils/format';
import { TrackRating } from '../library/TrackRating';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Caption, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The height at the default text size. */
export const TRACK_RATING_ROW_HEIGHT = 108;

const MAX_TITLE_LINE_COUNT = 2;

function PreviewButton({ trackId, title }) {
  const { colors } = useTheme();
  const runAction = useRunAction();
  const isActive = useSelector(
    state => selectPreviewTrackId(state) === trackId,
  );
  return (
    <Touchable
      aria-label={`${isActive ? 'Stop the' : 'Hear a'} reminder of ${title}`}
      onPress={() => runAction(togglePreview(trackId))}
      style={styles.previewButton}
    >
      <View
        style={[
          styles.previewIcon,
          isActive && { backgroundColor: colors.textPrimary },
        ]}
      >
        <Icon
          name={isActive ? 'pause' : 'play'}
          size={16}
          color={isActive ? 'background' : 'textSecondary'}
        />
      </View>
    </Touchable>
  );
}

/** While `isNarrowed` by the Clear button it keeps its line count, so that no scale moves. */
function TrackTitle({ title, isNarrowed }) {
  const { fontScale } = useWindowDimensions();
  const [lineCount, setLineCount] = useState(MAX_TITLE_LINE_COUNT);
  const lineHeight = typography.rowTitle.lineHeight * fontScale;

  function handleLayout({ nativeEvent: { layout } }) {
    if (!isNarrowed) {
      setLineCount(layout.height > 1.5 * lineHeight ? MAX_TITLE_LINE_COUNT : 1);
    }
  }

  return (
    <Text
      variant="rowTitle"
      numberOfLines={isNarrowed ? lineCount : MAX_TITLE_LINE_COUNT}
      onLayout={handleLayout}
      style={styles.title}
    >
      {title}
    </Text>
  );
}

/** A track with its numbered scale and its reminder. The list calls `useStopPreviewOnUnmount`. */
export function TrackRatingRow({ trackId }) {
  const { colors } = useTheme();
  const track = useTrackMetadata(trackId);
  const title = useSelector(state => selectAbbreviatedTitle(state, trackId));
  const hasMultipleDiscs = useSelector(state =>
    selectHasMultipleDiscs(state, track?.albumId),
  );
  const isLastRated = useSelector(
    state => selectLastRatedTrackId(state) === trackId,
  );
  const isUnavailable = useSelector(state =>
    selectIsTrackUnavailable(state, track),
  );
  if (track === null) {
    return null;
  }
  return (
    <View style={[styles.row, { borderColor: colors.border }]}>
      <View style={styles.content}>
        <TrackRating
          isCompact
          trackId={trackId}
          label={`Rating for ${track.title}`}
          canClear={isLastRated}
          heading={
            <View style={styles.heading}>
              <Caption style={styles.number}>
                {formatTrackNumber(track, hasMultipleDiscs)}
              </Caption>
              <TrackTitle title={title} isNarrowed={isLastRated} />
              {track.excluded && <Badge label="Excluded" />}
              {isUnavailable && !track.excluded && (
                <Badge label={describeAvailability(track)} />
              )}
            </View>
          }
          accessory={
            !track.missing && (
              <PreviewButton trackId={trackId} title={track.title} />
            )
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: 8, borderTopWidth: 1 },
  // The header's touch targets are taller than its text.
  content: { marginTop: -8 },
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 6,
    paddingTop: 20,
  },
  number: { minWidth: 20 },
  title: { flexShrink: 1, minWidth: 0 },
  previewButton: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  previewIcon: { padding: 7, borderRadius: radii.capsule },
});
