import { clampNumber } from '../../utils/numbers';

// Positions are integers with gaps, so that a move usually writes one row.
export const POSITION_STEP = 2 ** 16;
const MIN_RESPACED_STEP = POSITION_STEP / 2;

export const compareByPosition = (left, right) =>
  left.position - right.position || left.id - right.id;

/**
 * Positions the row `itemId` of `tableName` at `index` among the sorted `otherItems` of its list.
 * Without a gap there, it respaces the fewest following items that give wide gaps again.
 */
export function positionItem(
  transaction,
  tableName,
  itemId,
  otherItems,
  index,
) {
  const startIndex = clampNumber(index, 0, otherItems.length);
  const lowPosition = otherItems[startIndex - 1]?.position ?? 0;
  const itemIds = [itemId];
  const getNextItem = () => otherItems[startIndex + itemIds.length - 1];
  const getStep = () =>
    getNextItem() === undefined
      ? POSITION_STEP
      : Math.floor(
          (getNextItem().position - lowPosition) / (itemIds.length + 1),
        );

  if (getStep() < 1) {
    while (getStep() < MIN_RESPACED_STEP) {
      itemIds.push(getNextItem().id);
    }
  }
  const step = getStep();
  itemIds.forEach((id, itemIndex) =>
    transaction.updateRow(tableName, id, {
      position: lowPosition + (itemIndex + 1) * step,
    }),
  );
}
