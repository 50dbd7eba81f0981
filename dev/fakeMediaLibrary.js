import { createListenerSet } from './createListenerSet';
import { createSampleRecords } from './sampleRecords';

const DELAYED_SCAN_STEP_COUNT = 20;

async function reportDelayedProgress({ totalCount, delayMs, reportProgress }) {
  for (let step = 0; step < DELAYED_SCAN_STEP_COUNT; step += 1) {
    reportProgress({
      completedCount: Math.floor((totalCount * step) / DELAYED_SCAN_STEP_COUNT),
      totalCount,
    });
    await new Promise(resolve =>
      setTimeout(resolve, delayMs / DELAYED_SCAN_STEP_COUNT),
    );
  }
}

/**
 * Implements the `mediaLibrary` service of docs/services.md.
 *
 * `records` is an array of source records, or an async function that each scan
 * calls with `{ onProgress }`. `requestPermission` grants a `permission` of
 * 'undetermined' and leaves 'denied' unchanged.
 */
export function createFakeMediaLibrary({
  records = createSampleRecords(),
  permission = 'undetermined',
} = {}) {
  const changeListeners = createListenerSet();
  let droppedCount = 0;
  let scanDelayMs = 0;
  let loadedRecords = null;
  let fileUrisBySourceId = null;

  async function loadRecords(onProgress) {
    loadedRecords =
      typeof records === 'function' ? await records({ onProgress }) : records;
    fileUrisBySourceId = null;
    return loadedRecords;
  }

  return {
    getPermissionStatus: async () => permission,

    async requestPermission() {
      if (permission === 'undetermined') {
        permission = 'granted';
      }
      return permission;
    },

    async openSettings() {},

    async scan({ onProgress } = {}) {
      if (permission !== 'granted') {
        throw new Error(`scan requires permission, status is '${permission}'`);
      }
      let progress = { skippedCount: 0 };
      const reportProgress = update => {
        progress = { ...progress, ...update };
        onProgress?.(progress);
      };

      const scannedRecords = (await loadRecords(reportProgress)).slice(
        droppedCount,
      );
      const totalCount = scannedRecords.length + progress.skippedCount;
      if (scanDelayMs > 0) {
        await reportDelayedProgress({
          totalCount,
          delayMs: scanDelayMs,
          reportProgress,
        });
      }
      reportProgress({ completedCount: totalCount, totalCount });
      return scannedRecords;
    },

    async getFileUri(sourceId) {
      const knownRecords = loadedRecords ?? (await loadRecords(() => {}));
      if (!fileUrisBySourceId) {
        fileUrisBySourceId = new Map(
          knownRecords.map(record => [record.sourceId, record.fileUri]),
        );
      }
      if (!fileUrisBySourceId.has(sourceId)) {
        throw new Error(`no source record has sourceId '${sourceId}'`);
      }
      return fileUrisBySourceId.get(sourceId);
    },

    getArtworkUri: async artworkUri => artworkUri || null,

    addChangeListener: changeListeners.addListener,

    // The remaining members are controls for tests and the dev panel.

    setRecords(nextRecords) {
      records = nextRecords;
      loadedRecords = null;
    },

    setPermission(nextPermission) {
      permission = nextPermission;
    },

    /** Omits the first `count` remaining records from later scans. */
    dropRecords(count) {
      droppedCount += count;
    },

    restoreRecords() {
      droppedCount = 0;
    },

    setScanDelay(delayMs) {
      scanDelayMs = delayMs;
    },

    emitChange: changeListeners.notifyListeners,
  };
}
