import { createSelector } from '@reduxjs/toolkit';
import { resolveAlbum } from '../../lib/library/overrides';
import { createGroupIndex } from '../../lib/tables/indexes';
import { getRow } from '../../lib/tables/table';
import { memoizeByIdentity } from '../../utils/collections';
import { protectSelector } from '../lock/guards';
import {
  selectFreshListen,
  selectTrackFreshListen,
} from '../ratings/listenSelectors';

const ALBUM_NOTES_KEY = 'albums';

const getNoteGroup = createGroupIndex(note => note.trackId ?? ALBUM_NOTES_KEY);

const sortNewestFirst = memoizeByIdentity(notes =>
  notes
    .slice()
    .sort(
      (left, right) => right.createdAt - left.createdAt || right.id - left.id,
    ),
);

export const selectTrackHasNote = (state, trackId) =>
  getNoteGroup(state.tables.notes, trackId).length > 0;

/** The lowest id of a note of `trackId` or `albumId` that no fresh listen hides. */
export const selectFirstVisibleNoteId = (state, { trackId, albumId }) =>
  (selectTrackFreshListen(state, trackId) ?? selectFreshListen(state, albumId))
    ?.startNoteId ?? 0;

export const selectTrackHasVisibleNote = (state, trackId) =>
  getNoteGroup(state.tables.notes, trackId).some(
    note => note.id >= selectFirstVisibleNoteId(state, { trackId }),
  );

export const selectIsNoteStored = (state, noteId) =>
  getRow(state.tables.notes, noteId) !== null;

export const selectNote = protectSelector((state, noteId) =>
  getRow(state.tables.notes, noteId),
);

/** Newest first. */
export const getTrackNotes = (notesTable, trackId) =>
  sortNewestFirst(getNoteGroup(notesTable, trackId));

export const selectTrackNotes = protectSelector((state, trackId) =>
  getTrackNotes(state.tables.notes, trackId),
);

/** Newest first, with the notes of every album joined to this one. */
export const selectAlbumNotes = protectSelector(
  createSelector(
    [
      state => getNoteGroup(state.tables.notes, ALBUM_NOTES_KEY),
      state => state.tables.albums,
      (_state, albumId) => albumId,
    ],
    (notes, albums, albumId) => {
      const tables = { albums };
      const album = resolveAlbum(tables, albumId);
      return sortNewestFirst(
        notes.filter(note => resolveAlbum(tables, note.albumId) === album),
      );
    },
  ),
);
