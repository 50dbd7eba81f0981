import { groupItems, hasSingleValue } from '../../../utils/collections';
import { UserError } from '../../errors';
import { cleanText } from '../../tags/names';
import { inferDateOrder } from '../dates';
import { inferScales } from '../ratingValues';
import {
  chooseLayout,
  findLayouts,
  getHeadingScale,
  isFilledCell,
} from './findLayout';
import { SPREADSHEET_FORMAT } from './formats';
import { NO_COLUMNS_MESSAGE } from './parseCsvSheet';
import { getMissingRoleMessage, hasAnyRole, RATING_ROLES } from './roles';
import { collectRowEntries } from './rowEntries';

const SAMPLE_ROW_COUNT = 200;
const SAMPLE_VALUE_COUNT = 3;
// Fewer ratings of at most 5, beside a column out of 10, are only low ratings.
const MIN_OWN_SCALE_COUNT = 20;

const describeColumns = (headings, sampleRows, roles) =>
  roles
    .map((_role, index) => ({
      index,
      heading: cleanText(headings[index]),
      samples: Array.from(
        new Set(sampleRows.map(row => row.cells[index]).filter(isFilledCell)),
      )
        .slice(0, SAMPLE_VALUE_COUNT)
        .map(cleanText),
    }))
    .filter(({ heading, samples }) => heading !== '' || samples.length > 0);

/** A task that returns `{ scale, albumScale, starScale }`. `albumScale` is that of a second rating column. */
function* findScales(entries, headings, { format, roles }) {
  const [statedScale, statedAlbumScale] = RATING_ROLES.filter(role =>
    roles.includes(role),
  ).map(role => getHeadingScale(headings[roles.indexOf(role)]) ?? format.scale);
  const scales =
    statedScale === undefined
      ? yield* inferScales(entries, format.expectedScale)
      : { scale: statedScale, starScale: null };
  if (!RATING_ROLES.every(role => roles.includes(role))) {
    return { ...scales, albumScale: null };
  }

  function* inferColumnScale(hasAlbumScale) {
    const columnEntries = entries.filter(
      entry => entry.hasAlbumScale === hasAlbumScale && entry.ratingText !== '',
    );
    const { scale } = yield* inferScales(columnEntries);
    const isUnproven =
      scale === 5 && columnEntries.length < MIN_OWN_SCALE_COUNT;
    return isUnproven && scales.scale === 10 ? 10 : scale;
  }
  return {
    scale: statedScale ?? (yield* inferColumnScale(false)),
    albumScale: statedAlbumScale ?? (yield* inferColumnScale(true)),
    starScale: scales.starScale,
  };
}

/** An unread column that distinguishes the rows of each album, where most albums have several. */
function findUnreadTrackColumn(sampleRows, unreadColumns, roles) {
  if (hasAnyRole(roles, ['title', 'albumOrTitle', 'number'])) {
    return undefined;
  }
  const getNames = ({ cells }) =>
    `${cells[roles.indexOf('artist')]}\t${cells[roles.indexOf('album')]}`;
  const groups = Array.from(groupItems(sampleRows, getNames).values()).filter(
    rows => rows.length > 1,
  );
  return groups.flat().length > sampleRows.length / 2
    ? unreadColumns.find(({ index }) =>
        groups.every(rows => !hasSingleValue(rows, row => row.cells[index])),
      )
    : undefined;
}

/** The user-facing reason to check the columns before the preview, or null. */
function getColumnQuestion(layout, columns, sampleRows, entries) {
  const { format, roles, isComplete, repeatedHeading } = layout;
  if (sampleRows.length === 0) {
    return null;
  }
  if (!isComplete) {
    return 'Verso doesn’t know this layout. Tap a column to say what it holds.';
  }
  if (repeatedHeading !== undefined) {
    return `Two columns are named “${cleanText(repeatedHeading)}”. Check which one is read.`;
  }
  const unreadColumns = columns.filter(
    ({ index, samples }) => roles[index] === null && samples.length > 0,
  );
  if (format.scale !== undefined || unreadColumns.length === 0) {
    return null;
  }
  if (entries.length === 0) {
    return 'The rating column is empty. Tap the column that holds your ratings.';
  }
  return findUnreadTrackColumn(sampleRows, unreadColumns, roles)
    ? 'Albums have several rows each. If the rows are tracks, tap the column that names or numbers them.'
    : null;
}

/** A task that returns the source that `layout`, one of `layouts` or an edit of one, makes of `sheets`. */
export function* createSheetSource({ sheets, layouts }, layout) {
  const { sheetIndex, headerIndex, hasHeader, format, roles } = layout;
  const { rows, isOversized } = sheets[sheetIndex];
  if (isOversized && layout !== layouts[0]) {
    throw new UserError(
      'The file is too large to change its columns here. Rename its headings, then choose it again.',
    );
  }
  const headings = hasHeader ? rows[headerIndex].cells : [];
  const startIndex = hasHeader ? headerIndex + 1 : headerIndex;
  const sampleRows = rows.slice(startIndex, startIndex + SAMPLE_ROW_COUNT);
  const columns = describeColumns(headings, sampleRows, roles);
  const { entries, skippedEntries } =
    getMissingRoleMessage(roles) === null
      ? yield* collectRowEntries(rows, layout)
      : { entries: [], skippedEntries: [] };
  const scales = yield* findScales(entries, headings, layout);
  // With ratings on another scale, a format's headings are the user's own.
  const { name, dateOrder } =
    (format.expectedScale ?? scales.scale) === scales.scale
      ? format
      : SPREADSHEET_FORMAT;
  return {
    formatName: name,
    entries,
    skippedEntries,
    ...scales,
    ...(yield* inferDateOrder(entries, dateOrder)),
    isScaleAdjustable: format.scale === undefined,
    isOwnExport: format.isOwnExport,
    hasPressingYears: format.hasPressingYears,
    sheets: isOversized ? [{ ...sheets[0], rows: [] }] : sheets,
    layouts,
    layout,
    columns,
    columnQuestion: getColumnQuestion(layout, columns, sampleRows, entries),
  };
}

/** Like `createSheetSource`, with the layout that the headings suggest. */
export function detectSheetSource(sheets) {
  const layouts = findLayouts(sheets);
  if (layouts.length === 0) {
    throw new UserError(NO_COLUMNS_MESSAGE);
  }
  return createSheetSource({ sheets, layouts }, chooseLayout(layouts));
}
