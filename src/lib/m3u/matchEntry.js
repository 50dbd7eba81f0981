import {
  groupItems,
  memoizeByIdentity,
  memoizeByValue,
} from '../../utils/collections';
import { groupInBatches } from '../../utils/tasks';
import {
  getAlbumArtist,
  getAlbumTitle,
  getArtistName,
  getTrackAlbum,
  getTrackArtist,
} from '../library/overrides';
import {
  countCommonSegments,
  getBaseName,
  getDirectory,
  getExtension,
  getFileStem,
} from '../scan/paths';
import { getRowsInBatches } from '../tables/table';
import { hasDistantDuration, hasSameDuration } from '../tags/durations';
import { createArtistMatchKey, isGenericTitleKey } from '../tags/names';
import { removeLeadingNumber } from '../tags/titles';
import { createSortKey, foldText } from '../text';

const LABEL_SEPARATOR_PATTERN = / [-–—] /g;
// "Artist/Album/01.flac" identifies a file, whereas "CD1/01.flac" does not.
const IDENTIFYING_SEGMENT_COUNT = 3;

// Without the extension, so that a converted copy matches.
const getPathKey = path =>
  foldText([getDirectory(path), getFileStem(path)].filter(Boolean).join('/'));

const getParentKey = path => foldText(getBaseName(getDirectory(path)));

const getArtistKey = memoizeByIdentity(artist =>
  createArtistMatchKey(getArtistName(artist)),
);

/** Each `{ artist, title }` that `text` can mean, in either order. */
const listReadings = text => [
  { artist: '', title: text },
  ...Array.from(text.matchAll(LABEL_SEPARATOR_PATTERN)).flatMap(match => {
    const left = text.slice(0, match.index);
    const right = text.slice(match.index + match[0].length);
    return [
      { artist: left, title: right },
      { artist: right, title: left },
    ];
  }),
];

/** Applies each of `predicates` that matches at least one remaining track. */
const narrowTracks = (tracks, predicates) =>
  predicates.reduce((candidates, predicate) => {
    const matches = candidates.length > 1 ? candidates.filter(predicate) : [];
    return matches.length > 0 ? matches : candidates;
  }, tracks);

/**
 * A task that indexes the library and returns `entry => { tracks, isCertain }`: the
 * best candidates, and whether a single one needs no confirmation.
 */
export function* createEntryMatcher(tables) {
  const allTracks = yield* getRowsInBatches(tables.tracks);
  const tracksByStem = yield* groupInBatches(allTracks, ({ path }) =>
    path ? foldText(getFileStem(path)) : null,
  );
  // Thousands of files can be named "01", so a name's tracks are indexed by directory too.
  const getTracksByDirectory = memoizeByValue(stemKey =>
    groupItems(tracksByStem.get(stemKey) ?? [], track =>
      getParentKey(track.path),
    ),
  );
  const tracksByTitle = yield* groupInBatches(
    allTracks,
    track => track.sortKey,
  );

  function findByPath(pathKey, stemKey) {
    const tracks = getTracksByDirectory(stemKey).get(getParentKey(pathKey));
    if (tracks === undefined) {
      return { segmentCount: 1, pathTracks: tracksByStem.get(stemKey) ?? [] };
    }
    const counts = tracks.map(track =>
      countCommonSegments(pathKey, getPathKey(track.path)),
    );
    const segmentCount = counts.reduce(
      (left, right) => Math.max(left, right),
      0,
    );
    return {
      segmentCount,
      pathTracks: tracks.filter(
        (_track, index) => counts[index] === segmentCount,
      ),
    };
  }

  /** Without an artist in `text`, a directory can name it. */
  function findByText(text, directoryKeys) {
    const titleTracks = [];
    const namedTracks = [];
    listReadings(text).forEach(({ artist, title }) => {
      const artistKeys = artist
        ? [createArtistMatchKey(artist)]
        : directoryKeys;
      tracksByTitle.get(createSortKey(title))?.forEach(track => {
        const hasArtist = [
          getTrackArtist(tables, track),
          getAlbumArtist(tables, getTrackAlbum(tables, track)),
        ].some(row => artistKeys.includes(getArtistKey(row)));
        (hasArtist ? namedTracks : titleTracks).push(track);
      });
    });
    return { titleTracks, namedTracks };
  }

  return entry => {
    const pathKey = getPathKey(entry.path);
    const directoryKeys = pathKey.split('/');
    const stemKey = directoryKeys.pop();
    const isStemGeneric = isGenericTitleKey(stemKey);
    const { segmentCount, pathTracks } = findByPath(pathKey, stemKey);
    const { titleTracks, namedTracks } = findByText(
      entry.label || removeLeadingNumber(getFileStem(entry.path)),
      directoryKeys,
    );

    const pathTrackSet = new Set(pathTracks);
    const namedTrackSet = new Set(namedTracks);

    function createResult(candidates, isTrusted) {
      const tracks = narrowTracks(Array.from(new Set(candidates)), [
        track => namedTrackSet.has(track),
        track => hasSameDuration(track, entry),
        track => pathTrackSet.has(track),
        track =>
          directoryKeys.includes(
            foldText(getAlbumTitle(getTrackAlbum(tables, track))),
          ),
        track => !track.missing,
        track => getExtension(track.path ?? '') === getExtension(entry.path),
      ]);
      return { tracks, isCertain: tracks.length === 1 && isTrusted(tracks[0]) };
    }
    const hasPlausibleDuration = track => !hasDistantDuration(track, entry);

    if (segmentCount >= IDENTIFYING_SEGMENT_COUNT) {
      return createResult(pathTracks, () => true);
    }
    if (segmentCount > 1 && !isStemGeneric) {
      return createResult(pathTracks, hasPlausibleDuration);
    }
    if (namedTracks.length > 0) {
      return createResult(namedTracks, hasPlausibleDuration);
    }
    // A file name or a title alone can be another artist's song.
    return createResult(
      isStemGeneric && segmentCount < 2
        ? titleTracks
        : pathTracks.concat(titleTracks),
      track =>
        pathTrackSet.has(track)
          ? hasSameDuration(track, entry) ||
            (entry.label === '' &&
              segmentCount > directoryKeys.length &&
              hasPlausibleDuration(track))
          : hasSameDuration(track, entry) &&
            createSortKey(entry.label) === track.sortKey &&
            !isGenericTitleKey(track.sortKey),
    );
  };
}
