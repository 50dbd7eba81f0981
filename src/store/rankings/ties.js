import { lruMemoize } from '@reduxjs/toolkit';
import { compareTracksByRank } from '../../lib/library/order';
import { getAlbumTracks, resolveAlbum } from '../../lib/library/overrides';
import { findTieQuestion } from '../../lib/rankings/ties';
import {
  applyTieAnswer,
  clearTies,
  revertTies,
} from '../../lib/rankings/tieWrites';
import { selectTrack } from '../library/entitySelectors';
import { protectSelector } from '../lock/guards';
import { createWriteThunk } from '../tables/createWriteThunk';
import { selectRanking } from './selectors';

const PROTECTED = { isProtected: true };

const getTieQuestion = lruMemoize(findTieQuestion);

/** Takes the options of `findTieQuestion`, and is memoised by their identity. */
export const selectTieQuestion = protectSelector((state, entity, options) =>
  getTieQuestion(entity, selectRanking(state, entity), options),
);

/** The album's highest-ranked track, or null when none is rated. */
export function selectBestTrack(state, albumId) {
  const [track] = getAlbumTracks(
    state.tables,
    resolveAlbum(state.tables, albumId),
  )
    .filter(row => row !== null && row.rating !== null)
    .sort(compareTracksByRank);
  return track ? selectTrack(state, track.id) : null;
}

/** Takes `{ entity, question, winnerId }`. Resolves to the argument of `undoTieChange`. */
export const answerTie = createWriteThunk(
  'answerTie',
  applyTieAnswer,
  PROTECTED,
);

/** Takes `{ entity, scopeIds }`. Resolves to the argument of `undoTieChange`. */
export const resetTies = createWriteThunk('resetTies', clearTies, PROTECTED);

export const undoTieChange = createWriteThunk(
  'undoTieChange',
  revertTies,
  PROTECTED,
);
