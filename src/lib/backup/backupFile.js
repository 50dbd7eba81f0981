import { runInSlices } from '../../utils/tasks';
import { parseTextFile } from '../files/parseTextFile';
import { buildTables } from './buildTables';
import { parseBackup } from './parseBackup';

export { serializeBackup } from './serializeBackup';

/**
 * Resolves to the `{ createdAt, tables }` in a file of the `fileSystem` service, or
 * rejects with a UserError that names the fault.
 */
export async function readBackup(file, onProgress) {
  const { createdAt, rowsByTable } = await parseTextFile(
    file,
    parseBackup,
    onProgress,
  );
  return { createdAt, tables: await runInSlices(buildTables(rowsByTable)) };
}
