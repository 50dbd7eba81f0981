// The Undo data of one link, as `recordLink` describes it. The values hold raw row
// ids, which a restore renumbers, so no backup has this table.
export const links = {
  createRow: () => ({
    id: 0,
    linkedAt: 0,
    album: null,
    newAlbum: null,
    pairs: null,
    changes: null,
  }),
  hasUndeclaredIds: true,
  onWipe: { deleteRows: true },
};

// The suggestions that the user answered with "Keep apart": two albums or two tracks.
export const rejectedLinks = {
  createRow: () => ({
    id: 0,
    albumId: null,
    newAlbumId: null,
    trackId: null,
    newTrackId: null,
  }),
  references: [
    { field: 'albumId', targetName: 'albums' },
    { field: 'newAlbumId', targetName: 'albums' },
    { field: 'trackId', targetName: 'tracks' },
    { field: 'newTrackId', targetName: 'tracks' },
  ].map(reference => ({ ...reference, onMerge: 'move', isWeak: true })),
};
