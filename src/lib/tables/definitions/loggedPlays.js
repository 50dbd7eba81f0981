// A listen to a whole album that the user entered by hand.
export const loggedPlays = {
  createRow: () => ({ id: 0, albumId: null, at: 0 }),
  references: [{ field: 'albumId', targetName: 'albums', onMerge: 'move' }],
  onWipe: { deleteRows: true },
};
