// The artists that a track credits, and the albums of other artists that credit them.
import { memoizeByIdentity } from '../../utils/collections';
import { forEachInBatches } from '../../utils/tasks';
import { getRow, getRows } from '../tables/table';
import { createMatchKey, removeFeaturedArtists } from '../tags/names';
import { isAlbumVisible } from './albumStatus';
import {
  getAlbumArtist,
  getArtistName,
  getTrackAlbum,
  getTrackArtist,
  resolveArtist,
} from './overrides';

const CREDIT_SEPARATOR_PATTERN =
  /(\s*[([]?\b(?:featuring|feat|ft|with|and|vs|x)\b\.?\s*|\s*[&,;/+×、)\]]\s*)/;
// "Crosby, Stills, Nash & Young"
const MAX_NAME_PART_COUNT = 4;

/** Each run of consecutive names in "a, b & c", because a name can contain a separator. */
function listNameKeys(creditKey) {
  const tokens = creditKey.split(CREDIT_SEPARATOR_PATTERN);
  const keys = [];
  for (let startIndex = 0; startIndex < tokens.length; startIndex += 2) {
    const endIndex = Math.min(
      tokens.length,
      startIndex + 2 * MAX_NAME_PART_COUNT,
    );
    for (let index = startIndex; index < endIndex; index += 2) {
      keys.push(tokens.slice(startIndex, index + 1).join(''));
    }
  }
  return keys;
}

const getNameKey = artist => createMatchKey(getArtistName(artist));

const getCreditParser = memoizeByIdentity(artists => {
  const idsByKey = new Map(
    getRows(artists).map(artist => [getNameKey(artist), artist.id]),
  );
  return memoizeByIdentity(credit => {
    const namedArtists = listNameKeys(getNameKey(credit))
      .map(key => resolveArtist({ artists }, idsByKey.get(key)))
      .filter(artist => artist !== null && artist !== credit);
    // "A & B" may be a band of its own, whereas "A feat. B" is only A and B.
    const name = getArtistName(credit);
    return namedArtists.length > 1 && removeFeaturedArtists(name) !== name
      ? namedArtists
      : [credit, ...namedArtists];
  });
});

/** The artist rows that `credit`, a track's artist row, resolves to. */
export const getCreditedArtists = (tables, credit) =>
  getCreditParser(tables.artists)(credit);

/** The album's artist if the track credits them, or else the first that it credits. */
export function getMainArtist(tables, track) {
  const albumArtist = getAlbumArtist(tables, getTrackAlbum(tables, track));
  const credit = getTrackArtist(tables, track);
  const artists =
    credit === albumArtist ? [credit] : getCreditedArtists(tables, credit);
  return artists.includes(albumArtist) ? albumArtist : artists[0];
}

const hasSameCredit = (left, right) =>
  left.albumId === right.albumId &&
  left.artistId === right.artistId &&
  left.overrideAlbumId === right.overrideAlbumId &&
  left.overrideArtistId === right.overrideArtistId;

/** One track of each run in a page with the same album and artist. */
const getDistinctTracks = memoizeByIdentity(page =>
  getRows([page]).filter(
    (track, index, tracks) =>
      index === 0 || !hasSameCredit(track, tracks[index - 1]),
  ),
);

/** Whether the album may be shown under another artist than its files name. */
export const isAlbumRecredited = album =>
  (album.overrideArtistId ?? album.joinedAlbumId) !== null;

// False for most tracks, at the cost of one lookup.
const mayHaveOwnArtist = (tables, track) =>
  (track.artistId ?? track.overrideArtistId ?? track.overrideAlbumId) !==
    null || isAlbumRecredited(getRow(tables.albums, track.albumId));

/** A Map from an artist's id to the visible albums of other artists that credit them. */
export function collectAppearances(tables) {
  const albumsByArtistId = new Map();
  function addAppearances(track) {
    const album = getTrackAlbum(tables, track);
    const albumArtist = getAlbumArtist(tables, album);
    const credit = getTrackArtist(tables, track);
    if (credit === albumArtist || !isAlbumVisible(album)) {
      return;
    }
    getCreditedArtists(tables, credit).forEach(({ id }) => {
      const albums = albumsByArtistId.get(id) ?? [];
      if (id !== albumArtist.id && !albums.includes(album)) {
        albumsByArtistId.set(id, albums);
        albums.push(album);
      }
    });
  }
  tables.tracks.forEach(page =>
    getDistinctTracks(page).forEach(
      track => mayHaveOwnArtist(tables, track) && addAppearances(track),
    ),
  );
  return albumsByArtistId;
}

/** A task that reads the tracks ahead of the first `collectAppearances`. */
export const loadCreditIndex = tables =>
  forEachInBatches(tables.tracks, page => getDistinctTracks(page));
