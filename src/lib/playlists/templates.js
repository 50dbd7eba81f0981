/** The starting points that the app offers for a new smart playlist. */
export const SMART_TEMPLATES = [
  {
    name: 'Best tracks',
    rules: [{ field: 'rating', op: 'gte', value: '9' }],
    order: 'rating',
  },
  {
    name: 'Loved but not heard in a year',
    rules: [
      { field: 'rating', op: 'gte', value: '8' },
      { field: 'lastPlayedAt', op: 'not_within_days', value: '365' },
    ],
    order: 'rating',
  },
  {
    name: 'With notes',
    rules: [{ field: 'hasNote', op: 'eq', value: 'true' }],
    order: 'album',
  },
];
