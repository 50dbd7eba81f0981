// A text page holds the searchable text of one table page as joined strings.
// On Hermes, one native scan of a string costs far less than a loop over its rows.

const joinDistinct = texts => Array.from(new Set(texts)).join('');

/**
 * Each of `entries` is `{ id, title, artist, context }`, with encoded text. With
 * `needsTitleMatch`, a row's context counts only beside a word of its title.
 */
export function createTextPage(entries, needsTitleMatch) {
  // Consecutive rows usually share an artist and a context, so each run stores them once.
  const artists = [];
  const contexts = [];
  const runIndexes = entries.map(({ artist, context }) => {
    if (artist !== artists.at(-1) || context !== contexts.at(-1)) {
      artists.push(artist);
      contexts.push(context);
    }
    return artists.length - 1;
  });
  const titleOffsets = new Uint32Array(entries.length + 1);
  entries.forEach((entry, rowIndex) => {
    titleOffsets[rowIndex + 1] = titleOffsets[rowIndex] + entry.title.length;
  });
  return {
    ids: new Int32Array(entries.map(entry => entry.id)),
    titleText: entries.map(entry => entry.title).join(''),
    titleOffsets,
    runIndexes: new Uint8Array(runIndexes),
    artists,
    artistText: joinDistinct(artists),
    contexts,
    contextText: joinDistinct(contexts),
    needsTitleMatch,
  };
}

/** Visits a superset of the rows that contain all of `substrings`, in the title or in `sharedText`. */
function forEachCandidate(page, sharedText, substrings, visitRow) {
  const { ids, titleText, titleOffsets } = page;
  const titleSubstring = substrings.find(
    substring => sharedText.indexOf(substring) === -1,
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
function findTieredMatches(pages, { tiers }, limit) {
  const idsByTier = tiers.map(() => []);
  let lastOpenTier = tiers.length - 1;
  let openMatchCount = 0;

  function rankRow(
    { ids, titleText, titleOffsets, runIndexes, artists },
    rowIndex,
  ) {
    const text =
      titleText.slice(titleOffsets[rowIndex], titleOffsets[rowIndex + 1]) +
      artists[runIndexes[rowIndex]];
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
    forEachCandidate(
      pages[index],
      pages[index].artistText,
      tiers[lastOpenTier],
      rankRow,
    );
  }
  return idsByTier.flat().slice(0, limit);
}

/** Appends to `ids`, up to `limit`, the rows that match only with their context. */
function appendContextMatches(pages, { words }, limit, ids) {
  const wordStarts = words.map(word => ` ${word}`);

  function testRow(page, rowIndex) {
    const { titleText, titleOffsets, runIndexes, artists, contexts } = page;
    const title = titleText.slice(
      titleOffsets[rowIndex],
      titleOffsets[rowIndex + 1],
    );
    const text = title + artists[runIndexes[rowIndex]];
    const otherWordStarts = wordStarts.filter(
      (_wordStart, index) => !text.includes(words[index]),
    );
    if (
      ids.length < limit &&
      otherWordStarts.length > 0 &&
      containsAll(contexts[runIndexes[rowIndex]], otherWordStarts) &&
      (!page.needsTitleMatch || wordStarts.some(start => title.includes(start)))
    ) {
      ids.push(page.ids[rowIndex]);
    }
  }

  for (let index = 0; index < pages.length && ids.length < limit; index++) {
    const page = pages[index];
    const { artistText, contextText, needsTitleMatch } = page;
    if (
      !(needsTitleMatch && words.length === 1) &&
      wordStarts.some(start => contextText.indexOf(start) !== -1)
    ) {
      forEachCandidate(page, artistText + contextText, words, testRow);
    }
  }
  return ids;
}

/** The ids of the best `limit` matches of `query`, a result of `parseQuery`. */
export const findMatches = (pages, query, limit) =>
  appendContextMatches(
    pages,
    query,
    limit,
    findTieredMatches(pages, query, limit),
  );
