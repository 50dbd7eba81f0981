// Removes an album from Listen later after the write that completes a listen to it.
import { addListener } from '@reduxjs/toolkit';
import dayjs from 'dayjs';
import { findAlbumItems, LISTEN_LATER } from '../../lib/albumLists/items';
import {
  getAlbumTracks,
  getTrackAlbum,
  resolveAlbum,
} from '../../lib/library/overrides';
import { diffTables, getNextId, getRow } from '../../lib/tables/table';
import { selectAlbumPlays } from '../history/selectors';
import {
  selectCurrentTrack,
  selectPlaybackStatus,
} from '../playback/selectors';
import { selectIsHydrated } from '../storage/storageSlice';
import { tablesChanged, WriteCause } from '../tables/tablesSlice';
import { heardItemsRemoved, loggedItemsRemoved } from './listPlaybackSlice';
import { selectAlbumListItems } from './selectors';
import { removeListAlbum, restoreAlbumListItems } from './thunks';

/** Null for an album that is not in Listen later. */
const selectAddedTime = (state, albumId) =>
  findAlbumItems(
    state.tables,
    selectAlbumListItems(state, LISTEN_LATER.id),
    albumId,
  )[0]?.addedAt ?? null;

/** Whether the end of `track` completed a listen to an album in Listen later. */
function completesAlbumPlay(oldState, state, track, time) {
  const album = getTrackAlbum(state.tables, track);
  const addedTime = selectAddedTime(state, album.id);
  if (addedTime === null) {
    return false;
  }
  const [wasComplete, isComplete] = [oldState, state].map(
    someState =>
      selectAlbumPlays(someState, album.id, time).at(-1)?.isComplete === true,
  );
  // Within one `albumPlay`, an album can be heard, added and then heard again.
  const tracks = getAlbumTracks(state.tables, album).filter(
    ({ missing }) => !missing,
  );
  const isReplayed =
    track === tracks.at(-1) &&
    tracks.every(({ lastPlayedAt }) => lastPlayedAt >= addedTime);
  return isComplete && (!wasComplete || isReplayed);
}

const removeAlbum = albumId =>
  removeListAlbum({ albumListId: LISTEN_LATER.id, albumId });

async function syncPlayCompletion(dispatch, oldState, state, timestamp) {
  const { tables } = state;
  const todayStart = dayjs(timestamp).startOf('day').valueOf();
  const tracks = diffTables(oldState.tables.playEvents, tables.playEvents)
    .map(({ newRow }) => getRow(tables.tracks, newRow.trackId))
    .filter(track => completesAlbumPlay(oldState, state, track, todayStart));
  for (const track of tracks) {
    const items = await dispatch(removeAlbum(getTrackAlbum(tables, track).id));
    dispatch(heardItemsRemoved(items));
  }
}

/** A listen logged for a day before the album was added does not count. */
function isLoggedSinceAdded(state, loggedPlay) {
  const addedTime = selectAddedTime(state, loggedPlay.albumId);
  return addedTime !== null && !dayjs(loggedPlay.at).isBefore(addedTime, 'day');
}

/** The Undo of a logged listen also undoes the removal, which therefore gets no notice. */
async function syncLoggedPlays(dispatch, oldState, state) {
  const oldTable = oldState.tables.loggedPlays;
  for (const { oldRow, newRow } of diffTables(
    oldTable,
    state.tables.loggedPlays,
  )) {
    if (newRow === null) {
      const items = state.listPlayback.itemsByLoggedPlayId[oldRow.id];
      if (items && selectAddedTime(state, oldRow.albumId) === null) {
        await dispatch(restoreAlbumListItems(items));
      }
    } else if (
      newRow.id >= getNextId(oldTable) &&
      isLoggedSinceAdded(state, newRow)
    ) {
      const items = await dispatch(removeAlbum(newRow.albumId));
      dispatch(loggedItemsRemoved({ loggedPlayId: newRow.id, items }));
    }
  }
}

export const startListenLaterSync = () =>
  addListener({
    predicate: (action, state, oldState) =>
      tablesChanged.match(action) &&
      selectIsHydrated(state) &&
      (action.payload.cause === WriteCause.RECORD_PLAY_COMPLETION ||
        state.tables.loggedPlays !== oldState.tables.loggedPlays),
    effect({ payload }, { dispatch, getOriginalState, getState }) {
      const syncItems =
        payload.cause === WriteCause.RECORD_PLAY_COMPLETION
          ? syncPlayCompletion
          : syncLoggedPlays;
      return syncItems(
        dispatch,
        getOriginalState(),
        getState(),
        payload.timestamp,
      );
    },
  });

/** The notice is deferred while the album plays: a listen is complete before its end. */
export function selectIsHeardNoticeDue(state) {
  const item = state.listPlayback.heardItems.at(-1);
  return (
    item !== undefined &&
    !(
      selectPlaybackStatus(state) === 'playing' &&
      selectCurrentTrack(state)?.albumId ===
        resolveAlbum(state.tables, item.albumId)?.id
    )
  );
}
