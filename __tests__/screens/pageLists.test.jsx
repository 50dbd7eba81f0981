import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text, TextInput } from 'react-native';
import { Provider as StoreProvider } from 'react-redux';
import { DetailScreen } from '../../src/components/nav/Screen';
import { ShortPageList } from '../../src/components/nav/ShortPageList';
import { createTestStore } from '../support/createTestStore';

const Stack = createNativeStackNavigator();

// FlashList updates its state in the frame after it mounts.
const waitForFrame = () => act(() => new Promise(requestAnimationFrame));

function HeaderField() {
  const [text, setText] = useState('');
  return <TextInput aria-label="Title" value={text} onChangeText={setText} />;
}

/** Returns a function that renders the same page with another row count. */
async function renderPage(initialRowCount) {
  const { store } = await createTestStore({ records: [] });
  const createPage = rowCount => (
    <StoreProvider store={store}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Page">
            {() => (
              <DetailScreen title="Toolbar title">
                <ShortPageList
                  data={Array.from({ length: rowCount }, (_, id) => ({ id }))}
                  renderItem={({ item }) => <Text>{`Row ${item.id}`}</Text>}
                  ListHeaderComponent={<HeaderField />}
                />
              </DetailScreen>
            )}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </StoreProvider>
  );
  render(createPage(initialRowCount));
  await waitForFrame();
  return rowCount => {
    screen.rerender(createPage(rowCount));
    return waitForFrame();
  };
}

it.each([
  [24, 36],
  [36, 24],
])(
  'keeps the header mounted when %i rows become %i',
  async (initialRowCount, rowCount) => {
    const setRowCount = await renderPage(initialRowCount);
    fireEvent.changeText(screen.getByLabelText('Title'), 'Dune');

    await setRowCount(rowCount);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dune');
  },
);

it('virtualizes a list that becomes long, and clears the toolbar title of the old offset', async () => {
  const queryTitle = () =>
    screen.queryByText('Toolbar title', { includeHiddenElements: true });
  const setRowCount = await renderPage(24);
  fireEvent.scroll(screen.getByText('Row 0'), {
    nativeEvent: { contentOffset: { y: 300 } },
  });
  expect(queryTitle()).not.toBeNull();

  await setRowCount(200);

  expect(screen.queryByText('Row 199')).toBeNull();
  expect(queryTitle()).toBeNull();
});
