export const SCORE_CAUSES = ['excluded', 'included', 'kind', 'tracks'];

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
    // One of SCORE_CAUSES where something other than a rating changed an album's score.
    cause: null,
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
