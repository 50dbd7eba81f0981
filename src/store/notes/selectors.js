import { createSelector } from '@reduxjs/toolkit';
import { resolveAlbum } from '../../lib/library/overrides';
import { createGroupIndex } from '../../lib/tables/indexes';
import { getRow } from '../../lib/tables/table';
import { memoizeByIdentity } from '../../utils/collections';
import { protectSelector } from '../lock/guards';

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

export const selectIsNoteStored = (state, noteId) =>
  getRow(state.tables.notes, noteId) !== null;

export const selectNote = protectSelector((state, noteId) =>
  getRow(state.tables.notes, noteId),
);

/** Newest first. */
export const selectTrackNotes = protectSelector((state, trackId) =>
  sortNewestFirst(getNoteGroup(state.tables.notes, trackId)),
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
