import { parseQuery } from '../../../src/lib/search/query';
import { getRow } from '../../../src/lib/tables/table';
import { selectSearchResults } from '../../../src/store/search/selectors';
import { loadSearchIndex } from '../../../src/store/search/thunks';

export const NO_RESULTS = {
  artists: [],
  albums: [],
  tracks: [],
  notes: [],
  albumLists: [],
  playlists: [],
};

export async function searchIds(store, text, limit = 100) {
  const searchIndex = await store.dispatch(loadSearchIndex());
  return selectSearchResults(
    store.getState(),
    searchIndex,
    parseQuery(text),
    limit,
  );
}

/** The source title, name or body of each match, by group. */
export async function searchLibrary(store, text) {
  const idsByGroup = await searchIds(store, text);
  return Object.fromEntries(
    Object.entries(idsByGroup).map(([group, ids]) => [
      group,
      ids
        .map(id => getRow(store.getState().tables[group], id))
        .map(row => row.title ?? row.name ?? row.body),
    ]),
  );
}
