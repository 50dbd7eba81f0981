import { saveNote } from '../../../src/store/notes/thunks';
import { rateTrack } from '../../../src/store/ratings/thunks';
import { DAY_MS } from '../../support/createTestStore';
import {
  createAlbumRecords,
  findAlbum,
  findTrack,
} from '../../support/library';
import { setUpPlayback } from '../../support/playback';

export const OLD_RATINGS = [6.5, 3.5, 3.5];

/** Tin Orchard, with a score of 4.50 and two notes from `elapsedMs` ago, ranked under Afterglaze. */
export async function setUpRatedAlbum(elapsedMs = 400 * DAY_MS) {
  const player = await setUpPlayback({
    records: [
      ...createAlbumRecords(),
      ...createAlbumRecords({ album: 'Afterglaze', tracks: ['Slip'] }),
    ],
  });
  const { id: albumId, trackIds } = findAlbum(player.store, 'Tin Orchard');
  const actions = [
    saveNote({ albumId, body: 'It all runs together.' }),
    saveNote({ trackId: trackIds[0], body: 'Too long.' }),
    ...trackIds.map((trackId, index) =>
      rateTrack({ trackId, rating: OLD_RATINGS[index] }),
    ),
    rateTrack({ trackId: findTrack(player.store, 'Slip').id, rating: 6 }),
  ];
  for (const action of actions) {
    await player.dispatch(action);
  }
  player.services.clock.advanceTime(elapsedMs);
  return { player, albumId, trackIds };
}
