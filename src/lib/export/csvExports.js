// Each export is a task that returns the chunks of a file, or none without data.
import Papa from 'papaparse';
import { NOT_ON_DEVICE } from '../../utils/format';
import { forEachInBatches } from '../../utils/tasks';
import { isOverrideEvent } from '../history/replay';
import { isAlbumRanked } from '../library/albumStatus';
import { compareAlbumsByRank } from '../library/order';
import {
  getAlbumArtistName,
  getAlbumScore,
  getAlbumTitle,
  getAlbumYear,
  getTrackDisc,
  getTrackNumber,
  getTrackTitle,
} from '../library/overrides';
import { getRows } from '../tables/table';
import { FORMULA_PATTERN, getFileId, RATING_HEADINGS } from './csvFormat';
import { formatAlbums } from './formatAlbums';

const RANKING_HEADINGS = [
  'Rank',
  'Artist',
  'Album',
  'Year',
  'Score',
  'Computed Score',
  'Manual Score',
  'Rated Tracks',
  'Tracks',
  'Status',
];

// Quotes keep text whole where a spreadsheet also splits on semicolons or tabs.
const CSV_OPTIONS = {
  escapeFormulae: FORMULA_PATTERN,
  quotes: value => typeof value === 'string',
};

const formatRows = rows =>
  rows.length === 0 ? '' : `${Papa.unparse(rows, CSV_OPTIONS)}\r\n`;

// Without a byte order mark, Excel does not read the file as UTF-8.
const prependHeader = (headings, chunks) =>
  chunks.length === 0
    ? chunks
    : [Papa.BYTE_ORDER_MARK + formatRows([headings])].concat(chunks);

const formatTime = time =>
  typeof time === 'number' ? new Date(time).toISOString() : null;

export function* exportAlbumRankings(tables) {
  const albums = getRows(tables.albums, isAlbumRanked).sort(
    compareAlbumsByRank,
  );
  const chunks = [];
  yield* forEachInBatches(albums, (album, index) => {
    const row = [
      index + 1,
      getAlbumArtistName(tables, album),
      getAlbumTitle(album),
      getAlbumYear(album),
      getAlbumScore(album),
      album.computedScore,
      album.manualScore,
      album.ratedTrackCount,
      album.includedTrackCount,
      album.manualAlbum ? NOT_ON_DEVICE : null,
    ];
    chunks.push(formatRows([row]));
  });
  return prependHeader(RANKING_HEADINGS, chunks);
}

function formatAlbumRatings(
  { artistName, album, notes, tracks },
  overriddenAt,
) {
  // The first row holds the rating, and each further note has a row of its own.
  function createRows(track, rating, ratedAt, rowNotes) {
    const fileTrack =
      track ?? tracks.find(item => !item.track.manualTrack)?.track;
    const rowCount = Math.max(rowNotes.length, rating === null ? 0 : 1);
    return Array.from({ length: rowCount }, (_, index) => [
      artistName,
      getAlbumTitle(album),
      track && getTrackTitle(track),
      index === 0 ? rating : null,
      index === 0 && rating !== null ? formatTime(ratedAt) : null,
      rowNotes[index]?.body,
      formatTime(rowNotes[index]?.createdAt),
      getAlbumYear(album),
      track && getTrackDisc(track),
      (track && getTrackNumber(track)) || null,
      track?.durationSec || null,
      fileTrack && getFileId(fileTrack),
      (track ? track.manualTrack : album.manualAlbum) ? NOT_ON_DEVICE : null,
    ]);
  }
  return formatRows([
    ...createRows(null, album.manualScore, overriddenAt, notes),
    ...tracks.flatMap(({ track, notes: trackNotes }) =>
      createRows(track, track.rating, track.ratedAt, trackNotes),
    ),
  ]);
}

/** A row without a track holds an album's override or note. */
export function* exportTrackRatings(tables) {
  const overrideTimes = new Map(
    getRows(tables.timelineEvents, isOverrideEvent).map(event => [
      event.entityId,
      event.undated ? null : event.at,
    ]),
  );
  const chunks = yield* formatAlbums(tables, item =>
    formatAlbumRatings(item, overrideTimes.get(item.album.id)),
  );
  return prependHeader([...RATING_HEADINGS, 'Status'], chunks);
}
