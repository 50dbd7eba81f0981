function describeLocalFile({ artist, album, trackNumber }) {
  const path = `${artist}/${album}/${trackNumber}.flac`;
  return {
    sourceId: path,
    path,
    duration: 180 + (trackNumber - 1) * 7,
    artworkUri: `file:///${artist}/${album}/cover.jpg`,
    fileUri: `file:///${path}`,
  };
}

/** The source records of one album. Each of `tracks` is a title or a partial record. */
export function createAlbumRecords(
  {
    artist = 'Mara Venn',
    album = 'Tin Orchard',
    year = 2019,
    tracks = ['First Frost', 'Hallway', 'Glass Road'],
  } = {},
  describeFile = describeLocalFile,
) {
  return tracks.map((track, trackIndex) => {
    const overrides = typeof track === 'string' ? { title: track } : track;
    const tags = {
      artist,
      albumArtist: artist,
      album,
      year,
      discNumber: 1,
      trackNumber: trackIndex + 1,
    };
    return {
      ...describeFile({ ...overrides, ...tags }),
      ...tags,
      ...overrides,
    };
  });
}
