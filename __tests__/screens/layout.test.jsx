import { render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { Provider as StoreProvider } from 'react-redux';
import { Thumbnail } from '../../src/components/library/Artwork';
import { ScoredTitle } from '../../src/components/library/ScoredTitle';
import { Toast } from '../../src/components/overlay/Toast';
import { createTestStore } from '../support/createTestStore';

jest.mock('../../src/hooks/useArtworkUri', () => ({
  useArtworkUri: () => null,
}));

it.each([
  [{}, 'bottom'],
  [{ isSheetOpen: true }, 'top'],
  [{ isPlayerOpen: true }, 'top'],
])(
  'anchors a toast with %j to the %s edge',
  async (toastProps, expectedEdge) => {
    const { store } = await createTestStore({ records: [] });
    render(
      <StoreProvider store={store}>
        <Toast message="Saved" onDismiss={() => {}} {...toastProps} />
      </StoreProvider>,
    );

    const style = StyleSheet.flatten(screen.root.props.style);
    expect(['top', 'bottom'].filter(edge => edge in style)).toEqual([
      expectedEdge,
    ]);
  },
);

it.each([
  { width: 320, fontScale: 1, expectedCount: 1 },
  { width: 390, fontScale: 2, expectedCount: 0 },
  { width: 768, fontScale: 2, expectedCount: 1 },
])(
  'renders $expectedCount thumbnails at width $width and font scale $fontScale',
  ({ width, fontScale, expectedCount }) => {
    Dimensions.set({ window: { width, height: 844, scale: 2, fontScale } });
    render(<Thumbnail artworkUri={null} title="Dune" size={48} />);

    expect(
      screen.queryAllByTestId('artwork', { includeHiddenElements: true }),
    ).toHaveLength(expectedCount);
  },
);

it.each([
  { title: 'Cold Lantern', width: 320, fontScale: 1, expectedSize: 34 },
  { title: 'Transatlanticism', width: 390, fontScale: 1, expectedSize: 34 },
  { title: 'Illuminations', width: 320, fontScale: 1, expectedSize: 26 },
  { title: 'Transatlanticism', width: 320, fontScale: 1, expectedSize: 22 },
  { title: 'Transatlanticism', width: 390, fontScale: 2, expectedSize: 26 },
])(
  'sets the title $title in size $expectedSize at width $width and font scale $fontScale',
  ({ title, width, fontScale, expectedSize }) => {
    Dimensions.set({ window: { width, height: 844, scale: 2, fontScale } });
    render(<ScoredTitle title={title} scoreText="8.50" />);

    expect(screen.getByText(title)).toHaveStyle({ fontSize: expectedSize });
  },
);
