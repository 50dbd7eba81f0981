import 'react-native-gesture-handler/jestSetup';
import '../../dev/renderCounter';

// No idle period occurs unless a test implements this.
global.requestIdleCallback = jest.fn();

// The library's own cleanup first yields to the event loop, where a due timer would
// update the tree outside `act`.
afterEach(() => require('@testing-library/react-native/pure').cleanupAsync());

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () =>
  jest.requireActual('@gorhom/bottom-sheet/src'),
);
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewportLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: () => viewportLayout,
    measureFirstChildLayout: () => viewportLayout,
    measureItemLayout: () => ({ ...viewportLayout, height: 60 }),
  };
});

require('react-native-reanimated').setUpTests();
