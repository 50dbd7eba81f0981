import { scaleProgress } from '../../utils/tasks';
import { assertFileSize } from '../limits';
import { buildTables } from './buildTables';
import { encodeBackup } from './encodeBackup';
import { countUtf8Bytes, stringifyInChunks } from './jsonChunks';
import { parseBackup } from './parseBackup';
import { validateBackup } from './validateBackup';

const CHUNK_ROW_COUNT = 256;

/**
 * A task that returns the text of a backup file as an array of strings. It throws
 * a UserError rather than return a file that `deserializeBackup` would refuse.
 */
export function* serializeBackup(tables, createdAt) {
  const backup = yield* scaleProgress(encodeBackup(tables, createdAt), 0, 0.3);
  yield* scaleProgress(validateBackup(backup), 0.3, 0.85);
  const chunks = yield* scaleProgress(
    stringifyInChunks(backup, CHUNK_ROW_COUNT),
    0.85,
    1,
  );
  assertFileSize(yield* countUtf8Bytes(chunks));
  return chunks;
}

/** A task that returns `{ createdAt, tables }`, or throws a UserError that names the fault. */
export function* deserializeBackup(text) {
  const { createdAt, rowsByTable } = yield* scaleProgress(
    validateBackup(parseBackup(text)),
    0.1,
    0.75,
  );
  const tables = yield* scaleProgress(buildTables(rowsByTable), 0.75, 1);
  return { createdAt, tables };
}
