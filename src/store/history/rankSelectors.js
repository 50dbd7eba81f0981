import { createSelector } from '@reduxjs/toolkit';
import { getPastAlbum } from '../../lib/history/pastRankings';
import { isAlbumRanked } from '../../lib/library/albumStatus';
import { compareAlbumsByRank } from '../../lib/library/order';
import { findInsertionIndex } from '../../lib/tables/updateSortedRows';
import { protectSelector } from '../lock/guards';
import { getRankedAlbums } from '../rankings/selectors';
import { selectAlbumHistory, selectLastAlbumPlayChanges } from './selectors';

/**
 * `(state, albumId, currentTime) => { oldRank, newRank }`: the album's rank among
 * the other current albums before its latest listen, and now. A rank is null without a
 * score, and the result is null without a listen.
 */
export const selectLastAlbumPlayRanks = protectSelector(
  createSelector(
    [
      selectAlbumHistory,
      selectLastAlbumPlayChanges,
      state => getRankedAlbums(state.tables.albums),
    ],
    (history, changes, rankedAlbums) => {
      if (changes === null) {
        return null;
      }
      const otherAlbums = rankedAlbums.filter(album => album !== history.album);
      const getRank = album =>
        isAlbumRanked(album)
          ? findInsertionIndex(otherAlbums, album, compareAlbumsByRank) + 1
          : null;
      return {
        oldRank: getRank(getPastAlbum(history, changes.oldValues)),
        newRank: getRank(history.album),
      };
    },
  ),
);
