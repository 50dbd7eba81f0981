import { buildSearchIndex } from '../../lib/search/searchIndex';
import { createCachedReadThunk } from '../tables/createCachedReadThunk';

/** Resolves to the search index of the current tables. Later calls index only the changed pages. */
export const loadSearchIndex = createCachedReadThunk(buildSearchIndex);
