import { groupItems } from '../utils/collections';
import { getPageKey, parsePageKey } from './keys';
import { FORMAT_VERSION, migratePage } from './migrations/migrations';
import { decodePage, encodePage } from './pageEncoding';
import { parseJsonObject } from './StorageReadError';

// A reader is `{ version, commitNumber, savedAt, getPageCount(name), readPage(name, index) }`.
// `readPage` throws a StorageReadError for a damaged page.

export function parsePage(text, version, tableName, pageIndex) {
  const storedPage = parseJsonObject(text, `page ${pageIndex} of ${tableName}`);
  return decodePage(
    tableName,
    pageIndex,
    migratePage(storedPage, version, tableName),
  );
}

/** Of two texts that differ, prefers one that parses, and then one whose checksum holds. */
function chooseText(texts, version, tableName, pageIndex) {
  const scores = texts.map(text => {
    try {
      const page = parsePage(text, version, tableName, pageIndex);
      return encodePage(tableName, page) === text ? 2 : 1;
    } catch {
      return 0;
    }
  });
  return texts[scores.indexOf(Math.max(...scores))];
}

/** Reads each page from any of `sourceReplicas`, and reports the replicas that differ. */
function createCommitReader(sourceReplicas, allReplicas, onMismatch) {
  const { slotsByTable, ...commit } = sourceReplicas[0].getManifest();

  function readPage(tableName, pageIndex) {
    const texts = allReplicas.map(replica =>
      replica.readPageText(tableName, pageIndex),
    );
    const sourceTexts = texts.filter((_, index) =>
      sourceReplicas.includes(allReplicas[index]),
    );
    const text =
      sourceTexts[0] === sourceTexts.at(-1)
        ? sourceTexts[0]
        : chooseText(sourceTexts, commit.version, tableName, pageIndex);
    const page = parsePage(text, commit.version, tableName, pageIndex);
    allReplicas.forEach((replica, index) => {
      if (texts[index] !== text) {
        onMismatch(replica);
      } else if (replica.getManifest().version === FORMAT_VERSION) {
        replica.markPageStored(tableName, pageIndex, page);
      }
    });
    return page;
  }

  return {
    ...commit,
    replicas: sourceReplicas,
    getPageCount: tableName => slotsByTable[tableName]?.length ?? 0,
    readPage,
  };
}

function getCommitId(replica) {
  const manifest = replica.getManifest();
  return manifest && `${manifest.commitNumber} ${manifest.savedAt}`;
}

/** Returns a reader for each distinct commit in `replicas`, newest first. */
export function createCommitReaders(replicas, onMismatch) {
  return Array.from(
    groupItems(replicas.filter(getCommitId), getCommitId).values(),
    sourceReplicas => createCommitReader(sourceReplicas, replicas, onMismatch),
  ).sort((left, right) => right.commitNumber - left.commitNumber);
}

/** A reader for a file without a manifest. A page with two keys is ambiguous, so unreadable. */
export function createPageKeyReader(keyValueStorage) {
  const pagesByTable = groupItems(
    keyValueStorage.getAllKeys().map(parsePageKey).filter(Boolean),
    page => page.tableName,
  );
  const getPages = tableName => pagesByTable.get(tableName) ?? [];

  return {
    version: FORMAT_VERSION,
    getPageCount: tableName =>
      getPages(tableName).reduce(
        (pageCount, page) => Math.max(pageCount, page.pageIndex + 1),
        0,
      ),
    readPage(tableName, pageIndex) {
      const texts = ['0', '1']
        .map(slot =>
          keyValueStorage.getString(getPageKey(tableName, pageIndex, slot)),
        )
        .filter(Boolean);
      const text = texts.length === 1 ? texts[0] : undefined;
      return parsePage(text, FORMAT_VERSION, tableName, pageIndex);
    },
  };
}
