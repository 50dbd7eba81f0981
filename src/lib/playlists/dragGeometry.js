// `geometry` describes a drag at its start, in points from the top of the list's
// viewport: `{ fromIndex, itemCount, rowHeight, rowTop, maxRowTop, scrollOffset }`.
// `maxRowTop` is the top of a row that just clears the tab bar.
import { clampNumber } from '../../utils/numbers';

const EDGE_HEIGHT = 56;

// Points per millisecond. The speed rises while a row is held at an edge, so that
// the same gesture moves it by three rows or by two thousand.
const START_SPEED = 0.4;
const MAX_SPEED = 12;
const SPEED_DOUBLING_MS = 800;

/** How deep the row is in an edge zone that it moved towards: from -1 (top) to 1 (bottom). */
export function getEdgeDepth({ rowTop, maxRowTop }, translation) {
  const depth =
    translation < 0
      ? Math.min(0, rowTop + translation - Math.min(rowTop, EDGE_HEIGHT))
      : Math.max(
          0,
          rowTop + translation - Math.max(rowTop, maxRowTop - EDGE_HEIGHT),
        );
  return clampNumber(depth / EDGE_HEIGHT, -1, 1);
}

export const getScrollSpeed = (edgeDepth, edgeDurationMs) =>
  edgeDepth *
  Math.min(MAX_SPEED, START_SPEED * 2 ** (edgeDurationMs / SPEED_DOUBLING_MS));

/** Limits the distance scrolled since the start to the extent of the list. */
export function clampScrollDistance(geometry, scrollDistance) {
  const { fromIndex, itemCount, rowHeight, rowTop, maxRowTop } = geometry;
  const lastRowTop = rowTop + (itemCount - 1 - fromIndex) * rowHeight;
  return clampNumber(
    scrollDistance,
    -geometry.scrollOffset,
    Math.max(0, lastRowTop - maxRowTop),
  );
}

/** The index nearest to a row that has moved by `distance` within the content. */
export const getTargetIndex = ({ fromIndex, itemCount, rowHeight }, distance) =>
  clampNumber(fromIndex + Math.round(distance / rowHeight), 0, itemCount - 1);
