import { runInSlices } from '../../utils/tasks';
import { createTextWindow } from '../files/createTextWindow';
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

/** Like `readBackup`, as a task over a whole text. */
export function* deserializeBackup(text) {
  const input = createTextWindow();
  input.append(text);
  input.close();
  const { createdAt, rowsByTable } = yield* parseBackup(input);
  return { createdAt, tables: yield* buildTables(rowsByTable) };
}
