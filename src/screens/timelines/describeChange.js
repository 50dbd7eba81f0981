import { formatScore } from '../../utils/format';

const LABELS = {
  rating: {
    set: 'First rated',
    changed: 'Rating changed',
    cleared: 'Rating cleared',
  },
  score: {
    set: 'First rated',
    changed: 'Score changed',
    cleared: 'Score cleared',
  },
  override: {
    set: 'Score overridden',
    changed: 'Override changed',
    cleared: 'Override cleared',
  },
};

function getLabels({ entity, kind }) {
  if (entity === 'track') {
    return LABELS.rating;
  }
  return kind === 'overridden' ? LABELS.override : LABELS.score;
}

/** Returns `{ label, oldText, newText, spokenText }` for a rating, score or override event. */
export function describeChange(event) {
  const labels = getLabels(event);
  const formatValue = value => formatScore(value, labels !== LABELS.score);
  const oldText = formatValue(event.oldValue);
  const newText = formatValue(event.newValue);
  if (event.oldValue === null) {
    return { label: labels.set, oldText: null, newText, spokenText: newText };
  }
  return event.newValue === null
    ? {
        label: labels.cleared,
        oldText,
        newText: null,
        spokenText: `was ${oldText}`,
      }
    : {
        label: labels.changed,
        oldText,
        newText,
        spokenText: `from ${oldText} to ${newText}`,
      };
}
