// An Undo copy of format 1 is the JSON `{ version, tables }`, with whole rows.
import { readText } from '../../lib/files/readFile';
import { createEmptyTables, ROW_FACTORIES } from '../../lib/tables/schema';
import { mapValues } from '../../utils/collections';
import { writeSnapshot } from '../snapshots/snapshotFormat';
import { SnapshotKind } from '../snapshots/snapshotNames';

/** Resolves to null for a damaged file, which format 1 could not restore either. */
async function readTables(file) {
  const text = await readText(file);
  try {
    return mapValues(JSON.parse(text).tables, (pages, tableName) =>
      pages.map(page =>
        page.map(row => row && Object.assign(ROW_FACTORIES[tableName](), row)),
      ),
    );
  } catch {
    return null;
  }
}

/** Turns each of `copies`, newest first, into a snapshot. It can be interrupted and repeated. */
export async function convertUndoCopies(fileSystem, copies) {
  for (const [index, { fileName, createdAt, isRedo }] of copies.entries()) {
    const file = await fileSystem.openPrivateFile(fileName);
    const tables = file && (await readTables(file));
    if (tables !== null) {
      await writeSnapshot(fileSystem, {
        kind: isRedo ? SnapshotKind.REDO : SnapshotKind.UNDO,
        // The data of format 1 counts as commit 0, and these copies precede it.
        commitNumber: -1 - index,
        createdAt,
        storedTables: { ...createEmptyTables(), ...tables },
      });
      await fileSystem.deletePrivateFile(fileName);
    }
  }
}
