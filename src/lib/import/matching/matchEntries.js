import { groupItems, hasSingleValue } from '../../../utils/collections';
import { forEachInBatches, groupInBatches } from '../../../utils/tasks';
import { getRow } from '../../tables/table';
import { joinKeys } from '../../tags/names';
import { getEntryEntity } from '../entries';
import { getTargetKey } from '../targets';
import { createMatch, matchEntry } from './matchEntry';
import { createTitleKey } from './matchKeys';
import { createMatchRules } from './matchRules';
import { createNearIndex } from './nearMatches';

const getTitlesKey = (index, { album, title }) =>
  joinKeys(index.getAlbumKey(album), createTitleKey(title));

/** Beside an entry that fits a row better or under another title, an entry may name another row. */
function rejectRivalMatches({ entries, hasPressingYears }, matches, index) {
  const getKey = entry =>
    getTargetKey(getEntryEntity(entry), matches[entry.id].entityId);
  const matchedEntries = entries.filter(
    ({ id }) => matches[id].entityId !== null,
  );
  const uncertainKeys = new Set(
    matchedEntries
      .filter(({ id }) => matches[id].isLoose || !matches[id].isConsistent)
      .map(getKey),
  );
  groupItems(
    matchedEntries.filter(entry => uncertainKeys.has(getKey(entry))),
    getKey,
  ).forEach(group => {
    const groupMatches = group.map(({ id }) => matches[id]);
    const hasSeveralNames = !hasSingleValue(group, entry =>
      getTitlesKey(index, entry),
    );
    const hasBetterMatch =
      !hasPressingYears && groupMatches.some(match => match.isConsistent);
    const reason = getEntryEntity(group[0]) === 'album' ? 'year' : 'position';
    groupMatches.forEach(match => {
      if (match.isLoose && hasSeveralNames) {
        Object.assign(match, { entityId: null, ambiguityReason: 'similar' });
      } else if (!match.isConsistent && hasBetterMatch) {
        Object.assign(match, { entityId: null, ambiguityReason: reason });
      }
    });
  });
}

/** A task that gives the `matches` of unresolved `entries` their near rows and `albumId`. */
function* addNearMatches(tables, index, rules, entries, matches) {
  const { findNearAlbums, findNearTracks } = yield* createNearIndex(
    tables,
    index,
  );
  const addNearAlbums = (entry, match) =>
    match.candidateIds.length > 0
      ? match
      : createMatch(findNearAlbums(entry), 'similar');

  const albumMatchesByKey = new Map();
  function matchTrackAlbum(entry) {
    // Tracks of one album can differ in year, so it counts only among namesakes.
    const year = index.exact.findAlbums(entry).length > 0 ? entry.year : null;
    const key = [
      index.getAlbumKey(entry.album),
      year,
      ...entry.artists.map(index.getArtistKey),
    ].join('\n');
    if (!albumMatchesByKey.has(key)) {
      const match = matchEntry({ ...entry, fileId: '' }, rules.album);
      albumMatchesByKey.set(key, addNearAlbums(entry, match));
    }
    return albumMatchesByKey.get(key);
  }

  function addNearTracks(entry, match) {
    const { candidateIds, ambiguityReason } = matchTrackAlbum(entry);
    const isAlbumKnown = [null, 'several'].includes(ambiguityReason);
    const albumId = isAlbumKnown ? (candidateIds[0] ?? null) : null;
    if (match.candidateIds.length > 0) {
      return { ...match, albumId };
    }
    const albums = candidateIds.map(id => getRow(tables.albums, id));
    const tracks = findNearTracks(entry, albums);
    const candidates =
      isAlbumKnown || tracks.length > 0
        ? tracks
        : albums.flatMap(index.listTracks);
    return {
      ...createMatch(candidates, 'similar'),
      ambiguityReason: isAlbumKnown && tracks.length === 0 ? null : 'similar',
      albumId,
    };
  }

  yield* forEachInBatches(entries, entry => {
    const addNearRows =
      getEntryEntity(entry) === 'album' ? addNearAlbums : addNearTracks;
    matches[entry.id] = addNearRows(entry, matches[entry.id]);
  });
}

/** A task that marks as ambiguous all `entries` with the names of an ambiguous one. */
function* shareAmbiguities(index, entries, matches) {
  const getKey = entry =>
    joinKeys(
      getTitlesKey(index, entry),
      entry.artists.map(index.getArtistKey)[0],
    );
  const isAmbiguous = ({ id }) => matches[id].ambiguityReason !== null;
  const entriesByKey = yield* groupInBatches(
    entries.filter(isAmbiguous),
    getKey,
  );
  yield* forEachInBatches(entriesByKey.size > 0 ? entries : [], entry => {
    const namesake = entriesByKey.get(getKey(entry))?.[0];
    if (namesake !== undefined && !isAmbiguous(entry)) {
      matches[entry.id] = matches[namesake.id];
    }
  });
}

/**
 * A task that returns `{ entityId, candidateIds, ambiguityReason, albumId }` for each entry
 * of `source`. `entityId` is null unless exactly one row fits. `ambiguityReason` is then
 * null without candidates, or else 'several', 'similar', 'duration', 'position', 'year',
 * 'renamed' or 'untagged'. `albumId` is the library's album for a track without `entityId`.
 */
export function* matchEntries(tables, index, source) {
  const rules = createMatchRules(tables, index);
  const matches = [];
  yield* forEachInBatches(source.entries, entry =>
    matches.push(matchEntry(entry, rules[getEntryEntity(entry)])),
  );
  if (matches.some(match => match.isLoose || !match.isConsistent)) {
    rejectRivalMatches(source, matches, index);
  }
  const unresolvedEntries = source.entries.filter(
    ({ id, album }) => matches[id].entityId === null && album !== '',
  );
  if (unresolvedEntries.length > 0) {
    yield* addNearMatches(tables, index, rules, unresolvedEntries, matches);
    yield* shareAmbiguities(index, unresolvedEntries, matches);
  }
  return matches;
}
