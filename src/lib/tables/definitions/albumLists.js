export const albumLists = {
  createRow: () => ({
    id: 0,
    name: '',
    numbered: false,
    // Saved from a ranking: the lock hides the list, and the wipe deletes it.
    fromRanking: false,
    createdAt: 0,
  }),
};

export const albumListItems = {
  createRow: () => ({
    id: 0,
    // null for Listen later, which is built in and has no row.
    albumListId: null,
    albumId: null,
    position: 0,
    addedAt: 0,
  }),
  references: [
    { field: 'albumListId', targetName: 'albumLists', isWeak: true },
    {
      field: 'albumId',
      targetName: 'albums',
      onMerge: 'move',
      uniqueWithin: 'albumListId',
    },
  ],
};
