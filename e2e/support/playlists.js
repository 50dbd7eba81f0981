import { POSITION_STEP } from '../../src/lib/playlists/positions';
import { createTransaction } from '../../src/lib/tables/transaction';
import { pressRow, selectTab } from './actions';

/** Stores a playlist of the first `trackCount` tracks, in a library without one, and opens it. */
export async function openLongPlaylist(page, trackCount) {
  const transaction = createTransaction({ playlists: [], playlistItems: [] });
  const playlist = transaction.insertRow('playlists', { name: 'Long haul' });
  for (let trackId = 0; trackId < trackCount; trackId++) {
    transaction.insertRow('playlistItems', {
      playlistId: playlist.id,
      trackId,
      position: (trackId + 1) * POSITION_STEP,
    });
  }
  await page.evaluate(tables => {
    const { store } = window.verso;
    store.dispatch({
      type: 'tables/changed',
      payload: { tables: { ...store.getState().tables, ...tables } },
    });
  }, transaction.tables);
  await selectTab(page, 'Playlists');
  await pressRow(page, playlist.name);
}

/** From top to bottom; the DOM order of recycled rows is arbitrary. */
export const getTrackTitles = page =>
  page
    .getByRole('button', { name: /^Options for / })
    .evaluateAll(buttons =>
      buttons
        .sort(
          (left, right) =>
            left.getBoundingClientRect().top -
            right.getBoundingClientRect().top,
        )
        .map(button => button.ariaLabel.match(/^Options for (.*), /)[1]),
    );
