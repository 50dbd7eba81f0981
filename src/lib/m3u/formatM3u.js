import { forEachInBatches } from '../../utils/tasks';
import {
  getAlbumTitle,
  getArtistName,
  getTrackAlbum,
  getTrackArtist,
  getTrackTitle,
} from '../library/overrides';
import { cleanText } from '../tags/names';
import { truncateText } from '../text';

// At 3 UTF-8 bytes each, with an extension, within the 255 bytes of a file name.
const MAX_FILE_STEM_LENGTH = 80;

export const createFileStem = name =>
  truncateText(cleanText(name), MAX_FILE_STEM_LENGTH).replace(
    /[\\/:*?"<>|]|^[.#]/g,
    '_',
  );

function formatEntry(tables, track) {
  const artistName = getArtistName(getTrackArtist(tables, track));
  const title = getTrackTitle(track);
  // iOS gives no paths, and every entry needs a location.
  const location =
    track.path?.replace(/[\r\n]/g, ' ').replace(/^#/, './#') ??
    [artistName, getAlbumTitle(getTrackAlbum(tables, track)), title]
      .map(createFileStem)
      .join('/');
  const label = [artistName, title].map(cleanText).join(' - ');
  return `#EXTINF:${track.durationSec || -1},${label}\n${location}\n`;
}

/** A task that returns the chunks of an extended M3U8 file. */
export function* formatM3u(tables, name, tracks) {
  const chunks = [`#EXTM3U\n#PLAYLIST:${cleanText(name)}\n`];
  yield* forEachInBatches(tracks, track =>
    chunks.push(formatEntry(tables, track)),
  );
  return chunks;
}
