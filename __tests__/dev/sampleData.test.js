import { generateSourceRecords } from '../../dev/generateSourceRecords';
import { loadSampleData } from '../../dev/loadSampleData';
import { createTestStore } from '../support/createTestStore';
import { getTableRows } from '../support/library';

async function createSampleStore() {
  const { store } = await createTestStore({
    records: generateSourceRecords({ trackCount: 250 }),
  });
  expect(await store.dispatch(loadSampleData())).toBeGreaterThan(0);
  return store;
}

it('gives each note of a small library its own text', async () => {
  const notes = getTableRows(await createSampleStore(), 'notes');

  expect(notes.length).toBeGreaterThan(20);
  expect(new Set(notes.map(note => note.body)).size).toBe(notes.length);
});

it('adds nothing on a second load', async () => {
  const store = await createSampleStore();
  const playCount = getTableRows(store, 'playEvents').length;

  await store.dispatch(loadSampleData());

  expect(getTableRows(store, 'playEvents').length).toBe(playCount);
});

it('resolves to 0 for an empty library', async () => {
  const { store } = await createTestStore({ records: [] });

  expect(await store.dispatch(loadSampleData())).toBe(0);
});
