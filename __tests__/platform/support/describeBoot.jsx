import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';
import { name as appName } from '../../../app.json';
import { installFileModule } from './fakeFileModule';
import { installMediaModule, setPlatform } from './fakeMediaModule';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('firebase/auth', () => {
  throw new Error('firebase/auth was evaluated at start');
});

/** Returns a native module in which any other method resolves to undefined. */
function createNativeModule(members = {}) {
  return new Proxy(members, {
    get: (target, name) => (target[name] ??= jest.fn(async () => {})),
  });
}

/** Runs index.js and the libraries' own JavaScript over stand-in native modules. */
export function describeBoot({ os, version, createRow }) {
  setPlatform(os, version);
  installFileModule();
  const { nativeModule: mediaModule } = installMediaModule({
    permission: 'undetermined',
    rows: [
      createRow({
        sourceId: '41',
        title: 'Glass Road',
        artist: 'Mara Venn',
        album: 'Tin Orchard',
      }),
    ],
  });
  Object.assign(NativeModules, {
    RNCNetInfo: createNativeModule(),
    RNDocumentPicker: createNativeModule(),
    RNKeychainManager: createNativeModule(),
    RNShare: createNativeModule({ getConstants: () => ({}) }),
    RNViewShot: createNativeModule(),
    TrackPlayerModule: createNativeModule(),
    VersoAudioRoute: createNativeModule(),
    VersoBackgroundTask: createNativeModule(),
    VersoClock: { getMonotonicTime: () => performance.now() },
  });

  it(`boots on ${os} and imports the device library`, async () => {
    const consoleError = jest.spyOn(console, 'error');
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

    require('../../../index');
    const [[componentName, getComponent]] = registerComponent.mock.calls;
    const Root = getComponent();
    render(<Root />);
    const allowButton = await screen.findByRole('button', {
      name: 'Allow music access',
    });
    await act(async () => fireEvent.press(allowButton));

    expect(componentName).toBe(appName);
    expect(
      await screen.findAllByText('Mara Venn', {}, { timeout: 30000 }),
    ).not.toHaveLength(0);
    expect(mediaModule.getArtworkFileUri).toHaveBeenCalled();
    expect(NativeModules.TrackPlayerModule.setupPlayer).not.toHaveBeenCalled();
    expect(NativeModules.VersoAudioRoute.addListener).toHaveBeenCalledTimes(1);
    // A running task would keep Android's timers running in the background.
    expect(NativeModules.VersoBackgroundTask.startTask).not.toHaveBeenCalled();
    expect(consoleError).not.toHaveBeenCalled();
  });
}
