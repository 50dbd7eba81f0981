import { createContext, useContext } from 'react';
import { useSelector } from 'react-redux';

const IsCoveredContext = createContext(false);

/** Marks `children` as out of view while `isCovered`, or while an outer region is. */
export function CoveredRegion({ isCovered, children }) {
  const isParentCovered = useContext(IsCoveredContext);
  return (
    <IsCoveredContext value={isCovered || isParentCovered}>
      {children}
    </IsCoveredContext>
  );
}

/**
 * Returns `selectValue(state, id)`. In a covered region it keeps its last result for
 * `id`, so it must not select anything that the lock hides.
 */
export function useSelectorUnlessCovered(selectValue, id) {
  const isCovered = useContext(IsCoveredContext);
  return useSelector(
    state => ({ id, value: selectValue(state, id) }),
    (left, right) =>
      left.id === right.id && (isCovered || left.value === right.value),
  ).value;
}
