import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { useRunAction } from '../../hooks/useRunAction';
import { useSearchIndex } from '../../hooks/useSearchIndex';
import {
  listReplacements,
  searchReplacements,
} from '../../lib/link/listReplacements';
import { parseQuery } from '../../lib/search/query';
import { selectLibraryAlbums } from '../../store/library/listSelectors';
import { findLinkCandidates } from '../../store/link/thunks';
import { selectTables } from '../../store/tables/tablesSlice';

const createSection = (heading, ids) =>
  ids.length === 0
    ? []
    : [{ id: heading, heading }, ...ids.map(id => ({ id }))];

function useCandidateIds(tables, albumId, trackId) {
  const runAction = useRunAction();
  const [candidateIds, setCandidateIds] = useState(null);
  useEffect(() => {
    runAction(findLinkCandidates({ albumId, trackId })).then(
      ({ result = [] }) => setCandidateIds(result),
    );
  }, [albumId, runAction, tables, trackId]);
  return candidateIds;
}

/**
 * Returns `{ id }` for each playable album or track to offer, under `{ id, heading }`
 * items, or null while loading.
 */
export function useCandidateItems({ albumId, trackId, searchText }) {
  const tables = useSelector(selectTables);
  const albums = useSelector(state =>
    selectLibraryAlbums(state, 'alphabetical'),
  );
  const candidateIds = useCandidateIds(tables, albumId, trackId);
  const searchIndex = useSearchIndex();
  const isAlbum = trackId === undefined;

  return useMemo(() => {
    const tableName = isAlbum ? 'albums' : 'tracks';
    const query = parseQuery(searchText);
    if (query !== null) {
      return (
        searchIndex &&
        createSection(
          'Results',
          searchReplacements(tables, tableName, searchIndex, query),
        )
      );
    }
    if (candidateIds === null) {
      return null;
    }
    const { likelyIds, otherIds } = listReplacements(
      tables,
      tableName,
      candidateIds,
      isAlbum ? albums.map(({ id }) => id) : [],
    );
    return [
      ...createSection('Likely matches', likelyIds),
      ...createSection(
        likelyIds.length > 0 ? 'Other albums' : 'Albums',
        otherIds,
      ),
    ];
  }, [albums, candidateIds, isAlbum, searchIndex, searchText, tables]);
}
