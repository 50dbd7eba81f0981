import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, Text, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { BannerLayout } from '../../src/components/nav/BannerLayout';
import { PageScrollView } from '../../src/components/nav/PageScroll';
import { Screen } from '../../src/components/nav/Screen';
import { TextField } from '../../src/components/ui/TextField';
import { sizes } from '../../src/theme/tokens';
import { createTestStore } from '../support/createTestStore';

const emitLayout = (element, height) =>
  act(async () =>
    fireEvent(element, 'layout', {
      persist() {},
      nativeEvent: { layout: { y: 0, height } },
    }),
  );

it('pads a page below a banner for the whole keyboard, and not for the notch', async () => {
  render(
    <SafeAreaInsetsContext value={{ top: 59, bottom: 34, left: 0, right: 0 }}>
      <BannerLayout banner={<Text>Banner</Text>}>
        <Screen>
          <Text>Page</Text>
        </Screen>
      </BannerLayout>
    </SafeAreaInsetsContext>,
  );
  await emitLayout(screen.getByText('Banner'), 140);
  await emitLayout(screen.getByText('Page'), 500);

  await act(async () =>
    DeviceEventEmitter.emit('keyboardWillShow', {
      endCoordinates: { screenY: 380, height: 260 },
    }),
  );

  expect(screen.UNSAFE_getByType(Screen).findByType('View')).toHaveStyle({
    paddingTop: sizes.barMargin,
    paddingBottom: 260,
  });
});

it('scrolls the focused field’s error into a page that the keyboard shortens', async () => {
  const { store } = await createTestStore();
  View.prototype.measureLayout.mockImplementation((_ancestor, onSuccess) =>
    onSuccess(0, 400, 300, 100),
  );
  render(
    <Provider store={store}>
      <PageScrollView>
        <TextField label="Year" error="Enter a year." />
      </PageScrollView>
    </Provider>,
  );
  await emitLayout(screen.root, 600);
  fireEvent(screen.getByLabelText('Year'), 'focus');
  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();

  await emitLayout(screen.root, 300);

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    y: 200 + sizes.barMargin,
    animated: false,
  });
});
