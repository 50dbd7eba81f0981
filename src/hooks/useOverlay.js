import { createContext, useContext } from 'react';

export const OverlayContext = createContext(null);

/** Returns the functions that `OverlayProvider` documents. Its identity is stable. */
export const useOverlay = () => useContext(OverlayContext);
