import { POSITION_STEP, positionItem } from '../../lib/playlists/positions';
import {
  assertSmartCriteria,
  parsePlaylistName,
} from '../../lib/playlists/validation';
import { restoreReferringRows } from '../../lib/tables/references';
import { getRow } from '../../lib/tables/table';
import { selectMergedTrackId } from '../scan/scanSlice';
import {
  createSlicedWriteThunk,
  createWriteThunk,
} from '../tables/createWriteThunk';
import { selectAbsentTrackIds, selectPlaylistItems } from './selectors';

/** Resolves to the id of a new, empty manual playlist. */
export const createPlaylist = createWriteThunk(
  'createPlaylist',
  (transaction, name, { timestamp }) =>
    transaction.insertRow('playlists', {
      name: parsePlaylistName(name),
      createdAt: timestamp,
    }).id,
);

/** Updates the smart playlist `playlistId`, or creates one. Resolves to its id. */
export const saveSmartPlaylist = createWriteThunk(
  'saveSmartPlaylist',
  (transaction, { playlistId = null, name, rules, order }, { timestamp }) => {
    assertSmartCriteria(rules, order);
    const fields = {
      type: 'smart',
      name: parsePlaylistName(name),
      rules,
      order,
    };
    const playlist =
      playlistId === null
        ? transaction.insertRow('playlists', {
            ...fields,
            createdAt: timestamp,
          })
        : transaction.updateRow('playlists', playlistId, fields);
    return playlist.id;
  },
);

export const renamePlaylist = createWriteThunk(
  'renamePlaylist',
  (transaction, { playlistId, name }) => {
    transaction.updateRow('playlists', playlistId, {
      name: parsePlaylistName(name),
    });
  },
);

/** Resolves to the argument of `restorePlaylist`. */
export const deletePlaylist = createWriteThunk(
  'deletePlaylist',
  (transaction, playlistId, { state }) => ({
    playlist: transaction.deleteRow('playlists', playlistId),
    items: selectPlaylistItems(state, playlistId).map(item =>
      transaction.deleteRow('playlistItems', item.id),
    ),
  }),
);

/** An item follows its merged track, unless the playlist already holds the remaining one. */
function restoreItems(transaction, items, { state }) {
  const storedItems = selectPlaylistItems(state, items[0]?.playlistId);
  const trackIds = new Set(
    [...storedItems, ...items].map(item => item.trackId),
  );
  const resolveItem = item => {
    const trackId = selectMergedTrackId(state, item.trackId);
    return trackIds.has(trackId) ? item : { ...item, trackId };
  };
  restoreReferringRows(transaction, 'playlistItems', items.map(resolveItem));
}

export const restorePlaylist = createSlicedWriteThunk(
  'restorePlaylist',
  function* (transaction, { playlist, items }, context) {
    transaction.restoreRow('playlists', playlist);
    restoreItems(transaction, items, context);
    yield;
  },
);

/** Appends the tracks that the playlist does not hold yet. Resolves to the new item ids. */
export const addPlaylistTracks = createWriteThunk(
  'addPlaylistTracks',
  (transaction, { playlistId, trackIds }, { state }) => {
    if (transaction.requireRow('playlists', playlistId).type !== 'manual') {
      throw new TypeError(`playlist ${playlistId} is not a manual playlist`);
    }
    const lastPosition =
      selectPlaylistItems(state, playlistId).at(-1)?.position ?? 0;
    return selectAbsentTrackIds(state, playlistId, trackIds).map(
      (trackId, index) =>
        transaction.insertRow('playlistItems', {
          playlistId,
          trackId: transaction.requireRow('tracks', trackId).id,
          position: lastPosition + (index + 1) * POSITION_STEP,
        }).id,
    );
  },
);

/** Skips items that a merge has deleted. Resolves to the argument of `restorePlaylistItems`. */
export const removePlaylistItems = createWriteThunk(
  'removePlaylistItems',
  (transaction, itemIds) =>
    itemIds
      .filter(itemId => getRow(transaction.tables.playlistItems, itemId))
      .map(itemId => transaction.deleteRow('playlistItems', itemId)),
);

export const restorePlaylistItems = createWriteThunk(
  'restorePlaylistItems',
  restoreItems,
);

export const movePlaylistItem = createWriteThunk(
  'movePlaylistItem',
  (transaction, { itemId, toIndex }, { state }) => {
    const { playlistId } = transaction.requireRow('playlistItems', itemId);
    const otherItems = selectPlaylistItems(state, playlistId).filter(
      item => item.id !== itemId,
    );
    positionItem(transaction, 'playlistItems', itemId, otherItems, toIndex);
  },
);
