import { NativeModules } from 'react-native';
import { addNativeListener } from './addNativeListener';

export function createAudioRoute() {
  return {
    addConnectListener: listener =>
      addNativeListener(
        NativeModules.VersoAudioRoute,
        'audioRouteConnected',
        listener,
      ),
  };
}
