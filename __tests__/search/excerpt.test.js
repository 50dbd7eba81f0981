import fc from 'fast-check';
import { createExcerpt } from '../../src/lib/search/excerpt';
import { parseQuery } from '../../src/lib/search/query';

const formatExcerpt = (body, queryText) =>
  createExcerpt(body, parseQuery(queryText))
    .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join('');

it.each([
  ['The Straße at night', 'strasse', 'The [Straße] at night'],
  ['Große Straße, lovely', 'love', 'Große Straße, [love]ly'],
  ['I don’t skip it', 'dont', 'I [don’t] skip it'],
  ['Cafe\u0301 music', 'café', '[Cafe\u0301] music'],
  ['Bass first,\n\nthen drums', 'drums bass', '[Bass] first, then [drums]'],
  ['🎸 a.*b 🎸', '.*', '🎸 a[.*]b 🎸'],
])('marks the source text of %j for "%s"', (body, queryText, expectedText) => {
  expect(formatExcerpt(body, queryText)).toBe(expectedText);
});

it('truncates a long note at a word shortly before the match', () => {
  const padding = 'and so on '.repeat(900);
  const excerpt = formatExcerpt(`${padding}the bridge ${padding}`, 'bridge');
  expect(excerpt).toMatch(/^…so on and so on the \[bridge\] and so.*…$/);
  expect(excerpt.length).toBeLessThan(170);
});

it('marks the match within any text, and splits no surrogate pair', () => {
  const text = fc.string({ unit: 'grapheme', maxLength: 150, size: 'max' });
  fc.assert(
    fc.property(text, text, (prefix, suffix) => {
      const excerpt = formatExcerpt(`${prefix} Łódź ${suffix}`, 'lodz');
      expect(excerpt).toContain('[Łódź]');
      expect(excerpt.isWellFormed()).toBe(true);
    }),
    { seed: 1, numRuns: 200 },
  );
});
