import { createTestStore } from '../support/createTestStore';
import { findAlbum } from '../support/library';

it('imports the sample library', async () => {
  const { store } = await createTestStore();
  expect(findAlbum(store, 'Tin Orchard').trackIds).toHaveLength(9);
});
