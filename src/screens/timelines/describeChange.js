import { StepKind } from '../../lib/history/steps';
import { formatCount, formatScore } from '../../utils/format';

const CAUSE_LABELS = {
  excluded: 'Track excluded',
  included: 'Track included',
  kind: 'Track kind changed',
  tracks: 'Track list changed',
  unknown: 'Scoring changed',
};

function getChangeLabel({ trackId, oldValue, newValue, changedCount }) {
  const noun = trackId === undefined ? 'Score' : 'Rating';
  if (oldValue === null) {
    return 'Rated again';
  }
  if (oldValue === newValue) {
    return `Re-rated ${formatCount(changedCount, 'track')}`;
  }
  return `${noun} ${newValue === null ? 'cleared' : 'changed'}`;
}

function getOverrideLabel({ wasOverridden, isOverridden }) {
  if (!isOverridden) {
    return 'Override cleared';
  }
  return wasOverridden ? 'Override changed' : 'Score overridden';
}

const LABEL_GETTERS = {
  [StepKind.FIRST_SCORE]: () => 'First rated',
  [StepKind.PROGRESS]: ({ addedCount, isOverridden }) =>
    `Rated ${formatCount(addedCount, isOverridden ? 'track' : 'more track')}`,
  [StepKind.CHANGED]: getChangeLabel,
  [StepKind.CONFIRMED]: () => 'Rated again',
  [StepKind.OVERRIDDEN]: getOverrideLabel,
  scoring: ({ cause }) => CAUSE_LABELS[cause],
};

function describeValues(entry) {
  const { kind, trackId, oldValue, newValue } = entry;
  const isRating = trackId !== undefined;
  const oldText = formatScore(oldValue, isRating || entry.wasOverridden);
  const newText = formatScore(newValue, isRating || entry.isOverridden);
  if (newValue === null) {
    return { prefix: `was ${oldText}`, spokenText: `was ${oldText}` };
  }
  if (oldValue === null || kind === StepKind.PROGRESS) {
    return { valueText: newText, spokenText: newText };
  }
  return oldText === newText
    ? { prefix: 'Still', valueText: newText, spokenText: `still ${newText}` }
    : {
        prefix: `${oldText} →`,
        valueText: newText,
        spokenText: `from ${oldText} to ${newText}`,
      };
}

/** Returns the `label`, the `spokenText` and the props of `ValueChange` for a timeline entry. */
export const describeChange = entry => ({
  label: LABEL_GETTERS[entry.kind](entry),
  ...describeValues(entry),
});
