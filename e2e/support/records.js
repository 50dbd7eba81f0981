import { crc32 } from 'node:zlib';
import { getAudioUri, getCoverUri } from '../../dev/mediaUris';

const DEFAULT_DURATION_SECONDS = 180;

/**
 * Returns the source records of one album, with a cover and playable audio.
 * Each of `tracks` is `{ title, duration }` plus any record field to override.
 */
export function createAlbumRecords({ artist, album, year, tracks }) {
  const albumSeed = crc32(`${artist}/${album}`);

  return tracks.map(
    ({ title, duration = DEFAULT_DURATION_SECONDS, ...overrides }, index) => {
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
    },
  );
}
