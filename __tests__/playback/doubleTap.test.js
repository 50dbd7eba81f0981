import {
  claimTouch,
  recordTouchStart,
} from '../../src/components/ui/doubleTap';

let timestamp = 0;

function startTouch(delayMs, pageX) {
  timestamp += delayMs;
  recordTouchStart({ nativeEvent: { pageX, pageY: 700, timestamp } });
}

beforeEach(() => startTouch(10_000, 100));

it.each([
  [400, 10, false],
  [600, 0, true],
  [50, 40, true],
])(
  'claims a touch %i ms and %i points from an unclaimed one: %s',
  (delayMs, distance, isClaimed) => {
    startTouch(delayMs, 100 + distance);

    expect(claimTouch()).toBe(isClaimed);
  },
);

it('claims an immediate correction of a claimed touch', () => {
  claimTouch();
  startTouch(200, 117);

  expect(claimTouch()).toBe(true);
});
