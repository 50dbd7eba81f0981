import { mapValues } from '../../utils/collections';
import { diffTables, getRows } from '../tables/table';
import { createListenLaterEntry, SHARED_FIELDS, SOURCES } from './sources';
import { createTextPage } from './textPages';

/** For each table, whether it gained a row and whether a shared field of another changed. */
const summarizeChanges = (oldTables, tables) =>
  mapValues(SHARED_FIELDS, (fields, tableName) => {
    const changes = diffTables(oldTables[tableName], tables[tableName]);
    return {
      hasNewRow: changes.some(({ oldRow }) => oldRow === null),
      hasEdit: changes.some(
        ({ oldRow, newRow }) =>
          oldRow !== null &&
          fields.some(field => oldRow[field] !== newRow?.[field]),
      ),
    };
  });

const isOutdated = ({ dependencies, dependsOnNewRows }, changes) =>
  dependencies.some(
    name =>
      changes[name].hasEdit || (dependsOnNewRows && changes[name].hasNewRow),
  );

const indexPage = (tables, page, { createRowEntry, needsTitleMatch = false }) =>
  createTextPage(
    getRows([page])
      .map(row => createRowEntry(tables, row))
      .filter(Boolean),
    needsTitleMatch,
  );

/**
 * A task that returns `{ tables, textPages }`, with the text pages of each
 * searchable table. It reuses the pages of `oldIndex` that are still correct.
 */
export function* buildSearchIndex(tables, oldIndex = null) {
  const changes = oldIndex && summarizeChanges(oldIndex.tables, tables);
  const textPages = {};
  for (const [tableName, source] of Object.entries(SOURCES)) {
    const table = tables[tableName];
    const isReusable = changes !== null && !isOutdated(source, changes);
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
  textPages.albumLists.push(createTextPage([createListenLaterEntry()], false));
  return { tables, textPages };
}
