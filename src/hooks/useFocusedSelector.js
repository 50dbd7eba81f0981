import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { useSelector } from 'react-redux';
import { selectIsLocked } from '../store/lock/lockSlice';

/**
 * `useSelector` for a screen's expensive list. While the screen is covered, store
 * changes other than the lock do not run `selector`.
 */
export function useFocusedSelector(selector) {
  const isFocused = useIsFocused();
  const cacheRef = useRef(null);
  return useSelector(state => {
    const isLocked = selectIsLocked(state);
    const cache = cacheRef.current;
    if (
      isFocused ||
      cache?.selector !== selector ||
      cache.isLocked !== isLocked
    ) {
      cacheRef.current = { selector, isLocked, result: selector(state) };
    }
    return cacheRef.current.result;
  });
}
