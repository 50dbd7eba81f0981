import { act, screen } from '@testing-library/react-native';
import { createDevCloud } from '../../dev/firebase/createDevCloud';
import * as textModule from '../../src/components/ui/Text';
import { rateTrack } from '../../src/store/ratings/thunks';
import { createTestStore } from '../support/createTestStore';
import { createAlbumRecords, findTrack } from '../support/library';
import { pressButton, pressByRole, renderApp } from '../support/renderApp';

function mockRecordEvaluation(moduleName) {
  (global.evaluatedModuleNames ??= []).push(moduleName);
  return {};
}

jest.mock('firebase/app', () => mockRecordEvaluation('firebase/app'));
jest.mock('firebase/auth', () => mockRecordEvaluation('firebase/auth'));
jest.mock('papaparse', () => mockRecordEvaluation('papaparse'));
jest.mock('saxes', () => mockRecordEvaluation('saxes'));
jest.mock('../../src/lib/backup/validateBackup', () =>
  mockRecordEvaluation('validateBackup'),
);

const records = [
  ...createAlbumRecords(),
  ...createAlbumRecords({
    artist: 'Grey Kiln',
    album: 'Afterglaze',
    tracks: ['Slip', 'Bisque'],
  }),
];
const titles = [
  ...new Set(records.flatMap(({ album, title }) => [album, title])),
];

const textSpy = jest.spyOn(textModule, 'Text');

/** Returns the album and track titles that the rating renders again. */
async function recordRatingRenders(store, title, rating) {
  textSpy.mockClear();
  await act(() =>
    store.dispatch(rateTrack({ trackId: findTrack(store, title).id, rating })),
  );
  const renderedTexts = textSpy.mock.calls.map(([props]) => props.children);
  return titles.filter(text => renderedTexts.includes(text));
}

it('starts without evaluating Firebase, an import parser or the backup schema', async () => {
  await renderApp(await createTestStore({ records, cloud: createDevCloud() }));

  expect(screen.getByText('Afterglaze')).toBeOnTheScreen();
  expect(global.evaluatedModuleNames).toBeUndefined();
});

it('renders only the rated track and its album again after a rating', async () => {
  const { store, services } = await createTestStore({ records });
  await renderApp({ store, services });
  expect(await recordRatingRenders(store, 'Slip', 9)).toEqual(['Afterglaze']);

  await pressByRole('tab', 'Rankings');
  expect(await recordRatingRenders(store, 'Hallway', 6)).toEqual([
    'Tin Orchard',
  ]);

  await pressButton(/Tin Orchard/);
  await screen.findByText('Glass Road');
  expect(await recordRatingRenders(store, 'Hallway', 7)).toEqual([
    'Tin Orchard',
    'Hallway',
  ]);
});
