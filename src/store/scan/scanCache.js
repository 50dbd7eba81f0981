// The scan cache is a copy of the raw records of the last applied scan. Comparing
// strings is native on Hermes, several times faster than hashing, and exact.
import { serializeRecords } from '../../lib/scan/serializeRecords';
import { getScanCacheKey, SCAN_CACHE_REVISION_KEY } from '../../storage/keys';

// Increment when src/lib/scan/ gives another result for the same records.
const RULES_VERSION = 4;
const CHUNK_RECORD_COUNT = 256;

const getChunkKey = recordIndex =>
  getScanCacheKey(recordIndex / CHUNK_RECORD_COUNT);

const serializeChunk = (records, recordIndex) =>
  serializeRecords(
    records.slice(recordIndex, recordIndex + CHUNK_RECORD_COUNT),
  );

const readRevision = keyValueStorage =>
  Number(keyValueStorage.getString(SCAN_CACHE_REVISION_KEY)) || 0;

/** A task that returns whether `records` equal those of `cache`, which may be null. */
export function* matchesScanCache(keyValueStorage, cache, records) {
  if (
    cache?.rulesVersion !== RULES_VERSION ||
    cache.recordCount !== records.length ||
    cache.revision !== readRevision(keyValueStorage)
  ) {
    return false;
  }
  for (let index = 0; index < records.length; index += CHUNK_RECORD_COUNT) {
    yield index / records.length;
    if (
      keyValueStorage.getString(getChunkKey(index)) !==
      serializeChunk(records, index)
    ) {
      return false;
    }
  }
  return true;
}

/**
 * A task that stores `records` and returns the cache's descriptor, or null when
 * storage refuses a write. The revision changes first, so after an interruption
 * no saved descriptor refers to these chunks.
 */
export function* writeScanCache(keyValueStorage, records, trackCount) {
  const revision = readRevision(keyValueStorage) + 1;
  try {
    keyValueStorage.set(SCAN_CACHE_REVISION_KEY, String(revision));
    let index = 0;
    for (; index < records.length; index += CHUNK_RECORD_COUNT) {
      yield index / records.length;
      const chunk = serializeChunk(records, index);
      if (keyValueStorage.getString(getChunkKey(index)) !== chunk) {
        keyValueStorage.set(getChunkKey(index), chunk);
      }
    }
    for (
      ;
      keyValueStorage.getString(getChunkKey(index)) !== undefined;
      index += CHUNK_RECORD_COUNT
    ) {
      keyValueStorage.delete(getChunkKey(index));
    }
  } catch {
    return null;
  }
  return {
    rulesVersion: RULES_VERSION,
    revision,
    recordCount: records.length,
    trackCount,
  };
}
