export const getChanges = plan => plan.additions.concat(plan.conflicts);

/** Whether an import writes the rating or override of a change. */
export const isValueImported = ({ oldValue, newValue }, replacesConflicts) =>
  newValue !== null &&
  newValue !== oldValue &&
  (oldValue === null || replacesConflicts);

export function countChanges(changes, replacesConflicts) {
  const counts = {
    ratingCount: 0,
    scoreCount: 0,
    noteCount: 0,
    playedTrackCount: 0,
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
