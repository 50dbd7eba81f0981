import { act, fireEvent, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { RatingSlider } from '../../src/components/ui/RatingSlider';
import { DAY_MS } from '../support/createTestStore';
import { findTrack, getTableRows } from '../support/library';
import { setUpPlayback } from '../support/playback';
import { pressButton, renderApp } from '../support/renderApp';

const POINTS_PER_RATING = 30;

let player;

const getRating = title => findTrack(player.store, title).rating;
const queryUndoButton = () => screen.queryByRole('button', { name: 'Undo' });

/** Touches the player's scale at `rating`, and releases after each of `offsets`. */
function touchScale(rating, offsets = [{ x: 0, y: 0 }]) {
  const [pan] = screen
    .UNSAFE_getByType(RatingSlider)
    .findByType(GestureDetector)
    .props.gesture.toGestureArray();
  const events = [{ x: 0, y: 0 }, ...offsets, offsets.at(-1)].map(offset => {
    const x = rating * POINTS_PER_RATING + offset.x;
    return { x, absoluteX: x, absoluteY: offset.y };
  });
  return act(async () => fireGestureHandler(pan, events));
}

beforeEach(async () => {
  player = await setUpPlayback();
  await renderApp(player);
  await act(() => player.startAlbum());
  fireEvent(screen.getByLabelText('Rating'), 'layout', {
    nativeEvent: { layout: { width: 10 * POINTS_PER_RATING } },
  });
  await touchScale(8);
});

it('rates where a drag ends, and nothing if it turns into a swipe', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 0, max: 10 }),
      fc.integer({ min: -7, max: 7 }),
      fc.integer({ min: 60, max: 300 }),
      async (rating, jitter, swipeDistance) => {
        await touchScale(5, [
          { x: 60, y: jitter },
          { x: (rating - 5) * POINTS_PER_RATING + jitter, y: 4 * jitter },
        ]);
        await touchScale(2, [
          { x: 30, y: jitter },
          { x: 40 + jitter, y: swipeDistance },
        ]);

        expect(getRating('First Frost')).toBe(rating);
      },
    ),
    { seed: 1, numRuns: 10 },
  ));

it('offers Undo for an earlier listen’s rating only, and deletes the undone events', async () => {
  await touchScale(7);
  await touchScale(8);
  expect(queryUndoButton()).toBeNull();
  const expectedEvents = getTableRows(player.store, 'timelineEvents');
  player.services.clock.advanceTime(DAY_MS);

  await touchScale(3);
  expect(screen.getByText('“First Frost” 8.0 → 3.0')).toBeOnTheScreen();
  await pressButton('Undo');

  expect(getRating('First Frost')).toBe(8);
  expect(getTableRows(player.store, 'timelineEvents')).toEqual(expectedEvents);
});

it('offers Undo for a cleared rating, until the track is rated again', async () => {
  await pressButton('Clear rating');
  expect(screen.getByText('“First Frost” 8.0 → not rated')).toBeOnTheScreen();

  await touchScale(5);

  expect(queryUndoButton()).toBeNull();
});

it('rates the new track at once after Next', async () => {
  await act(() => player.finishTrack());
  await pressButton('Next track');

  await touchScale(4);

  expect(['First Frost', 'Hallway', 'Glass Road'].map(getRating)).toEqual([
    8,
    null,
    4,
  ]);
});

it('rates nothing with the tap that stops a scrolling list on iOS', async () => {
  const getHandlers = () => screen.getByLabelText('Rating').props;

  // A scrolling list captures the responder, so the scale receives no request.
  getHandlers().onTouchStart();
  await touchScale(3);
  expect(getRating('First Frost')).toBe(8);

  getHandlers().onStartShouldSetResponderCapture();
  getHandlers().onTouchStart();
  await touchScale(3);
  expect(getRating('First Frost')).toBe(3);
});
