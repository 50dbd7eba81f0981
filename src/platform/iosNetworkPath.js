import { NativeModules } from 'react-native';

/** NetInfo reports a personal hotspot and Low Data Mode on iOS as inexpensive Wi-Fi. */
export const isPathMetered = () => NativeModules.VersoNetwork.isPathMetered();
