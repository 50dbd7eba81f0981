// Positions are integers with gaps, so that a move usually writes one row.
export const POSITION_STEP = 2 ** 16;

export const compareByPosition = (left, right) =>
  left.position - right.position || left.id - right.id;

/** Positions the item `itemId` at `index` among the sorted `otherItems` of its playlist. */
export function positionItem(transaction, itemId, otherItems, index) {
  const previousItems = otherItems.slice(0, Math.max(0, index));
  const nextItems = otherItems.slice(previousItems.length);
  const lowPosition = previousItems.at(-1)?.position ?? 0;
  const highPosition =
    nextItems[0]?.position ?? lowPosition + 2 * POSITION_STEP;
  const writePosition = (id, position) =>
    transaction.updateRow('playlistItems', id, { position });

  if (highPosition - lowPosition >= 2) {
    writePosition(itemId, Math.floor((lowPosition + highPosition) / 2));
  } else {
    [...previousItems, { id: itemId }, ...nextItems].forEach(
      ({ id }, itemIndex) => writePosition(id, (itemIndex + 1) * POSITION_STEP),
    );
  }
}
