import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectHasDeletedRow } from '../../store/tables/staleIds';
import { SheetContext } from './SheetContext';

/** Renders an entry of `openSheet`, and closes it once its props name a deleted row. */
export function SheetHost({ sheet }) {
  const { Component, props, onClose } = sheet;
  const hasDeletedRow = useSelector(state => selectHasDeletedRow(state, props));
  useEffect(() => {
    if (hasDeletedRow) {
      onClose();
    }
  }, [hasDeletedRow, onClose]);

  return (
    <SheetContext value={sheet}>
      {!hasDeletedRow && <Component {...props} onClose={onClose} />}
    </SheetContext>
  );
}
