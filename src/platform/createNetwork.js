import NetInfo from '@react-native-community/netinfo';

function parseConnectionType({ type, details }) {
  if (type === 'none') {
    return 'none';
  }
  return details?.isConnectionExpensive === false ? 'unmetered' : 'metered';
}

export function createNetwork() {
  // By default NetInfo polls a Google server to test reachability on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `fetch` returns a cached state, which iOS does not update in the background.
    getConnectionType: async () => parseConnectionType(await NetInfo.refresh()),

    addChangeListener(listener) {
      let previousType;
      // NetInfo also notifies on each `refresh`, with an unchanged state.
      return NetInfo.addEventListener(state => {
        const connectionType = parseConnectionType(state);
        if (connectionType !== previousType) {
          previousType = connectionType;
          listener(connectionType);
        }
      });
    },
  };
}
