export const albums = {
  createRow: () => ({
    id: 0,
    // The match key of the first artist and title; shared by albums split from it.
    sourceId: '',
    artistId: null,
    title: '',
    year: null,
    artworkUri: null,
    overrideArtistId: null,
    overrideTitle: null,
    overrideYear: null,
    joinedAlbumId: null,
    // A scan set joinedAlbumId, because every track was re-tagged into that album.
    joinedByScan: false,
    // The join copied manualScore to its target; separating undoes the copy.
    manualScoreCopied: false,
    manualScore: null,
    manualScoreImported: false,
    lastPlayedAt: null,
    sortKey: '',
    computedScore: null,
    includedTrackCount: 0,
    ratedTrackCount: 0,
    missingTrackCount: 0,
    // Membership after overrides and joins, in play order.
    trackIds: [],
  }),
  derivedFields: [
    'sortKey',
    'computedScore',
    'includedTrackCount',
    'ratedTrackCount',
    'missingTrackCount',
    'trackIds',
  ],
  references: [
    { field: 'artistId', targetName: 'artists' },
    { field: 'overrideArtistId', targetName: 'artists' },
    { field: 'joinedAlbumId', targetName: 'albums' },
  ],
  onWipe: {
    resetFields: [
      'overrideArtistId',
      'overrideTitle',
      'overrideYear',
      'manualScore',
      'manualScoreCopied',
      'manualScoreImported',
    ],
  },
};
