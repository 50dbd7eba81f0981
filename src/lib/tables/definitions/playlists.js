export const playlists = {
  createRow: () => ({
    id: 0,
    name: '',
    type: 'manual',
    rules: null,
    order: 'album',
    createdAt: 0,
  }),
};

export const playlistItems = {
  createRow: () => ({ id: 0, playlistId: null, trackId: null, position: 0 }),
  references: [
    { field: 'playlistId', targetName: 'playlists', isWeak: true },
    {
      field: 'trackId',
      targetName: 'tracks',
      onMerge: 'move',
      uniqueWithin: 'playlistId',
    },
  ],
};
