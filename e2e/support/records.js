import { crc32 } from 'node:zlib';
import { createAlbumRecords } from '../../dev/createAlbumRecords';
import { getAudioUri, getCoverUri } from '../../dev/mediaUris';

const DEFAULT_DURATION_SEC = 180;

function describeServedFile({
  artist,
  album,
  trackNumber,
  title,
  duration = DEFAULT_DURATION_SEC,
}) {
  const albumSeed = crc32(`${artist}/${album}`);
  const path = `Music/${artist}/${album}/${trackNumber} ${title}.wav`;
  return {
    sourceId: `${albumSeed}-${trackNumber}`,
    path,
    duration,
    artworkUri: getCoverUri(albumSeed),
    fileUri: getAudioUri({ seed: crc32(path), duration }),
  };
}

/** The records of one album, with a cover and audio that the dev server generates. */
export const createPlayableRecords = options =>
  createAlbumRecords(options, describeServedFile);
