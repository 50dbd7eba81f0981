import { NO_ALBUM_FILTER } from '../../lib/albumFilter/criteria';
import { LISTEN_LATER } from '../../lib/albumLists/items';
import { compareByLastPlayed } from '../../lib/library/order';
import {
  getAlbumArtist,
  isCompilationArtist,
  resolveAlbum,
} from '../../lib/library/overrides';
import { isAlbumPickable, pickAlbums } from '../../lib/picks/pickAlbums';
import { memoizeByValue } from '../../utils/collections';
import {
  selectAlbumListById,
  selectListAlbums,
  selectVisibleListAlbums,
} from '../albumLists/selectors';
import { selectCatalog, sortByYear } from '../library/artistSelectors';
import {
  getAlbumTotals,
  selectAlbumTest,
  selectUnfinishedAlbumIds,
} from '../library/filterSelectors';
import { selectSortedAlbums } from '../library/listSelectors';
import { LOCKED } from '../lock/guards';
import { selectIsLocked } from '../lock/lockSlice';
import {
  selectBookmark,
  selectCurrentTrack,
  selectPlaybackStatus,
  selectQueuedPlaylist,
} from '../playback/selectors';
import { getTrackPositionSec } from '../playback/session';

/** All of `albums` if `album` is not among them, as after it has left Listen later. */
const getLaterAlbums = (albums, album) =>
  albums.slice(albums.indexOf(album) + 1).filter(isAlbumPickable);

function selectQueuedList(state, album) {
  const albumListId = state.listPlayback.persisted.queuedEntry?.albumListId;
  const albumList = selectAlbumListById(state, albumListId);
  const albums = albumList && selectVisibleListAlbums(state, albumListId);
  return albums === null || albums === LOCKED
    ? null
    : { ...albumList, laterAlbums: getLaterAlbums(albums, album) };
}

function selectLaterArtistAlbums(state, album) {
  const artist = album && getAlbumArtist(state.tables, album);
  const albums = selectCatalog(state, artist?.id)?.albums ?? [];
  return albums.includes(album) && !isCompilationArtist(artist)
    ? getLaterAlbums(sortByYear(albums), album)
    : [];
}

function selectPicks(state, lengthRange, { currentTime, positionSec }) {
  const { tables } = state;
  const track =
    selectQueuedPlaylist(state) === null ? selectCurrentTrack(state) : null;
  const album = resolveAlbum(tables, track?.albumId);
  const excludedAlbum = selectPlaybackStatus(state) === 'paused' ? null : album;
  const testLength = selectAlbumTest(state, {
    ...NO_ALBUM_FILTER,
    lengthRange,
  });
  const context = {
    tables,
    currentTime,
    isLocked: selectIsLocked(state),
    durationsSec: getAlbumTotals(tables).durationsSec,
    getBookmark: albumId =>
      selectBookmark(state, albumId) ?? { trackId: track.id, positionSec },
    queuedList: selectQueuedList(state, album),
    laterArtistAlbums: selectLaterArtistAlbums(state, album),
    listenLaterAlbums: selectListAlbums(state, LISTEN_LATER.id),
    unfinishedAlbums: Array.from(selectUnfinishedAlbumIds(state), albumId =>
      resolveAlbum(tables, albumId),
    ).sort(compareByLastPlayed),
    albumsByLongestUnheard: selectSortedAlbums(state, 'longestUnheard'),
    albumsByRecentlyAdded: selectSortedAlbums(state, 'recentlyAdded'),
  };
  return pickAlbums(
    context,
    candidate =>
      candidate !== excludedAlbum &&
      (testLength === null || testLength(candidate)),
  );
}

/**
 * Returns `lengthRange => picks`, the result of `pickAlbums` for the state at this
 * moment. Later changes do not affect it. The tables must be loaded.
 */
export const createAlbumPicker =
  () =>
  (dispatch, getState, { clock }) => {
    const state = getState();
    const timing = {
      currentTime: clock.getTime(),
      positionSec: getTrackPositionSec(dispatch),
    };
    return memoizeByValue(lengthRange =>
      selectPicks(state, lengthRange, timing),
    );
  };
