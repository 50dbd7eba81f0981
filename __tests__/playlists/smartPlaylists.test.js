import fc from 'fast-check';
import { getAlbumScore, getTrackAlbum } from '../../src/lib/library/overrides';
import { MAX_RULE_COUNT } from '../../src/lib/limits';
import { describeRules } from '../../src/lib/playlists/ruleText';
import { SMART_ORDERS } from '../../src/lib/playlists/smartRules';
import { SMART_TEMPLATES } from '../../src/lib/playlists/templates';
import { LOCKED } from '../../src/store/lock/guards';
import { unlockWithPin } from '../../src/store/lock/thunks';
import { saveNote } from '../../src/store/notes/thunks';
import {
  selectPlaylist,
  selectPlaylistSummary,
  selectPlaylistTracks,
} from '../../src/store/playlists/selectors';
import { saveSmartPlaylist } from '../../src/store/playlists/thunks';
import { overrideAlbumScore, rateTrack } from '../../src/store/ratings/thunks';
import { createLockedStore, PIN } from '../lock/support/lockedStore';
import {
  createTestStore,
  DAY_MS,
  START_TIME,
} from '../support/createTestStore';
import {
  createAlbumRecords,
  findAlbum,
  findTrack,
  getTableRows,
} from '../support/library';
import { editRow } from '../support/writes';

function parseRule(text) {
  const [field, op, value] = text.split(' ');
  return { field, op, value };
}

const createDraft = (ruleTexts, order = 'album') => ({
  type: 'smart',
  name: 'Smart',
  rules: ruleTexts.map(parseRule),
  order,
});

async function writeHistory(
  store,
  title,
  { rating = null, hasNote, playCount = 0, ageDays },
) {
  const trackId = findTrack(store, title).id;
  const lastPlayedAt = playCount > 0 ? START_TIME - ageDays * DAY_MS : null;
  await store.dispatch(rateTrack({ trackId, rating }));
  await store.dispatch(editRow('tracks', trackId, { playCount, lastPlayedAt }));
  if (hasNote) {
    await store.dispatch(saveNote({ trackId, body: 'A note' }));
  }
}

async function setUpLibrary(historiesByTitle) {
  const { store } = await createTestStore({
    records: createAlbumRecords({ tracks: Object.keys(historiesByTitle) }),
  });
  for (const [title, history] of Object.entries(historiesByTitle)) {
    await writeHistory(store, title, history);
  }
  return store;
}

const getTitles = (store, playlist, time = START_TIME) =>
  selectPlaylistTracks(store.getState(), playlist, time).map(
    track => track.title,
  );

it('lists the tracks that satisfy every rule, as the library changes', async () => {
  const store = await setUpLibrary({
    Noted: { rating: 9, hasNote: true },
    Plain: { rating: 9 },
  });
  const playlistId = await store.dispatch(
    saveSmartPlaylist(createDraft(['rating gte 8', 'hasNote eq true'])),
  );
  const playlist = selectPlaylist(store.getState(), playlistId);
  expect(describeRules(playlist.rules)).toBe(
    'Tracks that are rated at least 8 and have a note',
  );
  expect(getTitles(store, playlist)).toEqual(['Noted']);

  await writeHistory(store, 'Noted', { rating: 7.5 });
  await writeHistory(store, 'Plain', { rating: 8, hasNote: true });
  expect(getTitles(store, playlist)).toEqual(['Plain']);
});

it.each(['rating gte 0', 'rating lte 10', 'rating eq 0'])(
  'includes a rating of 0 but no unrated track for "%s"',
  async ruleText => {
    const store = await setUpLibrary({ Unrated: {}, Zero: { rating: 0 } });
    expect(getTitles(store, createDraft([ruleText]))).toEqual(['Zero']);
  },
);

it('evaluates the templates, counting never played as not played', async () => {
  const store = await setUpLibrary({
    Never: { rating: 8, hasNote: true },
    Old: { rating: 9, playCount: 1, ageDays: 366 },
    Recent: { rating: 10, playCount: 1, ageDays: 364 },
  });
  expect(
    SMART_TEMPLATES.map(template => [
      template.name,
      getTitles(store, template),
    ]),
  ).toEqual([
    ['Best tracks', ['Recent', 'Old']],
    ['Loved but not heard in a year', ['Old', 'Never']],
    ['With notes', ['Never']],
  ]);
  expect(getTitles(store, SMART_TEMPLATES[1], START_TIME + 2 * DAY_MS)).toEqual(
    ['Recent', 'Old', 'Never'],
  );
});

it('accepts 20 rules and refuses 21', async () => {
  const store = await setUpLibrary({ Only: {} });
  const saveRules = ruleCount =>
    store.dispatch(
      saveSmartPlaylist(createDraft(Array(ruleCount).fill('rating gte 8'))),
    );
  await saveRules(MAX_RULE_COUNT);
  await expect(saveRules(MAX_RULE_COUNT + 1)).rejects.toThrow(
    'at most 20 rules',
  );
  expect(getTableRows(store, 'playlists')).toHaveLength(1);
});

