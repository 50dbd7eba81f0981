import {
  findMostFrequent,
  findHighestCount,
  groupItems,
  hasSingleValue,
  incrementCount,
  memoizeByValue,
} from '../../utils/collections';
import { forEachInBatches, groupInBatches } from '../../utils/tasks';
import { getEarliestTime } from '../../utils/times';
import { normalizeGenreText } from '../tags/genres';
import {
  joinKeys,
  UNKNOWN_ALBUM_KEY,
  UNKNOWN_ARTIST_KEY,
  VARIOUS_ARTISTS,
} from '../tags/names';
import { getAlbumArtistKey, inferAlbumArtists } from './albumArtists';
import { getFileFormat, getFileYear, splitEditions } from './editions';
import { normalizeRecords } from './normalizeRecords';
import { decodeHighNumbers, moveUnnumberedFilesLast } from './positions';
import {
  getDirectoryTitle,
  inferAlbumTags,
  splitByNamingDirectory,
} from './untaggedFiles';

/** A task that returns a function from an artist key to the count of each spelling. */
function* countArtistSpellings(files) {
  const getSpellingCounts = memoizeByValue(() => new Map());
  const filesByTags = yield* groupInBatches(files, file => file.tags);
  const countSpellings = tagFiles => {
    const { artist, leadArtist, albumArtist } = tagFiles[0].tags;
    [artist, leadArtist, albumArtist].forEach(
      credit =>
        credit &&
        incrementCount(
          getSpellingCounts(credit.key),
          credit.name,
          tagFiles.length,
        ),
    );
  };
  yield* forEachInBatches(Array.from(filesByTags.values()), countSpellings);
  return getSpellingCounts;
}

const groupByArtist = files =>
  Array.from(groupItems(files, getAlbumArtistKey).values());

function splitByArtist(titleFiles) {
  if (titleFiles[0].tags.albumTitleKey === UNKNOWN_ALBUM_KEY) {
    return groupByArtist(titleFiles).flatMap(splitByNamingDirectory);
  }
  if (hasSingleValue(titleFiles, getAlbumArtistKey)) {
    return [titleFiles];
  }
  inferAlbumArtists(titleFiles);
  return groupByArtist(titleFiles);
}

const getFileGenre = file => file.tags.genre;

const collectGenreTags = files =>
  hasSingleValue(files, getFileGenre)
    ? getFileGenre(files[0])
    : Array.from(new Set(files.map(getFileGenre))).join(';');

/** Sets `format` on `editions`, which share an artist and a title, if their file types differ. */
function labelFormats(editions) {
  const formats = editions.map(({ files }) =>
    findMostFrequent(files, getFileFormat),
  );
  if (new Set(formats).size > 1) {
    editions.forEach((album, index) => {
      album.format = formats[index];
    });
  }
}

function createAlbum(files, getArtist, getGenreText) {
  const artist = getArtist(files[0].albumArtist.key);
  const titleKey = files[0].tags.albumTitleKey;
  const directoryTitle = getDirectoryTitle(files[0]);
  const album = {
    key: joinKeys(artist.key, titleKey),
    titleKey,
    title:
      directoryTitle || findMostFrequent(files, file => file.tags.albumTitle),
    namedAfterDirectory: directoryTitle !== '',
    artist,
    year: findMostFrequent(files, getFileYear),
    artworkUri:
      files.find(file => file.artworkUri !== null)?.artworkUri ?? null,
    genre: getGenreText(collectGenreTags(files)) || null,
    addedAt: null,
    format: null,
    inExcludedDirectory: files[0].tags.inExcludedDirectory,
    files,
  };
  moveUnnumberedFilesLast(files);
  files.forEach(file => {
    const { key } = file.tags.artist;
    const isByAlbumArtist =
      key === artist.key ||
      (key === UNKNOWN_ARTIST_KEY &&
        artist.name !== VARIOUS_ARTISTS &&
        file.tags.albumArtist !== null);
    album.addedAt = getEarliestTime(album.addedAt, file.addedAt);
    file.album = album;
    file.artist = isByAlbumArtist ? artist : getArtist(key);
  });
  return album;
}

/**
 * A task that cleans the tags of source records and groups them, without reading
 * the tables. It returns `{ artists, albums, files }`:
 *
 * - artist: `{ key, name }`
 * - album: `{ key, titleKey, artist, files }` and the source fields of its row. One
 *   that is `namedAfterDirectory` has the keys of Unknown Album.
 * - file: `{ sourceId, path, title, artist, album, disc, number, durationSec }`
 */
export function* groupSourceRecords(records) {
  const files = yield* normalizeRecords(records);
  yield* inferAlbumTags(files);
  const getSpellingCounts = yield* countArtistSpellings(files);
  const filesByTitle = yield* groupInBatches(
    files,
    file => file.tags.albumTitleKey,
  );

  const library = { artists: [], albums: [], files: [] };
  const getArtist = memoizeByValue(key => {
    // Various Artists is the only artist that can be absent from every tag.
    const artist = {
      key,
      name: findHighestCount(getSpellingCounts(key)) ?? VARIOUS_ARTISTS,
    };
    library.artists.push(artist);
    return artist;
  });
  const getGenreText = memoizeByValue(normalizeGenreText);
  function addEditions(artistFiles) {
    const editions = splitEditions(decodeHighNumbers(artistFiles)).map(
      albumFiles => createAlbum(albumFiles, getArtist, getGenreText),
    );
    if (editions.length > 1) {
      labelFormats(editions);
    }
    editions.forEach(album => {
      library.albums.push(album);
      album.files.forEach(file => library.files.push(file));
    });
  }
  const addAlbums = titleFiles =>
    splitByArtist(titleFiles).forEach(addEditions);
  yield* forEachInBatches(Array.from(filesByTitle.values()), addAlbums);
  return library;
}
