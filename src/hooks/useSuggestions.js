import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectHasMissingTracks } from '../store/link/selectors';
import { loadSuggestions } from '../store/link/thunks';
import { selectTables } from '../store/tables/tablesSlice';
import { useRunAction } from './useRunAction';

const NO_SUGGESTIONS = [];

/** The open suggestions of Review changes, or null until they are known. */
export function useSuggestions() {
  const runAction = useRunAction();
  const tables = useSelector(state =>
    selectHasMissingTracks(state) ? selectTables(state) : null,
  );
  const [suggestions, setSuggestions] = useState(null);

  useEffect(() => {
    if (tables !== null) {
      runAction(loadSuggestions()).then(({ result }) =>
        setSuggestions(result?.length > 0 ? result : NO_SUGGESTIONS),
      );
    }
  }, [runAction, tables]);

  return tables === null ? NO_SUGGESTIONS : suggestions;
}
