import { abbreviateTitle } from '../../src/lib/library/abbreviateTitle';

const abbreviateTitles = titles =>
  titles.map(title => abbreviateTitle(title, titles));

it('keeps the work and the movement of long titles', () => {
  const titles = [5, 7].flatMap(number =>
    ['I. Allegro', 'II. Andante'].map(
      movement =>
        `Symphony No. ${number} in C minor, Op. 67 (Live in Vienna): ${movement}`,
    ),
  );

  expect(abbreviateTitles(titles)).toEqual([
    'Symphony No. 5… I. Allegro',
    'Symphony No. 5… II. Andante',
    'Symphony No. 7… I. Allegro',
    'Symphony No. 7… II. Andante',
  ]);
});

it('splits a title without spaces between code points', () => {
  const prefix = '🎻'.repeat(60);

  expect(abbreviateTitles([`${prefix}一`, `${prefix}二`])[1]).toBe(
    `${'🎻'.repeat(16)}…二`,
  );
});

it.each([
  [
    'short',
    [
      'Shine On You Crazy Diamond, Part 1',
      'Shine On You Crazy Diamond, Part 2',
    ],
  ],
  ['unrelated', ['a '.repeat(40), 'b '.repeat(40)]],
  ['identical', ['a '.repeat(40), 'a '.repeat(40)]],
])('keeps %s titles whole', (_description, titles) => {
  expect(abbreviateTitles(titles)).toEqual(titles);
});

it('keeps the number of each work of an album', () => {
  const titles = [
    'No. 1 in F major, BWV 1046',
    'No. 2 in F major, BWV 1047',
  ].flatMap(work =>
    ['I. Allegro', 'III. Allegro'].map(
      movement => `Brandenburg Concerto ${work}: ${movement}`,
    ),
  );

  expect(abbreviateTitles(titles)).toEqual([
    'Brandenburg… No. 1… I. Allegro',
    'Brandenburg… No. 1… III. Allegro',
    'Brandenburg… No. 2… I. Allegro',
    'Brandenburg… No. 2… III. Allegro',
  ]);
});
