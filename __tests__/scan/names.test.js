import fc from 'fast-check';
import { splitDiscLabel } from '../../src/lib/tags/discLabels';
import {
  cleanText,
  createAlbumMatchKey,
  createArtistMatchKey,
  createMatchKey,
  isGenericTitleKey,
  removeFeaturedArtists,
} from '../../src/lib/tags/names';
import { parseYear } from '../../src/lib/tags/numbers';

describe('removeFeaturedArtists', () => {
  it.each([
    ' feat. Oslo Kid',
    ' Feat Oslo Kid',
    ' feat.Oslo Kid',
    ' FT. Oslo Kid',
    ' ft Oslo Kid',
    ' featuring Oslo Kid & Dune',
    ', feat. Oslo Kid',
    ' (feat. Oslo Kid)',
    ' [ft Oslo Kid]',
    ' (with Oslo Kid)',
    ' f/ Oslo Kid',
    ' при уч. Ветер',
    '（feat. 夜道）',
  ])('removes "%s"', suffix => {
    expect(removeFeaturedArtists(`Mara Venn${suffix}`)).toBe('Mara Venn');
  });

  it('needs no space after a Japanese name', () => {
    expect(removeFeaturedArtists('夜道feat.花火')).toBe('夜道');
  });

  it.each([
    'Little Feat',
    'Little Feat & Friends',
    'Daft Kiln',
    'The Feather Band',
    '10 Ft. Birches',
    'Feat. Club',
    'Mara & Oslo',
  ])('keeps "%s"', credit => {
    expect(removeFeaturedArtists(credit)).toBe(credit);
  });
});

describe('splitDiscLabel', () => {
  it.each([
    ' (Disc 2)',
    ' (disc 2: Thaw)',
    ' [CD2]',
    ' CD 2',
    ' cd02',
    ' - Disk 2',
    ', Disc 2',
    ': Disc 2 - Thaw',
    ' (Disc 2 of 3)',
    ' (CD 2/2)',
    ' (Disc Two)',
    ' Disc II',
    ' (Disque 2)',
    ' (Disco 2)',
    ' (Диск 2)',
    '（ディスク２）',
    'ディスク2',
    ' [디스크 2]',
    '_CD2',
  ])('reads "%s"', suffix => {
    expect(splitDiscLabel(`Long Winter${suffix}`)).toEqual({
      text: 'Long Winter',
      disc: 2,
    });
  });

  it.each([
    'Long Winter (Disc 2) (Deluxe)',
    'Long Winter (Deluxe) [Disc 2]',
    'Long Winter (Deluxe, Disc 2)',
    'Long Winter CD2 (Deluxe)',
  ])('keeps the edition of "%s"', title => {
    expect(splitDiscLabel(title)).toEqual({
      text: 'Long Winter (Deluxe)',
      disc: 2,
    });
  });

  it.each([
    'Italo Disco 2',
    'Disco 2000',
    'Discovery',
    'LCD 2',
    'Vol. 2',
    'The Disc I Lost',
    'Winter (CD Single)',
    'Winter (Disc 1-2)',
  ])('finds no label in "%s"', title => {
    expect(splitDiscLabel(title)).toEqual({ text: title, disc: 0 });
  });
});

it('gives variant spellings one match key', () => {
  expect(createMatchKey(' Don’t  GO\u0000')).toBe("don't go");
  expect(createArtistMatchKey('Zoe\u0301 Marl ft. Dune')).toBe('zoe marl');
  expect(createAlbumMatchKey('Long Winter (Disc 1) ')).toBe('long winter');
  expect(createAlbumMatchKey('Disco 2')).toBe('disco 2');
});

it('leaves cleaned text unchanged when it is cleaned again', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', maxLength: 400, size: 'max' }),
      text => {
        expect(cleanText(cleanText(text))).toBe(cleanText(text));
      },
    ),
    { seed: 1 },
  );
});

it.each([
  ['Track 01', true],
  ['01 - AudioTrack 01', true],
  ['07', true],
  ['[untitled]', true],
  ['Intro', true],
  ['Дорожка 3', true],
  ['Track of Time', false],
  ['01 Oak', false],
])('classifies "%s" as generic: %s', (title, expected) => {
  expect(isGenericTitleKey(createMatchKey(title))).toBe(expected);
});

it.each([
  [2001, 2001],
  ['2001-05-14', 2001],
  ['14/05/2001', 2001],
  [20010514, 2001],
  [0, null],
  ['n/a', null],
  [NaN, null],
  [{}, null],
])('reads year %p as %p', (value, expected) => {
  expect(parseYear(value)).toBe(expected);
});
