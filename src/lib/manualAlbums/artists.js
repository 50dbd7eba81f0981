import { memoizeByIdentity } from '../../utils/collections';
import { isAlbumListed } from '../library/albumStatus';
import { getArtistName, resolveArtist } from '../library/overrides';
import { forEachRow, getRows } from '../tables/table';
import {
  cleanText,
  createArtistMatchKey,
  normalizeArtistName,
  removeFeaturedArtists,
} from '../tags/names';
import { foldText } from '../text';

export const createArtistKey = name =>
  createArtistMatchKey(normalizeArtistName(name));

// Later entries win: a shown name over a tagged one, and an artist with albums over one without.
const getArtistIdsByName = memoizeByIdentity(({ tables }) => {
  const idsByName = new Map();
  forEachRow(tables.artists, ({ id, name }) =>
    idsByName.set(foldText(name), id),
  );
  const albumArtistIds = new Set();
  getRows(tables.albums, isAlbumListed).forEach(album =>
    albumArtistIds.add(album.overrideArtistId ?? album.artistId),
  );
  albumArtistIds.forEach(artistId => {
    const artist = resolveArtist(tables, artistId);
    idsByName.set(foldText(getArtistName(artist)), artist.id);
  });
  return idsByName;
});

/** Returns the id of the artist named `text`. The names are indexed once per transaction. */
export function upsertArtist(transaction, text) {
  const name = normalizeArtistName(text);
  const idsByName = getArtistIdsByName(transaction);
  const key = foldText(name);
  if (!idsByName.has(key)) {
    idsByName.set(key, transaction.insertRow('artists', { name }).id);
  }
  return idsByName.get(key);
}

/** As in a scan, a featured artist is no part of an album's artist. */
export const upsertAlbumArtist = (transaction, text) =>
  upsertArtist(transaction, removeFeaturedArtists(cleanText(text)));
