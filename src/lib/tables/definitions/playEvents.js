export const playEvents = {
  createRow: () => ({ id: 0, trackId: null, startedAt: 0, completed: false }),
  references: [{ field: 'trackId', targetName: 'tracks', onMerge: 'move' }],
};
