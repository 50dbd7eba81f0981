import { useRunAction } from '../../hooks/useRunAction';
import { useRequestUnlock } from './useRequestUnlock';

/** Like `useRunAction`, but first asks for the PIN if the app is locked. */
export function useRunProtectedAction() {
  const requestUnlock = useRequestUnlock();
  const runAction = useRunAction();
  return async action =>
    (await requestUnlock()) ? runAction(action) : { isSuccess: false };
}
