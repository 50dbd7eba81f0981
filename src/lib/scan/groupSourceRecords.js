import {
  findMostFrequent,
  findHighestCount,
  groupItems,
  hasSingleValue,
  incrementCount,
  memoizeByValue,
} from '../../utils/collections';
import {
  forEachInBatches,
  groupInBatches,
  scaleProgress,
} from '../../utils/tasks';
import { joinKeys, UNKNOWN_ARTIST_KEY, VARIOUS_ARTISTS } from '../tags/names';
import { getAlbumArtistKey, inferAlbumArtists } from './albumArtists';
import { getFileYear, splitEditions } from './editions';
import { normalizeRecords } from './normalizeRecords';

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
  yield* scaleProgress(
    forEachInBatches(Array.from(filesByTags.values()), countSpellings),
    1,
    1,
  );
  return getSpellingCounts;
}

function splitAlbums(titleFiles) {
  if (hasSingleValue(titleFiles, getAlbumArtistKey)) {
    return splitEditions(titleFiles);
  }
  inferAlbumArtists(titleFiles);
  return Array.from(groupItems(titleFiles, getAlbumArtistKey).values()).flatMap(
    splitEditions,
  );
}

function createAlbum(files, getArtist) {
  const artist = getArtist(files[0].albumArtist.key);
  const titleKey = files[0].tags.albumTitleKey;
  const album = {
    key: joinKeys(artist.key, titleKey),
    titleKey,
    title: findMostFrequent(files, file => file.tags.albumTitle),
    artist,
    year: findMostFrequent(files, getFileYear),
    artworkUri:
      files.find(file => file.artworkUri !== null)?.artworkUri ?? null,
    files,
  };
  files.forEach(file => {
    const { key } = file.tags.artist;
    const isByAlbumArtist =
      key === artist.key ||
      (key === UNKNOWN_ARTIST_KEY &&
        artist.name !== VARIOUS_ARTISTS &&
        file.tags.albumArtist !== null);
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
 * - album: `{ key, titleKey, title, artist, year, artworkUri, files }`
 * - file: `{ sourceId, path, title, artist, album, disc, number, durationSec }`
 */
export function* groupSourceRecords(records) {
  const files = yield* scaleProgress(normalizeRecords(records), 0, 0.6);
  const getSpellingCounts = yield* scaleProgress(
    countArtistSpellings(files),
    0.6,
    0.7,
  );
  const filesByTitle = yield* scaleProgress(
    groupInBatches(files, file => file.tags.albumTitleKey),
    0.7,
    0.75,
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
  const addAlbums = titleFiles =>
    splitAlbums(titleFiles).forEach(albumFiles => {
      library.albums.push(createAlbum(albumFiles, getArtist));
      albumFiles.forEach(file => library.files.push(file));
    });
  yield* scaleProgress(
    forEachInBatches(Array.from(filesByTitle.values()), addAlbums),
    0.75,
    1,
  );
  return library;
}
