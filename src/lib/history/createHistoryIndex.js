import { memoizeByIdentity } from '../../utils/collections';
import { getAlbumTracks } from '../library/overrides';
import { createGroupIndex } from '../tables/indexes';
import { getScoringConfig } from '../tables/schema';
import { replayAlbum } from './albumHistory';
import { createKeyIndex } from './createKeyIndex';
import { createTimeCorrector } from './createTimeCorrector';
import { getOverrideAlbumId, replayValue } from './replay';

// One index holds both kinds of event: ratings at even keys, overrides at odd ones.
const getRatingKey = trackId => trackId * 2;
const getOverrideKey = albumId => albumId * 2 + 1;

function getEventKey({ entity, entityId, kind }) {
  if (kind === 'overridden') {
    return getOverrideKey(entityId);
  }
  return entity === 'track' && kind !== 'noted' ? getRatingKey(entityId) : null;
}

function hasSameRows(oldRows, newRows) {
  let index = 0;
  while (index < oldRows.length && oldRows[index] === newRows[index]) {
    index++;
  }
  return index === oldRows.length && index === newRows.length;
}

/**
 * Returns `(tables, currentTime) => reader`, the entry to all history. A reader has:
 * - `tables`, in which times written under a wrong clock are corrected;
 * - `replayTrack(track)`, the result of `replayValue`;
 * - `getHistory(album)`, the result of `replayAlbum`, which keeps its identity until
 *   the album's rows change;
 * - `computeHistory(album)`, the same without the cache, for a pass over many albums;
 * - `loadIndexes()`, a task that does the work of a first call.
 *
 * Its `load(tables)` is a task that does the work of creating the first reader.
 */
export function createHistoryIndex() {
  const correctEvents = createTimeCorrector('timelineEvents', 'at');
  const correctPlayEvents = createTimeCorrector('playEvents', 'startedAt');
  const correctLoggedPlays = createTimeCorrector('loggedPlays', 'at');
  const getEvents = createKeyIndex(getEventKey);
  const getPlayEvents = createKeyIndex(event => event.trackId);
  const getLoggedPlays = createKeyIndex(play => play.albumId);
  const getJoinedAlbums = createGroupIndex(album => album.joinedAlbumId);
  const cachesByAlbum = new WeakMap();

  function createReader(storedTables, currentTime) {
    const tables = {
      ...storedTables,
      timelineEvents: correctEvents(storedTables, currentTime),
      playEvents: correctPlayEvents(storedTables, currentTime),
      loggedPlays: correctLoggedPlays(storedTables, currentTime),
    };
    const config = getScoringConfig(tables);

    const collectAlbumIds = (albumIds, { id }) =>
      getJoinedAlbums(tables.albums, id).reduce(
        collectAlbumIds,
        albumIds.concat(id),
      );

    function readRows(album) {
      const { id, trackIds } = album;
      const albumIds = collectAlbumIds([], album);
      const overrideKeys = albumIds
        .filter(albumId => getOverrideAlbumId(tables, albumId) === id)
        .map(getOverrideKey);
      return {
        tracks: getAlbumTracks(tables, album),
        ratingEvents: getEvents(
          tables.timelineEvents,
          trackIds.map(getRatingKey),
        ),
        overrideEvents: getEvents(tables.timelineEvents, overrideKeys).sort(
          (left, right) => left.id - right.id,
        ),
        playEvents: getPlayEvents(tables.playEvents, trackIds),
        loggedPlays: getLoggedPlays(tables.loggedPlays, albumIds),
      };
    }

    function getHistory(album) {
      const rows = readRows(album);
      const cache = cachesByAlbum.get(album);
      if (
        cache?.history.config === config &&
        Object.keys(rows).every(name =>
          hasSameRows(cache.rows[name], rows[name]),
        )
      ) {
        return cache.history;
      }
      const history = replayAlbum(album, config, rows);
      cachesByAlbum.set(album, { rows, history });
      return history;
    }

    return {
      tables,
      replayTrack: ({ id, rating }) =>
        replayValue(
          getEvents(tables.timelineEvents, [getRatingKey(id)]),
          rating,
        ),
      getHistory: memoizeByIdentity(getHistory),
      computeHistory: album => replayAlbum(album, config, readRows(album)),
      *loadIndexes() {
        yield* getEvents.load(tables.timelineEvents);
        yield* getPlayEvents.load(tables.playEvents);
        getJoinedAlbums(tables.albums, null);
      },
    };
  }

  createReader.load = function* loadCorrectors(tables) {
    yield* correctEvents.load(tables);
    yield* correctPlayEvents.load(tables);
  };
  return createReader;
}
