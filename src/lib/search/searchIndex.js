import { memoizeByIdentity } from '../../utils/collections';
import { hasTracks } from '../library/albumStatus';
import {
  getAlbumArtist,
  getAlbumTitle,
  getArtistName,
  getTrackArtist,
  getTrackTitle,
} from '../library/overrides';
import { diffTables, getRows } from '../tables/table';
import { encodeArtist, encodeTitle } from './query';
import { createTextPage } from './textPages';

const SOURCES = {
  albums: {
    includeRow: hasTracks,
    getTitle: getAlbumTitle,
    getArtist: getAlbumArtist,
  },
  tracks: { getTitle: getTrackTitle, getArtist: getTrackArtist },
  notes: { getTitle: note => note.body },
  playlists: { getTitle: playlist => playlist.name },
};

const ALBUM_ARTIST_FIELDS = ['artistId', 'overrideArtistId', 'joinedAlbumId'];

const encodeArtistRow = memoizeByIdentity(artist =>
  encodeArtist(getArtistName(artist)),
);

/** Whether an unchanged album or track row may now have another artist name. */
const haveArtistsChanged = (oldTables, tables) =>
  diffTables(oldTables.artists, tables.artists).some(
    ({ oldRow }) => oldRow !== null,
  ) ||
  diffTables(oldTables.albums, tables.albums).some(
    ({ oldRow, newRow }) =>
      oldRow !== null &&
      ALBUM_ARTIST_FIELDS.some(field => oldRow[field] !== newRow?.[field]),
  );

function indexPage(tables, page, { includeRow, getTitle, getArtist }) {
  return createTextPage(
    getRows([page], includeRow).map(row => ({
      id: row.id,
      title: encodeTitle(getTitle(row)),
      artist: getArtist ? encodeArtistRow(getArtist(tables, row)) : '',
    })),
  );
}

/**
 * A task that returns `{ tables, textPages }`, with the text pages of each
 * searchable table. It reuses the pages of `oldIndex` that are still correct.
 */
export function* buildSearchIndex(tables, oldIndex = null) {
  const isReusable =
    oldIndex !== null && !haveArtistsChanged(oldIndex.tables, tables);
  const textPages = {};
  for (const [tableName, source] of Object.entries(SOURCES)) {
    const table = tables[tableName];
    const pages = table.map((page, pageIndex) =>
      isReusable && page === oldIndex.tables[tableName][pageIndex]
        ? oldIndex.textPages[tableName][pageIndex]
        : null,
    );
    let pageIndex = pages.indexOf(null);
    while (pageIndex !== -1) {
      yield;
      pages[pageIndex] = indexPage(tables, table[pageIndex], source);
      pageIndex = pages.indexOf(null, pageIndex);
    }
    textPages[tableName] = pages;
  }
  return { tables, textPages };
}
