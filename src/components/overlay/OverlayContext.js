import { createContext } from 'react';

export { OverlayContext, useOverlay } from '../../hooks/useOverlay';

/** `{ isOpen, isAutomatic, onClose }` of the sheet being rendered. */
export const SheetContext = createContext(null);
