import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { isPathMetered } from './iosNetworkPath';

async function resolveConnectionType({ type, details }) {
  if (type === 'none') {
    return 'none';
  }
  const isMetered =
    details?.isConnectionExpensive !== false ||
    (Platform.OS === 'ios' && (await isPathMetered()));
  return isMetered ? 'metered' : 'unmetered';
}

export function createNetwork() {
  // By default NetInfo polls a Google server to test reachability on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `fetch` returns a cached state, which iOS does not update in the background.
    getConnectionType: () => NetInfo.refresh().then(resolveConnectionType),

    addChangeListener(listener) {
      let previousType;
      let latestState;
      // NetInfo also notifies on each `refresh`, with an unchanged state.
      const removeListener = NetInfo.addEventListener(async state => {
        latestState = state;
        const connectionType = await resolveConnectionType(state);
        if (state === latestState && connectionType !== previousType) {
          previousType = connectionType;
          listener(connectionType);
        }
      });
      return () => {
        latestState = null;
        removeListener();
      };
    },
  };
}
