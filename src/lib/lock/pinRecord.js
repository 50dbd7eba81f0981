import { scryptAsync } from '@noble/hashes/scrypt.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { isValidPin, MAX_PIN_LENGTH, MIN_PIN_LENGTH } from './policy';

const SALT_BYTE_COUNT = 16;

// A check must stay under 500 ms on Hermes, also on a slow phone. A record holds
// its own parameters, so changing these does not invalidate a stored PIN.
const SCRYPT_PARAMETERS = { N: 512, r: 8, p: 1, dkLen: 32 };

const encodePin = pin => Uint8Array.from(pin, digit => digit.charCodeAt(0));

const computeHash = async (pin, { salt, parameters }) =>
  bytesToHex(await scryptAsync(encodePin(pin), hexToBytes(salt), parameters));

/** Resolves to `{ algorithm, parameters, salt, hash }`, with bytes in hexadecimal. */
export async function createPinRecord(pin, random) {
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
  return { ...settings, hash: await computeHash(pin, settings) };
}

export const verifyPin = async (pin, record) =>
  isValidPin(pin) && (await computeHash(pin, record)) === record.hash;
