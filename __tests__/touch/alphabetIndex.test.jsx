import { fireEvent, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createTestStore } from '../support/createTestStore';
import { createAlbumRecords } from '../support/library';
import { pressByRole, renderApp } from '../support/renderApp';

const RECORDS = Array.from({ length: 40 }, (_item, index) =>
  createAlbumRecords({ artist: `Artist ${index}`, tracks: ['Wick'] }),
).flat();

function startTouch(timestamp) {
  const event = {
    nativeEvent: { pageX: 380, pageY: 300, touches: [{}], timestamp },
  };
  screen
    .UNSAFE_getByType(GestureHandlerRootView)
    .props.onStartShouldSetResponderCapture(event);
  return event;
}

it('refuses the second tap of a double tap on another control', async () => {
  await renderApp(await createTestStore({ records: RECORDS }));
  await pressByRole('tab', 'Artists');
  const index = await screen.findByLabelText('Jump to letter');
  fireEvent.press(screen.getByRole('tab', { name: 'Artists' }), startTouch(0));

  startTouch(250);
  expect(index.props.onStartShouldSetResponder()).toBe(false);

  startTouch(1000);
  expect(index.props.onStartShouldSetResponder()).toBe(true);
});
