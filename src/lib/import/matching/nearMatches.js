// Finds candidate rows for an unmatched entry. Each needs the user's confirmation.
import { memoizeByValue } from '../../../utils/collections';
import { forEachInBatches } from '../../../utils/tasks';
import { isAlbumListed } from '../../library/albumStatus';
import {
  getTrackAlbum,
  getTrackNumber,
  getTrackTitle,
  resolveAlbum,
} from '../../library/overrides';
import { getRows } from '../../tables/table';
import {
  createMatchKey,
  isGenericTitleKey,
  joinKeys,
  UNKNOWN_ALBUM_KEY,
  UNKNOWN_ARTIST_KEY,
} from '../../tags/names';
import { areSimilarTitles, getBaseTitle, splitWords } from '../../tags/titles';
import { addByKeys, listTitles, removeDuplicates } from './libraryIndex';
import { loosenKey } from './matchKeys';
import { matchDiscs, matchNumbers } from './matchRules';

/** Whether a title such as "Track 03" is a placeholder. */
function hasPlaceholderTitle(track) {
  const title = getTrackTitle(track);
  return /\d/.test(title) && isGenericTitleKey(createMatchKey(title));
}

/** A task that returns `{ findNearAlbums(entry), findNearTracks(entry, albums) }`. */
export function* createNearIndex(tables, index) {
  const { getAlbumKey, getArtistKey, listArtistNames, listCreditKeys } = index;
  const describeName = memoizeByValue(name => {
    const baseKey = loosenKey(getBaseTitle(getAlbumKey(name)));
    const words = splitWords(baseKey).filter(
      word => !/^(?:and|the)$/.test(word),
    );
    return { baseKey, letters: words.join('') || baseKey };
  });

  function areNearNames(leftName, rightName) {
    const left = describeName(leftName);
    const right = describeName(rightName);
    return (
      left.letters === right.letters ||
      (left.letters[0] === right.letters[0] &&
        Math.abs(left.letters.length - right.letters.length) <= 1 &&
        areSimilarTitles(left.baseKey, right.baseKey))
    );
  }

  // Near titles share their initial, which keeps the groups of a prolific artist small.
  const listGroupKeys = (artistNames, title) =>
    removeDuplicates(artistNames)
      .flatMap(listCreditKeys)
      .map(creditKey => joinKeys(creditKey, describeName(title).letters[0]));

  const albumsByGroup = new Map();
  yield* forEachInBatches(getRows(tables.albums), album =>
    addByKeys(
      albumsByGroup,
      album,
      listTitles(album).flatMap(title =>
        listGroupKeys(listArtistNames(album), title),
      ),
    ),
  );

  const hasNearTitle = (row, title) =>
    listTitles(row).some(rowTitle => areNearNames(rowTitle, title));

  const hasNearArtist = (album, { artists }) =>
    listArtistNames(album).some(
      name =>
        getArtistKey(name) === UNKNOWN_ARTIST_KEY ||
        artists.some(artist => areNearNames(name, artist)),
    );

  const hasPerformer = (album, entry) =>
    index.listTracks(album).some(track => index.hasArtist(track, entry));

  function findNearAlbums(entry) {
    const creditedAlbums = listGroupKeys(entry.artists, entry.album)
      .flatMap(key => albumsByGroup.get(key) ?? [])
      .filter(album => hasNearTitle(album, entry.album));
    const titledAlbums = index.loose
      .getTitledAlbums(entry)
      .filter(
        album => hasNearArtist(album, entry) || hasPerformer(album, entry),
      );
    return removeDuplicates(
      creditedAlbums
        .concat(titledAlbums)
        .map(album => resolveAlbum(tables, album.id))
        .filter(isAlbumListed),
    );
  }

  function isNearTrack(entry, track) {
    if (entry.title === '') {
      return getTrackNumber(track) === 0;
    }
    const hasSameNumber = matchNumbers(entry, track);
    return (
      hasNearTitle(track, entry.title) ||
      (matchDiscs(entry, track) !== false &&
        (hasSameNumber ?? hasPlaceholderTitle(track)))
    );
  }

  function lacksAlbumTag(track) {
    const album = getTrackAlbum(tables, track);
    return (
      album.namedAfterDirectory ||
      getAlbumKey(album.title) === UNKNOWN_ALBUM_KEY
    );
  }

  const findNearTracks = (entry, albums) =>
    albums.length === 0
      ? index.loose.findSongs(entry).filter(lacksAlbumTag)
      : albums
          .flatMap(index.listTracks)
          .filter(track => isNearTrack(entry, track));

  return { findNearAlbums, findNearTracks };
}
