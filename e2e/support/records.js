import { crc32 } from 'node:zlib';
import { getAudioUri, getCoverUri } from '../../dev/mediaUris';

const DEFAULT_DURATION_SEC = 180;

/**
 * Returns the source records of one album, with a cover and playable audio.
 * Each of `tracks` is a title, or `{ title, duration }` plus any record field to override.
 */
export function createAlbumRecords({
  artist = 'Mara Venn',
  album = 'Tin Orchard',
  year = 2019,
  tracks = ['First Frost', 'Hallway', 'Glass Road'],
} = {}) {
  const albumSeed = crc32(`${artist}/${album}`);

  return tracks
    .map(track => (typeof track === 'string' ? { title: track } : track))
    .map(({ title, duration = DEFAULT_DURATION_SEC, ...overrides }, index) => {
      const trackNumber = index + 1;
      const path = `Music/${artist}/${album}/${trackNumber} ${title}.wav`;
      return {
        sourceId: `${albumSeed}-${trackNumber}`,
        title,
        artist,
        album,
        albumArtist: artist,
        discNumber: 1,
        trackNumber,
        year,
        duration,
        path,
        artworkUri: getCoverUri(albumSeed),
        fileUri: getAudioUri({ seed: crc32(path), duration }),
        ...overrides,
      };
    });
}
