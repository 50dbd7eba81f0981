import { assertFileSize, MAX_FILE_BYTE_COUNT } from '../limits';
import { getNextId, getRow } from '../tables/table';
import { BACKUP_FORMAT, TABLE_FORMATS } from './backupFormat';
import { createPageWriter } from './createPageWriter';
import { createSizeGuard } from './createSizeGuard';
import { TIME } from './fieldTypes';
import { countUtf8Bytes } from './jsonChunks';
import { BACKUP_VERSION } from './migrations';
import { checkTableRules } from './tableRules';

const MAX_BYTES_PER_CODE_UNIT = 3;
const TABLE_NAMES = Object.keys(TABLE_FORMATS);

/**
 * A task that returns the text of a backup file as an array of strings. It throws
 * a UserError rather than return a file that `readBackup` would refuse.
 */
export function* serializeBackup(tables, createdAt) {
  const chunks = [
    `{"format":"${BACKUP_FORMAT}","version":${BACKUP_VERSION},"createdAt":${TIME.stringify(createdAt)},"tables":{`,
  ];
  const totalPageCount = TABLE_NAMES.reduce(
    (sum, name) => sum + tables[name].length,
    0,
  );
  const createRowCounter = createSizeGuard(BACKUP_VERSION);
  let pageCount = 0;

  function* writeRows(tableName) {
    const table = tables[tableName];
    const writePage = createPageWriter(
      tables,
      tableName,
      createRowCounter(tableName),
    );
    let separator = '';
    for (const page of table) {
      yield pageCount++ / totalPageCount;
      const json = writePage(page);
      if (json !== '') {
        chunks.push(separator, json.slice(1));
        separator = ',\n';
      }
    }
    yield* checkTableRules(tableName, getNextId(table), id =>
      getRow(table, id),
    );
  }

  for (const [index, tableName] of TABLE_NAMES.entries()) {
    const { isSingleRow } = TABLE_FORMATS[tableName];
    chunks.push(
      `${index > 0 ? ',' : ''}\n"${tableName}":`,
      isSingleRow ? '' : '[',
    );
    yield* writeRows(tableName);
    chunks.push(isSingleRow ? '' : ']');
  }
  chunks.push('}}\n');
  const length = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
  if (length * MAX_BYTES_PER_CODE_UNIT > MAX_FILE_BYTE_COUNT) {
    assertFileSize(yield* countUtf8Bytes(chunks));
  }
  return chunks;
}
