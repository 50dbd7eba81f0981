import {
  compareStrings,
  createSortKey,
  foldText,
  getInitials,
} from '../../src/lib/text';
import {
  describePastTime,
  formatDuration,
  formatInteger,
  formatPosition,
} from '../../src/utils/format';

it('sorts without regard to case, accents, leading punctuation and "The", and numbers by value', () => {
  const expectedOrder = [
    '!!!',
    '7 Seas',
    '030',
    'As Tides Turn',
    'The Birches',
    'Dune',
    'Étang',
    '...Fables',
    '¿Quién?',
    'The',
    'Theory Club',
    'Vol. 2',
    'Vol. 10',
    'Zinc',
    '夜道',
  ];

  const order = expectedOrder
    .toReversed()
    .sort((left, right) =>
      compareStrings(createSortKey(left), createSortKey(right)),
    );

  expect(order).toEqual(expectedOrder);
});

it.each([
  ['BJÖRNA', 'bjorna'],
  ['Zoe\u0301', 'zoe'],
  ['Øster Straße Łódź', 'oster strasse lodz'],
  ['Don’t', "don't"],
  ['НОЧЬ', 'ночь'],
  ['ガラス', 'ガラス'],
])('folds %s to %s', (text, expectedText) => {
  expect(foldText(text)).toBe(expectedText);
});

it.each([
  [getInitials, '(the) long winter', 'TL'],
  [getInitials, '🎸 !!!', ''],
  [formatInteger, 1234567, '1,234,567'],
  [formatPosition, 248.9, '4:08'],
  [formatPosition, 3848, '1:04:08'],
  [formatDuration, 0, '0 min'],
  [formatDuration, 10, '1 min'],
  [formatDuration, 303, '5 min'],
  [formatDuration, 4320, '1 h 12 min'],
])('%p turns %p into %p', (formatValue, value, expectedText) => {
  expect(formatValue(value)).toBe(expectedText);
});

it.each([
  ['2026-03-01T00:05', '2026-03-01T09:00', 'earlier today'],
  ['2026-02-28T23:55', '2026-03-01T00:00', 'yesterday'],
  ['2026-03-01T23:55', '2026-03-03T00:00', '1 March'],
  ['2026-02-27T12:00', '2026-03-01T00:00', 'February 2026'],
])('describes %s at %s as %p', (date, currentDate, expectedText) => {
  expect(describePastTime(Date.parse(date), Date.parse(currentDate))).toBe(
    expectedText,
  );
});
