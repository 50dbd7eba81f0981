import { bstr as computeAsciiChecksum } from 'crc-32';
import { MANIFEST_KEY } from './keys';
import { FORMAT_VERSION } from './migrations/migrations';
import { isVersion1Manifest } from './migrations/version2';
import { parseJsonObject, StorageReadError } from './StorageReadError';

const computeChecksum = manifest =>
  computeAsciiChecksum(JSON.stringify(manifest));

/**
 * Returns `{ version, commitNumber, savedAt, slotsByTable }`, or null without a
 * manifest. A table's slots are a string with one character per page.
 */
export function readManifest(keyValueStorage) {
  const text = keyValueStorage.getString(MANIFEST_KEY);
  if (text === undefined) {
    return null;
  }
  const { checksum, ...manifest } = parseJsonObject(text, 'the manifest');
  if (checksum === undefined && isVersion1Manifest(manifest)) {
    return { ...manifest, commitNumber: 0, savedAt: null };
  }
  if (checksum !== computeChecksum(manifest)) {
    throw new StorageReadError(
      'corrupt',
      `the manifest does not match its checksum ${checksum}`,
    );
  }
  assertSupportedVersion(manifest.version);
  return manifest;
}

export function assertSupportedVersion(version) {
  if (version > FORMAT_VERSION) {
    throw new StorageReadError(
      'newer-version',
      `the format version must be at most ${FORMAT_VERSION}, received ${version}`,
    );
  }
}

export function writeManifest(keyValueStorage, manifest) {
  keyValueStorage.set(
    MANIFEST_KEY,
    JSON.stringify({ ...manifest, checksum: computeChecksum(manifest) }),
  );
}
