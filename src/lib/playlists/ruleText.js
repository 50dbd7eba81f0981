import { formatCount } from '../../utils/format';

const COMPARISONS = { gte: 'at least', lte: 'at most', eq: 'exactly' };

const RULE_FORMATTERS = {
  rating: (op, value) => `rated ${COMPARISONS[op]} ${Number(value)}`,
  hasNote: (_op, value) => `${value === 'true' ? 'with' : 'without'} a note`,
  playCount: (op, value) =>
    `played ${COMPARISONS[op]} ${formatCount(Number(value), 'time')}`,
  lastPlayedAt: (op, value) =>
    `${op === 'within_days' ? 'played' : 'not played'} in the last ${formatCount(Number(value), 'day')}`,
  albumScore: (op, value) =>
    `on an album scored ${COMPARISONS[op]} ${Number(value)}`,
};

/** "Tracks rated at least 8 and with a note". */
export function describeRules(rules) {
  const phrases = rules.map(({ field, op, value }) =>
    RULE_FORMATTERS[field](op, value),
  );
  if (phrases.length === 0) {
    return 'Every track in your library';
  }
  const parts = [phrases.slice(0, -1).join(', '), phrases.at(-1)];
  return `Tracks ${parts.filter(Boolean).join(' and ')}`;
}
