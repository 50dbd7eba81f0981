import { decodeHTMLStrict } from 'entities/decode';
import { groupItems } from '../../../utils/collections';
import { forEachInBatches } from '../../../utils/tasks';
import { unescapeFormula } from '../../export/csvFormat';
import {
  UNKNOWN_ALBUM,
  UNKNOWN_ARTIST,
  UNKNOWN_TITLE,
  VARIOUS_ARTISTS,
} from '../../tags/names';
import {
  parseDiscNumber,
  parseDuration,
  parseTrackNumber,
  parseYear,
} from '../../tags/numbers';
import { appendEntry, SKIP_MESSAGES } from '../entries';
import { isFilledCell } from './findLayout';

const UNRATED_PATTERN =
  /^(?:[-–—?]+|#?n\/?a|nan|nr|none|null|unrated|not rated)$/i;
const INTEGER_PATTERN = /^\d+$/;
// A year formatted as a number: "2,014".
const GROUPED_YEAR_PATTERN = /^(\d)\D(\d{3})$/;
// Discogs numbers namesakes, as in "Grey Kiln (2)", and stars a name variation.
const ARTIST_SUFFIX_PATTERN = / \(\d+\)|\*(?=$|[ ,])/g;
const REISSUE_PATTERN = /\b(?:RE|RM|RP|Reissue|Remastered|Repress)\b/i;
const NON_MUSIC_PATTERN = /^podcasts?$|(?:video|movie) file$/i;
const COMPILATION_PATH_PATTERN = /[:/\\]Compilations[:/\\]/;

const NO_CELLS = [];

/** Returns the functions that read a row's cells by role. */
function createCellReaders({ format, roles }) {
  const indexesByRole = Object.fromEntries(
    groupItems(Array.from(roles.keys()), index => roles[index]),
  );
  const decodeCell = format.isHtmlEncoded ? decodeHTMLStrict : unescapeFormula;
  const readIndex = (cells, index) =>
    cells[index] ? decodeCell(cells[index]) : '';
  const getCell = (cells, role) =>
    role in indexesByRole ? readIndex(cells, indexesByRole[role][0]) : '';
  return {
    getCell,
    getText: (cells, role) => getCell(cells, role).trim(),
    getFilledCells: (cells, role) =>
      indexesByRole[role]
        ?.map(index => readIndex(cells, index))
        .filter(isFilledCell) ?? NO_CELLS,
  };
}

/** Returns `row => { fields, albumValues, isMusic }`, where `fields` are those of `appendEntry`. */
function createRowParser(layout) {
  const { format, roles } = layout;
  const { getCell, getText, getFilledCells } = createCellReaders(layout);
  const albumRole = roles.includes('album') ? 'album' : 'albumOrTitle';
  const fillName = (text, unknownName) =>
    text || (format.hasOnlyTracks ? unknownName : '');

  function getArtist(cells, prefixRole, role) {
    const name = `${getText(cells, prefixRole)} ${getText(cells, role)}`.trim();
    return format.hasNumberedArtists
      ? name.replace(ARTIST_SUFFIX_PATTERN, '')
      : name;
  }

  function getRatingText(cells, role) {
    const text = getText(cells, role);
    const isUnrated =
      text === '' ||
      UNRATED_PATTERN.test(text) ||
      (format.isZeroUnrated && Number(text.replace(',', '.')) === 0);
    return isUnrated ? '' : text;
  }

  const getNotes = (cells, role) =>
    getFilledCells(cells, role).map(note =>
      format.isOwnExport ? note : note.trim().replace(/\r\n?/g, '\n'),
    );

  const hasPattern = (cells, role, pattern) =>
    getFilledCells(cells, role).some(cell => pattern.test(cell));

  return ({ rowNumber, cells }) => {
    const { disc, side, number } = parseTrackNumber(getText(cells, 'number'));
    const isCompilation = hasPattern(
      cells,
      'location',
      COMPILATION_PATH_PATTERN,
    );
    const yearText = getText(cells, 'year').replace(
      GROUPED_YEAR_PATTERN,
      '$1$2',
    );
    const fields = {
      rowNumber,
      artists: [
        getText(cells, 'albumArtist') || (isCompilation ? VARIOUS_ARTISTS : ''),
        fillName(getArtist(cells, 'artistPrefix', 'artist'), UNKNOWN_ARTIST),
        getArtist(cells, 'localizedPrefix', 'localizedArtist'),
      ],
      album: fillName(getText(cells, albumRole), UNKNOWN_ALBUM),
      year: hasPattern(cells, 'pressingFormat', REISSUE_PATTERN)
        ? null
        : parseYear(yearText),
      title: fillName(getText(cells, 'title'), UNKNOWN_TITLE),
      disc: parseDiscNumber(getText(cells, 'disc')) || disc || side,
      number,
      durationSec: parseDuration(getText(cells, 'duration')),
      fileId: getCell(cells, 'fileId'),
      ratingText: getRatingText(cells, 'rating'),
      dateText: getText(cells, 'date'),
      notes: getNotes(cells, 'note'),
      noteDateText: getText(cells, 'noteDate'),
      playCount: Number(getText(cells, 'playCount')),
      playDateText: getText(cells, 'playDate'),
    };
    return {
      fields,
      albumValues: {
        ratingText: getRatingText(cells, 'albumRating'),
        notes: getNotes(cells, 'albumNote'),
      },
      isMusic: !hasPattern(cells, 'mediaKind', NON_MUSIC_PATTERN),
    };
  };
}

/** Whether an unquoted delimiter, as in 7,5, split a cell of the row. */
const hasSplitCell = (cells, headings, roles) =>
  headings.length > 0 &&
  cells.length > headings.length &&
  (cells.slice(headings.length).some(isFilledCell) ||
    INTEGER_PATTERN.test(cells[roles.indexOf('rating') + 1]));

const isRepeatedHeader = (cells, headings, roles) =>
  roles.every(
    (role, index) => role === null || cells[index] === headings[index],
  );

const hasRatingOrNote = ({ ratingText, notes }) =>
  ratingText !== '' || notes.length > 0;

/** A task that returns `{ entries, skippedEntries }`, which together cover every row but the header. */
export function* collectRowEntries(rows, layout) {
  const { headerIndex, hasHeader, roles } = layout;
  const headings = hasHeader ? rows[headerIndex].cells : [];
  const parseRow = createRowParser(layout);
  const entries = [];
  const skippedEntries = [];
  const albumValueKeys = new Set();

  // Every track's row can repeat its album's score and note.
  function appendAlbumEntry(fields, albumValues, isRowListed) {
    const { rowNumber, artists, album, year, dateText, noteDateText } = fields;
    const albumFields = { artists, album, year, ...albumValues };
    const key = JSON.stringify(albumFields);
    if (!isRowListed || !albumValueKeys.has(key)) {
      albumValueKeys.add(key);
      appendEntry(entries, {
        ...albumFields,
        rowNumber,
        dateText,
        noteDateText,
        hasAlbumScale: roles.includes('rating'),
      });
    }
  }

  function appendRow(row) {
    const { fields, albumValues, isMusic } = parseRow(row);
    const hasValues =
      hasRatingOrNote(fields) ||
      fields.playCount !== 0 ||
      fields.playDateText !== '';
    if (hasSplitCell(row.cells, headings, roles)) {
      appendEntry(entries, {
        ...fields,
        error:
          'This row has more cells than the header. Put quotation marks around a value that contains the separator.',
      });
    } else if (!isMusic || !(hasValues || hasRatingOrNote(albumValues))) {
      appendEntry(skippedEntries, {
        ...fields,
        error: SKIP_MESSAGES[isMusic ? 'unrated' : 'notMusic'],
      });
    } else {
      if (hasRatingOrNote(albumValues)) {
        appendAlbumEntry(fields, albumValues, hasValues);
      }
      if (hasValues) {
        appendEntry(entries, fields);
      }
    }
  }

  yield* forEachInBatches(rows, (row, index) => {
    if (index >= headerIndex && !isRepeatedHeader(row.cells, headings, roles)) {
      appendRow(row);
    } else if (index !== headerIndex) {
      appendEntry(skippedEntries, {
        rowNumber: row.rowNumber,
        album: row.cells.filter(isFilledCell).join(', '),
        error: SKIP_MESSAGES.heading,
      });
    }
  });
  return { entries, skippedEntries };
}
