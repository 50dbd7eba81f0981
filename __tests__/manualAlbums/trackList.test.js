import { createIntegerGenerator } from '../../dev/createIntegerGenerator';
import {
  formatTrackList,
  parseTrackList,
} from '../../src/lib/manualAlbums/trackList';
import { formatPosition } from '../../src/utils/format';

const TITLES = [
  'First Frost',
  'Étang',
  '夜の港',
  'Ash - Live',
  'Yew (Part 2)',
  'Salt, Wire',
  'No. 9',
  '…',
  'Side Street',
];
const NUMERIC_TITLES = [
  '99 Balloons',
  '1979',
  '4:44',
  'John 3:16',
  '7',
  '2-4-6-8 Motorway',
  'A1 Road',
];

const LABEL_FORMATS = [
  number => `${number}. `,
  number => `${number}) `,
  number => `${number} `,
  number => `${String(number).padStart(2, '0')} - `,
  number => `${number}\t`,
  number => (number > 2 ? `B${number - 2} ` : `A${number} `),
  () => '',
];
const TIME_FORMATS = [' %', ' (%)', ' [%]', ' – %', '\t%', ''];

function generateTracks(getInteger, hasDurations) {
  const trackCount = getInteger(3, 14);
  const numericIndex = getInteger(0, trackCount - 1);
  return Array.from({ length: trackCount }, (_value, index) => {
    const titles = index === numericIndex ? NUMERIC_TITLES : TITLES;
    return {
      disc: 1,
      number: index + 1,
      title: titles[getInteger(0, titles.length - 1)],
      durationSec: hasDurations ? getInteger(1, 4000) : 0,
    };
  });
}

it('reads the same tracks in every combination of numbers, lengths and line ends', () => {
  for (let seed = 1; seed <= 1000; seed++) {
    const getInteger = createIntegerGenerator(seed);
    const pickItem = items => items[getInteger(0, items.length - 1)];
    const formatLabel = pickItem(LABEL_FORMATS);
    const timeFormat = pickItem(TIME_FORMATS);
    const tracks = generateTracks(getInteger, timeFormat !== '');
    const text = tracks
      .map(
        ({ number, title, durationSec }) =>
          formatLabel(number) +
          title +
          timeFormat.replace('%', formatPosition(durationSec)),
      )
      .join(pickItem(['\n', '\r\n', '\r', ' \n\n ']));
    expect({ text, tracks: parseTrackList(text) }).toEqual({ text, tracks });
    expect(parseTrackList(formatTrackList(tracks))).toEqual(tracks);
  }
});

it('gives every track of arbitrary text a title and a position', () => {
  const tokens = [
    '1',
    '02',
    'A',
    '.',
    ')',
    ' ',
    '\t',
    '\n',
    '\n',
    '3:45',
    '-',
    '"',
    'Disc 2',
    'é',
    '\u200b',
  ];
  for (let seed = 1; seed <= 1000; seed++) {
    const getInteger = createIntegerGenerator(seed);
    const text = Array.from(
      { length: 20 },
      () => tokens[getInteger(0, tokens.length - 1)],
    ).join('');
    const invalidTracks = parseTrackList(text).filter(
      ({ disc, number, title, durationSec }) =>
        !(disc > 0 && number > 0 && title !== '' && durationSec >= 0),
    );
    expect({ text, invalidTracks }).toEqual({ text, invalidTracks: [] });
  }
});

it.each([
  [
    'a wiki table',
    'Side one\nNo.\tTitle\tWriter(s)\tLength\n1.\t"Ash"\tVenn\t3:05\nSide two\n1.\t"Yew" (live)\tVenn, Kid\t4:00\nTotal length:\t7:05',
    '1. Ash (3:05)\n2. Yew (live) (4:00)',
  ],
  [
    'a page with each value on a line',
    '1\nAsh\nMara Venn\n3:05\n2\n7\nMara Venn\n4:00',
    '1. Ash (3:05)\n2. 7 (4:00)',
  ],
  [
    'lengths under their titles',
    'Ash\n3:05\nYew\n4:00',
    '1. Ash (3:05)\n2. Yew (4:00)',
  ],
  [
    'disc headings',
    'CD 1\nAsh\nDisc 2:\nYew',
    'Disc 1\n1. Ash\nDisc 2\n1. Yew',
  ],
  ['disc numbers', '1-01 Ash\n2-01 Yew', 'Disc 1\n1. Ash\nDisc 2\n1. Yew'],
  ['bullets', '• Ash\n- Yew', '1. Ash\n2. Yew'],
  ['some of the tracks', '3. Ash\n7. Yew', '3. Ash\n7. Yew'],
  [
    'titles that all start with numbers',
    '15 Step\n99 Balloons',
    '1. 15 Step\n2. 99 Balloons',
  ],
])('reads %s', (_name, text, expectedText) => {
  expect(formatTrackList(parseTrackList(text))).toBe(expectedText);
});
