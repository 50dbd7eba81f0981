import { useEffect, useState } from 'react';
import { loadSearchIndex } from '../store/search/thunks';
import { selectTables } from '../store/tables/tablesSlice';
import { useFocusedSelector } from './useFocusedSelector';
import { useRunAction } from './useRunAction';

/** The search index, kept current while the screen is in view; null until it is built. */
export function useSearchIndex() {
  const runAction = useRunAction();
  const tables = useFocusedSelector(selectTables);
  const [searchIndex, setSearchIndex] = useState(null);

  useEffect(() => {
    runAction(loadSearchIndex()).then(({ result = null }) =>
      setSearchIndex(result),
    );
  }, [runAction, tables]);

  return searchIndex;
}
