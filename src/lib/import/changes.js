export const getChanges = plan =>
  plan.additions.concat(plan.conflicts, plan.insertions);

/** Whether an import writes the rating or override of a change. */
export const isValueImported = (
  { oldValue, newValue, isConflict },
  replacesConflicts,
) =>
  newValue !== null &&
  newValue !== oldValue &&
  (!isConflict || replacesConflicts);

/** The number of new albums, and of new tracks on albums that exist. */
export const countNewTargets = newTargets => ({
  albumCount: new Set(newTargets.map(({ album }) => album).filter(Boolean))
    .size,
  trackCount: newTargets.filter(({ album }) => album === null).length,
});

/** The number of a file's entries in a list of a plan. */
export const countEntries = items =>
  items.reduce((count, item) => count + (item.entries?.length ?? 1), 0);

export function countChanges(changes, replacesConflicts) {
  const counts = {
    ratingCount: 0,
    scoreCount: 0,
    noteCount: 0,
    playedTrackCount: 0,
    newAlbumCount: countNewTargets(
      changes.map(change => change.newTarget).filter(Boolean),
    ).albumCount,
  };
  changes.forEach(change => {
    if (isValueImported(change, replacesConflicts)) {
      counts[change.entity === 'track' ? 'ratingCount' : 'scoreCount'] += 1;
    }
    counts.noteCount += change.notes.length;
    counts.playedTrackCount += change.plays === null ? 0 : 1;
  });
  return counts;
}

export const hasChanges = counts =>
  Object.values(counts).some(count => count > 0);
