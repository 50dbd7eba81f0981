import { formatCount } from '../../utils/format';

const COMPARISONS = { gte: 'at least', lte: 'at most', eq: 'exactly' };

const RULE_FORMATTERS = {
  rating: (op, value) => `are rated ${COMPARISONS[op]} ${Number(value)}`,
  hasNote: (_op, value) => (value === 'true' ? 'have a note' : 'have no note'),
  playCount: (op, value) =>
    `were played ${COMPARISONS[op]} ${formatCount(Number(value), 'time')}`,
  lastPlayedAt: (op, value) =>
    `${op === 'within_days' ? 'were' : 'weren’t'} played in the last ${formatCount(Number(value), 'day')}`,
  albumScore: (op, value) =>
    `are on an album scored ${COMPARISONS[op]} ${Number(value)}`,
};

/** "Tracks that are rated at least 8 and have a note". */
export function describeRules(rules) {
  const phrases = rules.map(({ field, op, value }) =>
    RULE_FORMATTERS[field](op, value),
  );
  if (phrases.length === 0) {
    return 'Every track in your library';
  }
  const parts = [phrases.slice(0, -1).join(', '), phrases.at(-1)];
  return `Tracks that ${parts.filter(Boolean).join(' and ')}`;
}
