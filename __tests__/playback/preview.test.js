import {
  selectFailedPreviewTrackId,
  selectPreviewTrackId,
  togglePreview,
} from '../../src/store/playback/preview';
import { selectCurrentTrackId } from '../../src/store/playback/selectors';
import { findTrack, getTableRows } from '../support/library';
import { playbackRecords, setUpPlayback } from '../support/playback';

let player;

const getSnapshot = () => player.trackPlayer.getSnapshot();
const getState = () => player.store.getState();
const previewTrack = title =>
  player.dispatch(togglePreview(findTrack(player.store, title).id));

beforeEach(async () => {
  player = await setUpPlayback();
});

it('plays 15 seconds from a third of the track, without a queue or a play', async () => {
  await previewTrack('Slip');
  const { position, track } = getSnapshot();
  expect(position).toBe(Math.floor(track.duration / 3));

  await player.playFor(14);
  expect(getSnapshot()).toMatchObject({
    state: 'playing',
    track: { title: 'Slip' },
  });
  await player.playFor(1);

  expect(getSnapshot().state).toBe('none');
  expect(selectPreviewTrackId(getState())).toBeNull();
  expect(selectCurrentTrackId(getState())).toBeNull();
  expect(getTableRows(player.store, 'playEvents')).toEqual([]);
});

describe.each(['playing', 'paused'])('over a %s album', status => {
  beforeEach(async () => {
    await player.startAlbum();
    await player.advanceTime(42);
    await player.emitEvent(status === 'paused' ? 'RemotePause' : 'RemotePlay');
  });

  it.each([
    ['First Frost', () => player.playFor(15)],
    ['Hallway', () => player.finishTrack()],
    ['Slip', () => previewTrack('Slip')],
  ])('leaves everything as it was after %s', async (title, endPreview) => {
    const { tables } = getState();

    await previewTrack('Bisque');
    await previewTrack(title);
    await endPreview();

    player.expectPlayback('First Frost', status);
    expect(getSnapshot().position).toBe(42);
    expect(getState().tables).toBe(tables);
  });

  it('fails without failing the album', async () => {
    player.trackPlayer.corruptUrls.add(playbackRecords[3].fileUri);

    await previewTrack('Slip');

    player.expectPlayback('First Frost', status);
    expect(selectFailedPreviewTrackId(getState())).toBe(
      findTrack(player.store, 'Slip').id,
    );
  });
});

it('does not start a paused album after a call', async () => {
  await player.startAlbum();
  await player.pressHeadsetButton();
  await previewTrack('Slip');

  await player.setInterrupted(true);
  await player.setInterrupted(false);
  await player.playFor(15);

  player.expectPlayback('First Frost', 'paused');
});
