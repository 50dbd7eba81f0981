/** Source records of one album. Each of `tracks` is a title or a partial record. */
export function createAlbumRecords({
  artist = 'Mara Venn',
  album = 'Tin Orchard',
  year = 2019,
  tracks = ['First Frost', 'Hallway', 'Glass Road'],
} = {}) {
  return tracks.map((track, trackIndex) => {
    const path = `${artist}/${album}/${trackIndex + 1}.flac`;
    return {
      sourceId: path,
      path,
      fileUri: `file:///${path}`,
      artworkUri: `file:///${artist}/${album}/cover.jpg`,
      artist,
      albumArtist: artist,
      album,
      year,
      discNumber: 1,
      trackNumber: trackIndex + 1,
      duration: 180 + trackIndex * 7,
      ...(typeof track === 'string' ? { title: track } : track),
    };
  });
}
