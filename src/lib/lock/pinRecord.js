import { scrypt } from '@noble/hashes/scrypt.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { isValidPin, MAX_PIN_LENGTH, MIN_PIN_LENGTH } from './policy';

const SALT_BYTE_COUNT = 16;

// A check must stay under 500 ms on Hermes, also on a slow phone. A record holds
// its own parameters, so changing these does not invalidate a stored PIN.
const SCRYPT_PARAMETERS = { N: 512, r: 8, p: 1, dkLen: 32 };

const encodePin = pin => Uint8Array.from(pin, digit => digit.charCodeAt(0));

const computeHash = (pin, { salt, parameters }) =>
  bytesToHex(scrypt(encodePin(pin), hexToBytes(salt), parameters));

/** Returns `{ algorithm, parameters, salt, hash }`, with bytes in hexadecimal. */
export function createPinRecord(pin, random) {
  if (!isValidPin(pin)) {
    throw new RangeError(
      `pin must be a string of ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits`,
    );
  }
  const settings = {
    algorithm: 'scrypt',
    parameters: SCRYPT_PARAMETERS,
    salt: bytesToHex(random.getRandomBytes(SALT_BYTE_COUNT)),
  };
  return { ...settings, hash: computeHash(pin, settings) };
}

export const verifyPin = (pin, record) =>
  isValidPin(pin) && computeHash(pin, record) === record.hash;