it.each([
  'rating gte 7.3',
  'rating within_days 8',
  'hasNote gte true',
  'playCount eq -1',
  'lastPlayedAt within_days 0',
  'albumScore lte 10.1',
  'albumScore lte ',
  'constructor eq 1',
])('refuses the rule "%s"', async ruleText => {
  const store = await setUpLibrary({ Only: {} });
  await expect(
    store.dispatch(saveSmartPlaylist(createDraft([ruleText]))),
  ).rejects.toThrow(RangeError);
});

it('withholds tracks and summaries that reveal ratings, scores or notes while locked', async () => {
  const { store } = await createLockedStore();
  const protectedDrafts = [
    createDraft(['rating gte 8']),
    createDraft(['albumScore gte 8']),
    createDraft(['playCount eq 0', 'hasNote eq false']),
    createDraft([], 'rating'),
  ];
  for (const draft of protectedDrafts) {
    expect(selectPlaylistTracks(store.getState(), draft, START_TIME)).toBe(
      LOCKED,
    );
    expect(selectPlaylistSummary(store.getState(), draft, START_TIME)).toBe(
      LOCKED,
    );
  }
  expect(
    getTitles(store, createDraft(['playCount eq 0'], 'lastPlayed')),
  ).toHaveLength(3);

  await store.dispatch(unlockWithPin(PIN));
  expect(protectedDrafts.map(draft => getTitles(store, draft).length)).toEqual([
    1, 3, 2, 3,
  ]);
});

it('agrees with a filter and a stable sort on any rules and order', async () => {
  // In album order. The scan reads them in reverse, and an album spans two table pages.
  const albums = [
    { artist: 'The Birches', album: 'Z', year: 2020 },
    { artist: 'Grey Kiln', album: 'Y', year: 2001 },
    { artist: 'Grey Kiln', album: 'X', year: 2010 },
    { artist: 'Mara Venn', album: 'Unheard', year: 1999 },
  ].map(album => ({
    ...album,
    tracks: Array.from(
      { length: 25 },
      (_item, index) => `${album.album} ${index}`,
    ),
  }));
  const { store } = await createTestStore({
    records: albums.flatMap(album => createAlbumRecords(album)).reverse(),
  });
  const rating = fc.nat(20).map(halfPoints => halfPoints / 2);
  const dayCount = fc.integer({ min: 1, max: 6 });
  const histories = fc.sample(
    fc.record({
      rating: fc.option(rating),
      hasNote: fc.boolean(),
      playCount: fc.nat(3),
      ageDays: dayCount,
    }),
    { seed: 1, numRuns: 75 },
  );
  const titles = albums.flatMap(album => album.tracks);
  for (const [index, history] of histories.entries()) {
    await writeHistory(store, titles[index], history);
  }
  await store.dispatch(
    overrideAlbumScore({ albumId: findAlbum(store, 'X').id, manualScore: 9 }),
  );

  const rows = titles.map((title, index) => {
    const track = findTrack(store, title);
    return {
      ...track,
      hasNote: histories[index]?.hasNote ?? false,
      ageDays:
        track.playCount > 0 ? histories[index].ageDays : Number.MAX_VALUE,
      albumScore: getAlbumScore(getTrackAlbum(store.getState().tables, track)),
    };
  });
  const satisfiesRule = (row, { field, op, value }) =>
    ({
      gte: row[field] !== null && row[field] >= Number(value),
      lte: row[field] !== null && row[field] <= Number(value),
      eq: String(row[field]) === value,
      within_days: row.ageDays <= Number(value),
      not_within_days: row.ageDays > Number(value),
    })[op];
  const comparators = {
    album: () => 0,
    rating: (left, right) => (right.rating ?? -1) - (left.rating ?? -1),
    lastPlayed: (left, right) => left.ageDays - right.ageDays,
  };

  const comparisons = ['gte', 'lte', 'eq'];
  const ruleText = fc.oneof(
    ...[
      ['rating', comparisons, rating],
      ['albumScore', comparisons, rating],
      ['playCount', comparisons, fc.nat(3)],
      ['hasNote', ['eq'], fc.boolean()],
      ['lastPlayedAt', ['within_days', 'not_within_days'], dayCount],
    ].map(([field, operators, value]) =>
      fc
        .tuple(fc.constantFrom(...operators), value)
        .map(parts => [field, ...parts].join(' ')),
    ),
  );
  fc.assert(
    fc.property(
      fc.array(ruleText, { maxLength: 4 }),
      fc.constantFrom(...SMART_ORDERS),
      (ruleTexts, order) => {
        const draft = createDraft(ruleTexts, order);
        const expectedTitles = rows
          .filter(row => draft.rules.every(rule => satisfiesRule(row, rule)))
          .sort(comparators[order])
          .map(row => row.title);
        expect(getTitles(store, draft)).toEqual(expectedTitles);
      },
    ),
    { seed: 1, numRuns: 400 },
  );
});
