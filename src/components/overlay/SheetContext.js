import { createContext } from 'react';

/** `{ isOpen, isAutomatic, onClose }` of the sheet being rendered. */
export const SheetContext = createContext(null);
