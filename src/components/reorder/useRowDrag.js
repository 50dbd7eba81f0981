import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import {
  clampScrollDistance,
  getEdgeDepth,
  getScrollSpeed,
  getTargetIndex,
} from '../../lib/playlists/dragGeometry';
import { durations } from '../../theme/motion';

// Bounds the scroll distance after a stalled frame.
const MAX_FRAME_MS = 50;

/**
 * The state of one drag over the FlashList in `listRef`, whose rows are equally tall.
 * `drag` is null or `{ item, geometry, toIndex, isReleased }`. A gesture writes
 * `translation` on the UI thread. Scrolling runs on the JavaScript thread, so it
 * stays in step with the rendering of rows.
 */
export function useRowDrag(listRef, items, onMove) {
  const bottomClearance = useBottomClearance();
  const translation = useSharedValue(0);
  // The handler tag of the gesture that owns the drag; a second finger is ignored.
  const activeGestureTag = useSharedValue(null);
  const [drag, setDrag] = useState(null);
  const scrollDistanceRef = useRef(0);
  const { geometry, isReleased } = drag ?? {};

  const startDrag = useCallback(
    fromIndex => {
      const list = listRef.current;
      const { y, height: rowHeight } = list.getLayout(fromIndex);
      const scrollOffset = list.getAbsoluteLastScrollOffset();
      scrollDistanceRef.current = 0;
      setDrag({
        item: items[fromIndex],
        geometry: {
          fromIndex,
          itemCount: items.length,
          rowHeight,
          rowTop: list.getFirstItemOffset() + y - scrollOffset,
          maxRowTop: list.getWindowSize().height - bottomClearance - rowHeight,
          scrollOffset,
        },
        toIndex: fromIndex,
        isReleased: false,
      });
    },
    [bottomClearance, items, listRef],
  );

  /** A null `finalTranslation` cancels the drag. */
  const releaseDrag = useCallback(finalTranslation => {
    const distance =
      finalTranslation === null
        ? 0
        : finalTranslation + scrollDistanceRef.current;
    setDrag(
      current =>
        current && {
          ...current,
          toIndex: getTargetIndex(current.geometry, distance),
          isReleased: true,
        },
    );
  }, []);

  useEffect(() => {
    if (isReleased !== false) {
      return undefined;
    }
    let previousTime = null;
    let edgeDurationMs = 0;
    let frameId = requestAnimationFrame(function handleFrame(time) {
      const elapsedMs = Math.min(MAX_FRAME_MS, time - (previousTime ?? time));
      const currentTranslation = translation.get();
      const edgeDepth = getEdgeDepth(geometry, currentTranslation);
      previousTime = time;
      edgeDurationMs = edgeDepth === 0 ? 0 : edgeDurationMs + elapsedMs;
      const scrollDistance = clampScrollDistance(
        geometry,
        scrollDistanceRef.current +
          getScrollSpeed(edgeDepth, edgeDurationMs) * elapsedMs,
      );
      if (scrollDistance !== scrollDistanceRef.current) {
        scrollDistanceRef.current = scrollDistance;
        listRef.current?.scrollToOffset({
          offset: geometry.scrollOffset + scrollDistance,
          animated: false,
        });
      }
      const toIndex = getTargetIndex(
        geometry,
        currentTranslation + scrollDistance,
      );
      setDrag(current =>
        current.isReleased || current.toIndex === toIndex
          ? current
          : { ...current, toIndex },
      );
      frameId = requestAnimationFrame(handleFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [geometry, isReleased, listRef, translation]);

  const settleRow = useEffectEvent(() =>
    translation.set(
      withTiming(
        (drag.toIndex - geometry.fromIndex) * geometry.rowHeight -
          scrollDistanceRef.current,
        { duration: durations.press },
      ),
    ),
  );
  const finishDrag = useEffectEvent(() => {
    if (drag.toIndex !== geometry.fromIndex) {
      onMove(drag.item, drag.toIndex);
    }
    setDrag(null);
    activeGestureTag.set(null);
  });
  useEffect(() => {
    if (!isReleased) {
      return undefined;
    }
    settleRow();
    const timeoutId = setTimeout(() => finishDrag(), durations.press);
    return () => clearTimeout(timeoutId);
  }, [isReleased]);

  return { drag, translation, activeGestureTag, startDrag, releaseDrag };
}
