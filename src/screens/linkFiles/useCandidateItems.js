import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useRunAction } from '../../hooks/useRunAction';
import { isAlbumMissing } from '../../lib/library/albumStatus';
import { parseQuery } from '../../lib/search/query';
import { findMatches } from '../../lib/search/textPages';
import { getRow } from '../../lib/tables/table';
import { selectAlbumList } from '../../store/library/listSelectors';
import { findLinkCandidates } from '../../store/link/thunks';
import { useSearchIndex } from '../search/useSearchIndex';

const MAX_MATCH_COUNT = 200;

const selectTables = state => state.tables;

const createSection = (heading, ids) =>
  ids.length === 0
    ? []
    : [{ id: heading, heading }, ...ids.map(id => ({ id }))];

function useLikelyIds(tables, albumId, trackId) {
  const runAction = useRunAction();
  const [likelyIds, setLikelyIds] = useState(null);
  useEffect(() => {
    runAction(findLinkCandidates({ albumId, trackId })).then(
      ({ result = [] }) => setLikelyIds(result),
    );
  }, [albumId, runAction, tables, trackId]);
  return likelyIds;
}

/**
 * Returns `{ id }` for each playable album or track to offer, under `{ id, heading }`
 * items, or null while loading.
 */
export function useCandidateItems({ albumId, trackId, searchText }) {
  const tables = useFocusedSelector(selectTables);
  const albums = useSelector(state => selectAlbumList(state, 'alphabetical'));
  const likelyIds = useLikelyIds(tables, albumId, trackId);
  const searchIndex = useSearchIndex();
  const isAlbum = trackId === undefined;

  return useMemo(() => {
    const tableName = isAlbum ? 'albums' : 'tracks';
    const isPlayable = id => {
      const row = getRow(tables[tableName], id);
      return row !== null && !(isAlbum ? isAlbumMissing(row) : row.missing);
    };
    const query = parseQuery(searchText);
    if (query !== null) {
      return (
        searchIndex &&
        createSection(
          'Results',
          findMatches(
            searchIndex.textPages[tableName],
            query,
            MAX_MATCH_COUNT,
          ).filter(isPlayable),
        )
      );
    }
    if (likelyIds === null) {
      return null;
    }
    const otherIds = (isAlbum ? albums : [])
      .map(({ id }) => id)
      .filter(id => isPlayable(id) && !likelyIds.includes(id));
    return [
      ...createSection('Likely matches', likelyIds.filter(isPlayable)),
      ...createSection(
        likelyIds.length > 0 ? 'Other albums' : 'Albums',
        otherIds,
      ),
    ];
  }, [albums, isAlbum, likelyIds, searchIndex, searchText, tables]);
}
