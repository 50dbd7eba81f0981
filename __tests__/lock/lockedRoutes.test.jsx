// Two libraries differ only in their ratings, which rank in opposite orders. A
// screen reveals the ranked order when it lists their names or covers differently,
// and scores when it shows other decimals. Only a view of one album may show those.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import {
  NavigationContainer,
  createNavigationContainerRef,
} from '@react-navigation/native';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider as StoreProvider } from 'react-redux';
import { OverlayProvider } from '../../src/components/overlay/OverlayProvider';
import { useOverlay } from '../../src/hooks/useOverlay';
import { ServicesContext } from '../../src/hooks/useServices';
import { AppShell } from '../../src/navigation/AppShell';
import { STACK_ROUTES, TAB_ROUTES } from '../../src/navigation/routes';
import { readClocks } from '../../src/store/lock/deadlines';
import { unlockEnded, unlockStarted } from '../../src/store/lock/lockSlice';
import { playerMinimized } from '../../src/store/playback/playbackSlice';
import { startPlayback } from '../../src/store/playback/startPlayback';
import {
  createRankedApp,
  NAME_PATTERN,
  NOTE_MARKER,
} from './support/rankedApp';
import { OVERLAY_VISITS, ROUTE_VISITS } from './support/routeVisits';

const VISITS = Object.entries({ ...ROUTE_VISITS, ...OVERLAY_VISITS }).flatMap(
  ([name, visits]) =>
    visits.map((visit, index) => ({
      ...visit,
      name,
      label: `${name} ${index + 1}`,
    })),
);

const TEXT_PROP_NAMES = [
  'accessibilityLabel',
  'aria-label',
  'accessibilityHint',
  'value',
  'defaultValue',
  'source',
];

async function runAndSettle(runUpdate) {
  await act(async () => {
    await runUpdate();
  });
  // The tab navigator updates its state on a 32 ms timer.
  await act(() => setTimeout(40));
}

const getOffset = (node, edge) =>
  Number(StyleSheet.flatten(node.props?.style)?.[edge]) || 0;

// FlashList recycles its cells, so only their offsets give the order on screen.
const compareOffsets = (first, second) =>
  getOffset(first, 'top') - getOffset(second, 'top') ||
  getOffset(first, 'left') - getOffset(second, 'left');

/** The text, labels, field values and image sources of every element, hidden or not. */
function readContent(node = screen.toJSON()) {
  if (typeof node === 'string') {
    return node;
  }
  const children = [...(node.children ?? [])].sort(compareOffsets);
  return [
    JSON.stringify(TEXT_PROP_NAMES.map(name => node.props[name])),
    ...children.map(child => readContent(child)),
  ].join('');
}

async function renderShell({ store, services }) {
  const context = { store, navigation: createNavigationContainerRef() };
  function OverlayProbe() {
    context.overlay = useOverlay();
    return null;
  }
  await store.dispatch(startPlayback());
  render(
    <StoreProvider store={store}>
      <ServicesContext value={services}>
        <GestureHandlerRootView>
          <NavigationContainer ref={context.navigation}>
            <OverlayProvider>
              <AppShell />
              <OverlayProbe />
            </OverlayProvider>
          </NavigationContainer>
        </GestureHandlerRootView>
      </ServicesContext>
    </StoreProvider>,
  );
  await screen.findAllByText(NAME_PATTERN);
  return context;
}

function getRoutes({ name, params }) {
  if (TAB_ROUTES.some(route => route.name === name)) {
    return [{ name: 'Tabs', params: { screen: name } }];
  }
  // An overlay opens over a route that shows no library data.
  return [name in ROUTE_VISITS ? { name, params } : { name: 'Account' }];
}

async function openVisit({ navigation, overlay, store }, visit) {
  await runAndSettle(() => {
    overlay.dismissAll();
    store.dispatch(playerMinimized());
    navigation.reset({ routes: getRoutes(visit) });
  });
  // The player stays mounted during its exit animation.
  await waitFor(() => expect(readContent()).not.toContain('Focus mode'), {
    timeout: 30_000,
  });
  if (visit.action) {
    await runAndSettle(() => store.dispatch(visit.action));
  }
  if (visit.sheet) {
    await runAndSettle(() => {
      overlay.openSheet(...visit.sheet);
    });
  }
}

async function readContentAfter(steps = []) {
  for (const runStep of steps) {
    await runStep();
  }
  return readContent();
}

/** Returns a Map from each visit's label to its content in each lock state. */
async function recordVisits(ratingOrder) {
  const app = await createRankedApp(ratingOrder);
  const { store, services } = app;
  const context = await renderShell(app);
  const contentByLabel = new Map();
  for (const visit of VISITS) {
    await openVisit(context, visit);
    const locked = await readContentAfter(visit.steps);
    await runAndSettle(() =>
      store.dispatch(unlockStarted(readClocks(services.clock))),
    );
    const unlocked = await readContentAfter(visit.unlockedSteps);
    await runAndSettle(() => store.dispatch(unlockEnded()));
    contentByLabel.set(visit.label, {
      locked,
      unlocked,
      expired: readContent(),
    });
  }
  screen.unmount();
  return contentByLabel;
}

it('has a visit for every route and every overlay', () => {
  const overlayNames = readdirSync(path.join(__dirname, '../../src/overlays'))
    .filter(fileName => fileName.endsWith('.jsx'))
    .map(fileName => path.basename(fileName, '.jsx'));
  expect(Object.keys(OVERLAY_VISITS).sort()).toEqual(overlayNames.sort());
  expect(Object.keys(ROUTE_VISITS).sort()).toEqual(
    [...TAB_ROUTES, ...STACK_ROUTES].map(route => route.name).sort(),
  );
});

describe('note text, ranked order and scores', () => {
  let recordings;

  beforeAll(async () => {
    recordings = [
      await recordVisits('ascending'),
      await recordVisits('descending'),
    ];
  }, 600_000);

  function listRevealedData({ label, params, isSingleAlbum }, lockState) {
    const contents = recordings.map(
      recording => recording.get(label)[lockState],
    );
    function hasDifferentMatches(pattern) {
      const [first, second] = contents.map(content =>
        String(content.match(new RegExp(pattern, 'g'))),
      );
      return first !== second;
    }
    const spansAlbums = !isSingleAlbum && params?.albumId === undefined;
    return [
      contents.some(content => content.includes(NOTE_MARKER)) && 'notes',
      hasDifferentMatches(NAME_PATTERN) && 'order',
      spansAlbums && hasDifferentMatches(/\d\.\d+/) && 'scores',
    ].filter(Boolean);
  }

  it.each(VISITS)('are hidden in $label unless unlocked', visit => {
    expect(listRevealedData(visit, 'locked')).toEqual([]);
    expect(listRevealedData(visit, 'expired')).toEqual([]);
    expect(listRevealedData(visit, 'unlocked')).toEqual(
      expect.arrayContaining(visit.reveals ?? []),
    );
  });
});
