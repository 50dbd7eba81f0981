function getSectionLabel(sortKey) {
  const character = sortKey.charAt(0);
  if (character < 'a') {
    return '#';
  }
  return character > 'z' ? '…' : character.toUpperCase();
}

/**
 * Returns `{ label, itemIndex }` for the first of `sortedItems` under each letter,
 * with "#" for digits and symbols and "…" for other scripts.
 */
export function getAlphabetSections(sortedItems) {
  const sections = [];
  let previousLabel = null;
  sortedItems.forEach(({ sortKey }, itemIndex) => {
    const label = getSectionLabel(sortKey);
    if (label !== previousLabel) {
      sections.push({ label, itemIndex });
      previousLabel = label;
    }
  });
  return sections;
}
