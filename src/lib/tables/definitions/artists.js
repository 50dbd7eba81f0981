export const artists = {
  createRow: () => ({
    id: 0,
    name: '',
    overrideName: null,
    joinedArtistId: null,
    sortKey: '',
  }),
  derivedFields: ['sortKey'],
  references: [{ field: 'joinedArtistId', targetName: 'artists' }],
  onWipe: { resetFields: ['overrideName', 'joinedArtistId'] },
};
