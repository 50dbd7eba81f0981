import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector, useStore } from 'react-redux';
import { Sheet } from '../components/overlay/Sheet';
import { SheetList } from '../components/overlay/SheetList';
import {
  TRACK_RATING_ROW_HEIGHT,
  TrackRatingRow,
} from '../components/player/TrackRatingRow';
import { useStopPreviewOnUnmount } from '../components/player/useStopPreviewOnUnmount';
import { Label } from '../components/ui/Text';
import { useTabBarOffset } from '../hooks/useBottomClearance';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { selectAlbum } from '../store/library/entitySelectors';
import { durations } from '../theme/motion';
import { sizes } from '../theme/tokens';
import { AlbumEndActions } from './albumEnd/AlbumEndActions';
import { AlbumEndHeading } from './albumEnd/AlbumEndHeading';
import {
  RATING_CHANGE_ROW_HEIGHT,
  RatingChangeRow,
} from './albumEnd/RatingChangeRow';
import { ScoreComparison } from './albumEnd/ScoreComparison';
import { selectAlbumEndContent } from './albumEnd/selectAlbumEndContent';

const SCORES_ITEM = { id: 'scores', type: 'scores' };
const HEADING_ITEM = { id: 'heading', type: 'heading' };

// Upper bounds at the default text size. The second leaves room for one open scale.
const FIXED_CONTENT_HEIGHT = 370;
const COMPARISON_HEIGHT = 160;
const HEADING_HEIGHT = 36;

const getItemType = item => item.type;

const prependItem = (item, items) => (items.length > 0 ? [item, ...items] : []);

const estimateHeight = ({ changeItems, unratedItems }) =>
  FIXED_CONTENT_HEIGHT +
  (changeItems.length > 0 ? COMPARISON_HEIGHT : 0) +
  changeItems.length * RATING_CHANGE_ROW_HEIGHT +
  (unratedItems.length > 0 ? HEADING_HEIGHT : 0) +
  unratedItems.length * TRACK_RATING_ROW_HEIGHT;

/** Runs from 0 to 1 once the sheet has risen. */
function useRevealProgress() {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withDelay(
        durations.reveal,
        withTiming(1, { duration: durations.reveal }),
      ),
    );
  }, [progress]);
  return progress;
}

/** Returns the ref of a FlashList, which scrolls until the scale at `index` is in view. */
function useScrollToScale(index) {
  const listRef = useRef(null);
  const { fontScale } = useWindowDimensions();
  useEffect(() => {
    const list = listRef.current;
    if (list === null || index < 0) {
      return;
    }
    const rowHeight = TRACK_RATING_ROW_HEIGHT * Math.max(1, fontScale);
    const offset =
      list.getLayout(index).y -
      Math.max(0, list.getWindowSize().height - rowHeight);
    if (offset > list.getAbsoluteLastScrollOffset()) {
      list.scrollToOffset({ offset, animated: true });
    }
  }, [fontScale, index]);
  return listRef;
}

// It keeps its line when the last track is rated, so that no scale moves.
function UnratedHeading({ albumId }) {
  const isFullyRated = useSelector(state => {
    const album = selectAlbum(state, albumId);
    return album?.ratedTrackCount === album?.includedTrackCount;
  });
  return (
    <Label role="heading" style={styles.heading}>
      {isFullyRated ? 'All rated' : 'Still unrated'}
    </Label>
  );
}

export function AlbumEndSheet({ albumId }) {
  const store = useStore();
  const currentTime = useCurrentTime('day');
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const bottomOffset = useTabBarOffset();
  const revealProgress = useRevealProgress();
  // Read once, so that a scale stays in place after its first rating.
  const [content] = useState(() =>
    selectAlbumEndContent(store.getState(), albumId, currentTime),
  );
  const [adjustedTrackId, setAdjustedTrackId] = useState(null);
  useStopPreviewOnUnmount();

  const { changeItems, unratedItems, minRating } = content;
  const items = [
    ...prependItem(SCORES_ITEM, changeItems),
    ...prependItem(HEADING_ITEM, unratedItems),
  ].map(item =>
    item.id === adjustedTrackId ? { ...item, type: 'scale' } : item,
  );
  const listRef = useScrollToScale(
    items.findIndex(({ id }) => id === adjustedTrackId),
  );
  // At full height only the rows scroll, so the buttons stay in view.
  const isFullHeight =
    items.length > 0 &&
    estimateHeight(content) * Math.max(1, fontScale) >
      height - insets.top - insets.bottom;

  function renderContent({ id, type, oldRating }) {
    switch (type) {
      case 'scores':
        return (
          <ScoreComparison albumId={albumId} revealProgress={revealProgress} />
        );
      case 'heading':
        return <UnratedHeading albumId={albumId} />;
      case 'scale':
        return <TrackRatingRow trackId={id} />;
      default:
        return (
          <RatingChangeRow
            trackId={id}
            oldRating={oldRating}
            minRating={minRating}
            revealProgress={revealProgress}
            onPress={() => setAdjustedTrackId(id)}
          />
        );
    }
  }

  return (
    <Sheet label="End of album" isFullHeight={isFullHeight}>
      <AlbumEndHeading
        albumId={albumId}
        hasComparison={changeItems.length > 0}
      />
      <View style={[styles.list, isFullHeight && styles.fill]}>
        <SheetList
          ref={listRef}
          isVirtualized={isFullHeight}
          data={items}
          getItemType={getItemType}
          renderItem={({ item }) => (
            <View style={styles.item}>{renderContent(item)}</View>
          )}
        />
      </View>
      <AlbumEndActions
        albumId={albumId}
        style={isFullHeight && { paddingBottom: bottomOffset }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The gutter is inside the list, which would clip a thumb at 0 or 10.
  list: { marginHorizontal: -sizes.gutter },
  item: { paddingHorizontal: sizes.gutter },
  heading: { paddingTop: 12, paddingBottom: 8 },
});
