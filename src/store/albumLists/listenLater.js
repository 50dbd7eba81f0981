// An album leaves Listen later with the write that completes a listen to it.
import { addListener } from '@reduxjs/toolkit';
import dayjs from 'dayjs';
import { findAlbumItems, LISTEN_LATER } from '../../lib/albumLists/items';
import {
  getAlbumTracks,
  getTrackAlbum,
  resolveAlbum,
} from '../../lib/library/overrides';
import { diffTables, getRow } from '../../lib/tables/table';
import { selectAlbumPlays } from '../history/selectors';
import {
  selectCurrentTrack,
  selectPlaybackStatus,
} from '../playback/selectors';
import { selectIsHydrated } from '../storage/storageSlice';
import { tablesChanged, WriteCause } from '../tables/tablesSlice';
import { heardItemsRemoved } from './listPlaybackSlice';
import { selectAlbumListItems } from './selectors';
import { removeListAlbum } from './thunks';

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

function findHeardAlbumIds(oldState, state, { cause, timestamp }) {
  const { tables } = state;
  const getChanges = name => diffTables(oldState.tables[name], tables[name]);
  if (cause === WriteCause.RECORD_PLAY_COMPLETION) {
    const todayStart = dayjs(timestamp).startOf('day').valueOf();
    return getChanges('playEvents')
      .map(({ newRow }) => getRow(tables.tracks, newRow.trackId))
      .filter(track => completesAlbumPlay(oldState, state, track, todayStart))
      .map(track => getTrackAlbum(tables, track).id);
  }
  // A listen logged for a day before the album was added is not the intended one.
  return getChanges('loggedPlays')
    .filter(({ oldRow, newRow }) => {
      const addedTime =
        oldRow === null ? selectAddedTime(state, newRow.albumId) : null;
      return addedTime !== null && !dayjs(newRow.at).isBefore(addedTime, 'day');
    })
    .map(({ newRow }) => newRow.albumId);
}

export const startListenLaterSync = () =>
  addListener({
    predicate: (action, state, oldState) =>
      tablesChanged.match(action) &&
      selectIsHydrated(state) &&
      (action.payload.cause === WriteCause.RECORD_PLAY_COMPLETION ||
        state.tables.loggedPlays !== oldState.tables.loggedPlays),
    async effect({ payload }, { dispatch, getOriginalState, getState }) {
      const albumIds = findHeardAlbumIds(
        getOriginalState(),
        getState(),
        payload,
      );
      for (const albumId of albumIds) {
        const entry = { albumListId: LISTEN_LATER.id, albumId };
        dispatch(heardItemsRemoved(await dispatch(removeListAlbum(entry))));
      }
    },
  });

/** The notice waits while the album still plays: a listen is complete before its end. */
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
