import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  addPlaylistTracks,
  createPlaylist,
} from '../../src/store/playlists/thunks';
import { createTestStore } from '../support/createTestStore';
import { createAlbumRecords, getTableRows } from '../support/library';
import { pressButton, pressByRole, renderApp } from '../support/renderApp';

const findHandle = label => screen.findByLabelText(`Reorder ${label}`);

const getActionLabels = handle =>
  handle.props.accessibilityActions.map(action => action.label);

it('moves a track by a screen-reader action, and announces its position', async () => {
  const app = await createTestStore({ records: createAlbumRecords() });
  const trackIds = getTableRows(app.store, 'tracks').map(track => track.id);
  const playlistId = await app.store.dispatch(createPlaylist('Night train'));
  await app.store.dispatch(addPlaylistTracks({ playlistId, trackIds }));
  await renderApp(app);
  await pressByRole('tab', 'Playlists');
  await pressButton(/Night train/);

  const handle = await findHandle('First Frost, 1 of 3');
  expect(getActionLabels(handle)).toEqual(['Move down', 'Move to bottom']);
  await act(async () =>
    fireEvent(handle, 'accessibilityAction', {
      nativeEvent: { actionName: 'moveToBottom' },
    }),
  );

  expect(await findHandle('Hallway, 1 of 3')).toBeOnTheScreen();
  expect(getActionLabels(await findHandle('First Frost, 3 of 3'))).toEqual([
    'Move up',
    'Move to top',
  ]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'First Frost is now 3 of 3',
  );
});
