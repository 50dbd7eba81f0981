// A text page holds the searchable text of one table page as two joined strings.
// On Hermes, one native scan of a string costs far less than a loop over its rows.

/** Each of `entries` is `{ id, title, artist }`, with encoded text. */
export function createTextPage(entries) {
  const artists = entries.map(entry => entry.artist);
  const titleOffsets = [0];
  entries.forEach((entry, rowIndex) =>
    titleOffsets.push(titleOffsets[rowIndex] + entry.title.length),
  );
  return {
    ids: entries.map(entry => entry.id),
    titleText: entries.map(entry => entry.title).join(''),
    titleOffsets,
    artists,
    artistText: Array.from(new Set(artists)).join(''),
  };
}

/** Visits a superset of the rows that contain all of `substrings`. */
function forEachCandidate(page, substrings, visitRow) {
  const { ids, titleText, titleOffsets, artistText } = page;
  const titleSubstring = substrings.find(
    substring => artistText.indexOf(substring) === -1,
  );
  if (titleSubstring === undefined) {
    ids.forEach((_id, rowIndex) => visitRow(page, rowIndex));
    return;
  }
  let rowIndex = 0;
  let offset = titleText.indexOf(titleSubstring);
  while (offset !== -1) {
    while (titleOffsets[rowIndex + 1] <= offset) {
      rowIndex++;
    }
    visitRow(page, rowIndex);
    offset = titleText.indexOf(titleSubstring, titleOffsets[rowIndex + 1]);
  }
}

function containsAll(text, substrings) {
  for (let index = substrings.length - 1; index >= 0; index--) {
    if (text.indexOf(substrings[index]) === -1) {
      return false;
    }
  }
  return true;
}

/**
 * Returns the ids of the best `limit` matches, by tier and then in page order.
 * Once `limit` rows are found, the scan looks only for better tiers, so a query
 * that matches most rows costs no more than one that matches none.
 */
export function findMatches(pages, { tiers }, limit) {
  const idsByTier = tiers.map(() => []);
  let lastOpenTier = tiers.length - 1;
  let openMatchCount = 0;

  function rankRow({ ids, titleText, titleOffsets, artists }, rowIndex) {
    const text =
      titleText.slice(titleOffsets[rowIndex], titleOffsets[rowIndex + 1]) +
      artists[rowIndex];
    let tier = lastOpenTier + 1;
    while (tier > 0 && containsAll(text, tiers[tier - 1])) {
      tier--;
    }
    if (tier <= lastOpenTier) {
      idsByTier[tier].push(ids[rowIndex]);
      openMatchCount++;
      while (openMatchCount >= limit) {
        openMatchCount -= idsByTier[lastOpenTier--].length;
      }
    }
  }

  for (let index = 0; index < pages.length && lastOpenTier >= 0; index++) {
    forEachCandidate(pages[index], tiers[lastOpenTier], rankRow);
  }
  return idsByTier.flat().slice(0, limit);
}
