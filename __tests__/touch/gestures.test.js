import fc from 'fast-check';
import { classifyTouch, createTapGuard } from '../../src/lib/touches';

const assertProperty = (...propertyArguments) =>
  fc.assert(fc.property(...propertyArguments), { seed: 1, numRuns: 300 });

const createRange = (min, max) => fc.integer({ min, max });

/** Offsets of `distance` at `angle` degrees from the horizontal, in any quadrant. */
const createOffsets = (distance, angle = createRange(0, 90)) =>
  fc
    .tuple(distance, angle, fc.constantFrom(-1, 1), fc.constantFrom(-1, 1))
    .map(([length, degrees, signX, signY]) => ({
      x: signX * length * Math.cos((degrees * Math.PI) / 180),
      y: signY * length * Math.sin((degrees * Math.PI) / 180),
    }));

const jitterSequences = fc.array(createOffsets(createRange(0, 3)), {
  minLength: 1,
  maxLength: 30,
});

function classifyPath(endOffset, jitters) {
  const points = jitters.map((jitter, index) => ({
    x: (endOffset.x * (index + 1)) / jitters.length + jitter.x,
    y: (endOffset.y * (index + 1)) / jitters.length + jitter.y,
  }));
  return classifyTouch({
    travelX: Math.max(...points.map(({ x }) => Math.abs(x))),
    offsetY: points.at(-1).y,
  });
}

describe('a touch on a slider, with jitter', () => {
  it.each([
    ['slips in any direction', 'tap', createOffsets(createRange(0, 8))],
    [
      'is within 35° of horizontal',
      'drag',
      createOffsets(createRange(40, 400), createRange(0, 35)),
    ],
    [
      'is within 35° of vertical',
      'swipe',
      createOffsets(createRange(25, 400), createRange(55, 90)),
    ],
  ])('that %s is a %s', (_description, expectedKind, endOffsets) =>
    assertProperty(endOffsets, jitterSequences, (endOffset, jitters) => {
      expect(classifyPath(endOffset, jitters)).toBe(expectedKind);
    }),
  );
});

describe('the tap guard', () => {
  const ORIGIN = { x: 0, y: 0 };
  const nearOffsets = createOffsets(createRange(0, 23));
  const farOffsets = createOffsets(createRange(25, 300));
  const shortIntervals = createRange(30, 500);
  const anyInterval = createRange(30, 5000);

  const createEvent = ({ x, y }, fields) => ({
    nativeEvent: { pageX: 400 + x, pageY: 400 + y, touches: [{}], ...fields },
  });

  function tapControl(guard, controlId, offset, timestamp, releaseFields) {
    guard.recordTouchStart(createEvent(offset, { timestamp }));
    return guard.claimPress(controlId, createEvent(offset, releaseFields));
  }

  function createTappedGuard() {
    const guard = createTapGuard();
    expect(tapControl(guard, 'first', ORIGIN, 0)).toBe(true);
    return guard;
  }

  it.each([
    [
      'refuses a quick, near tap on another control',
      'second',
      nearOffsets,
      shortIntervals,
      false,
    ],
    [
      'accepts a repeated tap on the same control',
      'first',
      nearOffsets,
      anyInterval,
      true,
    ],
    [
      'accepts a tap at another position',
      'second',
      farOffsets,
      anyInterval,
      true,
    ],
    [
      'accepts a later tap',
      'second',
      nearOffsets,
      createRange(501, 5000),
      true,
    ],
  ])('%s', (_description, controlId, offsets, intervals, isAccepted) =>
    assertProperty(offsets, intervals, (offset, intervalMs) => {
      expect(
        tapControl(createTappedGuard(), controlId, offset, intervalMs),
      ).toBe(isAccepted);
    }),
  );

  it('accepts a tap after one that no control took', () =>
    assertProperty(nearOffsets, shortIntervals, (offset, intervalMs) => {
      const guard = createTapGuard();
      guard.recordTouchStart(createEvent(ORIGIN, { timestamp: 0 }));
      expect(tapControl(guard, 'second', offset, intervalMs)).toBe(true);
    }));

  it.each([
    ['accepts a press that slips', nearOffsets, true],
    ['refuses a swipe over a button', farOffsets, false],
  ])('%s', (_description, offsets, isAccepted) =>
    assertProperty(offsets, offset => {
      const guard = createTapGuard();
      guard.recordTouchStart(createEvent(ORIGIN, { timestamp: 0 }));
      expect(guard.claimPress('first', createEvent(offset))).toBe(isAccepted);
    }),
  );

  it('gives one touch to one control only', () => {
    expect(createTappedGuard().claimTap('second')).toBe(false);
  });

  it('accepts a key press and a screen-reader press at any time', () => {
    const guard = createTappedGuard();

    expect(
      guard.claimPress('second', { nativeEvent: { pageX: 0, pageY: 0 } }),
    ).toBe(true);
    expect(guard.claimPress('third', { nativeEvent: {} })).toBe(true);
  });

  it.each([
    [1, true],
    [2, false],
  ])('accepts a mouse click with count %i: %s', (detail, isAccepted) => {
    expect(
      tapControl(createTappedGuard(), 'second', ORIGIN, 100, {
        pointerType: 'mouse',
        detail,
      }),
    ).toBe(isAccepted);
  });
});
