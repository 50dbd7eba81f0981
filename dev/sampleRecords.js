import { getAudioUri, getCoverUri } from './mediaUris';
import sampleAlbums from './sampleAlbums.json';

const SOURCE_IDS_PER_ALBUM = 1000;
const SOURCE_IDS_PER_DISC = 100;

// A track in sampleAlbums.json is [title, duration in seconds, optional artist].
function expandAlbum(sampleAlbum, albumIndex) {
  const { album, artist, year, genre, added, discs } = sampleAlbum;
  const { compilation = false, hasCover = true } = sampleAlbum;

  return discs.flatMap((tracks, discIndex) =>
    tracks.map(([title, duration, trackArtist = artist], trackIndex) => {
      const discNumber = discIndex + 1;
      const trackNumber = trackIndex + 1;
      const seed =
        (albumIndex + 1) * SOURCE_IDS_PER_ALBUM +
        discNumber * SOURCE_IDS_PER_DISC +
        trackNumber;
      return {
        sourceId: String(seed),
        title,
        artist: trackArtist,
        album,
        albumArtist: artist,
        discNumber,
        trackNumber,
        year,
        duration,
        compilation,
        genre,
        dateAdded: Date.parse(`${added}T12:00:00Z`),
        path: `Music/${artist}/${album}/${discNumber}-${trackNumber} ${title}.wav`,
        artworkUri: hasCover ? getCoverUri(albumIndex) : undefined,
        fileUri: getAudioUri({ seed, duration }),
      };
    }),
  );
}

export function createSampleRecords() {
  return sampleAlbums.flatMap(expandAlbum);
}
