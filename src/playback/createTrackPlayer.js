import { AppState, Platform } from 'react-native';
import * as trackPlayer from 'react-native-track-player';

export const createTrackPlayer = () => ({
  ...trackPlayer,
  platform: Platform.OS,
  isAppActive: () => AppState.currentState === 'active',
});
