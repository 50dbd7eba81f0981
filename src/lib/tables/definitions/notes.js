export const notes = {
  // Exactly one of trackId and albumId is set.
  createRow: () => ({
    id: 0,
    trackId: null,
    albumId: null,
    body: '',
    createdAt: 0,
    updatedAt: 0,
    // Of `body` before its first edit, so that an import does not add that text again.
    originalChecksum: null,
  }),
  checksumFields: ['trackId', 'albumId', 'body'],
  references: [
    { field: 'trackId', targetName: 'tracks', onMerge: 'move' },
    { field: 'albumId', targetName: 'albums', onMerge: 'move' },
  ],
  onWipe: { deleteRows: true },
};

// The checksum of each deleted note's first text, so that an import does not add it again.
export const deletedNotes = {
  createRow: () => ({
    id: 0,
    trackId: null,
    albumId: null,
    originalChecksum: 0,
  }),
  references: notes.references,
  onWipe: { deleteRows: true },
};
