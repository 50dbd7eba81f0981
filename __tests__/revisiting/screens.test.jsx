import { act, fireEvent, screen } from '@testing-library/react-native';
import { setPin } from '../../src/store/lock/thunks';
import { saveNote } from '../../src/store/notes/thunks';
import { selectPreviewTrackId } from '../../src/store/playback/preview';
import { rateTrack } from '../../src/store/ratings/thunks';
import { scanLibrary } from '../../src/store/scan/thunks';
import { PIN } from '../lock/support/lockedStore';
import { createAlbumRecords, findAlbum, findTrack } from '../support/library';
import { pressButton, renderApp } from '../support/renderApp';
import { setUpRatedAlbum } from './support/ratedAlbum';

const EARLIER_DATA = /6\.5|3\.5|4\.50|No\. 2|Too long|runs together|Jan.* 2027/;

let player;
let albumId;
let trackIds;

const rateTrackAt = (index, rating) =>
  act(() => player.dispatch(rateTrack({ trackId: trackIds[index], rating })));

async function finishAlbum() {
  for (let index = 0; index < trackIds.length; index++) {
    await act(() => player.finishTrack());
  }
}

const countEarlierData = () =>
  [
    ...screen.queryAllByText(EARLIER_DATA),
    ...screen.queryAllByLabelText(EARLIER_DATA),
    ...screen.queryAllByHintText(EARLIER_DATA),
    ...screen
      .queryAllByLabelText(/^Rating/)
      .filter(slider => EARLIER_DATA.test(slider.props['aria-valuetext'])),
  ].length;

beforeEach(async () => {
  ({ player, albumId, trackIds } = await setUpRatedAlbum());
  await renderApp(player);
  await pressButton(/Tin Orchard/);
});

it('hides earlier ratings, the score and notes throughout a fresh listen, until it is ended', async () => {
  expect(screen.getByText('No. 2 of 2')).toBeOnTheScreen();
  for (const name of [
    'Listen fresh',
    'Flip artwork',
    'Track list',
    /^Rate Hallway/,
    'Options for Hallway',
    'Go to album',
    'Rate tracks',
    'Done',
    'Scoring',
    'Back',
    'Album options',
    'Write album note',
    'Done',
    'Liner notes',
  ]) {
    await pressButton(name);
    expect([name, countEarlierData()]).toEqual([name, 0]);
  }
  await screen.findByText('You’re listening fresh');
  expect(countEarlierData()).toBe(0);

  await pressButton('End fresh listen');
  expect(await screen.findByText('Too long.')).toBeOnTheScreen();
});

it('keeps the hidden rating when a fresh one is cleared', async () => {
  await pressButton('Listen fresh');
  await rateTrackAt(0, 9);
  await pressButton('Clear rating');

  expect(findTrack(player.store, 'First Frost').rating).toBe(6.5);
  expect(countEarlierData()).toBe(0);
});

it('names no earlier rating in a toast during a fresh listen', async () => {
  const incrementRating = () =>
    act(async () =>
      fireEvent(screen.getByLabelText('Rating'), 'accessibilityAction', {
        nativeEvent: { actionName: 'increment' },
      }),
    );
  await pressButton('Play');
  await incrementRating();
  expect(await screen.findByText('“First Frost” 6.5 → 7.0')).toBeOnTheScreen();
  await pressButton('Minimise player');

  await pressButton('Listen fresh');
  expect(countEarlierData()).toBe(0);
  await act(() => player.finishTrack());
  await incrementRating();

  expect(findTrack(player.store, 'Hallway').rating).toBe(0.5);
  expect(countEarlierData()).toBe(0);
});

it('shows the old and new score at the end, without the rank once locked', async () => {
  await pressButton('Listen fresh');
  await rateTrackAt(0, 6.5);
  await rateTrackAt(1, 9.5);
  await finishAlbum();

  for (const label of [
    '4.50, January 2027. 6.50 today.',
    'First Frost, still 6.5',
    'Hallway, was rated 3.5, now rated 9.5',
  ]) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }
  expect(screen.getByText('No. 2 → No. 1')).toBeOnTheScreen();
  expect(screen.queryByText('Still unrated')).toBeNull();
  await pressButton('Glass Road, kept 3.5');
  expect(screen.getByLabelText('Rating for Glass Road')).toBeOnTheScreen();

  await act(() => player.dispatch(setPin(PIN)));
  expect(screen.getByText('3 of 3 rated')).toBeOnTheScreen();
  expect(screen.queryByText(/No\. \d/, { hidden: true })).toBeNull();
});

it('dates the rating in an ordinary listen', async () => {
  await pressButton('Play');
  expect(await screen.findByText('Rated 7 Jan 2027')).toBeOnTheScreen();
  await rateTrackAt(0, 9);
  expect(screen.getByText('Rated today')).toBeOnTheScreen();
});

it('shares the liner notes with the rating of each note’s day', async () => {
  await act(() =>
    player.dispatch(
      saveNote({ trackId: trackIds[0], body: 'Worth\nthe wait.' }),
    ),
  );
  await rateTrackAt(0, 9.5);
  await pressButton('Liner notes, 3 notes');
  await pressButton('Share');

  expect(player.services.sharing.sharedItems).toEqual([
    {
      title: 'Tin Orchard by Mara Venn',
      text: `Tin Orchard
Mara Venn · 2019 · 5.50 out of 10

7 Jan 2027 · 4.50
It all runs together.

1. First Frost · 9.5
   11 Feb 2028 · 9.5
   Worth
   the wait.

   7 Jan 2027 · 6.5
   Too long.

2. Hallway · 3.5
3. Glass Road · 3.5`,
    },
  ]);
});

it('opens a track’s notes from its icon, without playing it', async () => {
  await pressButton('Notes on First Frost');

  expect(await screen.findByText('Too long.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note').props.autoFocus).toBe(false);
  expect(player.store.getState().playback.trackId).toBeNull();
});

it('sets the override from the Album page’s score, and clears it from that of Rate tracks', async () => {
  await pressButton('Album score 4.50');
  await pressButton('Save override');
  expect(findAlbum(player.store, 'Tin Orchard')).toMatchObject({
    id: albumId,
    manualScore: 4.5,
  });

  await pressButton('Rate tracks');
  await pressButton('Album score 4.5');
  await pressButton('Clear override');
  expect(findAlbum(player.store, 'Tin Orchard').manualScore).toBeNull();
});

it('stops a reminder on leaving Rate tracks', async () => {
  await pressButton('Rate tracks');
  await pressButton('Hear a reminder of Hallway');
  expect(selectPreviewTrackId(player.store.getState())).toBe(trackIds[1]);

  await pressButton('Done');
  expect(selectPreviewTrackId(player.store.getState())).toBeNull();
});

it('marks the scale of a missing track', async () => {
  player.services.mediaLibrary.setRecords(createAlbumRecords().slice(1));
  await act(() => player.dispatch(scanLibrary()));
  await pressButton('Rate tracks');

  expect(screen.getByText('Missing')).toBeOnTheScreen();
});
