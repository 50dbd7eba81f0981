// A snapshot is a text file with one line for its header and one for each page:
// `<CRC-32 of the rest of the line> <name>/<page index> <JSON>`.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { str as computeChecksum } from 'crc-32';
import { countUserData } from '../../lib/backup/countUserData';
import { mapValues } from '../../utils/collections';
import { parsePage } from '../commitReader';
import { assertSupportedVersion } from '../manifest';
import { FORMAT_VERSION } from '../migrations/migrations';
import { encodePage } from '../pageEncoding';
import { parseJsonObject, StorageReadError } from '../StorageReadError';
import { formatSnapshotName } from './snapshotNames';

const HEADER_LABEL = 'header';
const LINE_START_PATTERN = /^(\S+) (\S+) /;

function formatLine(label, json) {
  const content = `${label} ${json}`;
  return `${computeChecksum(content)} ${content}\n`;
}

/** Yields each line as the file system asks for it, so that the heap never holds them all. */
function* formatLines(header, storedTables, onProgress) {
  const pageCounts = mapValues(storedTables, pages => pages.length);
  const totalCount = Object.values(pageCounts).reduce(
    (sum, pageCount) => sum + pageCount,
    0,
  );
  yield formatLine(HEADER_LABEL, JSON.stringify({ ...header, pageCounts }));
  let lineCount = 0;
  for (const [name, pages] of Object.entries(storedTables)) {
    for (let index = 0; index < pages.length; index++) {
      onProgress?.(lineCount++ / totalCount);
      yield formatLine(`${name}/${index}`, encodePage(name, pages[index]));
    }
  }
}

/**
 * Resolves to the name of the new file. Unlike a backup, no content can be refused.
 * It awaits no timer, so that it also finishes in the background.
 */
export async function writeSnapshot(
  fileSystem,
  { kind, commitNumber, createdAt, storedTables, onProgress },
) {
  const header = { version: FORMAT_VERSION, commitNumber, savedAt: createdAt };
  const fileName = formatSnapshotName({
    ...countUserData(storedTables),
    kind,
    commitNumber,
    createdAt,
  });
  const lines = formatLines(header, storedTables, onProgress);
  await fileSystem.writePrivateFile(fileName, lines);
  return fileName;
}

/** Adds each line of `file` to `linesByLabel`. */
function readLines(file, linesByLabel) {
  // Not `fatal`: invalid UTF-8 must fail the checksum of its own line only.
  const decoder = new TextDecoder();
  let partialLine = '';
  return file.readBlocks(bytes => {
    const text = decoder.decode(bytes, { stream: true });
    const lines = (partialLine + text).split('\n');
    partialLine = lines.pop();
    lines.forEach(line =>
      linesByLabel.set(LINE_START_PATTERN.exec(line)?.[2], line),
    );
  });
}

/** Resolves to a reader, as commitReader.js describes it. Rejects when the header is damaged. */
export async function openSnapshot(fileSystem, fileName) {
  const file = await fileSystem.openPrivateFile(fileName);
  const linesByLabel = new Map();
  // The lines before a read error can still be salvaged.
  const readError =
    file && (await readLines(file, linesByLabel).catch(error => error));

  function readJson(label) {
    const line = linesByLabel.get(label) ?? '';
    const json = line.replace(LINE_START_PATTERN, '');
    if (formatLine(label, json) !== `${line}\n`) {
      throw new StorageReadError(
        'corrupt',
        `line ${label} of ${fileName} is absent or fails its checksum`,
        { cause: readError },
      );
    }
    return json;
  }

  const { pageCounts, ...header } = parseJsonObject(
    readJson(HEADER_LABEL),
    `the header of ${fileName}`,
  );
  assertSupportedVersion(header.version);
  return {
    ...header,
    getPageCount: name => pageCounts[name] ?? 0,
    readPage: (name, index) =>
      parsePage(readJson(`${name}/${index}`), header.version, name, index),
  };
}
