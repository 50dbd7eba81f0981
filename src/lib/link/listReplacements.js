import { isAlbumMissing } from '../library/albumStatus';
import { findMatches } from '../search/textPages';
import { getRow } from '../tables/table';

const MAX_MATCH_COUNT = 200;

const filterPlayableIds = (tables, tableName, ids) =>
  ids.filter(id => {
    const row = getRow(tables[tableName], id);
    return (
      row !== null &&
      !(tableName === 'albums' ? isAlbumMissing(row) : row.missing)
    );
  });

/** The ids of the playable rows that match `query`. `tableName` is 'albums' or 'tracks'. */
export const searchReplacements = (tables, tableName, searchIndex, query) =>
  filterPlayableIds(
    tables,
    tableName,
    findMatches(searchIndex.textPages[tableName], query, MAX_MATCH_COUNT),
  );

/** The playable ones of `candidateIds` as `likelyIds`, and of the rest of `allIds` as `otherIds`. */
export const listReplacements = (tables, tableName, candidateIds, allIds) => ({
  likelyIds: filterPlayableIds(tables, tableName, candidateIds),
  otherIds: filterPlayableIds(
    tables,
    tableName,
    allIds.filter(id => !candidateIds.includes(id)),
  ),
});
