import { runInSlices } from '../../utils/tasks';
import { getNextId, getRows } from '../tables/table';
import { classifyTitles } from './matching/classifyTitles';
import { createLibraryIndex } from './matching/libraryIndex';
import { matchEntries } from './matching/matchEntries';
import { planImport } from './planImport';
import { readRatingFile } from './readRatingFile';
import { createSheetSource } from './sheets/createSheetSource';

const INFERRED_OPTION_NAMES = ['layout', 'scale', 'albumScale', 'dateOrder'];

const getEntryKey = ({ rowNumber, artists, album, title, number }) =>
  JSON.stringify([rowNumber, artists, album, title, number]);

/** The choices of `preview`, for those of `entries` whose row still has the same names. */
function moveChosenIds({ source, options }, entries) {
  const idsByKey = new Map(
    Object.entries(options.chosenIds).map(([entryId, chosenId]) => [
      getEntryKey(source.entries[entryId]),
      chosenId,
    ]),
  );
  return Object.fromEntries(
    entries
      .filter(entry => idsByKey.size > 0 && idsByKey.has(getEntryKey(entry)))
      .map(entry => [entry.id, idsByKey.get(getEntryKey(entry))]),
  );
}

function* matchSource(tables, index, preview) {
  return {
    ...preview,
    matches: yield* matchEntries(tables, index, preview.source),
    nextTrackId: getNextId(tables.tracks),
    trackCount: getRows(tables.tracks).length,
  };
}

/** Whether a scan has added or merged tracks since the entries of `preview` were matched. */
export const isPreviewStale = (tables, preview) =>
  preview.nextTrackId !== getNextId(tables.tracks) ||
  preview.trackCount !== getRows(tables.tracks).length;

/** A task that matches `parsedSource`. An option keeps its value while the file suggests the same one. */
function* replaceSource(tables, preview, parsedSource) {
  const index = yield* createLibraryIndex(tables);
  const roles = parsedSource.layout?.roles ?? [];
  const source =
    roles.includes('albumOrTitle') && !roles.includes('albumRating')
      ? {
          ...parsedSource,
          entries: yield* classifyTitles(index, parsedSource.entries),
        }
      : parsedSource;
  const options = {
    ...preview.options,
    chosenIds: moveChosenIds(preview, source.entries),
  };
  INFERRED_OPTION_NAMES.filter(
    name => source[name] !== preview.source?.[name],
  ).forEach(name => (options[name] = source[name]));
  return yield* matchSource(tables, index, { ...preview, source, options });
}

/** A task that returns `preview` with the source and plan that follow from its options. */
export function* planPreview(tables, preview, currentTime) {
  const { source, options } = preview;
  let newPreview = preview;
  if (options.layout !== source.layout) {
    const newSource = yield* createSheetSource(source, options.layout);
    newPreview = yield* replaceSource(tables, preview, newSource);
  } else if (isPreviewStale(tables, preview)) {
    const index = yield* createLibraryIndex(tables);
    newPreview = yield* matchSource(tables, index, preview);
  }
  return {
    ...newPreview,
    plan: yield* planImport(tables, newPreview, currentTime),
  };
}

/**
 * Resolves to `{ fileName, source, matches, options, plan }`. `options` is `{ layout, scale,
 * albumScale, dateOrder, keepsUnmatched, chosenIds }`. Progress follows the reading.
 */
export async function createPreview(tables, file, currentTime, onProgress) {
  const source = await readRatingFile(file, onProgress);
  function* matchAndPlan() {
    const preview = {
      fileName: file.name,
      options: { keepsUnmatched: true, chosenIds: {} },
    };
    return yield* planPreview(
      tables,
      yield* replaceSource(tables, preview, source),
      currentTime,
    );
  }
  return runInSlices(matchAndPlan(), () => onProgress(1));
}
