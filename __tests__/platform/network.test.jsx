import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';

// As on iOS, no state has `isInternetReachable`, which makes NetInfo test it.
const createState = (type, isConnectionExpensive) => ({
  type,
  isConnected: isConnectionExpensive !== undefined,
  details: { isConnectionExpensive },
});

let nativeState;
NativeModules.RNCNetInfo = {
  addListener() {},
  removeListeners() {},
  configure() {},
  getCurrentState: async () => nativeState,
};
NativeModules.VersoNetwork = {
  isPathMetered: async () => Boolean(nativeState.isHotspot),
};
const { createNetwork } = require('../../src/platform/createNetwork');

it.each([
  ['unmetered', createState('wifi', false)],
  ['metered', createState('wifi', true)],
  ['metered', { ...createState('wifi', false), isHotspot: true }],
  ['metered', createState('cellular', true)],
  ['metered', createState('unknown')],
  ['none', createState('none')],
])('reports %s for %j without a request', async (expectedType, state) => {
  const fetchSpy = jest
    .spyOn(global, 'fetch')
    .mockResolvedValue({ status: 204 });
  nativeState = state;

  expect(await createNetwork().getConnectionType()).toBe(expectedType);
  expect(fetchSpy).not.toHaveBeenCalled();
});

it('notifies a listener of changes, but not of reads', async () => {
  nativeState = createState('cellular', true);
  const network = createNetwork();
  const listener = jest.fn();
  network.addChangeListener(listener);

  await network.getConnectionType();
  await network.getConnectionType();
  DeviceEventEmitter.emit(
    'netInfo.networkStatusDidChange',
    createState('wifi', false),
  );

  await waitFor(() =>
    expect(listener.mock.calls).toEqual([['metered'], ['unmetered']]),
  );
});
