import dayjs from 'dayjs';
import { groupItems } from '../../utils/collections';
import { SnapshotKind } from './snapshotNames';

export const SNAPSHOT_BUDGET_BYTES = 200_000_000;
export const MAX_UNDO_SNAPSHOT_COUNT = 5;

// Periods count only if they have a snapshot, so a long pause or a wrong clock expires none.
const PERIOD_COUNTS = { day: 4, week: 4, month: 6 };

export const isDailySnapshot = snapshot => snapshot.kind === SnapshotKind.DAILY;

/** Returns an array of `snapshots` for each retained period of one `unit`. */
const groupByRecentPeriod = (snapshots, unit) =>
  Array.from(
    groupItems(snapshots, ({ createdAt }) =>
      dayjs(createdAt).startOf(unit).valueOf(),
    ).values(),
  ).slice(0, PERIOD_COUNTS[unit]);

/** Returns those of `snapshots`, which are newest first, that are to be deleted. */
export function findExpiredSnapshots(snapshots) {
  const dailySnapshots = snapshots.filter(isDailySnapshot);
  const undoSnapshots = snapshots.filter(item => !isDailySnapshot(item));
  const requiredSnapshots = [dailySnapshots[0], undoSnapshots[0]].filter(
    Boolean,
  );
  const candidates = new Set([
    ...undoSnapshots.slice(0, MAX_UNDO_SNAPSHOT_COUNT),
    // In a series of restores, only the first one's snapshot has the user's latest changes.
    ...groupByRecentPeriod(undoSnapshots, 'day').map(group => group.at(-1)),
    ...Object.keys(PERIOD_COUNTS).flatMap(unit =>
      groupByRecentPeriod(dailySnapshots, unit).map(group => group[0]),
    ),
  ]);

  let totalByteCount = requiredSnapshots.reduce(
    (sum, snapshot) => sum + snapshot.byteCount,
    0,
  );
  return snapshots.filter(snapshot => {
    if (requiredSnapshots.includes(snapshot)) {
      return false;
    }
    if (!candidates.has(snapshot)) {
      return true;
    }
    totalByteCount += snapshot.byteCount;
    return totalByteCount > SNAPSHOT_BUDGET_BYTES;
  });
}
