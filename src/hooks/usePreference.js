import { useDispatch, useSelector } from 'react-redux';
import {
  preferencesChanged,
  selectPreference,
} from '../store/preferences/preferencesSlice';

/** Returns `[value, setValue]` for a stored preference. */
export function usePreference(name) {
  const dispatch = useDispatch();
  const value = useSelector(state => selectPreference(state, name));
  return [
    value,
    newValue => dispatch(preferencesChanged({ [name]: newValue })),
  ];
}
