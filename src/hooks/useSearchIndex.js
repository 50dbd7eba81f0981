import { useDeferredValue, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { loadSearchIndex } from '../store/search/thunks';
import { selectTables } from '../store/tables/tablesSlice';
import { useRunAction } from './useRunAction';

/** The search index, kept current while the screen is in view; null until it is built. */
export function useSearchIndex() {
  const runAction = useRunAction();
  // Indexing starts after the screen's first render.
  const tables = useDeferredValue(useSelector(selectTables), null);
  const [searchIndex, setSearchIndex] = useState(null);

  useEffect(() => {
    if (tables !== null) {
      runAction(loadSearchIndex()).then(({ result = null }) =>
        setSearchIndex(result),
      );
    }
  }, [runAction, tables]);

  return searchIndex;
}
