import { createSelector } from '@reduxjs/toolkit';
import { describeNoteDay } from '../../lib/history/linerNotes';
import { selectAlbumHistory } from '../history/selectors';
import {
  selectAlbum,
  selectAlbumTracks,
  selectHasMultipleDiscs,
} from '../library/entitySelectors';
import { protectSelector } from '../lock/guards';
import { getTrackNotes, selectAlbumNotes, selectTrackNotes } from './selectors';

/** The number of notes on an album and its tracks. */
export const selectLinerNoteCount = protectSelector((state, albumId) =>
  (selectAlbum(state, albumId)?.trackIds ?? []).reduce(
    (count, trackId) => count + selectTrackNotes(state, trackId).length,
    selectAlbumNotes(state, albumId).length,
  ),
);

/**
 * `(state, albumId, currentTime) => { album, notes, tracks, hasMultipleDiscs }`, or
 * null like `selectAlbumHistory`. Each track has its `notes`, and each note a `dayText`.
 */
export const selectLinerNotes = protectSelector(
  createSelector(
    [
      selectAlbumHistory,
      selectAlbum,
      selectAlbumTracks,
      selectHasMultipleDiscs,
      (state, albumId) => selectAlbumNotes(state, albumId),
      state => state.tables.notes,
    ],
    (history, album, tracks, hasMultipleDiscs, albumNotes, notesTable) => {
      const addDayText = note => ({
        ...note,
        dayText: describeNoteDay(history, note),
      });
      return (
        history && {
          album,
          notes: albumNotes.map(addDayText),
          tracks: tracks.map(track => ({
            ...track,
            notes: getTrackNotes(notesTable, track.id).map(addDayText),
          })),
          hasMultipleDiscs,
        }
      );
    },
  ),
);
