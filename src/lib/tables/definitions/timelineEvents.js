const isAlbumEvent = event => event.entity === 'album';

export const timelineEvents = {
  createRow: () => ({
    id: 0,
    entity: 'track',
    entityId: null,
    kind: 'rated',
    oldValue: null,
    newValue: null,
    noteId: null,
    at: 0,
    // An imported value without a date: `at` is the time of the import.
    undated: false,
  }),
  references: [
    {
      field: 'entityId',
      targetName: 'tracks',
      appliesTo: event => !isAlbumEvent(event),
      onMerge: 'move',
    },
    {
      field: 'entityId',
      targetName: 'albums',
      appliesTo: event => isAlbumEvent(event) && event.kind === 'noted',
      onMerge: 'move',
    },
    // Two albums' score events would not read as one history.
    {
      field: 'entityId',
      targetName: 'albums',
      appliesTo: event => isAlbumEvent(event) && event.kind !== 'noted',
    },
    { field: 'noteId', targetName: 'notes', isWeak: true },
  ],
  onWipe: { deleteRows: true },
};
