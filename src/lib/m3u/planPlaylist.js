import { forEachInBatches } from '../../utils/tasks';
import { createEntryMatcher } from './matchEntry';

const MAX_CANDIDATE_COUNT = 20;

/** A task that returns `{ id, entry, trackId, candidateIds }` for each entry. `trackId` is null unless certain. */
export function* matchEntries(tables, entries) {
  const matchEntry = yield* createEntryMatcher(tables);
  const records = [];
  yield* forEachInBatches(entries, (entry, id) => {
    const { tracks, isCertain } = matchEntry(entry);
    records.push({
      id,
      entry,
      trackId: isCertain ? tracks[0].id : null,
      candidateIds: tracks.slice(0, MAX_CANDIDATE_COUNT).map(track => track.id),
    });
  });
  return records;
}

/** Puts each record in one list, after the user's `trackIdsByRecordId`. A playlist holds a track once. */
export function planPlaylist(records, trackIdsByRecordId = {}) {
  const plan = { matched: [], ambiguous: [], unmatched: [], repeated: [] };
  const trackIds = new Set();
  records.forEach(record => {
    const trackId = trackIdsByRecordId[record.id] ?? record.trackId;
    if (trackId === null) {
      plan[record.candidateIds.length > 0 ? 'ambiguous' : 'unmatched'].push(
        record,
      );
    } else {
      plan[trackIds.has(trackId) ? 'repeated' : 'matched'].push({
        ...record,
        trackId,
      });
      trackIds.add(trackId);
    }
  });
  return plan;
}
