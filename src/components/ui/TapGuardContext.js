import { createContext } from 'react';

const acceptInput = () => true;

/** The app's result of `createTapGuard`. */
export const TapGuardContext = createContext({
  claimPress: acceptInput,
  claimTap: acceptInput,
  consumeTouch() {},
});
