import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Calls each current AppState listener with `appState`. */
export function emitAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  return act(async () =>
    calls
      .filter(
        (_call, index) => results[index].value.remove.mock.calls.length === 0,
      )
      .forEach(([, listener]) => listener(appState)),
  );
}
