import { NativeModules } from 'react-native';
import RNFS from 'react-native-fs';
import { MMKV } from 'react-native-mmkv';
import { formatArtworkUri } from './artwork';
import { createTaskLimiter } from './createTaskLimiter';

// ID3v2.4, ID3v2.3 and Vorbis comment names, in order of preference.
const YEAR_TAG_NAMES = ['TDRC', 'TYER', 'TDRL', 'DATE', 'YEAR'];
const MAX_CONCURRENT_TAG_READS = 4;

function convertRow(row) {
  return {
    sourceId: row.sourceId,
    title: row.title,
    artist: row.artist,
    album: row.album,
    albumArtist: row.albumArtist,
    discNumber: row.discNumber,
    // TRACK is discNumber * 1000 + trackNumber, which src/lib/scan/ decodes.
    trackNumber: row.cdTrackNumber ?? (Number(row.track) || undefined),
    year: Number(row.year) || undefined,
    duration: Number(row.durationMs) / 1000 || undefined,
    compilation: row.compilation === '1',
    genre: row.genre,
    dateAdded: Number(row.addedTime) * 1000 || undefined,
    path: row.path,
    artworkUri: formatArtworkUri(`${row.sourceId}-${row.modifiedTime ?? 0}`),
    fileUri: row.fileUri,
  };
}

function getAlbumKey({ path = '', album }) {
  return `${path.slice(0, path.lastIndexOf('/'))}/${album}`;
}

/**
 * Returns an async function from one page of MediaStore rows to source records,
 * for one scan. MediaStore has no YEAR for Vorbis comments or ID3v2.4, so it is
 * read from the first such file of each album and cached until the file changes.
 */
export function createAndroidPageConverter() {
  const yearCache = new MMKV({ id: 'years', path: RNFS.CachesDirectoryPath });
  const runTask = createTaskLimiter(MAX_CONCURRENT_TAG_READS);
  const yearsByAlbumKey = new Map();

  async function readYear(row) {
    const cacheKey = `${row.modifiedTime}/${row.path}`;
    let yearTag = yearCache.getString(cacheKey);
    if (yearTag === undefined) {
      // An unreadable file gets no year and is read again by the next scan.
      const tags = await runTask(() =>
        NativeModules.VersoMediaLibrary.readTags(row.fileUri, YEAR_TAG_NAMES),
      ).catch(() => null);
      if (tags) {
        yearTag = YEAR_TAG_NAMES.map(name => tags[name]).find(Boolean) ?? '';
        yearCache.set(cacheKey, yearTag);
      }
    }
    return Number(yearTag?.match(/\d{4}/)?.[0]) || undefined;
  }

  return async function convertAndroidPage(rows) {
    const records = rows.map(convertRow);
    const albumKeysByRecord = new Map();
    const yearReads = [];
    records.forEach((record, index) => {
      if (record.year !== undefined) {
        return;
      }
      const albumKey = getAlbumKey(record);
      albumKeysByRecord.set(record, albumKey);
      if (!yearsByAlbumKey.has(albumKey)) {
        yearsByAlbumKey.set(albumKey, undefined);
        yearReads.push(
          readYear(rows[index]).then(year =>
            yearsByAlbumKey.set(albumKey, year),
          ),
        );
      }
    });
    await Promise.all(yearReads);
    albumKeysByRecord.forEach((albumKey, record) => {
      record.year = yearsByAlbumKey.get(albumKey);
    });
    return records;
  };
}
