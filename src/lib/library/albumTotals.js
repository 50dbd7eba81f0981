import { forEachInBatches, runToCompletion } from '../../utils/tasks';
import { diffTables, getRow, PAGE_SIZE } from '../tables/table';
import { countPlayThroughs } from './countPlayThroughs';
import { getTrackAlbum } from './overrides';

// Past this many changed tracks, summing every album is faster.
const MAX_INCREMENTAL_CHANGE_COUNT = 512;

// Calls are slow on Hermes, so the loop over tracks makes none.
function sumAlbum(totals, tracks, { id, trackIds }) {
  let durationSec = 0;
  let playCount = 0;
  const albumTracks = [];
  for (let index = 0; index < trackIds.length; index++) {
    const rowIndex = trackIds[index] % PAGE_SIZE;
    // Albums load before tracks.
    const track = tracks[(trackIds[index] - rowIndex) / PAGE_SIZE]?.[rowIndex];
    if (track) {
      durationSec += track.durationSec;
      playCount += track.playCount;
      albumTracks[albumTracks.length] = track;
    }
  }
  totals.durationsSec[id] = durationSec;
  totals.playCounts[id] = playCount === 0 ? 0 : countPlayThroughs(albumTracks);
}

/**
 * Returns a memoised `tables => { durationsSec, playCounts }`, two arrays by album id.
 * A play count is the result of `countPlayThroughs`. The next call may overwrite
 * the arrays. Its `load(tables)` is a task that does the work of a first call.
 */
export function createAlbumTotalsIndex() {
  let indexedTables = null;
  let totals = null;

  /** Returns null when every album must be summed. */
  function findChangedAlbums(tables) {
    if (indexedTables?.albums.length !== tables.albums.length) {
      return null;
    }
    const getNewRows = name =>
      diffTables(
        indexedTables[name],
        tables[name],
        MAX_INCREMENTAL_CHANGE_COUNT,
      ).map(change => change.newRow);
    const albums = getNewRows('albums').concat(
      getNewRows('tracks').map(track => track && getTrackAlbum(tables, track)),
    );
    return albums.length > MAX_INCREMENTAL_CHANGE_COUNT
      ? null
      : new Set(albums.filter(Boolean));
  }

  function* loadIndex({ albums, tracks }) {
    const changedAlbums = findChangedAlbums({ albums, tracks });
    if (changedAlbums === null) {
      const length = albums.length * PAGE_SIZE;
      const newTotals = {
        durationsSec: new Uint32Array(length),
        playCounts: new Uint32Array(length),
      };
      yield* forEachInBatches({ length }, (_item, id) => {
        const album = getRow(albums, id);
        if (album !== null) {
          sumAlbum(newTotals, tracks, album);
        }
      });
      totals = newTotals;
    } else if (changedAlbums.size > 0) {
      totals = { ...totals };
      changedAlbums.forEach(album => sumAlbum(totals, tracks, album));
    }
    indexedTables = { albums, tracks };
    return totals;
  }

  const getTotals = tables =>
    tables.albums === indexedTables?.albums &&
    tables.tracks === indexedTables.tracks
      ? totals
      : runToCompletion(loadIndex(tables));
  getTotals.load = loadIndex;
  return getTotals;
}
