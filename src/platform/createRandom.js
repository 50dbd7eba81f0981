import 'react-native-get-random-values';

export function createRandom() {
  return {
    getRandomBytes: byteCount =>
      globalThis.crypto.getRandomValues(new Uint8Array(byteCount)),
  };
}
