// The fields of "Add an album", as text: their rules, and how they are read and saved.
import { formatInteger } from '../../utils/format';
import { UserError } from '../errors';
import { isAlbumListed, isManualAlbum } from '../library/albumStatus';
import {
  getAlbumArtistName,
  getAlbumTitle,
  getAlbumTracks,
  getAlbumYear,
} from '../library/overrides';
import { MAX_NAME_LENGTH } from '../limits';
import {
  FieldError,
  formatIntegerField,
  getFieldError,
} from '../metadata/fields';
import { isSameName } from '../metadata/lookup';
import { hasYearConflict } from '../scan/editions';
import { getRow, getRows } from '../tables/table';
import { cleanText } from '../tags/names';
import { createSortKey } from '../text';
import { createArtistKey, upsertAlbumArtist } from './artists';
import { insertManualAlbum } from './rows';
import { formatTrackList, parseTrackList } from './trackList';
import { describeTrack, writeTrackList } from './writeTrackList';

const MAX_LISTED_TRACK_COUNT = 500;
const MAX_LINE_LENGTH = 2 * MAX_NAME_LENGTH;

export const EMPTY_TEXTS = { artist: '', title: '', year: '', trackList: '' };

function getTrackListError(text) {
  if (text.split(/[\r\n]/).some(line => line.length > MAX_LINE_LENGTH)) {
    return 'A line is too long. Put each track on a line of its own.';
  }
  return parseTrackList(text).length > MAX_LISTED_TRACK_COUNT
    ? `An album can list at most ${formatInteger(MAX_LISTED_TRACK_COUNT)} tracks.`
    : null;
}

/** Returns the user-facing message for an invalid `text`, or null. */
export const getTextError = (fieldName, text) =>
  fieldName === 'trackList'
    ? getTrackListError(text)
    : getFieldError(fieldName, text, '');

export const readTexts = (tables, album) => ({
  artist: getAlbumArtistName(tables, album),
  title: getAlbumTitle(album),
  year: formatIntegerField(getAlbumYear(album)),
  trackList: formatTrackList(getAlbumTracks(tables, album).map(describeTrack)),
});

function assertUniqueNames(tables, albumId, { artist, title, year }) {
  const sortKey = createSortKey(title);
  const isDuplicate = album =>
    album.sortKey === sortKey &&
    album.id !== albumId &&
    isAlbumListed(album) &&
    isSameName(getAlbumTitle(album), title) &&
    createArtistKey(getAlbumArtistName(tables, album)) ===
      createArtistKey(artist) &&
    !hasYearConflict({ year }, { year: getAlbumYear(album) });
  if (getRows(tables.albums, isDuplicate).length > 0) {
    throw new FieldError(
      'title',
      'You already have this album. If this is another of the same name, give its year.',
    );
  }
}

/** Adds an album, or with `albumId` changes one. Returns its id; throws a `FieldError`. */
export function applyTexts(transaction, { albumId, texts }) {
  const { baseTables } = transaction;
  const album = getRow(baseTables.albums, albumId);
  if (albumId !== undefined && !(album && isManualAlbum(album))) {
    throw new UserError(
      'This album is on your device now, so nothing was changed.',
    );
  }
  const oldTexts = album && readTexts(baseTables, album);
  const isChanged = fieldName => texts[fieldName] !== oldTexts?.[fieldName];
  Object.keys(EMPTY_TEXTS)
    .filter(isChanged)
    .forEach(fieldName => {
      const message = getTextError(fieldName, texts[fieldName]);
      if (message !== null) {
        throw new FieldError(fieldName, message);
      }
    });
  const names = {
    artist: texts.artist,
    title: cleanText(texts.title),
    year: Number(texts.year.normalize('NFKC')) || null,
  };
  if (Object.keys(names).some(isChanged)) {
    assertUniqueNames(baseTables, albumId, names);
  }

  const { id } = album
    ? transaction.updateRow('albums', albumId, {
        artistId: isChanged('artist')
          ? upsertAlbumArtist(transaction, names.artist)
          : album.artistId,
        title: names.title,
        year: names.year,
        // A track's editor can have set it.
        overrideYear: null,
      })
    : insertManualAlbum(transaction, names);
  if (isChanged('trackList')) {
    writeTrackList(transaction, id, parseTrackList(texts.trackList));
  }
  return id;
}
