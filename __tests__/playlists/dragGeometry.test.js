import {
  clampScrollDistance,
  getEdgeDepth,
  getScrollSpeed,
  getTargetIndex,
} from '../../src/lib/playlists/dragGeometry';

const geometry = {
  fromIndex: 10,
  itemCount: 2000,
  rowHeight: 64,
  rowTop: 300,
  maxRowTop: 600,
  scrollOffset: 700,
};

it.each([
  [31, 10],
  [33, 11],
  [-130, 8],
  [-1e6, 0],
  [1e6, 1999],
])('drops a row moved by %d at index %d', (distance, expectedIndex) => {
  expect(getTargetIndex(geometry, distance)).toBe(expectedIndex);
});

it('scrolls only at an edge that the row moved towards', () => {
  expect(getEdgeDepth(geometry, 200)).toBe(0);
  expect(getEdgeDepth(geometry, 272)).toBe(0.5);
  expect(getEdgeDepth(geometry, 500)).toBe(1);
  expect(getEdgeDepth(geometry, -500)).toBe(-1);
  expect(getEdgeDepth({ ...geometry, rowTop: 600 }, -10)).toBe(0);
  expect(getEdgeDepth({ ...geometry, rowTop: 0 }, 10)).toBe(0);
});

it('accelerates at an edge, up to a limit', () => {
  expect(getScrollSpeed(1, 2000)).toBeGreaterThan(getScrollSpeed(1, 0));
  expect(getScrollSpeed(-1, 60000)).toBe(-getScrollSpeed(1, 10000));
});

it('stops scrolling at the top and at the last row', () => {
  expect(clampScrollDistance(geometry, -1e6)).toBe(-700);
  expect(clampScrollDistance(geometry, 1e6)).toBe(1989 * 64 - 300);
  expect(clampScrollDistance({ ...geometry, itemCount: 12 }, 50)).toBe(0);
});
